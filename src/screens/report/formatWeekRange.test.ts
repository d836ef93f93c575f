import { formatWeekRange } from './formatWeekRange';

test.each([
  ['2027-01-04', '4–10 Jan'],
  ['2026-12-28', '28 Dec – 3 Jan'],
  ['2026-12-14', '14–20 Dec 2026'],
])('formats the week of %s as "%s" in January 2027', (weekStart, expectedText) => {
  expect(formatWeekRange(weekStart, '2027-01-11')).toBe(expectedText);
});
