import type { Color, PieceSymbol } from '../../types/chess';
import type { SvgAsset } from '../../types/svgAsset';
import { PIECE_ART } from './pieceArt';
import BlackBishop from './pieces/sleeping/bB.svg';
import BlackKing from './pieces/sleeping/bK.svg';
import BlackKnight from './pieces/sleeping/bN.svg';
import BlackPawn from './pieces/sleeping/bP.svg';
import WhiteBishop from './pieces/sleeping/wB.svg';
import WhiteKing from './pieces/sleeping/wK.svg';
import WhiteKnight from './pieces/sleeping/wN.svg';
import WhitePawn from './pieces/sleeping/wP.svg';

/** Rooks and queens have no opening task, so they keep their normal faces. */
export const SLEEPING_PIECE_ART: Record<Color, Record<PieceSymbol, SvgAsset>> = {
  w: { ...PIECE_ART.w, p: WhitePawn, n: WhiteKnight, b: WhiteBishop, k: WhiteKing },
  b: { ...PIECE_ART.b, p: BlackPawn, n: BlackKnight, b: BlackBishop, k: BlackKing },
};
