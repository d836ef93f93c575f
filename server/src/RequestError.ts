import type { ErrorCode } from '../../contract/errors';

/** An expected failure. The error handler answers with `code`, its HTTP status and `message`. */
export class RequestError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.name = 'RequestError';
    this.code = code;
  }
}
