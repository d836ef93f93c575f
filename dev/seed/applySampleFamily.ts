import type { StoreServices } from '../../src/services/StoreServices';
import { createMemoryStorage } from '../storage/createMemoryStorage';
import { createSampleFamilySeeds } from './sampleFamily';
import { seedStorage } from './seedStorage';

/** Swaps in a memory storage that holds the sample family, so real profiles are never touched. */
export function applySampleFamily<AppServices extends StoreServices>(
  services: AppServices,
): AppServices {
  const storage = createMemoryStorage();
  const seeding = seedStorage(
    { ...services, storage },
    createSampleFamilySeeds(services.clock.now()),
  );
  return {
    ...services,
    // The app waits for these two reads at launch, before any other use of storage.
    storage: {
      ...storage,
      getItem: (key) => seeding.then(() => storage.getItem(key)),
      getAllKeys: () => seeding.then(storage.getAllKeys),
    },
  };
}
