import PQueue from 'p-queue';
import { MAX_PGN_BYTES } from '../../../contract/import';
import { RequestError } from '../RequestError';

/** Lichess asks for a minute after a 429 and sends no Retry-After header. */
export const RATE_LIMIT_BACKOFF_MS = 60_000;

const USER_AGENT = 'Pawnderly/0.1 (chess coach for children; imports one game per user request)';

export interface SiteClientOptions {
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  /** Covers the wait in the queue, the request and the response body. */
  timeoutMs: number;
  getTimeMs: () => number;
}

export interface SiteClient {
  /** Returns the body of a 200 response. Throws RequestError for any other outcome. */
  fetchText: (path: string, options: { accept: string; canBePrivate?: boolean }) => Promise<string>;
}

async function readLimitedText(response: Response): Promise<string> {
  let byteCount = 0;
  const sizeLimiter = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, controller) {
      byteCount += chunk.byteLength;
      if (byteCount > MAX_PGN_BYTES) {
        throw new RequestError('payloadTooLarge', `response exceeds ${MAX_PGN_BYTES} bytes`);
      }
      controller.enqueue(chunk);
    },
  });
  return new Response(response.body?.pipeThrough(sizeLimiter)).text();
}

function createStatusError(origin: string, status: number, canBePrivate: boolean): RequestError {
  if (status === 404 || status === 410) {
    return new RequestError('gameNotFound', `${origin} has no game with this id`);
  }
  // Elsewhere a 403 means that the site blocks this server, which the user cannot fix.
  if (canBePrivate && (status === 401 || status === 403)) {
    return new RequestError('gamePrivate', `${origin} does not share this game publicly`);
  }
  return new RequestError('upstreamFailed', `${origin} answered with status ${status}`);
}

/** Sends one request at a time to `origin`, as both sites ask, and follows no redirect. */
export function createSiteClient(
  origin: string,
  { fetch, timeoutMs, getTimeMs }: SiteClientOptions,
): SiteClient {
  const queue = new PQueue({ concurrency: 1 });
  let backoffEndMs = 0;

  async function sendRequest(path: string, accept: string, signal: AbortSignal): Promise<Response> {
    if (getTimeMs() < backoffEndMs) {
      throw new RequestError('upstreamFailed', `${origin} is rate limiting this server`);
    }
    const headers = { Accept: accept, 'User-Agent': USER_AGENT };
    const response = await fetch(`${origin}${path}`, { headers, redirect: 'error', signal });
    if (response.status === 429) {
      const retryAfterMs = Number(response.headers.get('Retry-After')) * 1000 || 0;
      backoffEndMs = getTimeMs() + Math.max(retryAfterMs, RATE_LIMIT_BACKOFF_MS);
    }
    return response;
  }

  return {
    async fetchText(path, { accept, canBePrivate = false }) {
      const signal = AbortSignal.timeout(timeoutMs);
      const downloadText = async (): Promise<string> => {
        const response = await sendRequest(path, accept, signal);
        if (response.status !== 200) {
          await response.body?.cancel();
          throw createStatusError(origin, response.status, canBePrivate);
        }
        return readLimitedText(response);
      };
      try {
        return await queue.add(downloadText, { signal });
      } catch (error) {
        throw error instanceof RequestError
          ? error
          : new RequestError('upstreamFailed', `${origin} timed out, redirected or is unreachable`);
      }
    },
  };
}
