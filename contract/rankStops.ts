import { z } from 'zod';
import { teachingMoveSchema } from './coachLine';

export const MAX_RANKED_STOPS = 8;

/** Each `move` is the mistake that the child attempted. */
export const rankStopsRequestSchema = z.strictObject({
  stops: z.array(teachingMoveSchema).min(1).max(MAX_RANKED_STOPS),
});

export const rankStopsResponseSchema = z.object({
  /** Distinct indexes into `stops`, most instructive first. It may omit some. */
  ranking: z.array(z.int().nonnegative()),
});
