import { useEffect } from 'react';
import { useIsScreenActive } from './useIsScreenActive';
import { useStableCallback } from './useStableCallback';

/**
 * Calls `onTimeout` once the screen has been active for `delayMs`; null disables the timer.
 * The timer restarts when `delayMs` or `restartKey` changes.
 */
export function useScreenTimeout(
  onTimeout: () => void,
  delayMs: number | null,
  restartKey?: unknown,
): void {
  const isScreenActive = useIsScreenActive();
  const handleTimeout = useStableCallback(onTimeout);
  useEffect(() => {
    const timer =
      isScreenActive && delayMs !== null ? setTimeout(handleTimeout, delayMs) : undefined;
    return () => clearTimeout(timer);
  }, [delayMs, handleTimeout, isScreenActive, restartKey]);
}
