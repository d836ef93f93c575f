import type { Engine } from '../../engine/Engine';

const SCREENING_NODE_BUDGET = 1200;

/** Makes every search shallow. Its verdicts only select the moves that deserve a full search. */
export function createScreeningEngine(engine: Engine): Engine {
  return {
    searchPosition: (request) =>
      engine.searchPosition({ ...request, maxNodes: SCREENING_NODE_BUDGET }),
  };
}
