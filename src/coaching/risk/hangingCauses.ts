import {
  getSquarePair,
  isCapture,
  listVictimSquares,
  listWinningCaptures,
} from '../../engine/captures';
import {
  getCapturedSquare,
  getCapturedType,
  getDestination,
  PAWN,
  type EncodedMove,
} from '../../engine/encoding';
import { evaluateExchange, getMaterialGain } from '../../engine/staticExchange';
import type { MoveAnalysis, VisibleCause } from './MoveAnalysis';
import { DECIDED_SCORE_CP, SIGNIFICANT_MATERIAL_CP } from './thresholds';
import { measureMaterialLoss } from './variations';

/** The victim of `mainCapture` comes first, followed by every other piece that hangs. */
function createHangingCause(
  { positionAfter, move }: MoveAnalysis,
  mainCapture: EncodedMove,
): VisibleCause {
  // Taking back in a fair trade does not make the child's capturing piece a hanging one.
  const otherCaptures = listWinningCaptures(positionAfter)
    .filter(
      (capture) =>
        getCapturedSquare(capture.move) !== getDestination(move) ||
        capture.gainCp > getMaterialGain(move),
    )
    .map((capture) => capture.move);
  const captures = [...new Set([mainCapture, ...otherCaptures])];
  return {
    kind: 'hangingPiece',
    answerSquares: listVictimSquares(captures),
    attacks: captures.map(getSquarePair),
  };
}

/** Finds a piece that is lost to a plain exchange, counting what the child's move captured. */
export function findHangingPiece(analysis: MoveAnalysis): VisibleCause | null {
  const {
    positionAfter,
    move,
    replyVariation: [reply],
  } = analysis;
  const captures = listWinningCaptures(positionAfter)
    .filter(({ gainCp }) => gainCp - getMaterialGain(move) >= SIGNIFICANT_MATERIAL_CP)
    .map((capture) => capture.move);
  if (captures.length === 0 || measureMaterialLoss(analysis) <= 0) {
    return null;
  }
  const isReplyWinning =
    isCapture(reply) && evaluateExchange(positionAfter, reply) > getMaterialGain(move);
  return createHangingCause(analysis, isReplyWinning ? reply : captures[0]);
}

/** Finds a piece that looks defended, but whose capture wins material because taking back fails. */
export function findUnderdefendedPiece(analysis: MoveAnalysis): VisibleCause | null {
  const [reply] = analysis.replyVariation;
  const isLost =
    getCapturedType(reply) > PAWN &&
    getMaterialGain(reply) > getMaterialGain(analysis.move) &&
    measureMaterialLoss(analysis) > 0;
  return isLost ? createHangingCause(analysis, reply) : null;
}

export function findHangingPawn(analysis: MoveAnalysis): VisibleCause | null {
  const {
    positionAfter,
    move,
    replyVariation: [reply],
    moveScoreCp,
  } = analysis;
  const isLost =
    getCapturedType(reply) === PAWN &&
    evaluateExchange(positionAfter, reply) > getMaterialGain(move) &&
    measureMaterialLoss(analysis) > 0;
  const isRelevant = Math.abs(moveScoreCp) < DECIDED_SCORE_CP || positionAfter.board.isPawnRace();
  return isLost && isRelevant ? createHangingCause(analysis, reply) : null;
}
