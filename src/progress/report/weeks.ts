import { addWeeks } from 'date-fns/addWeeks';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import type { WeekCounts, WeekStart } from '../../types/report';

interface DatedGame {
  playedAtMs: number;
}

type PlayedWeek = Pick<WeekCounts, 'weekStart' | 'gamesCount'>;

/** A week runs from Monday 00:00 to Sunday 24:00 in local time. */
export function getWeekStart(date: Date | number): WeekStart {
  return formatISO(startOfISOWeek(date), { representation: 'date' });
}

export function shiftWeek(weekStart: WeekStart, weekOffset: number): WeekStart {
  return getWeekStart(addWeeks(parseISO(weekStart), weekOffset));
}

function getStartMs(weekStart: WeekStart): number {
  return parseISO(weekStart).getTime();
}

export function filterByWeek<Game extends DatedGame>(
  games: readonly Game[],
  weekStart: WeekStart,
): Game[] {
  const startMs = getStartMs(weekStart);
  const endMs = getStartMs(shiftWeek(weekStart, 1));
  return games.filter(({ playedAtMs }) => playedAtMs >= startMs && playedAtMs < endMs);
}

/** Returns the latest week before `weekStart` that has a game. `games` must be newest first. */
export function findPreviousPlayedWeek(
  games: readonly DatedGame[],
  weekStart: WeekStart,
): WeekStart | null {
  const startMs = getStartMs(weekStart);
  const game = games.find(({ playedAtMs }) => playedAtMs < startMs);
  return game ? getWeekStart(game.playedAtMs) : null;
}

function countGamesByWeek(games: readonly DatedGame[]): Map<WeekStart, number> {
  const gameCounts = new Map<WeekStart, number>();
  let weekStart = '';
  let startMs = Infinity;
  for (const { playedAtMs } of games) {
    // Calendar arithmetic runs once per week rather than once per game.
    if (playedAtMs < startMs) {
      weekStart = getWeekStart(playedAtMs);
      startMs = getStartMs(weekStart);
    }
    gameCounts.set(weekStart, (gameCounts.get(weekStart) ?? 0) + 1);
  }
  return gameCounts;
}

/** Returns the weeks that have a game or a stored report. `games` and the result are newest first. */
export function listPlayedWeeks(
  games: readonly DatedGame[],
  storedReports: readonly PlayedWeek[],
): PlayedWeek[] {
  const gameCounts = countGamesByWeek(games);
  for (const { weekStart, gamesCount } of storedReports) {
    gameCounts.set(weekStart, gamesCount);
  }
  return [...gameCounts]
    .map(([weekStart, gamesCount]) => ({ weekStart, gamesCount }))
    .sort((first, second) => (first.weekStart < second.weekStart ? 1 : -1));
}
