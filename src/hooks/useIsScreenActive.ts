import { use } from 'react';
import { ScreenVisibilityContext } from '../context/ScreenVisibilityContext';
import { useIsForeground } from './useIsForeground';

/** True while the user can see the screen. Searches, timers and speech run only then. */
export function useIsScreenActive(): boolean {
  const isForeground = useIsForeground();
  return use(ScreenVisibilityContext) && isForeground;
}
