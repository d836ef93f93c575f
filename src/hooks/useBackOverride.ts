import { usePreventRemove } from '@react-navigation/native';
import { useIsScreenActive } from './useIsScreenActive';

/** Makes Android back call `onBack` instead of leaving the screen, except behind the gate. */
export function useBackOverride(onBack: () => void): void {
  usePreventRemove(useIsScreenActive(), onBack);
}
