import type { KeyValueStorage } from '../../src/services/KeyValueStorage';
import { loadStoredData } from '../../src/store/loadStoredData';
import type { LiveGame } from '../../src/types/liveGame';

/** Returns the only profile's live game, as stored. */
export async function readLiveGame(storage: KeyValueStorage): Promise<LiveGame | undefined> {
  const { state } = await loadStoredData(storage);
  return Object.values(state?.liveGames ?? {}).at(0);
}
