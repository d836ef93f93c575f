import type { PracticeRecord } from '../../progress/miniGameRound';
import { useAppSelector } from '../../store/hooks';
import { selectPracticeRecord } from '../../store/miniGamesSlice';
import { selectActiveProfile } from '../../store/profilesSlice';

/** The mini game data of the active profile. */
export function usePracticeRecord(): PracticeRecord {
  return useAppSelector((state) => selectPracticeRecord(state, selectActiveProfile(state).id));
}
