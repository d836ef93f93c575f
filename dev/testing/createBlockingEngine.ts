import { createEngine } from '../../src/engine/createEngine';
import type { Engine } from '../../src/engine/Engine';

/** Never yields to the event loop, so a search also finishes under fake timers. */
export function createBlockingEngine(): Engine {
  return createEngine({ yieldToHost: () => Promise.resolve() });
}
