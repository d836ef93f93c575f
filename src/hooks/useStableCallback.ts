import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns a function with a constant identity that calls the latest `callback`. */
export function useStableCallback<Arguments extends unknown[], Result>(
  callback: (...callArguments: Arguments) => Result,
): (...callArguments: Arguments) => Result {
  const latestCallback = useRef(callback);
  useLayoutEffect(() => {
    latestCallback.current = callback;
  });
  return useCallback((...callArguments) => latestCallback.current(...callArguments), []);
}
