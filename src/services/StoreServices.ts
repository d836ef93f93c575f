import type { KeyValueStorage } from './KeyValueStorage';

/** The services that thunks receive. */
export interface StoreServices {
  storage: KeyValueStorage;
  clock: { now: () => Date };
  createUuid: () => string;
}
