import { convertDraftToProfile, type ProfileDraft } from '../progress/profileDraft';
import { formatGameKey } from './gameStorage';
import { selectGameEntries } from './historySlice';
import { profileCreated } from './profilesSlice';
import type { AppThunk } from './rootReducer';
import { profileDeleted } from './sharedActions';

export function addProfile(draft: ProfileDraft): AppThunk {
  return (dispatch, _getState, { clock, createUuid }) => {
    dispatch(profileCreated(convertDraftToProfile(draft, createUuid(), clock.now())));
  };
}

/** Removes the games first, so that an interruption cannot leave games without a profile. */
export function deleteProfile(profileId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    await storage.multiRemove(selectGameEntries(getState(), profileId).map(formatGameKey));
    dispatch(profileDeleted(profileId));
  };
}
