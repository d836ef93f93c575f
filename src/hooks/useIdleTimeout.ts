import { useCallback, useEffect, useRef } from 'react';
import { useStableCallback } from './useStableCallback';

/**
 * Calls `onIdle` after `timeoutMs`; null disables the timer.
 * Returns a function that restarts the timer without a render, to be called on every touch.
 */
export function useIdleTimeout(onIdle: () => void, timeoutMs: number | null): () => void {
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const handleIdle = useStableCallback(onIdle);

  const restartTimer = useCallback(() => {
    clearTimeout(timer.current);
    timer.current = timeoutMs === null ? undefined : setTimeout(handleIdle, timeoutMs);
  }, [handleIdle, timeoutMs]);

  useEffect(() => {
    restartTimer();
    return () => clearTimeout(timer.current);
  }, [restartTimer]);

  return restartTimer;
}
