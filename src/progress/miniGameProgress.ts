import type { StarCount } from '../types/adventure';
import { PUZZLE_TIERS, type PuzzleTier } from '../types/curriculum';
import { MAX_STARS } from './stars';

export interface MiniGameProgress {
  /** The tier played from the menu. Path nodes name their own. */
  tier: PuzzleTier;
  /** The latest scores in `tier` since it last changed, oldest first. */
  recentStars: StarCount[];
  /** The number of puzzles solved in each tier, at index `tier - 1`. */
  solvedCounts: number[];
  /** The best score of a finished round. */
  bestStars: StarCount;
}

export const INITIAL_MINI_GAME_PROGRESS: MiniGameProgress = {
  tier: 1,
  recentStars: [],
  solvedCounts: PUZZLE_TIERS.map(() => 0),
  bestStars: 0,
};

/** The score of a puzzle whose answer was revealed. */
export const REVEAL_STARS = 1;
const PROMOTION_WINDOW_SIZE = 5;
const PROMOTION_THREE_STAR_COUNT = 4;
const DEMOTION_REVEAL_COUNT = 2;

function countScores(scores: readonly StarCount[], stars: StarCount): number {
  return scores.filter((score) => score === stars).length;
}

function calculateTierChange(recentStars: readonly StarCount[]): number {
  if (countScores(recentStars, MAX_STARS) >= PROMOTION_THREE_STAR_COUNT) {
    return 1;
  }
  const latestRevealCount = countScores(recentStars.slice(-DEMOTION_REVEAL_COUNT), REVEAL_STARS);
  return latestRevealCount === DEMOTION_REVEAL_COUNT ? -1 : 0;
}

/** A puzzle outside `progress.tier`, as a path node can set, does not move the tier. */
export function recordPuzzleScore(
  progress: MiniGameProgress,
  puzzleTier: PuzzleTier,
  stars: StarCount,
): MiniGameProgress {
  const solvedCounts = progress.solvedCounts.map((count, index) =>
    index === puzzleTier - 1 ? count + 1 : count,
  );
  if (puzzleTier !== progress.tier) {
    return { ...progress, solvedCounts };
  }
  const recentStars = [...progress.recentStars, stars].slice(-PROMOTION_WINDOW_SIZE);
  const targetTier = puzzleTier + calculateTierChange(recentStars);
  const tier = PUZZLE_TIERS.find((candidate) => candidate === targetTier) ?? puzzleTier;
  return { ...progress, solvedCounts, tier, recentStars: tier === puzzleTier ? recentStars : [] };
}
