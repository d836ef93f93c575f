import { getCapturedSquare, getDestination } from '../../engine/encoding';
import { evaluateExchange } from '../../engine/staticExchange';
import { listVictimSquares, listWinningCaptures } from './captures';
import type { MoveAnalysis, VisibleCause } from './MoveAnalysis';
import { SIGNIFICANT_MATERIAL_CP } from './thresholds';

/** Finds a piece that the best move wins, and that is worth clearly more than the child's move won. */
export function findMissedCapture({
  positionBefore,
  move,
  bestVariation: [bestMove],
}: MoveAnalysis): VisibleCause | null {
  const missedCaptures = listWinningCaptures(positionBefore).filter(
    (capture) => getCapturedSquare(capture.move) !== getDestination(move),
  );
  const bestCapture = missedCaptures.find((capture) => capture.move === bestMove);
  const moveGainCp = Math.max(0, evaluateExchange(positionBefore, move));
  if (!bestCapture || bestCapture.gainCp - moveGainCp < SIGNIFICANT_MATERIAL_CP) {
    return null;
  }
  return {
    kind: 'missedCapture',
    answerSquares: listVictimSquares([bestMove, ...missedCaptures.map((capture) => capture.move)]),
    attacks: [],
  };
}
