import type { UciMove } from '../types/chess';

export interface EvaluationOptions {
  /** Each position's score is off by up to this much, in either direction. Defaults to 0. */
  noiseCp?: number;
  /** A 32-bit integer that selects the noise. */
  noiseSeed?: number;
  /**
   * When false, a sparse position is scored like any other, by its material, even where that
   * cannot force mate. Defaults to true.
   */
  usesEndgameRules?: boolean;
}

export interface SearchRequest extends EvaluationOptions {
  fen: string;
  maxDepth: number;
  /** `nodeCount` never exceeds it. Defaults to no limit. */
  maxNodes?: number;
  /** When false, the search stops at `maxDepth` even in the middle of an exchange. Defaults to true. */
  usesQuiescence?: boolean;
  /** An abort rejects the search, before its next slice, with an error named `AbortError`. */
  signal?: AbortSignal;
}

export interface SearchResult {
  /** Null when the side to move has no legal move. */
  bestMove: UciMove | null;
  /** For the side to move. A forced mate is ±(MATE_SCORE_CP - plies). */
  scoreCp: number;
  /** The deepest completed iteration. A search ends early once it has confirmed a mate. */
  depth: number;
  nodeCount: number;
  /** The expected moves of both sides, from `bestMove` on. */
  principalVariation: UciMove[];
}

export interface Engine {
  /** The result depends only on the request. Overlapping searches run in the order of the calls. */
  searchPosition(request: SearchRequest): Promise<SearchResult>;
}
