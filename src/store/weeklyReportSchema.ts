import { z } from 'zod';
import { BIG_IDEA_IDS } from '../types/curriculum';
import { EXAMPLE_KINDS, type WeeklyReport } from '../types/report';
import { colorSchema, squarePairSchema, squareSchema } from './chessSchemas';

export const weeklyReportSchema = z.object({
  id: z.string(),
  profileId: z.string(),
  weekStart: z.iso.date(),
  focusBigIdeaId: z.enum(BIG_IDEA_IDS),
  gamesCount: z.int(),
  stopsCount: z.int(),
  stopsSolved: z.int(),
  gameId: z.string(),
  playedAt: z.string(),
  childColor: colorSchema,
  stop: z.object({ id: z.string(), childSolved: z.boolean() }).nullable(),
  positionFen: z.string(),
  exampleKind: z.enum(EXAMPLE_KINDS),
  arrows: z.array(squarePairSchema.extend({ kind: z.enum(['threat', 'suggestion', 'path']) })),
  childSquare: squareSchema.nullable(),
  opponentSquare: squareSchema.nullable(),
}) satisfies z.ZodType<WeeklyReport>;
