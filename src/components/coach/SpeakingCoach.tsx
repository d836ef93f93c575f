import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import type { Narration } from '../../hooks/useNarration';
import { selectOutfit } from '../../store/adventureSlice';
import { useAppSelector } from '../../store/hooks';
import { selectActiveProfile } from '../../store/profilesSlice';
import { REWARD_KINDS, type CoachPose } from '../../types/coach';
import { ProfileCoach } from './ProfileCoach';

interface SpeakingCoachProps {
  narration: Narration;
  /** By default the coach gestures while he speaks and rests otherwise. */
  pose?: CoachPose;
  maxHeight: number;
  maxWidth?: number;
}

/** The active child's coach. A tap on him repeats the prompt. */
export function SpeakingCoach({
  narration,
  pose,
  maxHeight,
  maxWidth,
}: SpeakingCoachProps): ReactElement {
  const { t } = useTranslation();
  const outfit = useAppSelector((state) => selectOutfit(state, selectActiveProfile(state).id));
  const outfitLabels = REWARD_KINDS.filter((kind) => outfit[kind]).map((kind) =>
    t(`common.outfit.${kind}`, { name: outfit[kind] }),
  );
  return (
    <Pressable
      role='button'
      aria-label={[t('common.coachName'), ...outfitLabels].join(', ')}
      accessibilityHint={t('common.repeat')}
      onPress={narration.repeatPrompt}
    >
      <ProfileCoach
        pose={pose ?? (narration.isSpeaking ? 'talking' : 'idle')}
        isSpeaking={narration.isSpeaking}
        maxHeight={maxHeight}
        maxWidth={maxWidth}
      />
    </Pressable>
  );
}
