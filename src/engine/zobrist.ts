import { createSeededRandom } from '../random/random';
import { CASTLING_RULES } from './castling';
import { PIECE_CODE_COUNT, SQUARE_CODE_COUNT } from './encoding';

/**
 * A position's hash is the XOR of one random key per feature, so a move updates it in a few steps.
 * JavaScript's bitwise operators are 32 bits wide, so there are two independent hashes: one selects
 * a table entry and the other verifies it.
 */

const ZOBRIST_SEED = 1;
const random = createSeededRandom(ZOBRIST_SEED);

function createKeys(length: number): Int32Array {
  return new Int32Array(length).map(() => random() * 2 ** 32);
}

/** Both are indexed by `piece * SQUARE_CODE_COUNT + square`. */
export const PIECE_INDEX_KEYS = createKeys(PIECE_CODE_COUNT * SQUARE_CODE_COUNT);
export const PIECE_VERIFICATION_KEYS = createKeys(PIECE_CODE_COUNT * SQUARE_CODE_COUNT);

export const SIDE_TO_MOVE_KEYS = createKeys(2);
export const CASTLING_KEYS = createKeys(1 << CASTLING_RULES.length);
export const EN_PASSANT_KEYS = createKeys(SQUARE_CODE_COUNT);
