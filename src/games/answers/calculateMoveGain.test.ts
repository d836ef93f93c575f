import { calculateMoveGain } from './calculateMoveGain';

const FEN = '8/6p1/5r2/8/p2Q4/8/8/3n4 w - - 0 1';

test('values a free piece in full', () => {
  expect(calculateMoveGain(FEN, 'd4d1')).toEqual({
    kind: 'capture',
    piece: 'n',
    netValue: 3,
  });
});

test('subtracts the recapture', () => {
  expect(calculateMoveGain(FEN, 'd4f6')).toMatchObject({ piece: 'r', netValue: -4 });
});

test('reports a mating capture as mate', () => {
  expect(calculateMoveGain('n6k/6pp/8/8/8/8/8/R5K1 w - - 0 1', 'a1a8')).toEqual({ kind: 'mate' });
});

test('returns null for a quiet move', () => {
  expect(calculateMoveGain(FEN, 'd4d5')).toBeNull();
});
