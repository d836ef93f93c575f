import { createStop } from '../../dev/seed/builders';
import {
  listDuePuzzles,
  MAX_REVIEW_COUNT,
  recordReviewScore,
  scheduleFailedStops,
} from './reviewSchedule';

function createDate(day: number, hour = 0) {
  return new Date(2027, 2, day, hour);
}

const STOP = createStop();
const NEW_REVIEWS = scheduleFailedStops([], [STOP], createDate(1, 18));

test('offers no puzzle on the day of the failed stop', () => {
  expect(listDuePuzzles(NEW_REVIEWS, createDate(1, 23))).toEqual([]);
});

test('offers the puzzle on the next morning, before 24 hours have passed', () => {
  expect(listDuePuzzles(NEW_REVIEWS, createDate(2, 7))).toMatchObject([{ id: STOP.id }]);
});

test('removes a stop that a second try solves', () => {
  expect(scheduleFailedStops(NEW_REVIEWS, [{ ...STOP, childSolved: true }], createDate(1))).toEqual(
    [],
  );
});

test.each([
  { intervalIndex: 0, expectedDayCount: 3 },
  { intervalIndex: 1, expectedDayCount: 7 },
])(
  'returns a puzzle solved at interval $intervalIndex after $expectedDayCount days',
  ({ intervalIndex, expectedDayCount }) => {
    const reviews = [{ ...NEW_REVIEWS[0], intervalIndex }];

    const [review] = recordReviewScore(reviews, STOP.id, 2, createDate(5, 9));

    expect(new Date(review.dueAt)).toEqual(createDate(5 + expectedDayCount));
  },
);

test('removes a puzzle that is solved after the last interval', () => {
  const reviews = [{ ...NEW_REVIEWS[0], intervalIndex: 2 }];

  expect(recordReviewScore(reviews, STOP.id, 3, createDate(12))).toEqual([]);
});

test('returns a revealed puzzle on the next day', () => {
  const reviews = [{ ...NEW_REVIEWS[0], intervalIndex: 2 }];

  const [review] = recordReviewScore(reviews, STOP.id, 1, createDate(12, 9));

  expect(new Date(review.dueAt)).toEqual(createDate(13));
});

test.each([{ childSolved: true }, { completed: false }])('schedules no stop with %o', (outcome) => {
  expect(scheduleFailedStops([], [createStop(outcome)], createDate(1))).toEqual([]);
});

test('schedules a position once, however often it is failed', () => {
  const reviews = scheduleFailedStops(NEW_REVIEWS, [createStop({ id: 'stop-2' })], createDate(3));

  expect(reviews).toEqual(NEW_REVIEWS);
});

test('drops the oldest puzzle beyond the limit', () => {
  const stops = Array.from({ length: MAX_REVIEW_COUNT }, (_, index) =>
    createStop({ id: `later-${index}`, fen: `k7/8/8/8/8/8/8/K7 w - - 0 ${index + 1}` }),
  );

  const reviews = scheduleFailedStops(NEW_REVIEWS, stops, createDate(3));

  expect(reviews.map(({ puzzle }) => puzzle.id)).toEqual(stops.map(({ id }) => id));
});
