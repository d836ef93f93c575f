import { createArrows } from '../chess/boardMarks';
import { parsePlacement } from '../chess/fen';
import { applyMove, listKingAttacks } from '../chess/rules';
import { listAdjacentSquares } from '../chess/squares';
import type { BoardMarks, MovePreview } from '../types/board';
import type { Stop } from '../types/game';
import { isMissedOpportunity } from './isMissedOpportunity';
import { GLOW_WRONG_TAP_COUNT } from './liveGame/stopPosition';

function getReplyPreview(stop: Stop, fen: string): MovePreview | null {
  if (!stop.bestReply) {
    return null;
  }
  const { from, to, color, piece } = applyMove(fen, stop.bestReply);
  return { from, to, piece: { color, type: piece }, tone: 'threat' };
}

/** Shows the reply arriving and the check that it gives. Returns null for a reply that is no check. */
function getCheckingReplyMarks(stop: Stop, fen: string): BoardMarks | null {
  const checks = stop.bestReply ? listKingAttacks(applyMove(fen, stop.bestReply).fenAfter) : [];
  return checks.length > 0
    ? { movePreview: getReplyPreview(stop, fen), arrows: createArrows(checks, 'threat') }
    : null;
}

export function getStopQuestionMarks(stop: Stop, fen: string): BoardMarks {
  return {
    isDimmed: true,
    movePreview: stop.kind === 'tacticalThreat' ? getReplyPreview(stop, fen) : null,
    glowSquares: stop.hintsUsed >= GLOW_WRONG_TAP_COUNT ? stop.answerSquares : [],
  };
}

export function getStopRevealMarks(stop: Stop, fen: string): BoardMarks {
  const { answerSquares, attacks } = stop;
  const placement = parsePlacement(fen);
  const { movePreview } = getStopQuestionMarks(stop, fen);
  const attackerSquares = [...attacks, ...(movePreview ? [movePreview] : [])].map(
    ({ from }) => from,
  );
  return {
    isDimmed: true,
    movePreview,
    glowSquares: answerSquares,
    threatenedSquares: stop.kind === 'promotionThreat' ? [] : answerSquares,
    spotlightSquares: [...answerSquares, ...attackerSquares],
    arrows: createArrows(attacks, 'threat'),
    ringSquares: isMissedOpportunity(stop.kind) ? answerSquares : [],
    crossedSquares:
      stop.kind === 'stalemate'
        ? listAdjacentSquares(answerSquares[0]).filter((square) => !placement.has(square))
        : [],
    ...(stop.kind === 'mateThreat' && getCheckingReplyMarks(stop, fen)),
  };
}
