import type { Square } from '../types/chess';
import { findKingSquare, getSideToMove, parsePlacement } from './fen';
import { getLegalDestinations } from './rules';
import { listAdjacentSquares } from './squares';

interface KingMobility {
  kingSquare: Square;
  freeSquares: Square[];
  /** The empty neighbors to which the king cannot move. */
  guardedSquares: Square[];
}

/** Describes the king of the side to move. Throws a RangeError when that side has none. */
export function getKingMobility(fen: string): KingMobility {
  const kingSquare = findKingSquare(fen, getSideToMove(fen));
  if (!kingSquare) {
    throw new RangeError(`the side to move must have a king, received ${fen}`);
  }
  const placement = parsePlacement(fen);
  const freeSquares = getLegalDestinations(fen, kingSquare);
  const guardedSquares = listAdjacentSquares(kingSquare).filter(
    (square) => !placement.has(square) && !freeSquares.includes(square),
  );
  return { kingSquare, freeSquares, guardedSquares };
}
