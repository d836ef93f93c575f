import { createGameRecord, DEFAULT_PROFILE_ID } from '../../dev/seed/builders';
import { MATE_IN_ONE_MOVES, seedLiveGame } from '../../dev/seed/liveGames';
import { openStore, seedGameRecord, seedProfile, seedStorage } from '../../dev/seed/seedStorage';
import { createMemoryStorage, type MemoryStorage } from '../../dev/storage/createMemoryStorage';
import { createFakeStoreServices } from '../../dev/testing/createFakeStoreServices';
import { selectActiveLiveGame } from './activeProfileSelectors';
import { selectAdventureProgress } from './adventureSlice';
import type { AppStore } from './createAppStore';
import { loadGameRecords } from './historyThunks';
import { applyLiveGameEvent, recordFinishedGames } from './liveGameThunks';
import { gameRecorded } from './sharedActions';

const STATE_KEY = 'persist:pawnderly';
const WIN = gameRecorded({
  record: createGameRecord({ result: 'win' }),
  nodeId: null,
  isFullGame: true,
});

/** The child has one saved game, and is one move from a third win and a land's reward. */
async function createStorageBeforeWin() {
  const services = createFakeStoreServices();
  await seedStorage(services, [
    seedProfile({ level: 3 }),
    seedGameRecord(createGameRecord()),
    (store) => [WIN, WIN].map((action) => store.dispatch(action)),
    seedLiveGame({ nodeId: '4-8', moves: MATE_IN_ONE_MOVES }),
  ]);
  return services.storage;
}

function launchStore(storage: MemoryStorage) {
  return openStore(createFakeStoreServices(storage));
}

async function winLiveGame(store: AppStore) {
  const game = selectActiveLiveGame(store.getState());
  if (game) {
    store.dispatch(applyLiveGameEvent({ type: 'moveAttempted', move: 'h5f7' }));
    store.dispatch(
      applyLiveGameEvent({
        type: 'moveAssessed',
        fen: game.fen,
        move: 'h5f7',
        risk: null,
        stopId: 'stop-1',
        assessedAt: game.updatedAt,
      }),
    );
  }
  await store.flushWrites();
  await store.dispatch(recordFinishedGames());
  await store.flushWrites();
}

function summarizeProgress(store: AppStore) {
  const state = store.getState();
  const [{ profile, recentResults }] = state.profiles.entries;
  return {
    gameCount: state.history.length,
    level: profile.level,
    recentResults,
    rewardCount: selectAdventureProgress(state, DEFAULT_PROFILE_ID).ownedRewards.length,
  };
}

const PROGRESS_AFTER_WIN = { gameCount: 2, level: 4, recentResults: [], rewardCount: 1 };

test('counts a game, its level change and its reward once after a kill at any write', async () => {
  const storage = await createStorageBeforeWin();
  const snapshots: MemoryStorage[] = [];
  const setItem = async (key: string, value: string) => {
    await storage.setItem(key, value);
    snapshots.push(createMemoryStorage(storage.rows));
  };
  await winLiveGame(await launchStore({ ...storage, setItem }));

  const relaunchedStores = await Promise.all(snapshots.map(launchStore));
  await Promise.all(relaunchedStores.map(winLiveGame));

  expect(relaunchedStores.map(summarizeProgress)).toEqual([
    PROGRESS_AFTER_WIN,
    PROGRESS_AFTER_WIN,
    PROGRESS_AFTER_WIN,
  ]);
});

test('counts a game once when it is recorded twice at the same time', async () => {
  const store = await launchStore(await createStorageBeforeWin());
  await seedLiveGame({ nodeId: '4-8', moves: `${MATE_IN_ONE_MOVES} h5f7` })(store);

  await Promise.all([store.dispatch(recordFinishedGames()), store.dispatch(recordFinishedGames())]);

  expect(summarizeProgress(store)).toEqual(PROGRESS_AFTER_WIN);
});

test('does not save a game that is replaced before its first move', async () => {
  const store = await launchStore(await createStorageBeforeWin());
  await seedLiveGame()(store);

  store.dispatch(applyLiveGameEvent({ type: 'resigned', result: 'unfinished' }));
  await store.dispatch(recordFinishedGames());

  expect(summarizeProgress(store).gameCount).toBe(1);
});

test('reports a full disk', async () => {
  const storage = await createStorageBeforeWin();
  const store = await launchStore(storage);
  storage.setCapacity(0);

  await winLiveGame(store);

  expect(store.getState().session.hasWriteFailure).toBe(true);
});

test('saves a game that ended on a full disk once there is space', async () => {
  const storage = await createStorageBeforeWin();
  const store = await launchStore(storage);
  storage.setCapacity(0);
  await winLiveGame(store);

  storage.setCapacity(Infinity);
  await store.dispatch(recordFinishedGames());
  await store.flushWrites();

  expect(summarizeProgress(await launchStore(storage))).toEqual(PROGRESS_AFTER_WIN);
});

test('saves a move without writing the history', async () => {
  const storage = await createStorageBeforeWin();
  const setItem = jest.spyOn(storage, 'setItem');
  const store = await launchStore(storage);

  store.dispatch(applyLiveGameEvent({ type: 'moveAttempted', move: 'a2a3' }));
  await store.flushWrites();

  expect(setItem.mock.calls.map(([key]) => key)).toEqual([STATE_KEY]);
});

test.each([
  ['truncated JSON', (json: string) => json.slice(0, -20)],
  ['an invalid value', (json: string) => json.replace('\\"level\\":3', '\\"level\\":30')],
  ['a later storage version', (json: string) => json.replace('\\"version\\":1', '\\"version\\":2')],
])('refuses to open %s, and leaves it unchanged', async (_description, corruptJson) => {
  const storage = await createStorageBeforeWin();
  await storage.setItem(STATE_KEY, corruptJson(storage.rows.get(STATE_KEY)!));
  const expectedRows = new Map(storage.rows);

  await expect(launchStore(storage)).rejects.toBeDefined();

  expect(storage.rows).toEqual(expectedRows);
});

test('loads the other games when one is corrupt', async () => {
  const storage = await createStorageBeforeWin();
  await storage.setItem(`game:v1:${DEFAULT_PROFILE_ID}:0:corrupt-game`, '{"game":');
  const store = await launchStore(storage);

  const records = await store.dispatch(loadGameRecords(store.getState().history));

  expect(records).toEqual([createGameRecord()]);
});
