import {
  CATCH_KING_EXAMPLE,
  CHECK_STOP_EXAMPLE,
  MATE_HUNT_EXAMPLE,
  RESCUE_EXAMPLE,
  TRICK_EXAMPLE,
} from '../../../dev/testing/puzzleExamples';
import { playAnswers, submitAnswer } from '../../../dev/testing/solvePuzzle';
import { createPuzzleState, reducePuzzle } from './puzzleReducer';

const PHASE_ENDED = { type: 'phaseEnded' } as const;

test('speaks the leading lines before the question', () => {
  const state = createPuzzleState({ puzzle: RESCUE_EXAMPLE, leadingLineIds: ['rescue.welcome'] });

  expect(state.cue.lineIds).toEqual(['rescue.welcome', 'rescue.question.tap']);
});

test('omits the leading lines from the repeated prompt', () => {
  const state = createPuzzleState({ puzzle: RESCUE_EXAMPLE, leadingLineIds: ['rescue.welcome'] });

  expect(state.promptLineIds).toEqual(['rescue.question.tap']);
});

test('plays out an incorrect move and then its refutation', () => {
  const afterMove = submitAnswer(playAnswers(RESCUE_EXAMPLE, ['d4']), 'd4h8');

  const afterRefutation = reducePuzzle(afterMove, PHASE_ENDED);

  expect(afterMove.board.lastMove).toEqual({ from: 'd4', to: 'h8' });
  expect(afterRefutation.board.lastMove).toEqual({ from: 'd8', to: 'h8' });
  expect(afterRefutation.cue.lineIds).toEqual(['puzzle.miss.losesMaterial']);
});

test('rewinds with a hint after the first miss', () => {
  const state = playAnswers(MATE_HUNT_EXAMPLE, ['h2e2']);

  expect(state).toMatchObject({ phase: 'awaitingAnswer', board: { fen: MATE_HUNT_EXAMPLE.fen } });
  expect(state.cue.lineIds).toEqual(['mateHunt.hint.freeSquares']);
});

test('reveals the move after the second miss, and waits for the child to play it', () => {
  const state = playAnswers(MATE_HUNT_EXAMPLE, ['h2e2', 'h2h3']);

  expect(state).toMatchObject({ phase: 'awaitingAnswer', board: { fen: MATE_HUNT_EXAMPLE.fen } });
  expect(state.cue.marks?.arrows).toEqual([{ from: 'h2', to: 'h8', kind: 'suggestion' }]);
});

test('points at the piece after a second incorrect tap', () => {
  const state = playAnswers(CHECK_STOP_EXAMPLE, ['h3', 'c2']);

  expect(state.cue).toMatchObject({
    lineIds: ['puzzle.reveal.tap'],
    marks: { pointerSquare: 'a1' },
  });
});

test.each([
  { misses: [], expectedStars: 3 },
  { misses: ['h2e2'], expectedStars: 2 },
  { misses: ['h2e2', 'h2h3'], expectedStars: 1 },
  { misses: ['h2e2', 'h2h3', 'h2h4'], expectedStars: 1 },
])('gives $expectedStars stars after $misses.length misses', ({ misses, expectedStars }) => {
  const state = playAnswers(MATE_HUNT_EXAMPLE, [...misses, 'h2h8']);

  expect(state).toMatchObject({ phase: 'solved', stars: expectedStars });
});

test('praises the effort rather than the discovery after a reveal', () => {
  const state = playAnswers(MATE_HUNT_EXAMPLE, ['h2e2', 'h2h3', 'h2h8']);

  expect(state.cue.lineIds).toEqual(['puzzle.checkmate', 'puzzle.solvedAfterReveal.1']);
});

test('keeps earlier correct moves when it rewinds a miss', () => {
  const expectedBoard = playAnswers(TRICK_EXAMPLE, ['d5c7']).board;

  const state = playAnswers(TRICK_EXAMPLE, ['d5c7', 'h2h3']);

  expect(state.board).toEqual(expectedBoard);
});

test('withdraws the hint after a correct move', () => {
  const state = playAnswers(TRICK_EXAMPLE, ['h2h3', 'd5c7']);

  expect(state.cue.lineIds).toEqual(['trick.question.capture']);
});

test('hints at the next step once a move has been revealed', () => {
  const state = playAnswers(TRICK_EXAMPLE, ['h2h3', 'h2h4', 'd5c7']);

  expect(state.cue.lineIds).toEqual(['trick.hint.capture']);
});

test('does not speak an unchanged question again after a correct move', () => {
  const state = playAnswers(CATCH_KING_EXAMPLE, ['a1b1']);

  expect(state).toMatchObject({
    cue: { lineIds: [] },
    promptLineIds: ['catchKing.question.start'],
  });
});

test('counts a double tap on an incorrect piece as one miss', () => {
  const afterFirstTap = submitAnswer(playAnswers(CHECK_STOP_EXAMPLE), 'h3');

  const state = submitAnswer(afterFirstTap, 'h3');

  expect(state.missCount).toBe(1);
});

test('ignores a tap on an empty square', () => {
  const state = playAnswers(CHECK_STOP_EXAMPLE);

  expect(submitAnswer(state, 'e5')).toBe(state);
});

test('ignores a move while another is played out', () => {
  const state = submitAnswer(playAnswers(MATE_HUNT_EXAMPLE), 'h2e2');

  expect(submitAnswer(state, 'h2h8')).toBe(state);
});
