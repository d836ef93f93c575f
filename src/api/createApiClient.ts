import { coachLineResponseSchema } from '../../contract/coachLine';
import { errorResponseSchema, isErrorCode } from '../../contract/errors';
import { rankStopsResponseSchema } from '../../contract/rankStops';
import { scanResponseSchema } from '../../contract/scan';
import { REQUEST_TIMEOUT_MS } from '../../contract/timeout';
import type { ApiClient, ApiResult } from '../services/ApiClient';

interface ApiClientOptions {
  /** Without a trailing slash. When it is undefined, every call is `unavailable`. */
  baseUrl: string | undefined;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
}

const UNAVAILABLE = { status: 'unavailable' } as const;

function createJsonPost(body: object): RequestInit {
  return {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  };
}

function formatScanPath(confirmedMoves: readonly string[]): string {
  return confirmedMoves.length === 0
    ? '/v1/scan'
    : `/v1/scan?confirmedMoves=${encodeURIComponent(confirmedMoves.join(','))}`;
}

async function readFailure(response: Response): Promise<ApiResult<never>> {
  const { code } = errorResponseSchema.parse(await response.json()).error;
  const isInputError = response.status < 500 && code !== 'rateLimited' && code !== 'routeNotFound';
  return isInputError && isErrorCode(code) ? { status: 'rejected', code } : UNAVAILABLE;
}

export function createApiClient({ baseUrl, fetch }: ApiClientOptions): ApiClient {
  /** REQUEST_TIMEOUT_MS covers the upload, the wait and `readValue`. */
  async function sendRequest<Value>(
    path: string,
    init: RequestInit,
    readValue: (response: Response) => Promise<Value>,
  ): Promise<ApiResult<Value>> {
    if (baseUrl === undefined) {
      return UNAVAILABLE;
    }
    const controller = new AbortController();
    const timeoutId = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      const response = await fetch(`${baseUrl}${path}`, { ...init, signal: controller.signal });
      return response.ok
        ? { status: 'ok', value: await readValue(response) }
        : await readFailure(response);
    } catch {
      // A network error, the timeout, or a body that is not ours, such as a captive portal's.
      return UNAVAILABLE;
    } finally {
      clearTimeout(timeoutId);
    }
  }

  return {
    scanScoresheet: (jpeg, confirmedMoves) =>
      sendRequest(
        formatScanPath(confirmedMoves),
        { method: 'POST', headers: { 'Content-Type': 'image/jpeg' }, body: jpeg },
        async (response) => scanResponseSchema.parse(await response.json()),
      ),
    fetchGamePgn: (url) =>
      sendRequest(`/v1/import?${new URLSearchParams({ url }).toString()}`, {}, (response) =>
        response.text(),
      ),
    fetchCoachLine: (bestMove) =>
      sendRequest(
        '/v1/coach-line',
        createJsonPost(bestMove),
        async (response) => coachLineResponseSchema.parse(await response.json()).text,
      ),
    rankStops: (stops) =>
      sendRequest(
        '/v1/rank-stops',
        createJsonPost({ stops }),
        async (response) => rankStopsResponseSchema.parse(await response.json()).ranking,
      ),
    synthesizeSpeech: (request) =>
      sendRequest(
        '/v1/speak',
        createJsonPost(request),
        async (response) => new Uint8Array(await response.arrayBuffer()),
      ),
    sendDiagnostics: async (request) => {
      await sendRequest('/v1/diagnostics', createJsonPost(request), async () => undefined);
    },
  };
}
