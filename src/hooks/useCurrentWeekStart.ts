import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '../context/ServicesContext';
import { getWeekStart } from '../progress/report/weeks';
import type { WeekStart } from '../types/report';

/** Polling also notices a changed clock or time zone, which one timer until Monday would miss. */
const POLL_INTERVAL_MS = 60_000;

/** Renders again when a new week begins, also in an app that stays open. */
export function useCurrentWeekStart(): WeekStart {
  const { clock, foreground } = useServices();
  const subscribeToClock = useCallback(
    (onChange: () => void) => {
      const timer = setInterval(onChange, POLL_INTERVAL_MS);
      const unsubscribe = foreground.subscribe(onChange);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [foreground],
  );
  return useSyncExternalStore(subscribeToClock, () => getWeekStart(clock.now()));
}
