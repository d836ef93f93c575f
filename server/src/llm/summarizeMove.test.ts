import { summarizeBestMove, summarizeMistake } from './summarizeMove';

const KNIGHT_ATTACKED = '4k3/8/8/4p3/3N4/8/8/4K3 w - - 0 1';

test.each([
  ['a rescue', KNIGHT_ATTACKED, 'd4b3', ['Your knight moves.', 'Now your knight is safe.']],
  ['castling', '4k3/8/8/8/8/8/8/4K2R w K - 0 1', 'e1g1', ['Your king castles.']],
  ['a promotion', '8/P7/7p/8/8/8/8/8 w - - 0 1', 'a7a8q', ['Your pawn becomes a queen.']],
  [
    'a capture with mate by Black',
    'r5k1/8/8/8/8/8/5PPP/N5K1 b - - 0 1',
    'a8a1',
    ['Your rook takes their knight.', 'That is checkmate.'],
  ],
])('states the facts of %s', (_title, fen, move, expectedFacts) => {
  expect(summarizeBestMove({ fen, move, bigIdeaId: 'hangingPiece' }).facts).toEqual(expectedFacts);
});

test('states the piece that a mistake leaves in danger', () => {
  const summary = summarizeMistake({
    fen: KNIGHT_ATTACKED,
    move: 'e1e2',
    bigIdeaId: 'hangingPiece',
  });

  expect(summary.facts).toEqual(['Your king moves.', 'Now your knight is in danger.']);
});
