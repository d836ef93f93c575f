import { createBlockingEngine } from '../../dev/testing/createBlockingEngine';
import type { Engine, SearchResult } from '../../src/engine/Engine';

const engine = createBlockingEngine();
const resultsByRequest = new Map<string, Promise<SearchResult>>();

/** The coaching rules search the same position again for each move that they assess. */
export const cachedEngine: Engine = {
  searchPosition(request) {
    const key = JSON.stringify(request);
    const result = resultsByRequest.get(key) ?? engine.searchPosition(request);
    resultsByRequest.set(key, result);
    return result;
  },
};
