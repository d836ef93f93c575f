import { useEffect, useState } from 'react';

export type AsyncValue<Value> =
  | { status: 'loading' }
  | { status: 'loaded'; value: Value }
  | { status: 'failed'; retry: () => void };

/** Calls `loadValue` whenever its identity changes. The previous value stays while it reloads. */
export function useAsyncValue<Value>(loadValue: () => Promise<Value>): AsyncValue<Value> {
  const [state, setState] = useState<AsyncValue<Value>>({ status: 'loading' });

  useEffect(() => {
    let isCurrent = true;
    function retryLoading(): void {
      setState({ status: 'loading' });
      startLoading();
    }
    function startLoading(): void {
      loadValue().then(
        (value) => isCurrent && setState({ status: 'loaded', value }),
        () => isCurrent && setState({ status: 'failed', retry: retryLoading }),
      );
    }
    startLoading();
    return () => {
      isCurrent = false;
    };
  }, [loadValue]);

  return state;
}
