import * as encoding from '../encoding';
import type { EncodedMove } from '../encoding';
import type { Position } from '../Position';
import * as staticExchange from '../staticExchange';
import type { SearchFrame } from './SearchFrame';

const { PAWN, TACTICAL_MOVE_MASK, getDestination, getMovedType, getRelativeRank } = encoding;
const { canWinPiece } = staticExchange;

const REDUCTION_MIN_DEPTH = 3;
const FIRST_ENEMY_HALF_RANK = 4;
const PRINCIPAL_NODE_REDUCTION = 0.5;
const ZERO_WINDOW_REDUCTION = 1;
const REDUCTION_SCALE = 0.5;
const MAX_MOVE_COUNT = 256;
const LOGARITHMS = new Float64Array(MAX_MOVE_COUNT).map((_, value) => Math.log(value));

/** Check extension: a check costs no depth, unless it only gives the piece away. `move` has been made. */
export function isExtendedCheck(position: Position, move: EncodedMove): boolean {
  return (
    position.isInCheck() &&
    ((move & TACTICAL_MOVE_MASK) !== 0 || !canWinPiece(position, getDestination(move)))
  );
}

function isForcingMove(position: Position, move: EncodedMove): boolean {
  return (
    (move & TACTICAL_MOVE_MASK) !== 0 ||
    position.isInCheck() ||
    (getMovedType(move) === PAWN &&
      getRelativeRank(getDestination(move), position.sideToMove ^ 1) >= FIRST_ENEMY_HALF_RANK)
  );
}

/**
 * Late move reductions: returns the plies to take off the first search of `frame.move`, which has
 * been made. The move is searched again in full if it then beats alpha.
 */
export function getLateMoveReduction(frame: SearchFrame, position: Position): number {
  const { depth, searchedMoveCount } = frame;
  if (depth < REDUCTION_MIN_DEPTH || frame.isInCheck || isForcingMove(position, frame.move)) {
    return 0;
  }
  const baseReduction = frame.isPrincipalNode ? PRINCIPAL_NODE_REDUCTION : ZERO_WINDOW_REDUCTION;
  const reduction =
    (baseReduction + REDUCTION_SCALE * LOGARITHMS[depth] * LOGARITHMS[searchedMoveCount]) | 0;
  return reduction < frame.childDepth ? reduction : frame.childDepth - 1;
}
