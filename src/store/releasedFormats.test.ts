import { openStore } from '../../dev/seed/seedStorage';
import { createMemoryStorage } from '../../dev/storage/createMemoryStorage';
import { createFakeStoreServices } from '../../dev/testing/createFakeStoreServices';
import storageV1 from './fixtures/storage-v1.json';
import { loadGameRecords } from './historyThunks';

describe('storage format 1', () => {
  const { 'persist:pawnderly': stateJson, ...gameRows } = storageV1;
  const openFixture = () =>
    openStore(createFakeStoreServices(createMemoryStorage(Object.entries(storageV1))));

  test.each(['adventure', 'liveGames', 'miniGames', 'profiles', 'reports', 'settings'] as const)(
    'keeps every field of %s',
    async (sliceName) => {
      const store = await openFixture();

      expect(store.getState()[sliceName]).toMatchObject(
        JSON.parse(JSON.parse(stateJson)[sliceName]),
      );
    },
  );

  test('keeps every game and stop', async () => {
    const store = await openFixture();

    const records = await store.dispatch(loadGameRecords(store.getState().history));

    expect(records).toMatchObject(Object.values(gameRows).map((json) => JSON.parse(json)));
  });
});
