import type { Color, PieceSymbol } from '../../types/chess';
import type { SvgAsset } from '../../types/svgAsset';
import WhitePawn from './pieces/threatened/wP.svg';
import WhiteKnight from './pieces/threatened/wN.svg';
import WhiteBishop from './pieces/threatened/wB.svg';
import WhiteRook from './pieces/threatened/wR.svg';
import WhiteQueen from './pieces/threatened/wQ.svg';
import WhiteKing from './pieces/threatened/wK.svg';
import BlackPawn from './pieces/threatened/bP.svg';
import BlackKnight from './pieces/threatened/bN.svg';
import BlackBishop from './pieces/threatened/bB.svg';
import BlackRook from './pieces/threatened/bR.svg';
import BlackQueen from './pieces/threatened/bQ.svg';
import BlackKing from './pieces/threatened/bK.svg';

export const THREATENED_PIECE_ART: Record<Color, Record<PieceSymbol, SvgAsset>> = {
  w: { p: WhitePawn, n: WhiteKnight, b: WhiteBishop, r: WhiteRook, q: WhiteQueen, k: WhiteKing },
  b: { p: BlackPawn, n: BlackKnight, b: BlackBishop, r: BlackRook, q: BlackQueen, k: BlackKing },
};
