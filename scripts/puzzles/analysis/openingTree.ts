import { isCapture } from '../../../src/engine/captures';
import {
  getMovedType,
  KING,
  NO_MOVE,
  PAWN,
  WHITE,
  type EncodedMove,
} from '../../../src/engine/encoding';
import { generateLegalMoves } from '../../../src/engine/legalMoves';
import { inspectAfterMoves } from '../../../src/engine/moveSequences';
import { convertToUci } from '../../../src/engine/notation';
import type { Position } from '../../../src/engine/Position';
import { formatFen, parseFen } from '../../../src/engine/positionFen';
import { allowsMateInOne, findWinningReply } from '../../../src/engine/tactics';
import { removeCompletedTask } from '../../../src/games/opening';
import { createSeededRandom } from '../../../src/random/random';
import type { UciMove } from '../../../src/types/chess';
import type { OpeningTask } from '../../../src/types/puzzle';
import { CLASSICAL_REPERTOIRE, listBookMoves, sortByBookFrequency } from '../sampling/openingBook';
import { measureBestGain, SHALLOW_DEPTH } from './materialSearch';
import { listSoundMoves, sortByActivity } from './soundMoves';
import { listThreats } from './threats';

export const MAX_OPENING_DROP_CP = 100;
/** Bounds the search: a move that leads nowhere after this many replies discards the puzzle. */
const MAX_REPLY_ATTEMPTS = 2;

/** Tells whether the opponent would mate or win material if the side to move passed. */
export function isUnderThreat(position: Position): boolean {
  return (
    listThreats(position).length > 0 ||
    inspectAfterMoves(position, [NO_MOVE], () => measureBestGain(position, 1)) > 0
  );
}

/** Returns the moves that perform one of `tasks` or meet a threat, whether or not they are sound. */
export function listTaskAndDefenseMoves(
  position: Position,
  tasks: readonly OpeningTask[],
): EncodedMove[] {
  const fen = formatFen(position);
  const isThreatened = isUnderThreat(position);
  return generateLegalMoves(position).filter(
    (move) =>
      removeCompletedTask(tasks, fen, convertToUci(move)).length < tasks.length ||
      (isThreatened &&
        findWinningReply(position, move) === null &&
        !allowsMateInOne(position, move)),
  );
}

function copyAfterMove(position: Position, move: EncodedMove): Position {
  return parseFen(inspectAfterMoves(position, [move], formatFen));
}

/** A reply leaves nothing to capture, and threatens only when `mustThreaten` is set or it captures. */
function isSuitableReply(position: Position, reply: EncodedMove, mustThreaten: boolean): boolean {
  return inspectAfterMoves(
    position,
    [reply],
    () =>
      !position.isInCheck() &&
      (isUnderThreat(position) === mustThreaten || (isCapture(reply) && !mustThreaten)) &&
      measureBestGain(position, SHALLOW_DEPTH) === 0,
  );
}

/** Threats are made by pawns. Other replies come from the book while it has a suitable move. */
function listReplies(position: Position, mustThreaten: boolean): EncodedMove[] {
  const isSuitable = (reply: EncodedMove): boolean =>
    isSuitableReply(position, reply, mustThreaten);
  const moves = sortByActivity(generateLegalMoves(position));
  if (mustThreaten) {
    return moves.filter((move) => getMovedType(move) === PAWN && isSuitable(move));
  }
  const random = createSeededRandom(position.fullmoveNumber);
  const bookReplies = listBookMoves(position, CLASSICAL_REPERTOIRE, random).filter(isSuitable);
  if (bookReplies.length > 0 || measureBestGain(position, SHALLOW_DEPTH) > 0) {
    return bookReplies;
  }
  return moves.filter((move) => getMovedType(move) !== KING && isSuitable(move));
}

async function listLinesAfterMove(
  position: Position,
  tasks: readonly OpeningTask[],
  mustThreaten: boolean,
): Promise<UciMove[][]> {
  if (tasks.length === 0) {
    return [[]];
  }
  for (const reply of listReplies(position, mustThreaten).slice(0, MAX_REPLY_ATTEMPTS)) {
    const lines = await listOpeningLines(copyAfterMove(position, reply), tasks, false);
    if (lines.length > 0) {
      return lines.map((line) => [convertToUci(reply), ...line]);
    }
  }
  return [];
}

/**
 * Returns every sound way to complete `tasks`, with one reply to each move. Returns no lines when
 * any sound move leads to a position in which the tasks cannot be completed.
 */
export async function listOpeningLines(
  position: Position,
  tasks: readonly OpeningTask[],
  isFirstReplyThreat: boolean,
): Promise<UciMove[][]> {
  const candidates = listTaskAndDefenseMoves(position, tasks);
  const soundMoves = await listSoundMoves(position, candidates, MAX_OPENING_DROP_CP);
  // A sound gambit would have to be accepted, which would praise a child for ignoring a threat.
  // Black may play one, because chasing the early queen is worth a pawn.
  const gambits = soundMoves.filter((move) => findWinningReply(position, move) !== null);
  if (gambits.length > 0 && position.sideToMove === WHITE) {
    return [];
  }
  const safeMoves = soundMoves.filter((move) => !gambits.includes(move));
  const lines: UciMove[][] = [];
  for (const move of [...sortByBookFrequency(position, safeMoves), ...gambits]) {
    const uciMove = convertToUci(move);
    const openTasks = removeCompletedTask(tasks, formatFen(position), uciMove);
    const endings = await listLinesAfterMove(
      copyAfterMove(position, move),
      openTasks,
      isFirstReplyThreat,
    );
    if (endings.length === 0) {
      return [];
    }
    lines.push(...endings.map((ending) => [uciMove, ...ending]));
  }
  return lines;
}
