import { getSquarePair } from '../../engine/captures';
import { NO_SQUARE } from '../../engine/encoding';
import { isMatingMove } from '../../engine/legalMoves';
import { getSquareName } from '../../engine/notation';
import type { Position } from '../../engine/Position';
import { countPliesToMate } from '../../engine/scores';
import type { StopKind } from '../../types/game';
import type { MoveAnalysis, VisibleCause } from './MoveAnalysis';
import { VISIBLE_PLY_COUNT } from './thresholds';

/** The answer is the king of `color`. Returns null when `position` has none. */
function createKingCause(kind: StopKind, position: Position, color: number): VisibleCause | null {
  const { kingSquare } = position.board.sides[color];
  return kingSquare === NO_SQUARE
    ? null
    : { kind, answerSquares: [getSquareName(kingSquare)], attacks: [] };
}

export function findMateThreat(analysis: MoveAnalysis): VisibleCause | null {
  const { positionBefore, positionAfter, replyVariation, moveScoreCp } = analysis;
  const pliesAfterMove = countPliesToMate(-moveScoreCp) - 1;
  if (pliesAfterMove > VISIBLE_PLY_COUNT) {
    return null;
  }
  const cause = createKingCause('mateThreat', positionAfter, positionBefore.sideToMove);
  return cause && { ...cause, attacks: [getSquarePair(replyVariation[0])] };
}

export function findMissedMate({
  positionBefore,
  positionAfter,
  bestVariation,
}: MoveAnalysis): VisibleCause | null {
  return isMatingMove(positionBefore, bestVariation[0])
    ? createKingCause('missedMate', positionAfter, positionAfter.sideToMove)
    : null;
}

/** The opponent must have no move in `positionAfter`. */
export function findStalemate({ positionAfter }: MoveAnalysis): VisibleCause | null {
  return createKingCause('stalemate', positionAfter, positionAfter.sideToMove);
}
