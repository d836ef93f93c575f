import { setSideToMove } from '../../chess/fen';
import { parseUciMove } from '../../chess/uci';
import { findEndangeredSquares } from '../../coaching/findEndangeredSquares';
import { pickLineVariant, type SpeechLineId } from '../../curriculum/speechLines';
import type { MiniGame, TaskBadge } from '../../types/miniGame';
import type { OpeningPuzzle, OpeningTask, PuzzlePosition } from '../../types/puzzle';
import { listOpenTasks, listUndevelopedPieces, removeCompletedTask } from '../opening';
import { findCorrectMove, getChildColor } from '../puzzleRules';

function countTask(tasks: readonly OpeningTask[], task: OpeningTask): number {
  return tasks.filter((candidate) => candidate === task).length;
}

/** Returns the task of the next correct move, or undefined when that move only meets a threat. */
function findNextTask(puzzle: OpeningPuzzle, position: PuzzlePosition): OpeningTask | undefined {
  const openTasks = listOpenTasks(puzzle, position);
  const laterTasks = removeCompletedTask(
    openTasks,
    position.fen,
    findCorrectMove(puzzle, position),
  );
  return openTasks.find((task) => countTask(laterTasks, task) < countTask(openTasks, task));
}

function getQuestionLineId(puzzle: OpeningPuzzle, position: PuzzlePosition): SpeechLineId {
  const nextTask = findNextTask(puzzle, position);
  if (!nextTask || findEndangeredSquares(position.fen, getChildColor(puzzle)).length > 0) {
    return 'opening.question.threat';
  }
  if (listOpenTasks(puzzle, position).length === 1) {
    return `opening.question.${nextTask}`;
  }
  return position.turns.length === 0 ? 'opening.question.first' : 'opening.question.next';
}

/** Of two badges for the same task, the first fills first. */
function listBadges(tasks: readonly OpeningTask[], openTasks: readonly OpeningTask[]): TaskBadge[] {
  return tasks.map((task, index) => ({
    task,
    isDone: countTask(tasks.slice(index), task) > countTask(openTasks, task),
  }));
}

export const OPENING_GAME: MiniGame<OpeningPuzzle> = {
  tileTone: 'pink',

  getQuestion(puzzle, position) {
    return { lineIds: [getQuestionLineId(puzzle, position)] };
  },

  getHint(puzzle, position) {
    const pulsingTask = findNextTask(puzzle, position);
    return {
      lineIds: [`opening.hint.${pulsingTask ?? 'threat'}`],
      marks: { pulsingTask, glowSquares: [parseUciMove(findCorrectMove(puzzle, position)).from] },
    };
  },

  getPraise(_puzzle, { turns }, variantIndex) {
    return {
      lineIds: [pickLineVariant('opening.praise', variantIndex)],
      marks: { glowSquares: turns.slice(-1).map(({ move }) => parseUciMove(move).to) },
    };
  },

  getBaseMarks(puzzle, position, boardFen) {
    const openTasks = listOpenTasks(puzzle, position);
    const sleepingSquares = listUndevelopedPieces(setSideToMove(boardFen, getChildColor(puzzle)))
      .filter(({ task }) => openTasks.includes(task))
      .map(({ square }) => square);
    return { sleepingSquares };
  },

  getBanner(puzzle, position) {
    const badges = listBadges(puzzle.tasks, listOpenTasks(puzzle, position));
    return { kind: 'tasks', color: getChildColor(puzzle), badges };
  },
};
