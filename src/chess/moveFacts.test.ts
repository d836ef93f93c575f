import { deriveMoveFacts } from './moveFacts';

const KNIGHT_ATTACKED_BY_PAWN = '4k3/r7/8/4p3/3N4/2P5/8/4K3 w - - 0 1';

test('lists a piece that leaves an attack as saved', () => {
  expect(deriveMoveFacts(KNIGHT_ATTACKED_BY_PAWN, 'd4f3').savedPieces).toEqual(['n']);
});

test('lists a defended piece as endangered when a cheaper piece attacks it', () => {
  expect(deriveMoveFacts(KNIGHT_ATTACKED_BY_PAWN, 'e1e2').endangeredPieces).toEqual(['n']);
});

test('lists a newly attacked opposing piece', () => {
  expect(deriveMoveFacts(KNIGHT_ATTACKED_BY_PAWN, 'd4b5').attackedPieces).toEqual(['r']);
});

test('lists a king that leaves check as saved', () => {
  expect(deriveMoveFacts('4r1k1/8/8/8/8/8/8/3QK3 w - - 0 1', 'e1f2').savedPieces).toEqual(['k']);
});

test('does not count an attack by the king on a defended piece', () => {
  expect(deriveMoveFacts('3k4/8/8/8/8/8/4Q3/4RK2 w - - 0 1', 'e2e7').endangeredPieces).toEqual([]);
});
