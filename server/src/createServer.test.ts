import { createTestServer } from '../../dev/testing/createTestServer';
import { parseServerSettings } from './settings';

const IMPORT_PATH = '/v1/import?url=https://lichess.org/abcdefgh';

describe('errors', () => {
  test.each([
    ['an unknown route', '/v1/unknown', '{}', 'routeNotFound'],
    ['a malformed path', '/v1/%zz', '{}', 'invalidRequest'],
    ['malformed JSON', '/v1/speak', '{', 'invalidRequest'],
    ['an oversized body', '/v1/speak', `"${'a'.repeat(5000)}"`, 'payloadTooLarge'],
  ])('answers %s in the common shape', async (_title, url, body, code) => {
    const headers = { 'content-type': 'application/json' };

    const response = await createTestServer().inject({ method: 'POST', url, headers, body });

    expect(response.json()).toEqual({ error: { code, message: expect.any(String) } });
  });

  test('hides the message of an unexpected error', async () => {
    const gameFetcher = { fetchGamePgn: jest.fn().mockRejectedValue(new Error('/srv/secret')) };

    const response = await createTestServer({ gameFetcher }).inject(IMPORT_PATH);

    expect(response.statusCode).toBe(500);
    expect(response.body).not.toContain('secret');
  });
});

describe('the rate limit', () => {
  const settings = parseServerSettings({ RATE_LIMIT_PER_MINUTE: '1' });

  function createForwardedRequest(remoteAddress: string, clientAddress: string) {
    return { url: IMPORT_PATH, remoteAddress, headers: { 'x-forwarded-for': clientAddress } };
  }

  test('refuses a client that exceeds it', async () => {
    const server = createTestServer({ settings });
    await server.inject(IMPORT_PATH);

    const response = await server.inject(IMPORT_PATH);

    expect(response.json().error.code).toBe('rateLimited');
  });

  test('counts the clients of a trusted proxy separately', async () => {
    const server = createTestServer({ settings });
    await server.inject(createForwardedRequest('127.0.0.1', '203.0.113.1'));

    const response = await server.inject(createForwardedRequest('127.0.0.1', '203.0.113.2'));

    expect(response.statusCode).toBe(200);
  });

  test('ignores X-Forwarded-For from any other peer', async () => {
    const server = createTestServer({ settings });
    await server.inject(createForwardedRequest('198.51.100.1', '203.0.113.1'));

    const response = await server.inject(createForwardedRequest('198.51.100.1', '203.0.113.2'));

    expect(response.statusCode).toBe(429);
  });

  test('exempts the health check', async () => {
    const server = createTestServer({ settings });
    await server.inject('/health');

    const response = await server.inject('/health');

    expect(response.statusCode).toBe(200);
  });
});

test('logs a failed request without its IP address or imported link', async () => {
  const write = jest.fn();
  const gameFetcher = { fetchGamePgn: (url: string) => Promise.reject(new Error(`GET ${url}`)) };
  const server = createTestServer({ gameFetcher, logStream: { write } });

  await server.inject({ url: IMPORT_PATH, remoteAddress: '203.0.113.1' });

  const log = write.mock.calls.join('');
  expect(log).toContain('"route":"/v1/import","statusCode":500');
  expect(log).not.toMatch(/203\.0\.113\.1|lichess|abcdefgh/);
});
