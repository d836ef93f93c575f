import { listVictimSquares, listWinningCaptures } from '../../engine/captures';
import { getCapturedSquare, getDestination } from '../../engine/encoding';
import { evaluateExchange } from '../../engine/staticExchange';
import type { MoveAnalysis, VisibleCause } from './MoveAnalysis';
import { SIGNIFICANT_MATERIAL_CP } from './thresholds';
import { evaluateVariation, measureAvoidableLoss } from './variations';

/** Finds a piece that was there to be won, and is worth clearly more than the child's move won. */
export function findMissedCapture(analysis: MoveAnalysis): VisibleCause | null {
  const { positionBefore, move, bestVariation } = analysis;
  const missedCaptures = listWinningCaptures(positionBefore).filter(
    (capture) => getCapturedSquare(capture.move) !== getDestination(move),
  );
  const moveGainCp = Math.max(0, evaluateExchange(positionBefore, move));
  const largerCaptures = missedCaptures.filter(
    ({ gainCp }) => gainCp - moveGainCp >= SIGNIFICANT_MATERIAL_CP,
  );
  // The best play takes the piece at once, or wins as much after a check or a trade.
  const isConfirmed =
    largerCaptures.some((capture) => capture.move === bestVariation[0]) ||
    (largerCaptures.length > 0 &&
      evaluateVariation(positionBefore, bestVariation) >= SIGNIFICANT_MATERIAL_CP &&
      measureAvoidableLoss(analysis) >= SIGNIFICANT_MATERIAL_CP);
  if (!isConfirmed) {
    return null;
  }
  const answerSquares = listVictimSquares(missedCaptures.map((capture) => capture.move));
  return { kind: 'missedCapture', answerSquares, attacks: [] };
}
