import { randomUUID } from 'node:crypto';
import type { StoreServices } from '../../src/services/StoreServices';
import { DEFAULT_NOW } from '../seed/builders';
import { createMemoryStorage, type MemoryStorage } from '../storage/createMemoryStorage';

export function createFakeStoreServices(
  storage = createMemoryStorage(),
): StoreServices & { storage: MemoryStorage } {
  return { storage, clock: { now: () => DEFAULT_NOW }, createUuid: randomUUID };
}
