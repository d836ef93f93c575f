import type { Color, PieceSymbol } from '../../types/chess';
import type { SvgAsset } from '../../types/svgAsset';
import WhitePawn from './pieces/wP.svg';
import WhiteKnight from './pieces/wN.svg';
import WhiteBishop from './pieces/wB.svg';
import WhiteRook from './pieces/wR.svg';
import WhiteQueen from './pieces/wQ.svg';
import WhiteKing from './pieces/wK.svg';
import BlackPawn from './pieces/bP.svg';
import BlackKnight from './pieces/bN.svg';
import BlackBishop from './pieces/bB.svg';
import BlackRook from './pieces/bR.svg';
import BlackQueen from './pieces/bQ.svg';
import BlackKing from './pieces/bK.svg';

export const PIECE_ART: Record<Color, Record<PieceSymbol, SvgAsset>> = {
  w: { p: WhitePawn, n: WhiteKnight, b: WhiteBishop, r: WhiteRook, q: WhiteQueen, k: WhiteKing },
  b: { p: BlackPawn, n: BlackKnight, b: BlackBishop, r: BlackRook, q: BlackQueen, k: BlackKing },
};
