import { classifyMove, deriveMoveFacts } from './moveFacts';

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

test('does not list a piece as saved when a check only delays its capture', () => {
  expect(deriveMoveFacts('4k3/8/8/4p3/3N4/8/8/R3K3 w - - 0 1', 'a1a8').savedPieces).toEqual([]);
});

test.each([
  ['checkmate', 'r5k1/8/8/8/8/8/5PPP/N5K1 b - - 0 1', 'a8a1'],
  ['capture', '4k3/8/8/4p3/3N4/8/8/4K3 b - - 0 1', 'e5d4'],
  ['rescue', KNIGHT_ATTACKED_BY_PAWN, 'd4b5'],
  ['quiet', KNIGHT_ATTACKED_BY_PAWN, 'e1e2'],
])('classifies a move by its most notable effect: %s', (expectedMerit, fen, move) => {
  expect(classifyMove(deriveMoveFacts(fen, move))).toBe(expectedMerit);
});
