import type { Color, PieceSymbol } from '../../types/chess';
import whitePawn from './pieces/thumbnails/wP.png';
import whiteKnight from './pieces/thumbnails/wN.png';
import whiteBishop from './pieces/thumbnails/wB.png';
import whiteRook from './pieces/thumbnails/wR.png';
import whiteQueen from './pieces/thumbnails/wQ.png';
import whiteKing from './pieces/thumbnails/wK.png';
import blackPawn from './pieces/thumbnails/bP.png';
import blackKnight from './pieces/thumbnails/bN.png';
import blackBishop from './pieces/thumbnails/bB.png';
import blackRook from './pieces/thumbnails/bR.png';
import blackQueen from './pieces/thumbnails/bQ.png';
import blackKing from './pieces/thumbnails/bK.png';

/** 128 px bitmaps of the pieces. A vector piece costs about 20 native views, too many for a list of boards. */
export const PIECE_THUMBNAILS: Record<Color, Record<PieceSymbol, number>> = {
  w: { p: whitePawn, n: whiteKnight, b: whiteBishop, r: whiteRook, q: whiteQueen, k: whiteKing },
  b: { p: blackPawn, n: blackKnight, b: blackBishop, r: blackRook, q: blackQueen, k: blackKing },
};
