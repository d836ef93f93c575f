import { countPliesToMate } from '../../engine/scores';
import { evaluateExchange, getMaterialGain } from '../../engine/staticExchange';
import { findMissedCapture } from './findMissedCapture';
import { findPromotionThreat } from './findPromotionThreat';
import { findTacticalThreat } from './findTacticalThreat';
import { findHangingPawn, findHangingPiece, findUnderdefendedPiece } from './hangingCauses';
import { findMateThreat, findMissedMate, findStalemate } from './kingCauses';
import type { MoveAnalysis, VisibleCause } from './MoveAnalysis';
import {
  getRiskThreshold,
  HANGING_PIECE_THRESHOLD_CP,
  SIGNIFICANT_MATERIAL_CP,
} from './thresholds';
import { measureAvoidableLoss, measureMaterialLoss } from './variations';

/** A piece given up for a mate within this many plies is a sacrifice, not an oversight. */
const MATING_SACRIFICE_PLY_COUNT = 5;

/** The second way for a move to be risky: the reply wins a piece that another move would have kept. */
function hasAvoidablePieceLoss(analysis: MoveAnalysis): boolean {
  const { positionAfter, move, replyVariation, bestScoreCp, moveScoreCp, scoreDropCp } = analysis;
  const exchangeLossCp = evaluateExchange(positionAfter, replyVariation[0]) - getMaterialGain(move);
  if (exchangeLossCp < SIGNIFICANT_MATERIAL_CP) {
    return false;
  }
  // Mate scores ignore material, so between two mates only the delay shows that the loss matters.
  const delaysMate =
    countPliesToMate(moveScoreCp) >
    Math.max(countPliesToMate(bestScoreCp), MATING_SACRIFICE_PLY_COUNT);
  const isAvoidableLoss =
    measureMaterialLoss(analysis) >= SIGNIFICANT_MATERIAL_CP &&
    measureAvoidableLoss(analysis) >= exchangeLossCp;
  return delaysMate || (isAvoidableLoss && scoreDropCp >= HANGING_PIECE_THRESHOLD_CP);
}

/** Returns the most urgent reason that the child can see for stopping the move, or null. */
export function findVisibleCause(analysis: MoveAnalysis): VisibleCause | null {
  const isLargeDrop = analysis.scoreDropCp >= getRiskThreshold(analysis.bestScoreCp);
  if (analysis.replyVariation.length === 0) {
    return isLargeDrop ? findStalemate(analysis) : null;
  }
  if (!isLargeDrop && !hasAvoidablePieceLoss(analysis)) {
    // A slower mate is no drop, unless it passes over a mate in one.
    return findMissedMate(analysis);
  }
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
