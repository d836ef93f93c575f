import { parseUciMove } from '../chess/uci';
import type { Engine } from '../engine/Engine';
import type { UciMove } from '../types/chess';
import type { MoveRisk } from '../types/game';
import { convertToUci } from '../engine/notation';
import { analyzeMove } from './risk/analyzeMove';
import { findVisibleCause } from './risk/findVisibleCause';
import { resolveBaseline, type AssessmentOptions } from './risk/resolveBaseline';
import { RISK_THRESHOLD_CP } from './risk/thresholds';

/**
 * Decides whether the coach stops `move`, played in `fen` by either color. Returns null unless the
 * move is clearly worse than the best one for a reason that can be shown on the board. The verdict
 * depends only on `fen` and `move`. Rejects with a RangeError when `move` is illegal.
 */
export async function assessMoveRisk(
  engine: Engine,
  fen: string,
  move: UciMove,
  options: AssessmentOptions = {},
): Promise<MoveRisk | null> {
  const baseline = await resolveBaseline(engine, fen, options);
  const analysis = await analyzeMove(engine, baseline, move, options.signal);
  const cause = analysis && findVisibleCause(analysis);
  if (!cause) {
    return null;
  }
  const bestReply =
    analysis.replyVariation.length > 0 ? convertToUci(analysis.replyVariation[0]) : null;
  return {
    ...cause,
    bestMove: baseline.principalVariation[0],
    bestReply,
    threatenedSquare: bestReply ? parseUciMove(bestReply).to : cause.answerSquares[0],
    // Stops are ranked by their drop, so one that only delays a mate must not count as nothing.
    scoreDropCp: Math.max(analysis.scoreDropCp, RISK_THRESHOLD_CP),
  };
}
