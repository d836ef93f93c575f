import type { Engine } from '../engine/Engine';
import { MIN_MATE_SCORE_CP } from '../engine/scores';
import type { UciMove } from '../types/chess';
import { analyzeMove } from './risk/analyzeMove';
import { resolveBaseline, type AssessmentOptions } from './risk/resolveBaseline';

/** Mate scores differ by 1 per ply, which would let any slower mate pass as nearly the best move. */
const SLOWER_MATE_DROP_PER_PLY_CP = 50;

interface MoveLoss {
  bestMove: UciMove;
  /** Never negative. It is 0 for the best move and for an equally fast mate. */
  scoreDropCp: number;
}

/** Measures how far `move` falls short of the best move in `fen`, whether or not the cause is visible. */
export async function measureMoveLoss(
  engine: Engine,
  fen: string,
  move: UciMove,
  options: AssessmentOptions = {},
): Promise<MoveLoss> {
  const baseline = await resolveBaseline(engine, fen, options);
  const analysis = await analyzeMove(engine, baseline, move, options.signal);
  const [bestMove] = baseline.principalVariation;
  if (!analysis) {
    return { bestMove, scoreDropCp: 0 };
  }
  const scale = analysis.moveScoreCp >= MIN_MATE_SCORE_CP ? SLOWER_MATE_DROP_PER_PLY_CP : 1;
  return { bestMove, scoreDropCp: scale * analysis.scoreDropCp };
}
