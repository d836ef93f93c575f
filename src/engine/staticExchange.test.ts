import { parseLegalMove } from './legalMoves';
import { parseFen } from './positionFen';
import { evaluateExchange, isLosingExchange } from './staticExchange';

describe.each([
  ['an undefended knight', '8/8/8/3n4/8/8/8/3R4 w - - 0 1', 'd1d5', 300],
  ['a defended knight', '8/8/4p3/3n4/8/8/8/3R4 w - - 0 1', 'd1d5', -200],
  ['a fair trade', '8/8/4p3/3n4/8/2N5/8/8 w - - 0 1', 'c3d5', 0],
  ['a rook backed by another', '3r4/8/8/3p4/8/8/3R4/3R4 w - - 0 1', 'd2d5', 100],
  [
    'a pawn that only the king defends against two pieces',
    '4k3/5p2/8/8/2B5/5Q2/8/4K3 w - - 0 1',
    'f3f7',
    100,
  ],
  ['a quiet move onto an attacked square', '8/8/4p3/8/8/2N5/8/8 w - - 0 1', 'c3d5', -300],
])('%s', (_name, fen, uciMove, expectedGainCp) => {
  const position = parseFen(fen);
  const move = parseLegalMove(position, uciMove);

  test(`nets ${expectedGainCp} centipawns`, () => {
    expect(evaluateExchange(position, move)).toBe(expectedGainCp);
  });

  test('has the same sign in the fast estimate', () => {
    expect(isLosingExchange(position, move)).toBe(expectedGainCp < 0);
  });
});

test('does not count a pinned defender', () => {
  const position = parseFen('4k3/8/4p3/3n4/8/8/8/3RR1K1 w - - 0 1');

  expect(evaluateExchange(position, parseLegalMove(position, 'd1d5'))).toBe(300);
});
