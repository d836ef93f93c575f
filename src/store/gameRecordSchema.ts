import { z } from 'zod';
import { BIG_IDEA_IDS } from '../types/curriculum';
import { GAME_RESULTS, GAME_SOURCES, STOP_KINDS, type GameRecord, type Stop } from '../types/game';
import { colorSchema, squarePairSchema, squareSchema } from './chessSchemas';

export const stopSchema = z.object({
  id: z.string(),
  gameId: z.string(),
  ply: z.int(),
  fen: z.string(),
  attemptedMove: z.string(),
  bigIdeaId: z.enum(BIG_IDEA_IDS),
  kind: z.enum(STOP_KINDS),
  bestMove: z.string(),
  bestReply: z.string().nullable(),
  threatenedSquare: squareSchema,
  answerSquares: z.array(squareSchema),
  attacks: z.array(squarePairSchema),
  scoreDropCp: z.number(),
  childFirstTapCorrect: z.boolean(),
  childSolved: z.boolean(),
  hintsUsed: z.int(),
  completed: z.boolean(),
  createdAt: z.string(),
}) satisfies z.ZodType<Stop>;

export const gameRecordSchema = z.object({
  game: z.object({
    id: z.string(),
    profileId: z.string(),
    source: z.enum(GAME_SOURCES),
    pgn: z.string(),
    result: z.enum(GAME_RESULTS),
    engineLevel: z.int(),
    playedAt: z.string(),
    reviewed: z.boolean(),
    childColor: colorSchema,
  }),
  stops: z.array(stopSchema),
}) satisfies z.ZodType<GameRecord>;
