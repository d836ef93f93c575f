import { playPuzzleMoves } from '../../dev/testing/playPuzzleMoves';
import { setSideToMove, STANDARD_START_FEN } from '../chess/fen';
import type { OpeningPuzzle } from '../types/puzzle';
import {
  checkOpeningMove,
  listOpenTasks,
  listUndevelopedPieces,
  removeCompletedTask,
} from './opening';
import { createPuzzlePosition } from './puzzleRules';

const puzzle: OpeningPuzzle = {
  id: 'opening-test',
  type: 'opening',
  tier: 2,
  bigIdeaId: 'development',
  fen: 'r1bqk1nr/pppp1ppp/2n5/2b1p3/2B1P3/5N2/PPPP1PPP/RNBQK2R w KQkq - 4 4',
  solution: ['b1c3', 'd7d6', 'e1g1'],
  acceptedMoves: ['b1c3', 'e1g1'],
  variations: ['b1c3 d7d6 e1g1', 'e1g1 d7d6 b1c3'],
  distractorMove: 'f3g5',
  tasks: ['knight', 'castle'],
};
const start = createPuzzlePosition(puzzle);

test('accepts the tasks in another order than the solution', () => {
  const position = playPuzzleMoves(puzzle, ['e1g1']);

  expect(checkOpeningMove(puzzle, position, 'b1c3').status).toBe('solved');
});

test('lists the tasks that no move has completed', () => {
  const position = playPuzzleMoves(puzzle, ['e1g1']);

  expect(listOpenTasks(puzzle, position)).toEqual(['knight']);
});

test('completes only one of two equal tasks', () => {
  expect(removeCompletedTask(['knight', 'knight'], STANDARD_START_FEN, 'g1f3')).toEqual(['knight']);
});

test('does not count a king step as castling', () => {
  expect(checkOpeningMove(puzzle, start, 'e1f1')).toMatchObject({ reason: 'noOpenTask' });
});

test('rejects a weak move that performs a task', () => {
  expect(checkOpeningMove(puzzle, start, 'b1a3')).toMatchObject({ reason: 'inferiorMove' });
});

test('captures a piece that moves to an attacked square', () => {
  const result = checkOpeningMove(puzzle, start, 'f3g5');

  expect(result).toEqual({ status: 'missed', reason: 'losesMaterial', reply: 'd8g5' });
});

test("lists Black's undeveloped pieces when Black is to move", () => {
  const pieces = listUndevelopedPieces(setSideToMove(puzzle.fen, 'b'));

  expect(pieces.map(({ square }) => square)).toEqual(['d7', 'g8', 'c8', 'e8']);
});
