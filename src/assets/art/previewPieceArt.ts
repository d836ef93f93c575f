import type { Color, PieceSymbol } from '../../types/chess';
import type { SvgAsset } from '../../types/svgAsset';
import WhitePawn from './pieces/preview/wP.svg';
import WhiteKnight from './pieces/preview/wN.svg';
import WhiteBishop from './pieces/preview/wB.svg';
import WhiteRook from './pieces/preview/wR.svg';
import WhiteQueen from './pieces/preview/wQ.svg';
import WhiteKing from './pieces/preview/wK.svg';
import BlackPawn from './pieces/preview/bP.svg';
import BlackKnight from './pieces/preview/bN.svg';
import BlackBishop from './pieces/preview/bB.svg';
import BlackRook from './pieces/preview/bR.svg';
import BlackQueen from './pieces/preview/bQ.svg';
import BlackKing from './pieces/preview/bK.svg';

export const PREVIEW_PIECE_ART: Record<Color, Record<PieceSymbol, SvgAsset>> = {
  w: { p: WhitePawn, n: WhiteKnight, b: WhiteBishop, r: WhiteRook, q: WhiteQueen, k: WhiteKing },
  b: { p: BlackPawn, n: BlackKnight, b: BlackBishop, r: BlackRook, q: BlackQueen, k: BlackKing },
};
