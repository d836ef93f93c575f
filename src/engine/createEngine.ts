import { unstable_LowPriority, unstable_scheduleCallback } from 'scheduler';
import type { Engine, SearchRequest, SearchResult } from './Engine';
import { searchIteratively } from './search/iterativeDeepening';
import type { SliceCallback } from './search/SlicedSearch';
import { TranspositionTable } from './search/TranspositionTable';

export interface EngineOptions {
  /** Awaited between the slices of a search. It receives the node count of the finished slice. */
  yieldToHost?: SliceCallback;
}

/**
 * React's scheduler resumes the search as soon as pending touches and renders have run. In React
 * Native, `setTimeout` would wait for the next frame and `setImmediate`, a microtask, would let
 * nothing through.
 */
function yieldToScheduler(): Promise<void> {
  return new Promise((resolve) => {
    unstable_scheduleCallback(unstable_LowPriority, () => resolve());
  });
}

/** Hermes has no `signal.throwIfAborted`. */
function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw Object.assign(new Error('signal aborted the search'), { name: 'AbortError' });
  }
}

export function createEngine({ yieldToHost = yieldToScheduler }: EngineOptions = {}): Engine {
  const table = new TranspositionTable();
  let queueTail: Promise<unknown> = Promise.resolve();

  async function runSearch(request: SearchRequest): Promise<SearchResult> {
    throwIfAborted(request.signal);
    return searchIteratively(request, table, async (sliceNodeCount) => {
      await yieldToHost(sliceNodeCount);
      throwIfAborted(request.signal);
    });
  }

  return {
    searchPosition(request) {
      const result = queueTail.then(() => runSearch(request));
      // The caller receives the rejection through `result`; the queue only needs the timing.
      queueTail = result.catch(() => null);
      return result;
    },
  };
}
