import { z } from 'zod';

const MAX_URL_LENGTH = 2000;

export const IMPORT_ERROR_STATUSES = {
  unsupportedSite: 422,
  chessKidLink: 422,
  notGameLink: 422,
  gameNotFound: 404,
  gamePrivate: 403,
  gameUnfinished: 409,
  nonStandardGame: 422,
} as const;

/** `GET /v1/import` answers with PGN text. */
export const importQuerySchema = z.object({ url: z.string().min(1).max(MAX_URL_LENGTH) });
