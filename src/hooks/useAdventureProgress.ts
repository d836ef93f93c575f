import { selectAdventureProgress, type AdventureProgress } from '../store/adventureSlice';
import { useAppSelector } from '../store/hooks';
import { selectActiveProfile } from '../store/profilesSlice';

/** The path progress and rewards of the active profile. */
export function useAdventureProgress(): AdventureProgress {
  return useAppSelector((state) => selectAdventureProgress(state, selectActiveProfile(state).id));
}
