import type { EvenBetterPuzzle } from '../types/puzzle';
import { checkEvenBetterMove } from './evenBetter';
import { createPuzzlePosition } from './puzzleRules';

const puzzle: EvenBetterPuzzle = {
  id: 'evenBetter-test',
  type: 'evenBetter',
  tier: 2,
  bigIdeaId: 'exchangeValue',
  fen: '8/6p1/5r2/8/p2Q4/8/8/3n4 w - - 0 1',
  solution: ['d4d1'],
  acceptedMoves: ['d4d1'],
  distractorMove: 'd4f6',
  motif: 'capture',
  baselineMove: 'd4a4',
};
const start = createPuzzlePosition(puzzle);

test('is solved by the larger gain', () => {
  expect(checkEvenBetterMove(puzzle, start, 'd4d1').status).toBe('solved');
});

test('rejects the baseline move', () => {
  expect(checkEvenBetterMove(puzzle, start, 'd4a4')).toMatchObject({ reason: 'sameAsBaseline' });
});

test('rejects a safe move that wins nothing', () => {
  expect(checkEvenBetterMove(puzzle, start, 'd4d5')).toMatchObject({ reason: 'notBetter' });
});

test('recaptures after the capture of a defended piece', () => {
  const result = checkEvenBetterMove(puzzle, start, 'd4f6');

  expect(result).toEqual({ status: 'missed', reason: 'losesMaterial', reply: 'g7f6' });
});
