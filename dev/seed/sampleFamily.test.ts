import { assessMoveRisk } from '../../src/coaching/assessMoveRisk';
import { listGameMoves } from '../../src/coaching/replay/listGameMoves';
import { getWeekStart } from '../../src/progress/report/weeks';
import { selectProfiles } from '../../src/store/profilesSlice';
import { createBlockingEngine } from '../testing/createBlockingEngine';
import { createFakeStoreServices } from '../testing/createFakeStoreServices';
import { applySampleFamily } from './applySampleFamily';
import { DEFAULT_NOW } from './builders';
import { createSampleRecords } from './sampleFamily';
import { openStore, seedProfile, seedStorage } from './seedStorage';

const engine = createBlockingEngine();

describe.each(createSampleRecords(DEFAULT_NOW))('$game.id', ({ game, stops }) => {
  test('reaches the position of each stop by legal moves', async () => {
    const moves = await listGameMoves(game.pgn);

    expect(stops.map(({ ply }) => moves[ply - 1].fenBefore)).toEqual(stops.map(({ fen }) => fen));
  });

  test('has only stops that the risk rule makes', async () => {
    for (const { fen, attemptedMove, kind } of stops) {
      expect(await assessMoveRisk(engine, fen, attemptedMove)).toMatchObject({ kind });
    }
  });
});

test('dates the games from four weeks ago until now', () => {
  const now = new Date('2031-06-02T00:05');

  const timestamps = createSampleRecords(now).map(({ game }) => Date.parse(game.playedAt));

  expect(getWeekStart(Math.min(...timestamps))).toBe('2031-05-05');
  expect(Math.max(...timestamps)).toBe(now.getTime());
});

test('launches with the two sample children', async () => {
  const store = await openStore(applySampleFamily(createFakeStoreServices()));

  expect(selectProfiles(store.getState()).map(({ nickname }) => nickname)).toEqual(['Mo', 'Ada']);
});

test('leaves real profiles untouched', async () => {
  const services = createFakeStoreServices();
  await seedStorage(services, [seedProfile({ nickname: 'Sam' })]);
  const expectedRows = new Map(services.storage.rows);

  await seedStorage(applySampleFamily(services), [seedProfile({ id: 'added-profile' })]);

  expect(services.storage.rows).toEqual(expectedRows);
});
