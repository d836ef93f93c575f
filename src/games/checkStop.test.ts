import type { CheckStopPuzzle, PuzzlePosition } from '../types/puzzle';
import { checkPuzzleTap } from './checkStop';
import { createPuzzlePosition, getChildColor } from './puzzleRules';

const puzzle: CheckStopPuzzle = {
  id: 'checkStop-test',
  type: 'checkStop',
  tier: 3,
  bigIdeaId: 'doubleAttack',
  fen: '6k1/8/8/2n5/8/P6P/8/2R1R1K1 b - - 0 1',
  solution: ['c5d3'],
  answerSquares: ['c1', 'e1'],
  attacks: [
    { from: 'd3', to: 'c1' },
    { from: 'd3', to: 'e1' },
  ],
  distractorSquare: 'a3',
};
const start = createPuzzlePosition(puzzle);
const afterFirstTap: PuzzlePosition = { ...start, foundSquares: ['e1'] };

test('gives the child the side that does not move first', () => {
  expect(getChildColor(puzzle)).toBe('w');
});

test('records the first of two targets and continues', () => {
  const result = checkPuzzleTap(puzzle, start, 'e1');

  expect(result).toEqual({ status: 'correct', reply: null, position: afterFirstTap });
});

test('is solved by the last target', () => {
  expect(checkPuzzleTap(puzzle, afterFirstTap, 'c1')?.status).toBe('solved');
});

test('ignores a second tap on a found target', () => {
  expect(checkPuzzleTap(puzzle, afterFirstTap, 'e1')).toBeNull();
});

test('ignores a tap on the square that the attacker left', () => {
  expect(checkPuzzleTap(puzzle, start, 'c5')).toBeNull();
});

test.each([
  ['a3', 'safePiece'],
  ['d3', 'attackerTapped'],
  ['g8', 'opponentPiece'],
] as const)('rejects a tap on %s as %s', (square, reason) => {
  expect(checkPuzzleTap(puzzle, start, square)).toMatchObject({ status: 'missed', reason });
});
