import type { StoreServices } from '../../src/services/StoreServices';
import { createAppStore, type AppStore } from '../../src/store/createAppStore';
import { saveGameRecord } from '../../src/store/historyThunks';
import { loadStoredData } from '../../src/store/loadStoredData';
import { profileCreated } from '../../src/store/profilesSlice';
import type { GameRecord } from '../../src/types/game';
import type { ChildProfile } from '../../src/types/profile';
import { createProfile } from './builders';

/** Builds stored data by dispatching the app's own actions, so it cannot drift from the real format. */
export type Seed = (store: AppStore) => unknown;

export async function openStore(services: StoreServices): Promise<AppStore> {
  return createAppStore(services, await loadStoredData(services.storage));
}

export async function seedStorage(services: StoreServices, seeds: readonly Seed[]): Promise<void> {
  const store = await openStore(services);
  for (const seed of seeds) {
    await seed(store);
  }
  await store.flushWrites();
}

export function seedProfile(overrides: Partial<ChildProfile> = {}): Seed {
  return (store) => store.dispatch(profileCreated(createProfile(overrides)));
}

export function seedGameRecord(record: GameRecord): Seed {
  return (store) => store.dispatch(saveGameRecord(record));
}
