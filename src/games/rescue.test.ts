import type { RescuePuzzle } from '../types/puzzle';
import { checkPuzzleTap } from './checkStop';
import { createPuzzlePosition } from './puzzleRules';
import { checkRescueMove } from './rescue';

const puzzle: RescuePuzzle = {
  id: 'rescue-test',
  type: 'rescue',
  tier: 2,
  bigIdeaId: 'hangingPiece',
  fen: '2r5/8/8/8/3b4/8/7P/N7 w - - 0 1',
  solution: ['a1b3'],
  acceptedMoves: ['a1b3'],
  distractorMove: 'a1c2',
  motif: 'escape',
  answerSquares: ['a1'],
  attacks: [{ from: 'd4', to: 'a1' }],
};
const start = createPuzzlePosition(puzzle);

test('continues after a tap on the endangered piece', () => {
  expect(checkPuzzleTap(puzzle, start, 'a1')?.status).toBe('correct');
});

test('accepts a saving move without a tap', () => {
  expect(checkRescueMove(puzzle, start, 'a1b3').status).toBe('solved');
});

test('captures a piece that escapes to an attacked square', () => {
  const result = checkRescueMove(puzzle, start, 'a1c2');

  expect(result).toEqual({ status: 'missed', reason: 'losesMaterial', reply: 'c8c2' });
});

test('captures a piece that was left in danger', () => {
  const result = checkRescueMove(puzzle, start, 'h2h3');

  expect(result).toEqual({ status: 'missed', reason: 'stillEndangered', reply: 'd4a1' });
});

test('throws on an illegal move', () => {
  expect(() => checkRescueMove(puzzle, start, 'a1a2')).toThrow(RangeError);
});
