import { createArrows } from '../../chess/boardMarks';
import { findKingSquare } from '../../chess/fen';
import { applyMove, type AppliedMove } from '../../chess/rules';
import { parseUciMove } from '../../chess/uci';
import { isMissedOpportunity } from '../../coaching/isMissedOpportunity';
import type { Square, SquarePair } from '../../types/chess';
import type { Stop } from '../../types/game';
import type { AnnotatedPosition, ExampleKind } from '../../types/report';

function classifyStop({ kind, answerSquares }: Stop, attempt: AppliedMove): ExampleKind {
  if (kind !== 'hangingPiece') {
    return kind;
  }
  if (answerSquares[0] !== attempt.to) {
    return 'leftUnderAttack';
  }
  return attempt.captured ? 'losingExchange' : 'movedIntoAttack';
}

/** The attacks of a tactic exist only after the opponent's reply, so the reply comes first. */
function listThreats({ kind, bestReply, attacks }: Stop): SquarePair[] {
  return kind === 'tacticalThreat' && bestReply ? [parseUciMove(bestReply), ...attacks] : attacks;
}

/** Prefers any piece to the king, because a fork with check wins the other piece. */
function findVictimSquare({ answerSquares }: Stop, attempt: AppliedMove): Square | null {
  const kingSquare = findKingSquare(attempt.fenAfter, attempt.color);
  return answerSquares.find((square) => square !== kingSquare) ?? kingSquare;
}

/** Shows a missed opportunity before the attempted move, and every other stop after it. */
export function annotateStop(stop: Stop): AnnotatedPosition {
  const attempt = applyMove(stop.fen, stop.attemptedMove);
  const exampleKind = classifyStop(stop, attempt);

  if (isMissedOpportunity(stop.kind)) {
    const { from, to } = parseUciMove(stop.bestMove);
    return {
      exampleKind,
      positionFen: stop.fen,
      arrows: [{ from, to, kind: 'suggestion' }],
      childSquare: from,
      opponentSquare: stop.answerSquares[0],
    };
  }
  if (stop.kind === 'stalemate') {
    return {
      exampleKind,
      positionFen: attempt.fenAfter,
      arrows: [{ from: attempt.from, to: attempt.to, kind: 'threat' }],
      childSquare: attempt.to,
      opponentSquare: stop.answerSquares[0],
    };
  }
  const threats = listThreats(stop);
  return {
    exampleKind,
    positionFen: attempt.fenAfter,
    arrows: createArrows(threats, 'threat'),
    childSquare: stop.kind === 'promotionThreat' ? null : findVictimSquare(stop, attempt),
    opponentSquare: threats[0].from,
  };
}
