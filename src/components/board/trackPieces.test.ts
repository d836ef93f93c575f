import { parsePlacement } from '../../chess/fen';
import { applyMove } from '../../chess/rules';
import { trackPieces, type TrackedPiece } from './trackPieces';

function trackMove(fen: string, move: string) {
  const before = trackPieces([], parsePlacement(fen));
  return { before, after: trackPieces(before, parsePlacement(applyMove(fen, move).fenAfter)) };
}

function listSlides(before: TrackedPiece[], after: TrackedPiece[]) {
  return after
    .filter(({ id, square }) => before[id].square !== square)
    .map(({ id, square }) => before[id].square + square);
}

test.each([
  ['one of two rooks', '8/8/8/8/8/8/8/R6R w - - 0 1', 'h1b1', ['h1b1']],
  ['king and rook when castling', '4k3/8/8/8/8/8/8/R3K2R w KQ - 0 1', 'e1g1', ['e1g1', 'h1f1']],
  ['a promoting pawn', '8/P7/8/8/8/8/8/7Q w - - 0 1', 'a7a8q', ['a7a8']],
])('slides %s', (_description, fen, move, expectedSlides) => {
  const { before, after } = trackMove(fen, move);

  expect(listSlides(before, after)).toEqual(expectedSlides);
});

test('keeps a pawn captured en passant on its square', () => {
  const { after } = trackMove('8/8/8/3pP3/8/8/8/8 w - d6 0 1', 'e5d6');

  expect(after.filter((piece) => piece.isCaptured)).toMatchObject([{ square: 'd5' }]);
});

test('restores every piece when a capture is undone', () => {
  const fen = 'r7/8/8/8/8/8/8/R7 w - - 0 1';
  const { before, after } = trackMove(fen, 'a1a8');

  expect(trackPieces(after, parsePlacement(fen))).toEqual(before);
});
