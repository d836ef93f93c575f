import { createGameRecord, createStop, DEFAULT_PROFILE_ID } from '../../dev/seed/builders';
import { seedFailedStops } from '../../dev/seed/miniGames';
import { openStore, seedProfile, seedStorage } from '../../dev/seed/seedStorage';
import { createFakeStoreServices } from '../../dev/testing/createFakeStoreServices';
import { solveRound } from '../../dev/testing/solvePuzzle';
import { listTierPuzzles } from '../curriculum/puzzles';
import { selectAdventureProgress } from './adventureSlice';
import type { AppStore } from './createAppStore';
import { createGameEntry } from './gameStorage';
import { gameDeleted } from './historySlice';
import { roundCompleted, selectPracticeRecord } from './miniGamesSlice';
import { scheduleNewlyFailedStops } from './miniGameThunks';
import { gameRecorded, profileDeleted } from './sharedActions';

const PRACTICE_SOURCE = { kind: 'practice', puzzleType: 'checkStop' } as const;
/** Check Stop, tier 1. */
const NODE_SOURCE = { kind: 'node', nodeId: '1-6' } as const;
const RECORD_WITH_FAILED_STOP = createGameRecord({ stops: [createStop()] });

async function openSeededStore(services = createFakeStoreServices()) {
  await seedStorage(services, [seedProfile()]);
  return openStore(services);
}

function getPracticeRecord(store: AppStore) {
  return selectPracticeRecord(store.getState(), DEFAULT_PROFILE_ID);
}

test('starts with the easiest puzzles and moves up a tier within the round', async () => {
  const store = await openSeededStore();

  const puzzles = solveRound(store, PRACTICE_SOURCE);

  expect(puzzles.map(({ id }) => id)).toEqual([
    'checkStop-1-01',
    'checkStop-1-02',
    'checkStop-1-03',
    'checkStop-1-04',
    'checkStop-2-01',
  ]);
});

test('repeats no puzzle before the whole tier has been played', async () => {
  const store = await openSeededStore();
  const tierPuzzles = listTierPuzzles('checkStop', 1);

  const puzzles = Array.from({ length: 6 }, () => solveRound(store, NODE_SOURCE)).flat();

  expect(puzzles).toEqual([...tierPuzzles, ...tierPuzzles.slice(0, 5)]);
});

test('completes a path node after its five puzzles', async () => {
  const store = await openSeededStore();

  solveRound(store, NODE_SOURCE);

  expect(selectAdventureProgress(store.getState(), DEFAULT_PROFILE_ID).completedNodes).toEqual([
    { nodeId: '1-6', stars: 3 },
  ]);
});

test('keeps the best score of a game after a worse round', async () => {
  const store = await openSeededStore();
  solveRound(store, PRACTICE_SOURCE);

  store.dispatch(
    roundCompleted({ profileId: DEFAULT_PROFILE_ID, puzzleType: 'checkStop', stars: 1 }),
  );

  expect(getPracticeRecord(store).games.checkStop?.bestStars).toBe(3);
});

test('schedules the failed stops of a recorded game', async () => {
  const store = await openSeededStore();

  store.dispatch(gameRecorded({ record: RECORD_WITH_FAILED_STOP, nodeId: null, isFullGame: true }));

  expect(getPracticeRecord(store).reviews).toMatchObject([{ puzzle: { id: 'stop-1' } }]);
});

test('schedules a stop of an imported game once it has been tried and failed', async () => {
  const store = await openSeededStore();
  const untriedRecord = createGameRecord({ stops: [createStop({ completed: false })] });

  store.dispatch(scheduleNewlyFailedStops(untriedRecord, RECORD_WITH_FAILED_STOP));

  expect(getPracticeRecord(store).reviews).toHaveLength(1);
});

test('does not schedule an earlier failure again when its game is replayed', async () => {
  const store = await openSeededStore();

  store.dispatch(scheduleNewlyFailedStops(RECORD_WITH_FAILED_STOP, RECORD_WITH_FAILED_STOP));

  expect(getPracticeRecord(store).reviews).toEqual([]);
});

test('removes the puzzles of a deleted game', async () => {
  const store = await openSeededStore();
  seedFailedStops(RECORD_WITH_FAILED_STOP.stops, 1)(store);

  store.dispatch(gameDeleted(createGameEntry(RECORD_WITH_FAILED_STOP)));

  expect(getPracticeRecord(store).reviews).toEqual([]);
});

test('removes all data of a deleted profile', async () => {
  const store = await openSeededStore();
  solveRound(store, PRACTICE_SOURCE);

  store.dispatch(profileDeleted(DEFAULT_PROFILE_ID));

  expect(store.getState().miniGames).toEqual({});
});

test('restores tiers and scheduled puzzles after a relaunch', async () => {
  const services = createFakeStoreServices();
  const store = await openSeededStore(services);
  solveRound(store, PRACTICE_SOURCE);
  seedFailedStops([createStop()], 1)(store);
  await store.flushWrites();

  const reopenedStore = await openStore(services);

  expect(getPracticeRecord(reopenedStore)).toEqual(getPracticeRecord(store));
});
