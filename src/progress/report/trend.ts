import type { WeekCounts, WeekStart } from '../../types/report';
import { shiftWeek } from './weeks';

interface TrendChange {
  direction: 'up' | 'down' | 'unchanged';
  previousPercentage: number;
}

const TREND_WEEK_OFFSETS = [-3, -2, -1, 0];

/** Returns the four weeks that end with `weekStart`, oldest first. */
export function listTrendWeeks(weekStart: WeekStart): WeekStart[] {
  return TREND_WEEK_OFFSETS.map((weekOffset) => shiftWeek(weekStart, weekOffset));
}

/** Returns null for a week without stops, which is not the same as 0%. */
export function calculateSolvedPercentage({ stopsCount, stopsSolved }: WeekCounts): number | null {
  return stopsCount === 0 ? null : Math.round((100 * stopsSolved) / stopsCount);
}

/** Compares the last week of `trend` with the latest earlier week that had stops. */
export function calculateTrendChange(trend: readonly WeekCounts[]): TrendChange | null {
  const [percentage, ...earlierPercentages] = trend.map(calculateSolvedPercentage).reverse();
  const previousPercentage = earlierPercentages.find((value) => value !== null);
  if (percentage === null || previousPercentage === undefined) {
    return null;
  }
  if (percentage === previousPercentage) {
    return { direction: 'unchanged', previousPercentage };
  }
  return { direction: percentage > previousPercentage ? 'up' : 'down', previousPercentage };
}
