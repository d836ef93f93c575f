import {
  getCapturedSquare,
  getDestination,
  NO_MOVE,
  type EncodedMove,
} from '../../engine/encoding';
import { getSquareName } from '../../engine/notation';
import type { Position } from '../../engine/Position';
import { getMaterialGain } from '../../engine/staticExchange';
import type { SquarePair } from '../../types/chess';
import { getSquarePair, isCapture, listWinningCaptures } from './captures';
import type { MoveAnalysis, VisibleCause } from './MoveAnalysis';
import { SIGNIFICANT_MATERIAL_CP, VISIBLE_PLY_COUNT } from './thresholds';
import { evaluateVariation, inspectAfterMoves, measureMaterialLoss } from './variations';

function listChecks(position: Position): SquarePair[] {
  const { kingSquare } = position.board.sides[position.sideToMove];
  return position.isInCheck()
    ? [{ from: getSquareName(position.checkerSquare), to: getSquareName(kingSquare) }]
    : [];
}

/** Returns the attacks on the king, and on pieces that would be lost if the side to move passed. */
function listThreats(position: Position): SquarePair[] {
  const captures = inspectAfterMoves(position, [NO_MOVE], listWinningCaptures)
    .filter(({ gainCp }) => gainCp >= SIGNIFICANT_MATERIAL_CP)
    .map(({ move }) => getSquarePair(move));
  return [...listChecks(position), ...captures];
}

/**
 * Returns the capture on the third ply when its victim stood still, such as the piece behind a
 * skewer, which is not attacked until the child's defense uncovers it.
 */
function listFollowUpCaptures([, defense, followUp = NO_MOVE]: EncodedMove[]): SquarePair[] {
  return isCapture(followUp) && getCapturedSquare(followUp) !== getDestination(defense)
    ? [getSquarePair(followUp)]
    : [];
}

/** Finds a fork, pin, skewer or trap: a reply whose attacks win material whatever the child does. */
export function findTacticalThreat(analysis: MoveAnalysis): VisibleCause | null {
  const { positionAfter, move, replyVariation } = analysis;
  const visibleMoves = replyVariation.slice(0, VISIBLE_PLY_COUNT);
  const visibleLossCp = evaluateVariation(positionAfter, visibleMoves) - getMaterialGain(move);
  if (visibleLossCp < SIGNIFICANT_MATERIAL_CP || measureMaterialLoss(analysis) <= 0) {
    return null;
  }
  const threats = inspectAfterMoves(positionAfter, [visibleMoves[0]], listThreats);
  const uncoveredAttacks = listFollowUpCaptures(visibleMoves).filter(
    ({ to }) => !threats.some((threat) => threat.to === to),
  );
  const attacks = [...threats, ...uncoveredAttacks];
  const answerSquares = [...new Set(attacks.map(({ to }) => to))];
  return attacks.length > 0 ? { kind: 'tacticalThreat', answerSquares, attacks } : null;
}
