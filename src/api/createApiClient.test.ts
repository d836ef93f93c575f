import { ERROR_STATUSES, type ErrorCode } from '../../contract/errors';
import { createApiClient } from './createApiClient';

const BASE_URL = 'https://api.example.com';
const GAME_URL = 'https://lichess.org/abcdefgh?a=1&b=2#3';

function createClientWithResponse(response: Response) {
  const fetch = jest.fn(async (_url: string, _init: RequestInit) => response);
  return { fetch, client: createApiClient({ baseUrl: BASE_URL, fetch }) };
}

function createErrorResponse(code: ErrorCode) {
  return Response.json({ error: { code, message: '' } }, { status: ERROR_STATUSES[code] });
}

afterEach(() => {
  jest.useRealTimers();
});

test('sends a pasted link as one query parameter', async () => {
  const { client, fetch } = createClientWithResponse(new Response('1. e4 *'));

  await client.fetchGamePgn(GAME_URL);

  expect([...new URL(fetch.mock.calls[0][0]).searchParams]).toEqual([['url', GAME_URL]]);
});

test('keeps the check and mate signs of confirmed moves', async () => {
  const { client, fetch } = createClientWithResponse(Response.json({ moves: [], confidence: 0 }));

  await client.scanScoresheet(new Uint8Array(), ['Bb5+', 'Qh4#']);

  expect(new URL(fetch.mock.calls[0][0]).searchParams.get('confirmedMoves')).toBe('Bb5+,Qh4#');
});

test('returns the error code when the input is at fault', async () => {
  const { client } = createClientWithResponse(createErrorResponse('gameNotFound'));

  const result = await client.fetchGamePgn(GAME_URL);

  expect(result).toEqual({ status: 'rejected', code: 'gameNotFound' });
});

test.each(['internalError', 'upstreamFailed', 'busy', 'rateLimited', 'routeNotFound'] as const)(
  'is unavailable after the error %s',
  async (code) => {
    const { client } = createClientWithResponse(createErrorResponse(code));

    expect(await client.fetchGamePgn(GAME_URL)).toEqual({ status: 'unavailable' });
  },
);

test('is unavailable when a successful response does not match the contract', async () => {
  const { client } = createClientWithResponse(new Response('<html>Sign in to Wi-Fi</html>'));

  expect(await client.scanScoresheet(new Uint8Array(), [])).toEqual({ status: 'unavailable' });
});

test('aborts a request after 8 seconds', async () => {
  jest.useFakeTimers();
  const fetch = (_url: string, { signal }: RequestInit) =>
    new Promise<Response>((_resolve, reject) => signal?.addEventListener('abort', reject));

  const resultPromise = createApiClient({ baseUrl: BASE_URL, fetch }).fetchGamePgn(GAME_URL);
  jest.advanceTimersByTime(8000);

  expect(await resultPromise).toEqual({ status: 'unavailable' });
});

test('sends no request when the base address is unset', async () => {
  const fetch = jest.fn();

  const result = await createApiClient({ baseUrl: undefined, fetch }).fetchGamePgn(GAME_URL);

  expect(result).toEqual({ status: 'unavailable' });
  expect(fetch).not.toHaveBeenCalled();
});

test('drops a failed diagnostics request silently', async () => {
  const fetch = jest.fn().mockRejectedValue(new TypeError('Network request failed'));
  const client = createApiClient({ baseUrl: BASE_URL, fetch });

  const resultPromise = client.sendDiagnostics({ installId: 'install-1', event: 'appOpened' });

  await expect(resultPromise).resolves.toBeUndefined();
});
