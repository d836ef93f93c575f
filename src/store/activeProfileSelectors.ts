import type { LiveGame } from '../types/liveGame';
import type { GameEntry } from './gameStorage';
import { selectGameEntries } from './historySlice';
import { selectLiveGame } from './liveGamesSlice';
import { selectActiveProfile } from './profilesSlice';
import type { RootState } from './rootReducer';

export function selectActiveLiveGame(state: RootState): LiveGame | undefined {
  return selectLiveGame(state, selectActiveProfile(state).id);
}

/** Newest first. */
export function selectActiveGameEntries(state: RootState): GameEntry[] {
  return selectGameEntries(state, selectActiveProfile(state).id);
}
