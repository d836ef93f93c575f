import { z } from 'zod';
import { IMPORT_ERROR_STATUSES } from './import';
import { SCAN_ERROR_STATUSES } from './scan';

/** The HTTP status of every error code. */
export const ERROR_STATUSES = {
  invalidRequest: 400,
  routeNotFound: 404,
  payloadTooLarge: 413,
  unsupportedMediaType: 415,
  rateLimited: 429,
  internalError: 500,
  notConfigured: 501,
  upstreamFailed: 502,
  busy: 503,
  ...IMPORT_ERROR_STATUSES,
  ...SCAN_ERROR_STATUSES,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUSES;

export function isErrorCode(code: string): code is ErrorCode {
  return Object.hasOwn(ERROR_STATUSES, code);
}

/** The body of every error response. `code` is any string, because a newer server may add codes. */
export const errorResponseSchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
});
