import type { Color, PieceSymbol } from '../types/chess';

export const PIECE_SYMBOLS = ['p', 'n', 'b', 'r', 'q', 'k'] as const;

/** In pawns. The child sees and hears these values as berries. */
export const MATERIAL_VALUES: Record<PieceSymbol, number> = { p: 1, n: 3, b: 3, r: 5, q: 9, k: 0 };

/** Accepts either case. */
export function parsePieceSymbol(letter: string): PieceSymbol {
  const symbol = PIECE_SYMBOLS.find((candidate) => candidate === letter.toLowerCase());
  if (!symbol) {
    throw new RangeError(`letter must be one of ${PIECE_SYMBOLS.join('')}, received ${letter}`);
  }
  return symbol;
}

export function getOppositeColor(color: Color): Color {
  return color === 'w' ? 'b' : 'w';
}

export function sumMaterialValues(symbols: readonly PieceSymbol[]): number {
  return symbols.reduce((total, symbol) => total + MATERIAL_VALUES[symbol], 0);
}
