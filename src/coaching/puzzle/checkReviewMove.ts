import type { Engine } from '../../engine/Engine';
import { acceptMove, createMiss } from '../../games/answers/answerResults';
import { calculateMoveGain } from '../../games/answers/calculateMoveGain';
import { createPuzzlePosition } from '../../games/puzzleRules';
import type { UciMove } from '../../types/chess';
import type { StopKind } from '../../types/game';
import type { ReviewPuzzle } from '../../types/miniGame';
import type { AnswerResult, MissReason } from '../../types/puzzle';
import { assessMoveRisk } from '../assessMoveRisk';

/** The opponent's reply is shown only where it explains the miss. */
const MISSES_BY_STOP_KIND: Record<StopKind, { reason: MissReason; showsReply: boolean }> = {
  hangingPiece: { reason: 'losesMaterial', showsReply: true },
  mateThreat: { reason: 'allowsMate', showsReply: true },
  tacticalThreat: { reason: 'inferiorMove', showsReply: true },
  promotionThreat: { reason: 'inferiorMove', showsReply: true },
  missedCapture: { reason: 'prizeNotCaptured', showsReply: false },
  missedMate: { reason: 'noForcedMate', showsReply: false },
  stalemate: { reason: 'stalemate', showsReply: false },
};

/** Accepts every move that the risk rule passes and that does not repeat the original mistake. */
export async function checkReviewMove(
  engine: Engine,
  puzzle: ReviewPuzzle,
  move: UciMove,
  signal?: AbortSignal,
): Promise<AnswerResult> {
  const { fen, kind, attemptedMove, bestMove } = puzzle;
  // `bestMove` is what the reveal shows, so it must pass even if a newer engine disagrees with it.
  const risk = move === bestMove ? null : await assessMoveRisk(engine, fen, move, { signal });
  if (risk) {
    const { reason, showsReply } = MISSES_BY_STOP_KIND[risk.kind];
    return { status: 'missed', reason, reply: showsReply ? risk.bestReply : null };
  }
  if (move === attemptedMove) {
    return createMiss('sameAsBaseline');
  }
  // The risk rule passes a move that merely postpones the capture.
  if (kind === 'missedCapture' && calculateMoveGain(fen, move) === null) {
    return createMiss('prizeNotCaptured');
  }
  return acceptMove(createPuzzlePosition(puzzle), move, null);
}
