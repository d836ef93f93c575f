import {
  getDestination,
  getOrigin,
  getPromotionType,
  NO_MOVE,
  NO_PIECE,
} from '../../engine/encoding';
import { getSquareName } from '../../engine/notation';
import type { MoveAnalysis, VisibleCause } from './MoveAnalysis';
import { measureMaterialLoss, traceOrigin } from './variations';

/** Finds a pawn that promotes, at a gain, on the opponent's next move or the one after it. */
export function findPromotionThreat(analysis: MoveAnalysis): VisibleCause | null {
  const [reply, , followUp = NO_MOVE] = analysis.replyVariation;
  const promotion = [reply, followUp].find((move) => getPromotionType(move) !== NO_PIECE);
  if (promotion === undefined || measureMaterialLoss(analysis) <= 0) {
    return null;
  }
  const pawnSquare = getSquareName(traceOrigin(getOrigin(promotion), [reply]));
  return {
    kind: 'promotionThreat',
    answerSquares: [pawnSquare],
    attacks: [{ from: pawnSquare, to: getSquareName(getDestination(promotion)) }],
  };
}
