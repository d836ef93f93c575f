import { parseStoredPgn } from '../../chess/storedPgn';
import { detectGoodThinking } from '../../coaching/detectGoodThinking';
import { listGameMoves } from '../../coaching/replay/listGameMoves';
import type { MoveFacts } from '../../coaching/replay/moveFacts';
import type { Game } from '../../types/game';
import type { AnnotatedPosition, ExampleKind } from '../../types/report';

function classifyGoodMove({ statusAfter, fenBefore, uci }: MoveFacts): ExampleKind {
  return statusAfter === 'checkmate'
    ? 'checkmate'
    : (detectGoodThinking(fenBefore, uci) ?? 'safeMove');
}

export function annotateFinalPosition({ pgn }: Game): AnnotatedPosition {
  return {
    exampleKind: 'finalPosition',
    positionFen: parseStoredPgn(pgn).finalFen,
    arrows: [],
    childSquare: null,
    opponentSquare: null,
  };
}

/**
 * Shows the child's latest notable move, otherwise the child's last move.
 * Every move of the child in `game` must have passed the risk rule.
 */
export async function annotateGoodMove(game: Game): Promise<AnnotatedPosition> {
  const moves = await listGameMoves(game.pgn);
  const childMoves = moves.filter(({ color }) => color === game.childColor).reverse();
  const move =
    childMoves.find((candidate) => classifyGoodMove(candidate) !== 'safeMove') ?? childMoves.at(0);
  if (!move) {
    return annotateFinalPosition(game);
  }
  return {
    exampleKind: classifyGoodMove(move),
    positionFen: move.fenBefore,
    arrows: [{ from: move.from, to: move.to, kind: 'suggestion' }],
    childSquare: move.from,
    opponentSquare: move.captured && !move.isEnPassant ? move.to : null,
  };
}
