import type { GameResult } from '../types/game';
import { MAX_LEVEL, MIN_LEVEL, type ChildProfile } from '../types/profile';

export const LEVEL_STREAK_LENGTH = 3;

/** `recentResults` are the finished full games since the level or mode last changed, oldest first. */
export function calculateNextLevel(
  { level, levelMode }: ChildProfile,
  recentResults: readonly GameResult[],
): number {
  const streak = recentResults.slice(-LEVEL_STREAK_LENGTH);
  if (levelMode === 'manual' || streak.length < LEVEL_STREAK_LENGTH) {
    return level;
  }
  if (streak.every((result) => result === 'win')) {
    return Math.min(level + 1, MAX_LEVEL);
  }
  return streak.every((result) => result === 'loss') ? Math.max(level - 1, MIN_LEVEL) : level;
}
