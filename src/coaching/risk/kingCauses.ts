import { NO_SQUARE } from '../../engine/encoding';
import { isMatingMove } from '../../engine/legalMoves';
import { getSquareName } from '../../engine/notation';
import type { Position } from '../../engine/Position';
import { countPliesToMate } from '../../engine/scores';
import type { SquarePair } from '../../types/chess';
import type { StopKind } from '../../types/game';
import { getSquarePair } from './captures';
import type { MoveAnalysis, VisibleCause } from './MoveAnalysis';
import { VISIBLE_PLY_COUNT } from './thresholds';

/** The answer is the king of the side to move in `position`. Returns null when it has none. */
function createKingCause(
  kind: StopKind,
  position: Position,
  attacks: SquarePair[],
): VisibleCause | null {
  const { kingSquare } = position.board.sides[position.sideToMove];
  return kingSquare === NO_SQUARE
    ? null
    : { kind, answerSquares: [getSquareName(kingSquare)], attacks };
}

export function findMateThreat({
  positionBefore,
  replyVariation,
  moveScoreCp,
}: MoveAnalysis): VisibleCause | null {
  const pliesAfterMove = countPliesToMate(-moveScoreCp) - 1;
  return pliesAfterMove <= VISIBLE_PLY_COUNT
    ? createKingCause('mateThreat', positionBefore, [getSquarePair(replyVariation[0])])
    : null;
}

export function findMissedMate({
  positionBefore,
  positionAfter,
  bestVariation,
}: MoveAnalysis): VisibleCause | null {
  return isMatingMove(positionBefore, bestVariation[0])
    ? createKingCause('missedMate', positionAfter, [])
    : null;
}

/** The opponent must have no move in `positionAfter`. */
export function findStalemate({ positionAfter }: MoveAnalysis): VisibleCause | null {
  return createKingCause('stalemate', positionAfter, []);
}
