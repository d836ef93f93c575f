import { z } from 'zod';

export const MAX_PHOTO_BYTES = 5 * 1024 * 1024;

/** A move whose confidence is below this value is shown as doubtful. */
export const DOUBTFUL_CONFIDENCE = 0.9;

export const SCAN_ERROR_STATUSES = {
  invalidImage: 400,
  tooManyPixels: 413,
  noScoresheet: 422,
} as const;

const fractionSchema = z.number().min(0).max(1);

export const scanQuerySchema = z.object({
  /** Comma-separated SAN: the corrected start of the game, from which decoding continues. */
  confirmedMoves: z.string().max(3000).optional(),
});

const moveDetailSchema = z.object({
  confidence: fractionSchema,
  /** Other legal readings in SAN, likeliest first. */
  alternatives: z.array(z.string()),
  /** The cell, in fractions of the photo's width and height. Absent for a move with no cell. */
  rectangle: z
    .object({ x: fractionSchema, y: fractionSchema, width: fractionSchema, height: fractionSchema })
    .optional(),
});
export type MoveDetail = z.infer<typeof moveDetailSchema>;

const rotationDegreesSchema = z.literal([0, 90, 180, 270]);
export type RotationDegrees = z.infer<typeof rotationDegreesSchema>;

export const scanResponseSchema = z.object({
  /** SAN, or the text as read where no legal move fits the cell. */
  moves: z.array(z.string()),
  confidence: fractionSchema,
  /** Parallel to `moves`. */
  moveDetails: z.array(moveDetailSchema).optional(),
  /** The clockwise rotation that makes the handwriting in the photo upright. */
  rotationDegrees: rotationDegreesSchema.optional(),
});
export type ScanResponse = z.infer<typeof scanResponseSchema>;
