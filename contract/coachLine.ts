import { z } from 'zod';
import { BOARD_DIMENSION } from '../src/chess/squares';
import { BIG_IDEA_IDS } from '../src/types/curriculum';

export const MAX_COACH_LINE_WORDS = 25;

const MAX_PIECE_COUNT = 32;
const FEN_PATTERN =
  /^([1-8pnbrqkPNBRQK]{1,8}\/){7}[1-8pnbrqkPNBRQK]{1,8} [wb] (-|[KQkq]{1,4}) (-|[a-h][36]) \d{1,4} \d{1,4}$/;
const UCI_PATTERN = /^([a-h][1-8]){2}[nbrq]?$/;

function hasFullRanks(fen: string): boolean {
  const squares = fen.split(' ')[0].replaceAll(/\d/g, (digit) => '.'.repeat(Number(digit)));
  return squares.split('/').every((rank) => rank.length === BOARD_DIMENSION);
}

/** Bounds the cost of the exchange evaluation. */
function hasLegalPieceCount(fen: string): boolean {
  return fen.split(' ')[0].replaceAll(/[\d/]/g, '').length <= MAX_PIECE_COUNT;
}

/** All that the language model is told about a stop. `fen` may have no kings. */
export const teachingMoveSchema = z.strictObject({
  fen: z
    .string()
    .regex(FEN_PATTERN, 'must be a FEN with six fields')
    .refine(hasFullRanks, 'must have 8 squares in each rank')
    .refine(hasLegalPieceCount, `must have at most ${MAX_PIECE_COUNT} pieces`),
  move: z.string().regex(UCI_PATTERN, 'must be a UCI move such as e2e4'),
  bigIdeaId: z.enum(BIG_IDEA_IDS),
});
/** In `POST /v1/coach-line`, `move` is the engine's best move. */
export type TeachingMove = z.infer<typeof teachingMoveSchema>;

export const coachLineResponseSchema = z.object({ text: z.string().trim().min(1) });
