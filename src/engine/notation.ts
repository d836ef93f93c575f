import type { Color, PieceSymbol, Square, UciMove } from '../types/chess';
import {
  BLACK,
  encodeSquare,
  getDestination,
  getFile,
  getOrigin,
  getPromotionType,
  getRank,
  NO_PIECE,
  PAWN,
  WHITE,
  type EncodedMove,
} from './encoding';

const FILE_NAMES = ['a', 'b', 'c', 'd', 'e', 'f', 'g', 'h'] as const;
const RANK_NAMES = ['1', '2', '3', '4', '5', '6', '7', '8'] as const;
const SYMBOLS_IN_TYPE_ORDER = ['p', 'n', 'b', 'r', 'q', 'k'] as const;

export function getSquareName(square: number): Square {
  return `${FILE_NAMES[getFile(square)]}${RANK_NAMES[getRank(square)]}`;
}

/** `name` must be a1-h8. */
export function getSquareCode(name: string): number {
  return encodeSquare(name.charCodeAt(0) - 'a'.charCodeAt(0), Number(name[1]) - 1);
}

export function getColorCode(color: Color): number {
  return color === 'w' ? WHITE : BLACK;
}

export function getTypeSymbol(type: number): PieceSymbol {
  return SYMBOLS_IN_TYPE_ORDER[type - PAWN];
}

/** Returns NO_PIECE unless `symbol` is a lower-case piece letter. */
export function getTypeCode(symbol: string): number {
  return SYMBOLS_IN_TYPE_ORDER.findIndex((candidate) => candidate === symbol) + PAWN;
}

export function convertToUci(move: EncodedMove): UciMove {
  const promotionType = getPromotionType(move);
  const suffix = promotionType === NO_PIECE ? '' : getTypeSymbol(promotionType);
  return `${getSquareName(getOrigin(move))}${getSquareName(getDestination(move))}${suffix}`;
}
