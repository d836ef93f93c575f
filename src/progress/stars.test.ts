import { createGameRecord, createStop } from '../../dev/seed/builders';
import {
  calculateGameStars,
  calculateLessonStars,
  calculateMiniGameStars,
  calculatePuzzleStars,
} from './stars';

const TEN_MOVE_GAME = 'e4 e5 Nf3 Nc6 Bb5 a6 Ba4 Nf6 O-O Be7 Re1 b5 Bb3 d6 c3 O-O h3 Nb8 d4'.split(
  ' ',
);

test.each([
  { hintCount: 1, revealCount: 0, expectedStars: 3 },
  { hintCount: 2, revealCount: 0, expectedStars: 2 },
  { hintCount: 1, revealCount: 1, expectedStars: 1 },
])(
  'gives a lesson $expectedStars stars after $hintCount hints and $revealCount reveals',
  ({ hintCount, revealCount, expectedStars }) => {
    expect(calculateLessonStars(hintCount, revealCount)).toBe(expectedStars);
  },
);

test.each([
  [3, 0],
  [2, 1],
  [1, 2],
  [1, 5],
])('gives a puzzle %i stars after %i misses', (expectedStars, missCount) => {
  expect(calculatePuzzleStars(missCount)).toBe(expectedStars);
});

test('gives a mini game the median of its puzzles', () => {
  expect(calculateMiniGameStars([3, 3, 1, 1, 3])).toBe(3);
});

describe('calculateGameStars', () => {
  test('gives none for an unfinished game', () => {
    expect(calculateGameStars(createGameRecord({ result: 'unfinished' }))).toBe(0);
  });

  test('gives one for finishing a short loss with a failed stop', () => {
    expect(calculateGameStars(createGameRecord({ stops: [createStop()] }))).toBe(1);
  });

  test('adds one for solving half the stops', () => {
    const stops = [createStop(), createStop({ ply: 7, childSolved: true })];

    expect(calculateGameStars(createGameRecord({ stops }))).toBe(2);
  });

  test('adds one for a win', () => {
    expect(calculateGameStars(createGameRecord({ result: 'win', stops: [createStop()] }))).toBe(2);
  });

  test('gives three for a loss with ten moves and no stop', () => {
    expect(calculateGameStars(createGameRecord({ sanMoves: TEN_MOVE_GAME }))).toBe(3);
  });

  test('adds none for nine stop-free moves in a row', () => {
    const record = createGameRecord({ sanMoves: TEN_MOVE_GAME, stops: [createStop({ ply: 1 })] });

    expect(calculateGameStars(record)).toBe(1);
  });
});
