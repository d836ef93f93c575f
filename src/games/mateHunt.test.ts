import { playPuzzleMoves } from '../../dev/testing/playPuzzleMoves';
import type { MateHuntPuzzle } from '../types/puzzle';
import { checkMateHuntMove } from './mateHunt';
import { createPuzzlePosition, findCorrectMove } from './puzzleRules';

const mateInTwo: MateHuntPuzzle = {
  id: 'mateHunt-test',
  type: 'mateHunt',
  tier: 4,
  bigIdeaId: 'checkingMoves',
  fen: '7k/8/R7/1R6/8/8/8/4K3 w - - 0 1',
  solution: ['b5b7', 'h8g8', 'a6a8'],
  acceptedMoves: ['b5b7', 'a6a7'],
  variations: ['b5b7 h8g8 a6a8', 'a6a7 h8g8 b5b8'],
  distractorMove: 'a6a8',
  movesToMate: 2,
};
const start = createPuzzlePosition(mateInTwo);

function checkMateInOneAttempt(fen: string, move: string) {
  const puzzle: MateHuntPuzzle = { ...mateInTwo, fen, movesToMate: 1 };
  return checkMateHuntMove(puzzle, createPuzzlePosition(puzzle), move);
}

test('answers the first move of a mate in two', () => {
  const result = checkMateHuntMove(mateInTwo, start, 'b5b7');

  expect(result).toMatchObject({ status: 'correct', reply: 'h8g8' });
});

test('accepts a mate outside the main line', () => {
  const position = playPuzzleMoves(mateInTwo, ['a6a7']);

  expect(checkMateHuntMove(mateInTwo, position, 'b5b8').status).toBe('solved');
});

test('reveals the mate of the line that the child chose', () => {
  const position = playPuzzleMoves(mateInTwo, ['a6a7']);

  expect(findCorrectMove(mateInTwo, position)).toBe('b5b8');
});

test('rejects a quiet first move that forces no mate', () => {
  expect(checkMateHuntMove(mateInTwo, start, 'e1e2')).toMatchObject({ reason: 'noForcedMate' });
});

test.each([
  ['kingEscapes', '7k/6p1/8/8/8/8/8/R3K3 w - - 0 1', 'a1a8', 'h8h7'],
  ['checkerCaptured', '7k/1b4pp/8/8/8/8/8/R3K3 w - - 0 1', 'a1a8', 'b7a8'],
  ['checkBlocked', '7k/6pp/7n/8/8/8/8/R3K3 w - - 0 1', 'a1a8', 'h6g8'],
  ['notCheck', '7k/6pp/8/8/8/8/8/R3K3 w - - 0 1', 'a1a7', null],
  ['stalemate', '7k/8/6K1/8/8/8/8/5Q2 w - - 0 1', 'f1f7', null],
])('explains a failed mate as %s', (reason, fen, move, reply) => {
  expect(checkMateInOneAttempt(fen, move)).toEqual({ status: 'missed', reason, reply });
});
