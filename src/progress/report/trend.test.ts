import { calculateSolvedPercentage, calculateTrendChange, listTrendWeeks } from './trend';

function createCounts(stopsSolved: number, stopsCount: number) {
  return { weekStart: '2027-01-04', gamesCount: 1, stopsCount, stopsSolved };
}

test('covers the four weeks that end with the reported week', () => {
  expect(listTrendWeeks('2027-01-04')).toEqual([
    '2026-12-14',
    '2026-12-21',
    '2026-12-28',
    '2027-01-04',
  ]);
});

test('has no percentage for a week without stops', () => {
  expect(calculateSolvedPercentage(createCounts(0, 0))).toBeNull();
});

test.each([
  [3, 'up'],
  [2, 'unchanged'],
  [1, 'down'],
])('reports %d of 4 after 1 of 2 as %s', (stopsSolved, direction) => {
  const change = calculateTrendChange([createCounts(1, 2), createCounts(stopsSolved, 4)]);

  expect(change).toEqual({ direction, previousPercentage: 50 });
});

test('compares across a week without stops', () => {
  const change = calculateTrendChange([createCounts(0, 3), createCounts(0, 0), createCounts(1, 2)]);

  expect(change).toEqual({ direction: 'up', previousPercentage: 0 });
});

test('reports no change for the first week with stops', () => {
  expect(calculateTrendChange([createCounts(0, 0), createCounts(1, 2)])).toBeNull();
});
