import type { Piece, Square, SquarePair } from './chess';

export interface BoardArrow extends SquarePair {
  /** `threat` is coral, `suggestion` is teal, and `path` is a row of dots without a head. */
  kind: 'threat' | 'suggestion' | 'path';
}

/** A translucent piece on `to`, joined to `from` by dots. */
export interface MovePreview extends SquarePair {
  piece: Piece;
  tone: 'neutral' | 'threat';
}

/** Everything that the board draws besides the position. Reducers return it as plain data. */
export interface BoardMarks {
  /** Dims the squares; the pieces stay lit. */
  isDimmed?: boolean;
  /** When set, every piece outside these squares fades. */
  spotlightSquares?: readonly Square[];
  lastMove?: SquarePair | null;
  /** The square of a king in check. */
  checkSquare?: Square | null;
  /** Squares in the selection color. */
  highlightedSquares?: readonly Square[];
  /** The shaded, outlined region of a confined king. */
  regionSquares?: readonly Square[];
  /** A pulsing glow behind the piece. */
  glowSquares?: readonly Square[];
  ringSquares?: readonly Square[];
  /** Pieces drawn larger, with their worried face. */
  threatenedSquares?: readonly Square[];
  /** Pieces drawn with closed eyes until they are selected. */
  sleepingSquares?: readonly Square[];
  crossedSquares?: readonly Square[];
  starSquares?: readonly Square[];
  valueMarks?: readonly { square: Square; count: number }[];
  /** A hand that points at the square. */
  pointerSquare?: Square | null;
  arrows?: readonly BoardArrow[];
  movePreview?: MovePreview | null;
}

/** `move` lets the side to move play, `tap` reports single squares, and `none` ignores touches. */
export type BoardInputMode = 'move' | 'tap' | 'none';

/** A position on the board, with the move that led to it. */
export interface DisplayedPosition {
  fen: string;
  lastMove: SquarePair | null;
}
