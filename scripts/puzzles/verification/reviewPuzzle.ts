import { findKingSquare } from '../../../src/chess/fen';
import { RISK_THRESHOLD_CP } from '../../../src/coaching/risk/thresholds';
import type { EncodedMove } from '../../../src/engine/encoding';
import { generateLegalMoves } from '../../../src/engine/legalMoves';
import { createPositionAfterMoves } from '../../../src/engine/moveSequences';
import { convertToUci } from '../../../src/engine/notation';
import { formatFen, parseFen } from '../../../src/engine/positionFen';
import { countPliesToMate } from '../../../src/engine/scores';
import { removeCompletedTask } from '../../../src/games/opening';
import type { UciMove } from '../../../src/types/chess';
import type { OpeningTask } from '../../../src/types/puzzle';
import { listTaskAndDefenseMoves, MAX_OPENING_DROP_CP } from '../analysis/openingTree';
import { excludeBlunders } from '../analysis/soundMoves';
import { listMateDefenses } from '../analysis/threats';
import { listDecisionPoints, type DecisionPoint } from '../answerLines';
import type { Correction } from '../corrections';
import type { PuzzleDraft } from '../PuzzleGroup';
import type { Stockfish } from './stockfish';

/** The least by which the best accepted first move must beat every rejected one. */
const MIN_ANSWER_MARGIN_CP = 100;
const QUICK_MATE_PLY_COUNT = 12;
const DECIDED_SCORE_CP = 200;

interface PointScores {
  bestAcceptedCp: number;
  worstAcceptedCp: number;
  bestRejectedCp: number;
}

/** Stockfish needs both kings, and Check stop has no move to judge. */
export function isReviewable(puzzle: PuzzleDraft): boolean {
  return puzzle.type !== 'checkStop' && findKingSquare(puzzle.fen, 'w') !== null;
}

async function scoreBestAlternative(
  stockfish: Stockfish,
  point: DecisionPoint,
  moves: readonly UciMove[],
): Promise<number> {
  const otherMoves = generateLegalMoves(parseFen(point.fen))
    .map(convertToUci)
    .filter((move) => !moves.includes(move));
  const [bestAlternative] = await stockfish.scoreMoves(point, otherMoves, 1);
  return bestAlternative?.scoreCp ?? -Infinity;
}

async function scorePoint(stockfish: Stockfish, point: DecisionPoint): Promise<PointScores> {
  const { acceptedMoves } = point;
  const scoredMoves = await stockfish.scoreMoves(point, acceptedMoves, acceptedMoves.length);
  return {
    bestAcceptedCp: scoredMoves[0].scoreCp,
    worstAcceptedCp: scoredMoves[scoredMoves.length - 1].scoreCp,
    bestRejectedCp: await scoreBestAlternative(stockfish, point, acceptedMoves),
  };
}

function findFault(puzzle: PuzzleDraft, ply: number, scores: PointScores): string | null {
  const { bestAcceptedCp, worstAcceptedCp, bestRejectedCp } = scores;
  if (puzzle.type === 'catchKing') {
    return worstAcceptedCp < DECIDED_SCORE_CP ? 'an accepted move does not win' : null;
  }
  if (puzzle.type === 'mateHunt') {
    const plyLimit = 2 * puzzle.movesToMate - ply;
    const isExact =
      countPliesToMate(worstAcceptedCp) < plyLimit && countPliesToMate(bestRejectedCp) > plyLimit;
    return isExact ? null : 'the accepted moves are not exactly the mates';
  }
  // With five pieces a defender can be lost in the long run; the goal is only to stop the mate.
  if (puzzle.type === 'trick' && puzzle.goal === 'defend' && bestAcceptedCp < -DECIDED_SCORE_CP) {
    return countPliesToMate(-worstAcceptedCp) <= QUICK_MATE_PLY_COUNT ? 'a defense fails' : null;
  }
  if (Math.max(bestAcceptedCp, bestRejectedCp) - worstAcceptedCp >= RISK_THRESHOLD_CP) {
    return 'an accepted move is far below the best';
  }
  const isMarginSmall = ply === 0 && bestAcceptedCp - bestRejectedCp < MIN_ANSWER_MARGIN_CP;
  return isMarginSmall ? 'a rejected move is as good' : null;
}

/** Judges each of `moves` by its drop from the best move. */
async function reviewCandidates(
  stockfish: Stockfish,
  point: DecisionPoint,
  moves: readonly EncodedMove[],
  maxDropCp: number,
): Promise<Correction[]> {
  const { fen, acceptedMoves } = point;
  const candidates = excludeBlunders(parseFen(fen), moves).map(convertToUci);
  const scoredMoves = await stockfish.scoreMoves(point, candidates, candidates.length);
  const bestScoreCp = Math.max(
    scoredMoves[0].scoreCp,
    await scoreBestAlternative(stockfish, point, candidates),
  );
  const corrections: Correction[] = [];
  for (const { move, scoreCp } of scoredMoves) {
    const scoreDropCp = bestScoreCp - scoreCp;
    const isSound = scoreDropCp <= maxDropCp;
    if (isSound !== acceptedMoves.includes(move)) {
      corrections.push({ kind: 'overrideMove', fen, move, isSound, scoreDropCp });
    }
  }
  return corrections;
}

function listTasksAfter(
  fen: string,
  tasks: readonly OpeningTask[],
  moves: readonly UciMove[],
): readonly OpeningTask[] {
  if (moves.length === 0) {
    return tasks;
  }
  const nextFen = formatFen(createPositionAfterMoves(fen, moves.slice(0, 2)));
  return listTasksAfter(nextFen, removeCompletedTask(tasks, fen, moves[0]), moves.slice(2));
}

async function reviewPoint(
  stockfish: Stockfish,
  puzzle: PuzzleDraft,
  point: DecisionPoint,
): Promise<Correction[]> {
  const position = parseFen(point.fen);
  if (puzzle.type === 'opening') {
    const tasks = listTasksAfter(puzzle.fen, puzzle.tasks, point.previousMoves);
    return reviewCandidates(
      stockfish,
      point,
      listTaskAndDefenseMoves(position, tasks),
      MAX_OPENING_DROP_CP,
    );
  }
  if (puzzle.type === 'trick' && puzzle.motif === 'scholarsMate') {
    return reviewCandidates(stockfish, point, listMateDefenses(position), RISK_THRESHOLD_CP);
  }
  const reason = findFault(puzzle, point.previousMoves.length, await scorePoint(stockfish, point));
  return reason ? [{ kind: 'excludePuzzle', fen: puzzle.fen, reason }] : [];
}

/** Yields the corrections of each stored position of `puzzle` on which Stockfish disagrees. */
export async function* reviewPuzzle(
  stockfish: Stockfish,
  puzzle: PuzzleDraft,
): AsyncGenerator<Correction[], undefined> {
  for (const point of isReviewable(puzzle) ? listDecisionPoints(puzzle) : []) {
    const corrections = await reviewPoint(stockfish, puzzle, point);
    if (corrections.length > 0) {
      yield corrections;
    }
  }
}
