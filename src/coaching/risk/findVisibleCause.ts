import { countPliesToMate } from '../../engine/scores';
import { findMissedCapture } from './findMissedCapture';
import { findPromotionThreat } from './findPromotionThreat';
import { findTacticalThreat } from './findTacticalThreat';
import { findHangingPawn, findHangingPiece, findUnderdefendedPiece } from './hangingCauses';
import { findMateThreat, findMissedMate, findStalemate } from './kingCauses';
import type { MoveAnalysis, VisibleCause } from './MoveAnalysis';
import { HANGING_PIECE_THRESHOLD_CP, RISK_THRESHOLD_CP } from './thresholds';

/** A piece given up for a mate within this many plies is a sacrifice, not an oversight. */
const MATING_SACRIFICE_PLY_COUNT = 5;

/** Returns the most urgent reason that the child can see for stopping the move, or null. */
export function findVisibleCause(analysis: MoveAnalysis): VisibleCause | null {
  const { replyVariation, bestScoreCp, moveScoreCp, scoreDropCp } = analysis;
  if (replyVariation.length === 0) {
    return scoreDropCp >= RISK_THRESHOLD_CP ? findStalemate(analysis) : null;
  }
  if (scoreDropCp >= RISK_THRESHOLD_CP) {
    return (
      findMateThreat(analysis) ??
      findHangingPiece(analysis) ??
      findMissedMate(analysis) ??
      findPromotionThreat(analysis) ??
      findMissedCapture(analysis) ??
      findTacticalThreat(analysis) ??
      findUnderdefendedPiece(analysis) ??
      findHangingPawn(analysis)
    );
  }

  // A slower mate drops only a few centipawns, but may still give a piece away or skip a mate in one.
  const pliesToMate = countPliesToMate(moveScoreCp);
  const delaysMate =
    pliesToMate > Math.max(countPliesToMate(bestScoreCp), MATING_SACRIFICE_PLY_COUNT);
  const mayLosePiece = scoreDropCp >= HANGING_PIECE_THRESHOLD_CP || delaysMate;
  return (mayLosePiece ? findHangingPiece(analysis) : null) ?? findMissedMate(analysis);
}
