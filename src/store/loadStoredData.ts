import { getStoredState } from 'redux-persist';
import { z } from 'zod';
import type { KeyValueStorage } from '../services/KeyValueStorage';
import { adventureStateSchema } from './adventureSlice';
import { parseGameKeys, type GameEntry } from './gameStorage';
import { liveGamesStateSchema } from './liveGamesSlice';
import { miniGamesStateSchema } from './miniGamesSlice';
import { profilesStateSchema } from './profilesSlice';
import { reportsStateSchema } from './reportsSlice';
import { settingsStateSchema } from './settingsSlice';

export const PERSIST_KEY = 'pawnderly';
export const STORAGE_VERSION = 1;

export const storedStateSchema = z.object({
  _persist: z.object({ version: z.literal(STORAGE_VERSION), rehydrated: z.boolean() }),
  adventure: adventureStateSchema,
  liveGames: liveGamesStateSchema,
  miniGames: miniGamesStateSchema,
  profiles: profilesStateSchema,
  reports: reportsStateSchema,
  settings: settingsStateSchema,
});

export interface StoredData {
  /** Undefined on first launch. */
  state: z.infer<typeof storedStateSchema> | undefined;
  gameEntries: GameEntry[];
}

/**
 * Reads and validates, but never writes. Rejects when the read fails or the data is invalid.
 * redux-persist would instead overwrite the data with the initial state.
 */
export async function loadStoredData(storage: KeyValueStorage): Promise<StoredData> {
  const [state, keys] = await Promise.all([
    getStoredState({ key: PERSIST_KEY, storage }),
    storage.getAllKeys(),
  ]);
  return { state: storedStateSchema.optional().parse(state), gameEntries: parseGameKeys(keys) };
}
