import { STANDARD_START_FEN } from './fen';
import { applyMove, getLegalDestinations, getPositionStatus } from './rules';

test('lists the destinations of a knight in the start position', () => {
  const destinations = getLegalDestinations(STANDARD_START_FEN, 'g1');

  expect(destinations.sort()).toEqual(['f3', 'h3']);
});

test('lists a promotion square once', () => {
  const destinations = getLegalDestinations('8/P7/8/8/8/8/7p/8 w - - 0 1', 'a7');

  expect(destinations).toEqual(['a8']);
});

test('applies a capture on a board without kings', () => {
  const move = applyMove('p7/8/8/8/8/8/8/R7 w - - 0 1', 'a1a8');

  expect(move).toMatchObject({ captured: 'p', fenAfter: 'R7/8/8/8/8/8/8/8 b - - 0 1' });
});

test('rejects an illegal move', () => {
  expect(() => applyMove(STANDARD_START_FEN, 'e2e5')).toThrow('Invalid move');
});

test.each([
  ['normal', STANDARD_START_FEN],
  ['check', '4k3/8/8/8/8/8/8/4R1K1 b - - 0 1'],
  ['checkmate', 'R5k1/5ppp/8/8/8/8/8/6K1 b - - 0 1'],
  ['stalemate', '7k/5Q2/8/8/8/8/8/6K1 b - - 0 1'],
])('reports the status %s', (expectedStatus, fen) => {
  expect(getPositionStatus(fen)).toBe(expectedStatus);
});
