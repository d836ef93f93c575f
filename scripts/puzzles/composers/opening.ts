import { BLACK, encodePiece, getRank, NO_SQUARE, QUEEN, WHITE } from '../../../src/engine/encoding';
import { generateLegalMoves } from '../../../src/engine/legalMoves';
import { convertToUci } from '../../../src/engine/notation';
import type { Position } from '../../../src/engine/Position';
import { formatFen } from '../../../src/engine/positionFen';
import { findWinningReply } from '../../../src/engine/tactics';
import { countTask, listUndevelopedPieces } from '../../../src/games/opening';
import type { UciMove } from '../../../src/types/chess';
import type { OpeningTask } from '../../../src/types/puzzle';
import { measureBestGain, SHALLOW_DEPTH } from '../analysis/materialSearch';
import { isUnderThreat, listOpeningLines, listTaskAndDefenseMoves } from '../analysis/openingTree';
import { sortByActivity } from '../analysis/soundMoves';
import { createAnswerFields } from '../answerLines';
import type { PuzzleDraft } from '../PuzzleGroup';
import { sortByBookFrequency } from '../sampling/openingBook';
import { measureMaterialBalance } from '../sampling/plausibility';

const KINGSIDE_CASTLING = 'e1g1';

export interface OpeningOptions {
  /** The badges, or else their number when they are all that White has left to develop. */
  tasks: readonly OpeningTask[] | number;
  threat: 'none' | 'atStart' | 'afterFirstMove';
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

/** Prefers a move that does the job badly, and then a capture or a central move that loses material. */
function findDistractorMove(
  position: Position,
  tasks: readonly OpeningTask[],
  acceptedMoves: readonly UciMove[],
): UciMove {
  const moves = sortByActivity(generateLegalMoves(position));
  const candidates = [
    ...sortByBookFrequency(position, listTaskAndDefenseMoves(position, tasks)),
    ...moves.filter((move) => findWinningReply(position, move) !== null),
    ...moves,
  ];
  return candidates.map(convertToUci).filter((move) => !acceptedMoves.includes(move))[0];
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
    isUnderThreat(position) !== (options.threat === 'atStart') ||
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
  const distractorMove = findDistractorMove(position, tasks, answerFields.acceptedMoves);
  return { type: 'opening', ...answerFields, distractorMove, tasks };
}
