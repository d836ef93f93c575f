import { createTestServer } from '../../../dev/testing/createTestServer';
import { RequestError } from '../RequestError';

const REQUEST = { url: '/v1/import', query: { url: 'https://lichess.org/abcdefgh' } };

test('answers with the PGN of the linked game', async () => {
  const gameFetcher = { fetchGamePgn: async (url: string) => `[Site "${url}"]` };

  const response = await createTestServer({ gameFetcher }).inject(REQUEST);

  expect(response.body).toBe('[Site "https://lichess.org/abcdefgh"]');
});

test('answers with the code and status of a failure of the fetcher', async () => {
  const fetchGamePgn = jest.fn().mockRejectedValue(new RequestError('gamePrivate', 'Private'));

  const response = await createTestServer({ gameFetcher: { fetchGamePgn } }).inject(REQUEST);

  expect(response.statusCode).toBe(403);
  expect(response.json().error.code).toBe('gamePrivate');
});
