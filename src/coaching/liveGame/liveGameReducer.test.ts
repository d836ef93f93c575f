import { createStop } from '../../../dev/seed/builders';
import { buildLiveGame } from '../../../dev/seed/liveGames';
import { attemptMove, openKnightStop, tapSquares } from '../../../dev/testing/liveGameEvents';
import { reduceLiveGame } from './liveGameReducer';

const RISK = createStop();

test('commits a safe move and passes the turn', () => {
  const game = attemptMove(buildLiveGame(), 'e2e4', null);

  expect(game).toMatchObject({ moves: [{ san: 'e4' }], turn: { phase: 'awaitingOpponent' } });
});

test('opens a stop on a risky move without committing it', () => {
  const game = openKnightStop();

  expect(game.moves).toHaveLength(4);
  expect(game.stops).toMatchObject([
    { ply: 5, fen: game.fen, attemptedMove: 'f3g5', bigIdeaId: 'hangingPiece' },
  ]);
});

test('ignores an assessment of another move', () => {
  const game = reduceLiveGame(buildLiveGame(), { type: 'moveAttempted', move: 'e2e4' });

  const nextGame = reduceLiveGame(game, {
    type: 'moveAssessed',
    fen: game.fen,
    move: 'd2d4',
    risk: null,
    stopId: 'stop-1',
    assessedAt: game.updatedAt,
  });

  expect(nextGame).toBe(game);
});

test('ignores an opponent move for another position', () => {
  const game = buildLiveGame({ moves: 'e2e4' });

  const nextGame = reduceLiveGame(game, {
    type: 'opponentMoved',
    fen: game.startFen,
    move: 'e7e5',
  });

  expect(nextGame).toBe(game);
});

test('ignores a tap on an empty square', () => {
  const game = openKnightStop();

  expect(tapSquares(game, ['a4'])).toBe(game);
});

test.each([
  ['d8', 'attacker'],
  ['a8', 'wrongColor'],
  ['a1', 'other'],
] as const)('classifies a tap on %s as %s', (square, expectedKind) => {
  const game = tapSquares(openKnightStop(), [square]);

  expect(game.turn).toMatchObject({ lastWrongTap: expectedKind });
});

test('counts at most three hints', () => {
  const game = tapSquares(openKnightStop(), ['a1', 'b1', 'c1', 'd1']);

  expect(game.stops[0].hintsUsed).toBe(3);
});

test('records a correct first tap', () => {
  const game = tapSquares(openKnightStop(), ['g5']);

  expect(game.stops[0].childFirstTapCorrect).toBe(true);
});

test.each([
  ['a safe move after one wrong tap', ['a1', 'g5'], null, true],
  ['a safe move after the glow', ['a1', 'b1', 'g5'], null, false],
  ['a risky move after a correct tap', ['g5'], RISK, false],
] as const)('grades %s', (_description, taps, risk, expectedSolved) => {
  const undoneGame = reduceLiveGame(tapSquares(openKnightStop(), taps), { type: 'threatShown' });

  const game = attemptMove(undoneGame, 'f1a6', risk);

  expect(game.stops).toMatchObject([{ completed: true, childSolved: expectedSolved }]);
});

test('lets a risky replacement move stand', () => {
  const undoneGame = reduceLiveGame(tapSquares(openKnightStop(), ['g5']), { type: 'threatShown' });

  const game = attemptMove(undoneGame, 'f3g5', RISK);

  expect(game.moves.at(-1)?.san).toBe('Ng5');
});

test('never stops the move that wins a pawn race', () => {
  const race = buildLiveGame({ nodeId: '1-8', startFen: '8/P7/8/8/8/8/7p/8 w - - 0 1' });

  const game = attemptMove(race, 'a7a8n', RISK);

  expect(game.turn).toEqual({ phase: 'finished', outcome: { result: 'win', ending: 'promotion' } });
});

test('praises taking a free piece', () => {
  const game = attemptMove(buildLiveGame({ moves: 'e2e4 e7e5 g1f3 d8g5' }), 'f3g5', null);

  expect(game.moves.at(-1)?.goodThinking).toBe('freeCapture');
});

test('does not praise a recapture as a free piece', () => {
  const game = attemptMove(buildLiveGame({ moves: 'd2d4 e7e6 b1c3 f8b4 a2a3 b4c3' }), 'b2c3', null);

  expect(game.moves.at(-1)?.goodThinking).toBeUndefined();
});

test('does not praise two moves in a row', () => {
  const praisedGame = attemptMove(buildLiveGame({ moves: 'e2e4 e7e5 g1f3 d8g5' }), 'f3g5', null);
  const repliedGame = reduceLiveGame(praisedGame, {
    type: 'opponentMoved',
    fen: praisedGame.fen,
    move: 'f8a3',
  });

  const game = attemptMove(repliedGame, 'b1a3', null);

  expect(game.moves.at(-1)?.goodThinking).toBeUndefined();
});

test('keeps the result of a finished game when it is resigned', () => {
  const game = buildLiveGame({ moves: 'f2f3 e7e5 g2g4 d8h4' });

  expect(reduceLiveGame(game, { type: 'resigned', result: 'unfinished' })).toBe(game);
});
