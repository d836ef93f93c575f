import { createStop } from '../../../dev/seed/builders';
import { createBlockingEngine } from '../../../dev/testing/createBlockingEngine';
import { convertToReviewPuzzle } from '../../progress/reviewSchedule';
import { checkReviewMove } from './checkReviewMove';

const engine = createBlockingEngine();
const HANGING_KNIGHT_PUZZLE = convertToReviewPuzzle(createStop());

test.each(['f1b5', 'b1c3', 'a2a3'])('accepts the safe move %s', async (move) => {
  const result = await checkReviewMove(engine, HANGING_KNIGHT_PUZZLE, move);

  expect(result.status).toBe('solved');
});

test('refutes the original mistake', async () => {
  const result = await checkReviewMove(engine, HANGING_KNIGHT_PUZZLE, 'f3g5');

  expect(result).toEqual({ status: 'missed', reason: 'losesMaterial', reply: 'd8g5' });
});

test('refutes a different risky move', async () => {
  const result = await checkReviewMove(engine, HANGING_KNIGHT_PUZZLE, 'f1a6');

  expect(result).toEqual({ status: 'missed', reason: 'losesMaterial', reply: 'b7a6' });
});

test('rejects the original move even when the risk rule passes it', async () => {
  const puzzle = { ...HANGING_KNIGHT_PUZZLE, attemptedMove: 'a2a3' };

  const result = await checkReviewMove(engine, puzzle, 'a2a3');

  expect(result.status).toBe('missed');
});

test('rejects a safe move that again leaves a missed capture unplayed', async () => {
  const pinnedKnightStop = createStop({
    kind: 'missedCapture',
    fen: 'k7/8/n7/1P6/8/8/8/R3K3 w - - 0 1',
    attemptedMove: 'a1h1',
    bestMove: 'b5a6',
  });

  const result = await checkReviewMove(engine, convertToReviewPuzzle(pinnedKnightStop), 'e1d2');

  expect(result).toMatchObject({ status: 'missed', reason: 'prizeNotCaptured' });
});
