import { findKingSquare } from '../../../src/chess/fen';
import { assessMoveRisk } from '../../../src/coaching/assessMoveRisk';
import { DECIDED_SCORE_CP, RISK_THRESHOLD_CP } from '../../../src/coaching/risk/thresholds';
import { generateLegalMoves } from '../../../src/engine/legalMoves';
import { convertToUci } from '../../../src/engine/notation';
import { formatFen, parseFen } from '../../../src/engine/positionFen';
import { countPliesToMate } from '../../../src/engine/scores';
import { playMoves } from '../../../src/games/answers/answerResults';
import { removeCompletedTask } from '../../../src/games/opening';
import type { UciMove } from '../../../src/types/chess';
import type { OpeningTask } from '../../../src/types/puzzle';
import { listPurposefulMoves, MAX_OPENING_DROP_CP } from '../analysis/openingTree';
import { listMateDefenses } from '../analysis/threats';
import { listDecisionPoints, type DecisionPoint } from '../answerLines';
import { cachedEngine } from '../cachedEngine';
import type { Correction } from '../corrections';
import type { PuzzleDraft } from '../PuzzleGroup';
import type { Stockfish } from './stockfish';

/** The least by which the best accepted first move must beat every rejected one. */
const MIN_ANSWER_MARGIN_CP = 100;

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
  fen: string,
  moves: readonly UciMove[],
): Promise<number> {
  const otherMoves = generateLegalMoves(parseFen(fen))
    .map(convertToUci)
    .filter((move) => !moves.includes(move));
  const [bestAlternative] = await stockfish.scoreMoves(fen, otherMoves, 1);
  return bestAlternative?.scoreCp ?? -Infinity;
}

async function scorePoint(
  stockfish: Stockfish,
  { fen, acceptedMoves }: DecisionPoint,
): Promise<PointScores> {
  const scoredMoves = await stockfish.scoreMoves(fen, acceptedMoves, acceptedMoves.length);
  return {
    bestAcceptedCp: scoredMoves[0].scoreCp,
    worstAcceptedCp: scoredMoves[scoredMoves.length - 1].scoreCp,
    bestRejectedCp: await scoreBestAlternative(stockfish, fen, acceptedMoves),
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
  if (Math.max(bestAcceptedCp, bestRejectedCp) - worstAcceptedCp >= RISK_THRESHOLD_CP) {
    return 'an accepted move is far below the best';
  }
  const isMarginSmall = ply === 0 && bestAcceptedCp - bestRejectedCp < MIN_ANSWER_MARGIN_CP;
  return isMarginSmall ? 'a rejected move is as good' : null;
}

/** Judges each of `candidates` by its drop, except those that the coach would stop anyway. */
async function reviewCandidates(
  stockfish: Stockfish,
  { fen, acceptedMoves }: DecisionPoint,
  candidates: readonly UciMove[],
  maxDropCp: number,
): Promise<Correction[]> {
  const scoredMoves = await stockfish.scoreMoves(fen, candidates, candidates.length);
  const bestScoreCp = Math.max(
    scoredMoves[0].scoreCp,
    await scoreBestAlternative(stockfish, fen, candidates),
  );
  const corrections: Correction[] = [];
  for (const { move, scoreCp } of scoredMoves) {
    const scoreDropCp = bestScoreCp - scoreCp;
    const isSound = scoreDropCp <= maxDropCp;
    if (
      isSound !== acceptedMoves.includes(move) &&
      !(await assessMoveRisk(cachedEngine, fen, move))
    ) {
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
  const nextFen = formatFen(playMoves(fen, moves.slice(0, 2)));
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
    const candidates = listPurposefulMoves(position, tasks).map(convertToUci);
    return reviewCandidates(stockfish, point, candidates, MAX_OPENING_DROP_CP);
  }
  if (puzzle.type === 'trick' && puzzle.motif === 'scholarsMate') {
    const candidates = listMateDefenses(position).map(convertToUci);
    return reviewCandidates(stockfish, point, candidates, RISK_THRESHOLD_CP);
  }
  const reason = findFault(puzzle, point.previousMoves.length, await scorePoint(stockfish, point));
  return reason ? [{ kind: 'excludePuzzle', fen: puzzle.fen, reason }] : [];
}

/** Returns each point on which Stockfish disagrees, over every stored position of `puzzle`. */
export async function reviewPuzzle(
  stockfish: Stockfish,
  puzzle: PuzzleDraft,
): Promise<Correction[]> {
  const corrections: Correction[] = [];
  for (const point of isReviewable(puzzle) ? listDecisionPoints(puzzle) : []) {
    corrections.push(...(await reviewPoint(stockfish, puzzle, point)));
  }
  return corrections;
}
