import { BLACK, SQUARE_CODE_COUNT, WHITE } from './encoding';
import { getSquareCode } from './notation';

export interface CastlingRule {
  /** The letter in a FEN's castling field. */
  symbol: string;
  /** The bit in `Position.castlingRights`. */
  right: number;
  color: number;
  kingFrom: number;
  kingTo: number;
  rookFrom: number;
  rookTo: number;
}

export const CASTLING_RULES: readonly CastlingRule[] = [
  { symbol: 'K', color: WHITE, king: ['e1', 'g1'], rook: ['h1', 'f1'] },
  { symbol: 'Q', color: WHITE, king: ['e1', 'c1'], rook: ['a1', 'd1'] },
  { symbol: 'k', color: BLACK, king: ['e8', 'g8'], rook: ['h8', 'f8'] },
  { symbol: 'q', color: BLACK, king: ['e8', 'c8'], rook: ['a8', 'd8'] },
].map(({ symbol, color, king, rook }, index) => {
  const [kingFrom, kingTo] = king.map(getSquareCode);
  const [rookFrom, rookTo] = rook.map(getSquareCode);
  return { symbol, right: 1 << index, color, kingFrom, kingTo, rookFrom, rookTo };
});

export const CASTLING_RULE_BY_KING_DESTINATION: Record<number, CastlingRule> = Object.fromEntries(
  CASTLING_RULES.map((rule) => [rule.kingTo, rule]),
);

/** The rights that end when a move starts or ends on a square. */
export const CASTLING_RIGHTS_BY_SQUARE = new Uint8Array(SQUARE_CODE_COUNT);
for (const { right, kingFrom, rookFrom } of CASTLING_RULES) {
  CASTLING_RIGHTS_BY_SQUARE[kingFrom] |= right;
  CASTLING_RIGHTS_BY_SQUARE[rookFrom] |= right;
}
