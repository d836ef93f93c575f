import { parseStoredPgn } from '../chess/storedPgn';
import { STAR_COUNTS, type StarCount } from '../types/adventure';
import type { GameRecord } from '../types/game';

export const MAX_STARS = 3;
const MAX_THREE_STAR_LESSON_HINTS = 1;
const STOP_FREE_STREAK_TARGET = 10;

export function calculateLessonStars(hintCount: number, revealCount: number): StarCount {
  if (revealCount > 0) {
    return 1;
  }
  return hintCount > MAX_THREE_STAR_LESSON_HINTS ? 2 : 3;
}

/** The first miss gives a hint and the second the reveal. */
export function calculatePuzzleStars(missCount: number): StarCount {
  return STAR_COUNTS[Math.max(1, MAX_STARS - missCount)];
}

/** Returns the median of `puzzleStars` (the upper one of an even count), or 0 when it is empty. */
export function calculateMiniGameStars(puzzleStars: readonly StarCount[]): StarCount {
  const sortedStars = [...puzzleStars].sort((first, second) => first - second);
  return sortedStars.at(Math.floor(sortedStars.length / 2)) ?? 0;
}

/** Counts the child's moves only. */
function countLongestStopFreeStreak({ game, stops }: GameRecord): number {
  const plyCount = parseStoredPgn(game.pgn).sanMoves.length;
  const stoppedPlies = new Set(stops.map((stop) => stop.ply));
  let longestStreak = 0;
  let streak = 0;
  for (let ply = game.childColor === 'w' ? 1 : 2; ply <= plyCount; ply += 2) {
    streak = stoppedPlies.has(ply) ? 0 : streak + 1;
    longestStreak = Math.max(longestStreak, streak);
  }
  return longestStreak;
}

/** One star for finishing, one for solving half the stops, one for a win or a stop-free streak. */
export function calculateGameStars(record: GameRecord): StarCount {
  if (record.game.result === 'unfinished') {
    return 0;
  }
  const completedStops = record.stops.filter((stop) => stop.completed);
  const solvedCount = completedStops.filter((stop) => stop.childSolved).length;
  const hasSolvedHalf = solvedCount * 2 >= completedStops.length;
  const hasWinOrStreak =
    record.game.result === 'win' || countLongestStopFreeStreak(record) >= STOP_FREE_STREAK_TARGET;
  return STAR_COUNTS[1 + Number(hasSolvedHalf) + Number(hasWinOrStreak)];
}
