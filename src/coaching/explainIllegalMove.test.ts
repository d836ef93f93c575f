import { STANDARD_START_FEN } from '../chess/fen';
import { parseUciMove } from '../chess/uci';
import { explainIllegalMove } from './explainIllegalMove';

test.each([
  ['illegal.movement.n', STANDARD_START_FEN, 'n', 'g1g3'],
  ['illegal.movement.p', STANDARD_START_FEN, 'p', 'e2d3'],
  ['illegal.movement.r', '8/8/8/8/8/8/8/R7 w - - 0 1', 'r', 'a1b2'],
  ['illegal.blocked', STANDARD_START_FEN, 'r', 'a1a4'],
  ['illegal.pawnBlocked', '8/8/8/4p3/4P3/8/8/8 w - - 0 1', 'p', 'e4e5'],
  ['illegal.castling', '4k3/8/8/8/8/8/8/4K2R w - - 0 1', 'k', 'e1g1'],
] as const)('explains %s', (expectedLineId, fen, type, move) => {
  expect(explainIllegalMove(fen, { color: 'w', type }, parseUciMove(move)).lineId).toBe(
    expectedLineId,
  );
});

test.each([
  ['illegal.inCheck', '4r2k/8/8/8/8/8/P7/4K3 w - - 0 1', 'p', 'a2a3', { from: 'e8', to: 'e1' }],
  ['illegal.pinned', '4r2k/8/8/8/8/8/4N3/4K3 w - - 0 1', 'n', 'e2c3', { from: 'e8', to: 'e1' }],
  ['illegal.intoCheck', '3r3k/8/8/8/8/8/8/4K3 w - - 0 1', 'k', 'e1d1', { from: 'd8', to: 'd1' }],
] as const)('shows the attack for %s', (lineId, fen, type, move, attack) => {
  expect(explainIllegalMove(fen, { color: 'w', type }, parseUciMove(move))).toEqual({
    lineId,
    attacks: [attack],
  });
});
