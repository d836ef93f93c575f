import { differenceInHours } from 'date-fns/differenceInHours';
import { setTimeZone } from '../../../dev/testing/setTimeZone';
import {
  filterByWeek,
  findPreviousPlayedWeek,
  getWeekStart,
  listPlayedWeeks,
  shiftWeek,
} from './weeks';

/** A timestamp without an offset is a local time. */
function createGames(...timestamps: string[]) {
  return timestamps.map((timestamp) => ({ playedAtMs: Date.parse(timestamp) }));
}

test('keeps the last millisecond of Sunday in the old week', () => {
  expect(getWeekStart(new Date('2027-01-10T23:59:59.999'))).toBe('2027-01-04');
});

test('starts a new week at midnight on Monday', () => {
  expect(getWeekStart(new Date('2027-01-11T00:00'))).toBe('2027-01-11');
});

test('keeps the days on both sides of New Year in one week', () => {
  const games = createGames('2027-01-03T10:00', '2026-12-31T10:00');

  expect(filterByWeek(games, '2026-12-28')).toEqual(games);
});

test('steps back from the first week of a year into the year before', () => {
  expect(shiftWeek('2027-01-04', -1)).toBe('2026-12-28');
});

describe.each([
  {
    timeZone: 'Europe/London',
    weekStart: '2027-03-22',
    nextWeekStart: '2027-03-29',
    hourCount: 167,
  },
  {
    timeZone: 'America/New_York',
    weekStart: '2027-11-01',
    nextWeekStart: '2027-11-08',
    hourCount: 169,
  },
  {
    timeZone: 'Pacific/Auckland',
    weekStart: '2027-09-20',
    nextWeekStart: '2027-09-27',
    hourCount: 167,
  },
])('a daylight-saving change in $timeZone', ({ timeZone, weekStart, nextWeekStart, hourCount }) => {
  setTimeZone(timeZone);

  test(`makes the week ${hourCount} hours long`, () => {
    expect(differenceInHours(`${nextWeekStart}T00:00`, `${weekStart}T00:00`)).toBe(hourCount);
  });

  test('leaves both ends of the week at local midnight', () => {
    const startMs = Date.parse(`${weekStart}T00:00`);
    const endMs = Date.parse(`${nextWeekStart}T00:00`);
    const games = [endMs, endMs - 1, startMs, startMs - 1].map((playedAtMs) => ({ playedAtMs }));

    const weekGames = filterByWeek(games, weekStart);

    expect(weekGames).toEqual([{ playedAtMs: endMs - 1 }, { playedAtMs: startMs }]);
  });

  test('does not skip the week when stepping back', () => {
    expect(shiftWeek(nextWeekStart, -1)).toBe(weekStart);
  });
});

test('finds the previous played week across weeks without games', () => {
  const games = createGames('2027-01-12T10:00', '2026-12-16T10:00', '2026-12-09T10:00');

  expect(findPreviousPlayedWeek(games, '2027-01-11')).toBe('2026-12-14');
});

test('lists the weeks that have games or a stored report, newest first', () => {
  const games = createGames('2027-01-10T10:00', '2027-01-04T00:00', '2026-12-16T10:00');

  const weeks = listPlayedWeeks(games, [{ weekStart: '2026-12-21', gamesCount: 3 }]);

  expect(weeks).toEqual([
    { weekStart: '2027-01-04', gamesCount: 2 },
    { weekStart: '2026-12-21', gamesCount: 3 },
    { weekStart: '2026-12-14', gamesCount: 1 },
  ]);
});
