import { useEffect } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useIsScreenActive } from './useIsScreenActive';
import { useStableCallback } from './useStableCallback';

/**
 * Runs `task` for each `input` other than null. It is aborted when `input` changes or the screen
 * stops being active, and restarts when the screen is active again. A failure goes to the route's
 * error boundary.
 */
export function useScreenTask<Input>(
  input: Input | null,
  task: (input: Input, signal: AbortSignal) => Promise<unknown>,
): void {
  const isScreenActive = useIsScreenActive();
  const { showBoundary } = useErrorBoundary();
  const runTask = useStableCallback(task);

  useEffect(() => {
    const controller = new AbortController();
    if (isScreenActive && input !== null) {
      runTask(input, controller.signal).catch((error: unknown) => {
        if (!controller.signal.aborted) {
          showBoundary(error);
        }
      });
    }
    return () => controller.abort();
  }, [input, isScreenActive, runTask, showBoundary]);
}
