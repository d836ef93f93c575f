import { createStop } from '../../dev/seed/builders';
import { INITIAL_BIG_IDEA_PROGRESS, recordBigIdeaPractice } from './bigIdea';

const FIRST_IDEA = {
  currentBigIdeaId: 'hangingPiece',
  progress: INITIAL_BIG_IDEA_PROGRESS,
} as const;
const TWO_STOP_FREE_GAMES = { ...INITIAL_BIG_IDEA_PROGRESS, stopFreeGameCount: 2 };

test.each([
  [8, 10, 'undefendedCapture'],
  [7, 10, 'hangingPiece'],
  [9, 9, 'hangingPiece'],
])('after %d of %d stops solved, the idea is %s', (solvedCount, stopCount, expectedId) => {
  const stops = Array.from({ length: stopCount }, (_, index) =>
    createStop({ childSolved: index < solvedCount }),
  );

  expect(recordBigIdeaPractice(FIRST_IDEA, stops, true).currentBigIdeaId).toBe(expectedId);
});

test('advances after a third full game without a stop on the idea', () => {
  const state = recordBigIdeaPractice(
    { ...FIRST_IDEA, progress: TWO_STOP_FREE_GAMES },
    [createStop({ bigIdeaId: 'kingSafety' })],
    true,
  );

  expect(state.currentBigIdeaId).toBe('undefendedCapture');
});

test('does not count a small or unfinished game as stop-free', () => {
  const state = recordBigIdeaPractice({ ...FIRST_IDEA, progress: TWO_STOP_FREE_GAMES }, [], false);

  expect(state.currentBigIdeaId).toBe('hangingPiece');
});

test('returns to the weakest idea after the last one', () => {
  const stopOutcomes = { hangingPiece: [true, false], kingSafety: [false, false] };

  const state = recordBigIdeaPractice(
    { currentBigIdeaId: 'candidateMoves', progress: { ...TWO_STOP_FREE_GAMES, stopOutcomes } },
    [],
    true,
  );

  expect(state.currentBigIdeaId).toBe('kingSafety');
});
