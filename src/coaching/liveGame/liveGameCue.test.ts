import { buildLiveGame } from '../../../dev/seed/liveGames';
import { openKnightStop, tapSquares } from '../../../dev/testing/liveGameEvents';
import { getLiveGameCue } from './liveGameCue';
import { reduceLiveGame } from './liveGameReducer';

const CASTLING_MOVES = 'e2e4 e7e5 g1f3 g8f6 f1c4 f8c5 e1g1';

test('speaks the Big Idea before the first move', () => {
  expect(getLiveGameCue(buildLiveGame()).lines).toContain('bigIdea.hangingPiece');
});

test('explains the goal of a small game', () => {
  expect(getLiveGameCue(buildLiveGame({ nodeId: '1-8' })).lines).toContain('game.goal.promotion');
});

test.each([
  [2, 'stop.question.ownPiece'],
  [3, 'stop.question.ownPiece.short'],
])('after %d earlier stops asks %s', (earlierStopCount, expectedLineId) => {
  expect(getLiveGameCue(openKnightStop(earlierStopCount)).lines).toEqual([expectedLineId]);
});

test.each([
  [['a1'], 'stop.hint.hangingPiece.general'],
  [['a8'], 'stop.hint.lookAtOwnPieces'],
  [['d8'], 'stop.hint.attacker'],
  [['a1', 'b1'], 'stop.hint.hangingPiece.specific'],
  [['a1', 'b1', 'c1'], 'stop.hint.glow'],
] as const)('answers the wrong taps %j with %s', (taps, expectedLineId) => {
  expect(getLiveGameCue(tapSquares(openKnightStop(), taps)).lines).toEqual([expectedLineId]);
});

test('names the threatened piece after the undo', () => {
  const game = reduceLiveGame(tapSquares(openKnightStop(), ['g5']), { type: 'threatShown' });

  expect(getLiveGameCue(game).lines).toContain('stop.retry.protect.n');
});

test('announces check', () => {
  expect(getLiveGameCue(buildLiveGame({ moves: 'd2d4 e7e6 c2c4 f8b4' })).lines).toEqual([
    'game.inCheck',
  ]);
});

test('explains the first castling', () => {
  expect(getLiveGameCue(buildLiveGame({ moves: CASTLING_MOVES })).lines).toContain(
    'game.rule.castling',
  );
});

test('does not explain castling twice', () => {
  expect(getLiveGameCue(buildLiveGame({ moves: `${CASTLING_MOVES} e8g8` })).lines).not.toContain(
    'game.rule.castling',
  );
});

test('asks for a smaller box against a bare king', () => {
  const game = buildLiveGame({ startFen: '8/8/6k1/8/R7/8/8/K7 w - - 0 1', moves: 'a4a5 g6g7' });

  expect(getLiveGameCue(game).lines).toEqual(['game.shrinkBox']);
});
