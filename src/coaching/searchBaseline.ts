import type { Engine, SearchResult } from '../engine/Engine';
import { searchWithBudget } from './risk/searchWithBudget';

const BASELINE_NODE_BUDGET = 30_000;

export interface Baseline extends SearchResult {
  fen: string;
}

/**
 * Searches the position before the child's move. It does not depend on the move, so it can run
 * while the child thinks.
 */
export async function searchBaseline(
  engine: Engine,
  fen: string,
  signal?: AbortSignal,
): Promise<Baseline> {
  return { fen, ...(await searchWithBudget(engine, fen, BASELINE_NODE_BUDGET, signal)) };
}
