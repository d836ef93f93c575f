import { findKingSquare, getSideToMove, parsePlacement } from '../../chess/fen';
import { getOppositeColor } from '../../chess/pieces';
import { getLegalDestinations, listAttackers } from '../../chess/rules';
import { listAdjacentSquares } from '../../chess/squares';
import type { Square, SquarePair } from '../../types/chess';
import type { PuzzleMarks } from '../../types/miniGame';

interface KingMobility {
  kingSquare: Square;
  freeSquares: Square[];
  /** The empty neighbors to which the king cannot move. */
  guardedSquares: Square[];
}

export function getAttackMarks(attacks: readonly SquarePair[]): PuzzleMarks {
  return {
    arrows: attacks.map(({ from, to }) => ({ from, to, kind: 'threat' })),
    threatenedSquares: attacks.map(({ to }) => to),
  };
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

/** The side to move in `fen` must be checkmated. */
export function getMateMarks(fen: string): PuzzleMarks {
  const { kingSquare, guardedSquares } = getKingMobility(fen);
  const checkerSquares = listAttackers(fen, kingSquare, getOppositeColor(getSideToMove(fen)));
  return {
    crossedSquares: guardedSquares,
    arrows: checkerSquares.map((from) => ({ from, to: kingSquare, kind: 'path' })),
  };
}
