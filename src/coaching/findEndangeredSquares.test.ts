import { findEndangeredSquares } from './findEndangeredSquares';

test.each([
  ['lists an undefended piece', '3r4/8/8/3N4/8/8/8/8 w - - 0 1', ['d5']],
  ['lists it on either turn', '3r4/8/8/3N4/8/8/8/8 b - - 0 1', ['d5']],
  ['omits a defended piece', '3r4/8/8/3N4/4P3/8/8/8 w - - 0 1', []],
  ['lists a defended piece that a cheaper one attacks', '8/8/2p5/3N4/4P3/8/8/8 w - - 0 1', ['d5']],
  ['omits a piece whose attacker is pinned', '4k3/8/4p3/3N4/8/8/8/4R1K1 w - - 0 1', []],
  ['lists the largest loss first', '8/8/8/8/8/4Q3/2n5/R7 w - - 0 1', ['e3', 'a1']],
  ['omits a king in check', '4k3/8/8/8/8/8/2n5/R3K3 w - - 0 1', ['a1']],
])('%s', (_name, fen, expectedSquares) => {
  expect(findEndangeredSquares(fen, 'w')).toEqual(expectedSquares);
});
