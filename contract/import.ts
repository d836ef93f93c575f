import { z } from 'zod';

const MAX_URL_LENGTH = 2000;

/** The limit on pasted text, on a file and on a chess site's response. */
export const MAX_PGN_BYTES = 5 * 1024 * 1024;

export const IMPORT_ERROR_STATUSES = {
  unsupportedSite: 422,
  chessKidLink: 422,
  notGameLink: 422,
  /** The page shows a game, but the site has no endpoint for it. */
  pgnRequired: 422,
  gameNotFound: 404,
  gamePrivate: 403,
  gameUnfinished: 409,
  nonStandardGame: 422,
} as const;

/** `GET /v1/import` answers with PGN text. */
export const importQuerySchema = z.object({ url: z.string().min(1).max(MAX_URL_LENGTH) });

/** A scheme, or a host name and a slash, then printable ASCII other than brackets and quotes. */
const LINK_PATTERN = /(?:https?:\/\/|\b(?:[a-z\d-]{1,63}\.){1,4}[a-z]{2,24}\/)[!#-&*-;=?-Z_a-z~]*/i;

/** Returns the first link in `text`, without the punctuation of the sentence around it. */
export function findLink(text: string): string | null {
  const link = LINK_PATTERN.exec(text)?.[0].slice(0, MAX_URL_LENGTH);
  return link?.replace(/[.,;:!?*]+$/, '') ?? null;
}
