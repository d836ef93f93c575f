import { createSeededRandom, pickInteger } from '../random/random';
import { CASTLING_RULES } from './castling';
import { SQUARE_CODE_COUNT } from './encoding';

/**
 * A position's hash is the XOR of one random key per feature, so a move updates it in a few steps.
 * Keys are short enough for JavaScript engines to store as small integers. One such hash would
 * collide too often, so a board has two: one selects a table entry and the other verifies it.
 */

const MAX_KEY = 2 ** 28 - 1;
const ZOBRIST_SEED = 1;
const random = createSeededRandom(ZOBRIST_SEED);

export function createZobristKey(): number {
  return pickInteger(random, 0, MAX_KEY);
}

export const BLACK_TO_MOVE_KEY = createZobristKey();
export const CASTLING_KEYS = new Int32Array(1 << CASTLING_RULES.length).map(createZobristKey);
export const EN_PASSANT_KEYS = new Int32Array(SQUARE_CODE_COUNT).map(createZobristKey);
