import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import type { ProfileDraft } from '../../progress/profileDraft';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { profileChanged, selectProfiles } from '../../store/profilesSlice';
import { addProfile } from '../../store/profileThunks';
import { convertProfileToDraft, createEmptyDraft } from './initialDrafts';

interface ProfileEditor {
  draft: ProfileDraft;
  setDraft: (draft: ProfileDraft) => void;
  saveDraft: (draft: ProfileDraft) => void;
  /** Set while leaving the screen waits for the answer to the discard question. */
  discardPrompt: { onConfirm: () => void; onCancel: () => void } | null;
}

/** Adds a profile when `profileId` is undefined. */
export function useProfileEditor(profileId: string | undefined): ProfileEditor {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isScreenActive = useIsScreenActive();
  const profiles = useAppSelector(selectProfiles);
  const profile = profiles.find(({ id }) => id === profileId);
  const initialDraft = profile ? convertProfileToDraft(profile) : createEmptyDraft(profiles);
  const [draft, setDraft] = useState(initialDraft);
  const [isSaved, setIsSaved] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  // Behind the closed gate no question can be shown, and blocking would trap a child there.
  const needsConfirmation = isScreenActive && !isSaved && !shallowEqual(draft, initialDraft);
  usePreventRemove(needsConfirmation, ({ data }) => setBlockedAction(data.action));

  // Leaves after the render that lifts the block.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  function saveDraft(validDraft: ProfileDraft): void {
    const { nickname, avatarColor, levelMode, level } = validDraft;
    if (profileId) {
      dispatch(profileChanged({ profileId, changes: { nickname, avatarColor, levelMode, level } }));
    } else {
      dispatch(addProfile(validDraft));
    }
    setIsSaved(true);
  }

  return {
    draft,
    setDraft,
    saveDraft,
    discardPrompt: blockedAction && {
      onConfirm: () => navigation.dispatch(blockedAction),
      onCancel: () => setBlockedAction(null),
    },
  };
}
