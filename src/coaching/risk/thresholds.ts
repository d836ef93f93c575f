/** A move that scores this much below the best one is risky, if the cause can be shown. */
export const RISK_THRESHOLD_CP = 150;

/** The drop that confirms the loss of a piece. A smaller one means that the sacrifice is sound. */
export const HANGING_PIECE_THRESHOLD_CP = 100;

/** The least material that explains a drop by itself: a piece for a pawn, or a rook for a piece. */
export const SIGNIFICANT_MATERIAL_CP = 200;

/** Beyond this score, for either side, one pawn no longer changes the outcome. */
export const DECIDED_SCORE_CP = 500;

/** The number of plies that a child can follow on the board. */
export const VISIBLE_PLY_COUNT = 3;

const MAX_RISK_THRESHOLD_CP = 300;
const THRESHOLD_PER_CP_OF_LEAD = 0.6;

/**
 * Once either side is far ahead, the scores of equally good moves lie further apart, so the
 * threshold grows with the lead, up to the value of a piece.
 */
export function getRiskThreshold(bestScoreCp: number): number {
  const scaledThresholdCp = THRESHOLD_PER_CP_OF_LEAD * Math.abs(bestScoreCp);
  return Math.min(Math.max(scaledThresholdCp, RISK_THRESHOLD_CP), MAX_RISK_THRESHOLD_CP);
}
