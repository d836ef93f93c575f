import { BLACK, encodePiece, getRank, NO_SQUARE, QUEEN, WHITE } from '../../../src/engine/encoding';
import { generateLegalMoves } from '../../../src/engine/legalMoves';
import { convertToUci } from '../../../src/engine/notation';
import type { Position } from '../../../src/engine/Position';
import { formatFen } from '../../../src/engine/positionFen';
import { listUndevelopedPieces } from '../../../src/games/opening';
import type { OpeningTask } from '../../../src/types/puzzle';
import { measureBestGain, SHALLOW_DEPTH } from '../analysis/materialSearch';
import { facesThreat, listOpeningLines } from '../analysis/openingTree';
import { sortByActivity } from '../analysis/soundMoves';
import { createAnswerFields } from '../answerLines';
import type { PuzzleDraft } from '../PuzzleGroup';
import { measureMaterialBalance } from '../sampling/plausibility';

const KINGSIDE_CASTLING = 'e1g1';

export interface OpeningOptions {
  /** The badges, or else their number when they are all that White has left to develop. */
  tasks: readonly OpeningTask[] | number;
  threat: 'none' | 'atStart' | 'afterFirstMove';
}

function countTask(tasks: readonly OpeningTask[], task: OpeningTask): number {
  return tasks.filter((other) => other === task).length;
}

function resolveTasks(fen: string, tasks: OpeningOptions['tasks']): readonly OpeningTask[] | null {
  const pieces = listUndevelopedPieces(fen);
  const possibleTasks = pieces.map(({ task }) => task);
  const isCastlingBlocked = pieces.some(({ square }) => square === 'f1' || square === 'g1');
  if (typeof tasks === 'number') {
    return possibleTasks.length === tasks && isCastlingBlocked ? possibleTasks : null;
  }
  const isFeasible =
    !(tasks.includes('castle') && isCastlingBlocked) &&
    tasks.every((task) => countTask(tasks, task) <= countTask(possibleTasks, task));
  return isFeasible ? tasks : null;
}

function isWhiteQueenDeveloped({ board }: Position): boolean {
  const queenSquare = board.pieces.indexOf(encodePiece(WHITE, QUEEN));
  return queenSquare !== NO_SQUARE && getRank(queenSquare) > 0;
}

/** With Black to move, White's queen must have come out early. */
export async function composeOpening(
  position: Position,
  options: OpeningOptions,
): Promise<PuzzleDraft | null> {
  const tasks = resolveTasks(formatFen(position), options.tasks);
  if (
    !tasks ||
    (position.sideToMove === BLACK && !isWhiteQueenDeveloped(position)) ||
    measureMaterialBalance(position) !== 0 ||
    facesThreat(position) !== (options.threat === 'atStart') ||
    measureBestGain(position, SHALLOW_DEPTH) !== 0
  ) {
    return null;
  }
  const lines = await listOpeningLines(position, tasks, options.threat === 'afterFirstMove');
  const mainLine = lines.find(
    (line) => !tasks.includes('castle') || line[line.length - 1] === KINGSIDE_CASTLING,
  );
  if (!mainLine) {
    return null;
  }
  const answerFields = { ...createAnswerFields(position, lines), solution: mainLine };
  const [distractorMove] = sortByActivity(position, generateLegalMoves(position))
    .map(convertToUci)
    .filter((move) => !answerFields.acceptedMoves.includes(move));
  return { type: 'opening', ...answerFields, distractorMove, tasks };
}
