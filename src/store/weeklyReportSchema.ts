import { SQUARES } from 'chess.js';
import { z } from 'zod';
import { BIG_IDEA_IDS } from '../types/curriculum';
import { EXAMPLE_KINDS, type WeeklyReport } from '../types/report';

const squareSchema = z.enum(SQUARES);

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
  childColor: z.enum(['w', 'b']),
  stop: z.object({ id: z.string(), childSolved: z.boolean() }).nullable(),
  positionFen: z.string(),
  exampleKind: z.enum(EXAMPLE_KINDS),
  arrows: z.array(
    z.object({
      from: squareSchema,
      to: squareSchema,
      kind: z.enum(['threat', 'suggestion', 'path']),
    }),
  ),
  childSquare: squareSchema.nullable(),
  opponentSquare: squareSchema.nullable(),
}) satisfies z.ZodType<WeeklyReport>;
