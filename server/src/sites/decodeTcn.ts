import {
  BOARD_DIMENSION,
  findSquare,
  getRankIndex,
  offsetSquare,
} from '../../../src/chess/squares';
import { formatUciMove } from '../../../src/chess/uci';
import type { Square, UciMove } from '../../../src/types/chess';

/** The squares a1, b1, ... h8. */
const SQUARE_CHARACTERS = 'abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ0123456789!?';

/** One character for each direction: towards file a, straight ahead and towards file h. */
const PROMOTIONS = [
  { piece: 'q', characters: '{~}' },
  { piece: 'n', characters: '(^)' },
  { piece: 'r', characters: '[_]' },
  { piece: 'b', characters: '@#$' },
] as const;

function decodeSquare(character: string): Square | null {
  const index = SQUARE_CHARACTERS.indexOf(character);
  return findSquare(index % BOARD_DIMENSION, Math.floor(index / BOARD_DIMENSION));
}

function decodeMove([fromCharacter, toCharacter]: string): UciMove | null {
  const from = decodeSquare(fromCharacter);
  if (!from || !toCharacter) {
    return null;
  }
  const promotion = PROMOTIONS.find(({ characters }) => characters.includes(toCharacter));
  const rankOffset = getRankIndex(from) < BOARD_DIMENSION / 2 ? -1 : 1;
  const to = promotion
    ? offsetSquare(from, promotion.characters.indexOf(toCharacter) - 1, rankOffset)
    : decodeSquare(toCharacter);
  return to && formatUciMove({ from, to, promotion: promotion?.piece });
}

/**
 * Decodes Chess.com's move encoding of two characters per ply. Castling may be encoded as the king
 * moving onto his rook. An element is null for a piece drop or a malformed ply.
 */
export function decodeTcn(tcn: string): (UciMove | null)[] {
  return (tcn.match(/..?/g) ?? []).map(decodeMove);
}
