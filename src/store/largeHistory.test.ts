import { seedLargeHistory } from '../../dev/seed/largeHistory';
import { openStore, seedStorage } from '../../dev/seed/seedStorage';
import { createMemoryStorage } from '../../dev/storage/createMemoryStorage';
import { createFakeStoreServices } from '../../dev/testing/createFakeStoreServices';
import { selectGameEntries } from './historySlice';
import { loadGameRecords } from './historyThunks';
import { selectProfiles } from './profilesSlice';
import { deleteProfile } from './profileThunks';

const services = createFakeStoreServices();

beforeAll(() => seedStorage(services, [seedLargeHistory({ profileCount: 4, gameCount: 5000 })]));

test('reloads 5,000 games and 50,000 stops whole', async () => {
  const store = await openStore(services);

  const records = await store.dispatch(loadGameRecords(store.getState().history));

  expect([records.length, records.flatMap((record) => record.stops).length]).toEqual([
    5000, 50_000,
  ]);
});

test('keeps every stored value below 1 MB', () => {
  const byteCounts = [...services.storage.rows.values()].map((value) => Buffer.byteLength(value));

  expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
});

test('reads no game at launch', async () => {
  const multiGet = jest.fn();

  await openStore({ ...services, storage: { ...services.storage, multiGet } });

  expect(multiGet).not.toHaveBeenCalled();
});

test('deletes the games of one profile only', async () => {
  const copiedServices = createFakeStoreServices(createMemoryStorage(services.storage.rows));
  const store = await openStore(copiedServices);
  const profiles = selectProfiles(store.getState());

  await store.dispatch(deleteProfile(profiles[0].id));

  const state = (await openStore(copiedServices)).getState();
  expect(profiles.map(({ id }) => selectGameEntries(state, id).length)).toEqual([
    0, 1250, 1250, 1250,
  ]);
});
