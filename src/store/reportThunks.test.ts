import {
  createGameRecord,
  createProfile,
  createStop,
  DEFAULT_PROFILE_ID,
} from '../../dev/seed/builders';
import { openStore, seedGameRecord, seedProfile, seedStorage } from '../../dev/seed/seedStorage';
import { createFakeStoreServices } from '../../dev/testing/createFakeStoreServices';
import { shiftWeek } from '../progress/report/weeks';
import type { AppStore } from './createAppStore';
import { deleteGame } from './historyThunks';
import { selectHasUnreadReport, selectStoredReports } from './reportsSlice';
import { loadTrend, loadWeeklyReport, selectReportSource, storeDueReports } from './reportThunks';
import { profileDeleted } from './sharedActions';

const CURRENT_WEEK = '2027-01-11';
const LAST_WEEK = '2027-01-04';

/** Saves one game with a failed stop in each of `weekStarts`; the week is also the game's id. */
async function openStoreWithGames(...weekStarts: string[]) {
  const services = createFakeStoreServices();
  const records = weekStarts.map((id) =>
    createGameRecord({ id, playedAt: `${id}T10:00`, stops: [createStop()] }),
  );
  await seedStorage(services, [seedProfile(), ...records.map(seedGameRecord)]);
  return { services, store: await openStore(services) };
}

function getSource(store: AppStore) {
  return selectReportSource(store.getState(), createProfile());
}

function listStoredWeeks(store: AppStore) {
  return selectStoredReports(store.getState(), DEFAULT_PROFILE_ID).map(
    ({ weekStart }) => weekStart,
  );
}

test('stores a report for last week but not for the running week', async () => {
  const { store } = await openStoreWithGames(LAST_WEEK, CURRENT_WEEK);

  await store.dispatch(storeDueReports(CURRENT_WEEK));

  expect(listStoredWeeks(store)).toEqual([LAST_WEEK]);
});

test('reads only the games of the reported week', async () => {
  const { store, services } = await openStoreWithGames('2026-12-28', LAST_WEEK, CURRENT_WEEK);
  const multiGet = jest.spyOn(services.storage, 'multiGet');

  await store.dispatch(storeDueReports(CURRENT_WEEK));

  expect(multiGet.mock.calls.flat(2)).toEqual([expect.stringContaining(LAST_WEEK)]);
});

test('keeps the same report at the next launch', async () => {
  const { store, services } = await openStoreWithGames(LAST_WEEK);
  await store.dispatch(storeDueReports(CURRENT_WEEK));
  await store.flushWrites();

  const relaunchedStore = await openStore(services);
  await relaunchedStore.dispatch(storeDueReports(CURRENT_WEEK));

  expect(getSource(relaunchedStore).storedReports).toEqual(getSource(store).storedReports);
});

test('stores one report when two builds overlap', async () => {
  const { store } = await openStoreWithGames(LAST_WEEK);

  await Promise.all([
    store.dispatch(storeDueReports(CURRENT_WEEK)),
    store.dispatch(storeDueReports(CURRENT_WEEK)),
  ]);

  expect(listStoredWeeks(store)).toEqual([LAST_WEEK]);
});

test('stores nothing for a child without games', async () => {
  const { store } = await openStoreWithGames();

  await store.dispatch(storeDueReports(CURRENT_WEEK));

  expect(store.getState().reports).toEqual({});
});

describe('after several weeks away', () => {
  test('stores the last played week without marking it as new', async () => {
    const { store } = await openStoreWithGames('2026-12-07');

    await store.dispatch(storeDueReports(CURRENT_WEEK));

    expect(listStoredWeeks(store)).toEqual(['2026-12-07']);
    expect(selectHasUnreadReport(store.getState())).toBe(false);
  });

  test('stops marking an unread report as new', async () => {
    const { store } = await openStoreWithGames('2026-12-07');
    await store.dispatch(storeDueReports('2026-12-14'));

    await store.dispatch(storeDueReports(CURRENT_WEEK));

    expect(selectHasUnreadReport(store.getState())).toBe(false);
  });
});

describe('after 60 weeks of play', () => {
  const weekStarts = Array.from({ length: 60 }, (_, index) => shiftWeek(CURRENT_WEEK, index - 60));
  let store: AppStore;

  beforeAll(async () => {
    ({ store } = await openStoreWithGames(...weekStarts));
    for (const weekStart of weekStarts) {
      await store.dispatch(storeDueReports(shiftWeek(weekStart, 1)));
    }
  });

  test('keeps only the latest 52 reports', () => {
    expect(listStoredWeeks(store)).toEqual(weekStarts.slice(-52).reverse());
  });

  test('builds an older report from its saved games', async () => {
    const report = await store.dispatch(loadWeeklyReport(getSource(store), weekStarts[0]));

    expect(report).toMatchObject({ weekStart: weekStarts[0], gamesCount: 1, stopsCount: 1 });
  });
});

test('takes the trend from stored reports and from saved games', async () => {
  const { store } = await openStoreWithGames('2026-12-14', LAST_WEEK);
  await store.dispatch(storeDueReports(CURRENT_WEEK));
  await store.dispatch(deleteGame(getSource(store).gameEntries[0]));

  const trend = await store.dispatch(loadTrend(getSource(store), LAST_WEEK));

  expect(trend.map(({ stopsCount }) => stopsCount)).toEqual([1, 0, 0, 1]);
});

test('drops the report of a week that is running again after the clock moved back', async () => {
  const { store } = await openStoreWithGames(LAST_WEEK);
  await store.dispatch(storeDueReports(CURRENT_WEEK));

  await store.dispatch(storeDueReports(LAST_WEEK));

  expect(listStoredWeeks(store)).toEqual([]);
});

test('stores nothing for a profile that is deleted during the build', async () => {
  const { store } = await openStoreWithGames(LAST_WEEK);

  const build = store.dispatch(storeDueReports(CURRENT_WEEK));
  store.dispatch(profileDeleted(DEFAULT_PROFILE_ID));
  await build;

  expect(store.getState().reports).toEqual({});
});
