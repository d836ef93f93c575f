import type { Color, Piece, PieceSymbol, Square } from 'chess.js';

export type { Color, Piece, PieceSymbol, Square };

/** A move in UCI notation, such as `e2e4` or `a7a8q`. */
export type UciMove = string;

export interface SquarePair {
  from: Square;
  to: Square;
}

export type PiecePlacement = ReadonlyMap<Square, Piece>;
