import { getSideToMove, parsePlacement } from '../chess/fen';
import { getFileIndex } from '../chess/squares';
import { parseUciMove } from '../chess/uci';
import type { Color, PieceSymbol, Square, UciMove } from '../types/chess';
import type { AnswerResult, OpeningPuzzle, OpeningTask, PuzzlePosition } from '../types/puzzle';
import { createMiss, refuteMove } from './answers/answerResults';
import { followVariation } from './answers/variations';

const CASTLING_FILE_DISTANCE = 2;

interface TaskPieces {
  task: OpeningTask;
  type: PieceSymbol;
  homeSquares: Record<Color, readonly Square[]>;
}

const TASK_PIECES: readonly TaskPieces[] = [
  { task: 'centerPawn', type: 'p', homeSquares: { w: ['d2', 'e2'], b: ['d7', 'e7'] } },
  { task: 'knight', type: 'n', homeSquares: { w: ['b1', 'g1'], b: ['b8', 'g8'] } },
  { task: 'bishop', type: 'b', homeSquares: { w: ['c1', 'f1'], b: ['c8', 'f8'] } },
  { task: 'castle', type: 'k', homeSquares: { w: ['e1'], b: ['e8'] } },
];

interface UndevelopedPiece {
  square: Square;
  task: OpeningTask;
}

/** Returns the pieces of the side to move that have a task and stand on their home squares. */
export function listUndevelopedPieces(fen: string): UndevelopedPiece[] {
  const placement = parsePlacement(fen);
  const color = getSideToMove(fen);
  return TASK_PIECES.flatMap(({ task, type, homeSquares }) =>
    homeSquares[color]
      .filter((square) => {
        const piece = placement.get(square);
        return piece?.type === type && piece.color === color;
      })
      .map((square) => ({ square, task })),
  );
}

/** Returns `tasks` without the one that `move` performs, if it performs any. */
export function removeCompletedTask(
  tasks: readonly OpeningTask[],
  fen: string,
  move: UciMove,
): readonly OpeningTask[] {
  const { from, to } = parseUciMove(move);
  const task = listUndevelopedPieces(fen).find(({ square }) => square === from)?.task;
  const fileDistance = Math.abs(getFileIndex(to) - getFileIndex(from));
  if (!task || (task === 'castle' && fileDistance !== CASTLING_FILE_DISTANCE)) {
    return tasks;
  }
  const completedIndex = tasks.indexOf(task);
  return tasks.filter((_, index) => index !== completedIndex);
}

export function countTask(tasks: readonly OpeningTask[], task: OpeningTask): number {
  return tasks.filter((candidate) => candidate === task).length;
}

export function listOpenTasks(
  puzzle: OpeningPuzzle,
  position: PuzzlePosition,
): readonly OpeningTask[] {
  return position.turns.reduce(
    (tasks, { fenBefore, move }) => removeCompletedTask(tasks, fenBefore, move),
    puzzle.tasks,
  );
}

export function checkOpeningMove(
  puzzle: OpeningPuzzle,
  position: PuzzlePosition,
  move: UciMove,
): AnswerResult {
  const openTasks = listOpenTasks(puzzle, position);
  const performsTask = removeCompletedTask(openTasks, position.fen, move).length < openTasks.length;
  return (
    followVariation(puzzle, position, move) ??
    refuteMove(position.fen, move) ??
    createMiss(performsTask ? 'inferiorMove' : 'noOpenTask')
  );
}
