import type { RouteHandlerMethod } from 'fastify';
import { MAX_PGN_BYTES } from '../../../contract/import';
import samples from '../../../dev/sites/fixtures/samples.json';
import { type MockSites, startMockSites } from '../../../dev/sites/startMockSites';
import { parsePgnGame, splitPgnGames } from '../../../src/chess/parsePgn';
import { readPgnSummary } from '../../../src/chess/pgn/summary';
import { createGameFetcher } from './createGameFetcher';
import { RATE_LIMIT_BACKOFF_MS } from './createSiteClient';

const LICHESS_LINK = 'https://lichess.org/Qm4tR8xa';
const RATE_LIMITED_LINK = 'https://lichess.org/Bu5yBu5y';
const CHESS_COM_LINK = 'https://www.chess.com/game/daily/9900000001';
const UPSTREAM_FAILED = { code: 'upstreamFailed' };

let sites: MockSites;
let timeMs: number;

async function startFetcher(handleRequest?: RouteHandlerMethod, timeoutMs = 60_000) {
  sites = await startMockSites(handleRequest);
  timeMs = 0;
  return createGameFetcher({ fetch: sites.fetch, timeoutMs, getTimeMs: () => timeMs });
}

afterEach(() => sites.close());

test.each(samples.filter((sample) => sample.expectedGames))(
  'returns the moves of $link',
  async ({ link, expectedGames = [] }) => {
    const { fetchGamePgn } = await startFetcher();

    const games = splitPgnGames(await fetchGamePgn(link)).map(parsePgnGame);

    expect(games).toMatchObject(expectedGames.map((moves) => ({ moves: moves.split(' ') })));
  },
);

test.each(samples.filter((sample) => sample.expectedErrorCode))(
  'rejects $link as $expectedErrorCode',
  async ({ link, expectedErrorCode }) => {
    const { fetchGamePgn } = await startFetcher();

    await expect(fetchGamePgn(link)).rejects.toMatchObject({ code: expectedErrorCode });
  },
);

test('keeps the players, date and result of a Chess.com game', async () => {
  const { fetchGamePgn } = await startFetcher();

  const pgn = await fetchGamePgn(CHESS_COM_LINK);

  expect(readPgnSummary(pgn)).toMatchObject({
    white: 'MossyRookling',
    black: 'AmberYak_73',
    event: "Let's Play!",
    date: '2026-02-20',
    result: '1-0',
  });
});

test('tries no other Chess.com kind after a 404', async () => {
  const { fetchGamePgn } = await startFetcher();

  await Promise.allSettled([fetchGamePgn('https://www.chess.com/game/live/9900000001')]);

  expect(sites.requests).toHaveLength(1);
});

test('requests a fixed origin with a User-Agent', async () => {
  const { fetchGamePgn } = await startFetcher();

  await fetchGamePgn('http://en.lichess.org:8080/Qm4tR8xaZ7kP/black?x=1');

  expect(sites.requests).toEqual([
    {
      url: 'https://lichess.org/game/export/Qm4tR8xa',
      userAgent: expect.stringContaining('Pawnderly'),
    },
  ]);
});

test('rejects a Lichess variant', async () => {
  const { fetchGamePgn } = await startFetcher(() => '[Variant "Atomic"]\n\n1. e4 1-0');

  await expect(fetchGamePgn(LICHESS_LINK)).rejects.toMatchObject({ code: 'nonStandardGame' });
});

test('accepts a game uploaded to Lichess without a result', async () => {
  const pgn = '[Event "Club night"]\n[Termination "Unterminated"]\n\n1. e4 e5 *';
  const { fetchGamePgn } = await startFetcher(() => pgn);

  await expect(fetchGamePgn(LICHESS_LINK)).resolves.toBe(pgn);
});

test('sends no queued request after a 429', async () => {
  const { fetchGamePgn } = await startFetcher();

  await Promise.allSettled([fetchGamePgn(RATE_LIMITED_LINK), fetchGamePgn(LICHESS_LINK)]);

  expect(sites.requests).toHaveLength(1);
});

test('resumes when the backoff ends', async () => {
  const { fetchGamePgn } = await startFetcher();
  await Promise.allSettled([fetchGamePgn(RATE_LIMITED_LINK)]);

  timeMs += RATE_LIMIT_BACKOFF_MS;

  await expect(fetchGamePgn(LICHESS_LINK)).resolves.toContain('1. d4');
});

test('applies a backoff to one site only', async () => {
  const { fetchGamePgn } = await startFetcher();

  await Promise.allSettled([fetchGamePgn(RATE_LIMITED_LINK)]);

  await expect(fetchGamePgn(CHESS_COM_LINK)).resolves.toContain('1. d4');
});

test('follows no redirect', async () => {
  const { fetchGamePgn } = await startFetcher((_request, reply) => reply.redirect('/elsewhere'));

  await Promise.allSettled([fetchGamePgn(LICHESS_LINK)]);

  expect(sites.requests).toHaveLength(1);
});

test('refuses a response above the size limit', async () => {
  const { fetchGamePgn } = await startFetcher(() => 'x'.repeat(MAX_PGN_BYTES + 1));

  await expect(fetchGamePgn(LICHESS_LINK)).rejects.toMatchObject({ code: 'payloadTooLarge' });
});

test('times out on a response that never ends', async () => {
  const { fetchGamePgn } = await startFetcher((_request, reply) => {
    reply.raw.write('[Event "');
  }, 50);

  await expect(fetchGamePgn(LICHESS_LINK)).rejects.toMatchObject(UPSTREAM_FAILED);
});

test.each([
  [LICHESS_LINK, 200],
  [CHESS_COM_LINK, 200],
  [CHESS_COM_LINK, 403],
])('reports a challenge page for %s with status %d as a site failure', async (link, status) => {
  const { fetchGamePgn } = await startFetcher((_request, reply) =>
    reply.code(status).send('<html>Just a moment</html>'),
  );

  await expect(fetchGamePgn(link)).rejects.toMatchObject(UPSTREAM_FAILED);
});
