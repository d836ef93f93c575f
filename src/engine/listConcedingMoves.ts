import {
  EXCHANGE_VALUES_CP,
  getDestination,
  getMovedType,
  KING,
  KNIGHT,
  NO_SQUARE,
  TACTICAL_MOVE_MASK,
  type EncodedMove,
} from './encoding';
import { getCenterDistance } from './geometry';
import { generateLegalMoves } from './legalMoves';
import type { Position } from './Position';

const FIRST_CONCEDING_MOVE_NUMBER = 15;
const MIN_DEFICIT_CP = EXCHANGE_VALUES_CP[KNIGHT];

/**
 * A beginner who is well ahead still cannot drive a king to the edge, and would run into the move
 * cap. Returns the quiet moves that leave the king nearest to a corner when the side to move is a
 * piece down after the opening, and otherwise no moves.
 */
export function listConcedingMoves(position: Position): EncodedMove[] {
  const { board, sideToMove, fullmoveNumber } = position;
  const { kingSquare, pieceMaterialCp } = board.sides[sideToMove];
  const deficitCp = board.sides[sideToMove ^ 1].pieceMaterialCp - pieceMaterialCp;
  if (
    kingSquare === NO_SQUARE ||
    deficitCp < MIN_DEFICIT_CP ||
    fullmoveNumber < FIRST_CONCEDING_MOVE_NUMBER
  ) {
    return [];
  }
  const quietMoves = generateLegalMoves(position).filter((move) => !(move & TACTICAL_MOVE_MASK));
  const centerDistances = quietMoves.map((move) =>
    getCenterDistance(getMovedType(move) === KING ? getDestination(move) : kingSquare),
  );
  const maxDistance = Math.max(...centerDistances);
  return quietMoves.filter((_, index) => centerDistances[index] === maxDistance);
}
