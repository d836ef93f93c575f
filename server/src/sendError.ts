import type { FastifyReply, FastifyRequest } from 'fastify';
import { ERROR_STATUSES, type ErrorCode } from '../../contract/errors';
import { RequestError } from './RequestError';

/** The errors that Fastify and its plugins raise, which carry only an HTTP status. */
const FRAMEWORK_ERROR_CODES: readonly ErrorCode[] = [
  'invalidRequest',
  'payloadTooLarge',
  'unsupportedMediaType',
  'rateLimited',
  'busy',
];

type HttpError = Error & { statusCode?: number };

function convertToRequestError(error: HttpError): RequestError {
  if (error instanceof RequestError) {
    return error;
  }
  const code = FRAMEWORK_ERROR_CODES.find((known) => ERROR_STATUSES[known] === error.statusCode);
  return code
    ? new RequestError(code, error.message)
    : new RequestError('internalError', 'Internal server error');
}

/** Answers any failure in the shape of `errorResponseSchema`. */
export function sendError(error: HttpError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message } = convertToRequestError(error);
  if (code === 'internalError' || code === 'upstreamFailed') {
    // A message may quote an imported link, which identifies a player.
    const stack = error.stack?.replaceAll(/https?:\/\/\S+/gi, '[url]');
    request.log.error({ code, stack }, 'request failed');
  }
  reply.code(ERROR_STATUSES[code]).send({ error: { code, message } });
}
