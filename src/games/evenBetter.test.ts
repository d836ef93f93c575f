import type { EvenBetterPuzzle } from '../types/puzzle';
import { calculatePrize, checkEvenBetterMove } from './evenBetter';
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

test('is solved by the bigger prize', () => {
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

describe('calculatePrize', () => {
  test('values a free piece in full', () => {
    expect(calculatePrize(puzzle.fen, 'd4d1')).toEqual({
      kind: 'capture',
      piece: 'n',
      netValue: 3,
    });
  });

  test('subtracts the recapture', () => {
    expect(calculatePrize(puzzle.fen, 'd4f6')).toMatchObject({ piece: 'r', netValue: -4 });
  });

  test('reports a mating capture as mate', () => {
    expect(calculatePrize('n6k/6pp/8/8/8/8/8/R5K1 w - - 0 1', 'a1a8')).toEqual({ kind: 'mate' });
  });

  test('returns null for a quiet move', () => {
    expect(calculatePrize(puzzle.fen, 'd4d5')).toBeNull();
  });
});
