import type { Engine, SearchResult } from '../../engine/Engine';

/** The budget for the position after the child's move. The child waits for this search. */
export const REPLY_NODE_BUDGET = 20_000;

/**
 * The coach's searches are limited by nodes, never by time, so every device gives the same verdict.
 * Sparse positions count by material: a lost knight matters even where it could not have mated.
 */
export function searchWithBudget(
  engine: Engine,
  fen: string,
  maxNodes: number,
  signal?: AbortSignal,
): Promise<SearchResult> {
  return engine.searchPosition({
    fen,
    maxDepth: Infinity,
    maxNodes,
    usesEndgameRules: false,
    signal,
  });
}
