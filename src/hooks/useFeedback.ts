import { useServices } from '../context/ServicesContext';
import type { FeedbackKind } from '../services/AudioOutput';
import { useAppSelector } from '../store/hooks';
import { selectSettings } from '../store/settingsSlice';
import { useStableCallback } from './useStableCallback';

/** Returns a function that plays a sound effect and a haptic, as far as the settings allow. */
export function useFeedback(): (kind: FeedbackKind) => void {
  const { audio, playHaptic } = useServices();
  const { effectsEnabled, hapticsEnabled } = useAppSelector(selectSettings);
  return useStableCallback((kind: FeedbackKind) => {
    if (effectsEnabled) {
      audio.playEffect(kind);
    }
    if (hapticsEnabled) {
      playHaptic(kind);
    }
  });
}
