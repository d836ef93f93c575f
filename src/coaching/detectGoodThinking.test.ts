import { detectGoodThinking } from './detectGoodThinking';

const ATTACKED_KNIGHT_FEN = '3r3k/8/8/3N4/8/8/P3P3/7K w - - 0 1';

test.each([
  ['castling', 'castled', '4k3/8/8/8/8/8/8/4K2R w K - 0 1', 'e1g1'],
  ['taking an undefended piece', 'freeCapture', '8/8/8/3b4/8/2N5/8/8 w - - 0 1', 'c3d5'],
  ['a fair trade', null, '8/8/4p3/3b4/8/2N5/8/8 w - - 0 1', 'c3d5'],
  ['moving an attacked piece away', 'savedPiece', ATTACKED_KNIGHT_FEN, 'd5c3'],
  ['defending an attacked piece', 'savedPiece', ATTACKED_KNIGHT_FEN, 'e2e4'],
  ['leaving a piece attacked', null, ATTACKED_KNIGHT_FEN, 'a2a3'],
  ['a check that leaves a piece attacked', null, '3r3k/8/8/3N4/8/8/8/1K4R1 w - - 0 1', 'g1h1'],
  ['a move when nothing was attacked', null, '4k3/8/8/8/8/8/8/4K2R w K - 0 1', 'h1h2'],
])('classifies %s as %s', (_name, expected, fen, move) => {
  expect(detectGoodThinking(fen, move)).toBe(expected);
});
