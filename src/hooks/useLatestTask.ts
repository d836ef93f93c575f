import { useRef } from 'react';

interface LatestTask {
  /** Aborts the previous task's signal and returns a new one. */
  startTask: () => AbortSignal;
  cancelTask: () => void;
}

/** Lets an asynchronous user action detect that a later action has superseded it. */
export function useLatestTask(): LatestTask {
  const controller = useRef<AbortController>(null);
  return {
    startTask: () => {
      controller.current?.abort();
      controller.current = new AbortController();
      return controller.current.signal;
    },
    cancelTask: () => controller.current?.abort(),
  };
}
