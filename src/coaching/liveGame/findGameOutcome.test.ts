import { buildLiveGame, MATE_IN_ONE_MOVES } from '../../../dev/seed/liveGames';
import { findGameOutcome } from './findGameOutcome';

function repeatMoves(moves: string, count: number) {
  return Array(count).fill(moves).join(' ');
}

const KNIGHT_SHUFFLE = 'g1f3 g8f6 f3g1 f6g8';

test.each([
  ['win', 'checkmate', { moves: `${MATE_IN_ONE_MOVES} h5f7` }],
  ['loss', 'checkmate', { moves: 'f2f3 e7e5 g2g4 d8h4' }],
  ['draw', 'stalemate', { startFen: '7k/8/8/8/8/8/5Q2/K7 w - - 0 1', moves: 'f2f7' }],
  ['draw', 'insufficientMaterial', { startFen: '7k/8/8/8/8/8/r7/KN6 w - - 0 1', moves: 'a1a2' }],
  ['draw', 'moveCap', { moves: repeatMoves(KNIGHT_SHUFFLE, 40) }],
  [
    'loss',
    'promotion',
    { nodeId: '1-8', startFen: '8/8/8/8/8/8/P6p/8 w - - 0 1', moves: 'a2a3 h2h1q' },
  ],
  ['draw', 'noMoves', { nodeId: '1-8', startFen: '8/8/8/8/p7/8/P7/8 w - - 0 1', moves: 'a2a3' }],
  [
    'win',
    'material',
    { nodeId: '2-8', startFen: 'r7/7p/8/8/8/8/8/R6R w - - 0 1', moves: 'a1a8 h7h6 h1h6' },
  ],
  ['draw', 'material', { nodeId: '2-8', moves: repeatMoves(KNIGHT_SHUFFLE, 10) }],
])('finds a %s by %s', (result, ending, options) => {
  expect(findGameOutcome(buildLiveGame(options))).toEqual({ result, ending });
});

test('does not end a game by repetition or the fifty-move rule', () => {
  expect(findGameOutcome(buildLiveGame({ moves: repeatMoves(KNIGHT_SHUFFLE, 39) }))).toBeNull();
});

test('does not end a pawn race for insufficient material', () => {
  const game = buildLiveGame({
    nodeId: '1-8',
    startFen: '8/7p/8/8/8/8/P7/8 w - - 0 1',
    moves: 'a2a4',
  });

  expect(findGameOutcome(game)).toBeNull();
});
