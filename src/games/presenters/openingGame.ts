import { setSideToMove } from '../../chess/fen';
import { parseUciMove } from '../../chess/uci';
import { findEndangeredSquares } from '../../coaching/findEndangeredSquares';
import { pickLineVariant, type SpeechLineId } from '../../curriculum/speechLines';
import type { Square, UciMove } from '../../types/chess';
import type { MiniGame, TaskBadge } from '../../types/miniGame';
import type { OpeningPuzzle, OpeningTask, PuzzlePosition } from '../../types/puzzle';
import { listContinuations } from '../answers/variations';
import { countTask, listOpenTasks, listUndevelopedPieces, removeCompletedTask } from '../opening';
import { findCorrectMove, getChildColor } from '../puzzleRules';

/** Returns the open task that `move` performs, or undefined when it performs none. */
function findTask(
  puzzle: OpeningPuzzle,
  position: PuzzlePosition,
  move: UciMove,
): OpeningTask | undefined {
  const openTasks = listOpenTasks(puzzle, position);
  const laterTasks = removeCompletedTask(openTasks, position.fen, move);
  return openTasks.find((task) => countTask(laterTasks, task) < countTask(openTasks, task));
}

function getQuestionLineId(puzzle: OpeningPuzzle, position: PuzzlePosition): SpeechLineId {
  // A correct move without a task can only be one that meets a threat.
  if (listContinuations(puzzle, position).some(([move]) => !findTask(puzzle, position, move))) {
    return 'opening.question.threat';
  }
  if (findEndangeredSquares(position.fen, getChildColor(puzzle)).length > 0) {
    return 'opening.question.threatAndTask';
  }
  const openTasks = listOpenTasks(puzzle, position);
  if (openTasks.length === 1) {
    return `opening.question.${openTasks[0]}`;
  }
  return position.turns.length === 0 ? 'opening.question.first' : 'opening.question.next';
}

function listSleepingSquares(
  puzzle: OpeningPuzzle,
  position: PuzzlePosition,
  boardFen: string,
): Square[] {
  const openTasks = listOpenTasks(puzzle, position);
  return listUndevelopedPieces(setSideToMove(boardFen, getChildColor(puzzle)))
    .filter(({ task }) => openTasks.includes(task))
    .map(({ square }) => square);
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

  getIntro(puzzle) {
    return getChildColor(puzzle) === 'b' ? { lineIds: ['opening.intro.black'] } : undefined;
  },

  getQuestion(puzzle, position) {
    return {
      lineIds: [getQuestionLineId(puzzle, position)],
      marks: { highlightedSquares: listSleepingSquares(puzzle, position, position.fen) },
    };
  },

  getHint(puzzle, position) {
    const move = findCorrectMove(puzzle, position);
    const pulsingTask = findTask(puzzle, position, move);
    return {
      lineIds: [`opening.hint.${pulsingTask ?? 'threat'}`],
      marks: { pulsingTask, glowSquares: [parseUciMove(move).from], highlightedSquares: [] },
    };
  },

  getPraise(_puzzle, { turns }, variantIndex) {
    return {
      lineIds: [pickLineVariant('opening.praise', variantIndex)],
      marks: { glowSquares: turns.slice(-1).map(({ move }) => parseUciMove(move).to) },
    };
  },

  getBaseMarks(puzzle, position, boardFen) {
    return { sleepingSquares: listSleepingSquares(puzzle, position, boardFen) };
  },

  getBanner(puzzle, position) {
    const badges = listBadges(puzzle.tasks, listOpenTasks(puzzle, position));
    return { kind: 'tasks', color: getChildColor(puzzle), badges };
  },
};
