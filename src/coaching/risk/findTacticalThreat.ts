import { getSquarePair, isCapture, listWinningCaptures } from '../../engine/captures';
import {
  getCapturedSquare,
  getCapturedType,
  getDestination,
  NO_MOVE,
  NO_PIECE,
  PAWN,
} from '../../engine/encoding';
import { inspectAfterMoves } from '../../engine/moveSequences';
import { getSquareName } from '../../engine/notation';
import type { Position } from '../../engine/Position';
import { getMaterialGain } from '../../engine/staticExchange';
import type { Square, SquarePair } from '../../types/chess';
import type { MoveAnalysis, VisibleCause } from './MoveAnalysis';
import { SIGNIFICANT_MATERIAL_CP, VISIBLE_PLY_COUNT } from './thresholds';
import { evaluateVariation, measureMaterialLoss } from './variations';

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
function listFollowUpCaptures({ positionAfter, replyVariation }: MoveAnalysis): SquarePair[] {
  const [, defense = NO_MOVE, followUp = NO_MOVE] = replyVariation;
  const victimSquare = getCapturedSquare(followUp);
  // The square was empty when the victim is the rook of a castling defense.
  const stoodStill =
    victimSquare !== getDestination(defense) &&
    positionAfter.board.pieces[victimSquare] !== NO_PIECE;
  return isCapture(followUp) && stoodStill ? [getSquarePair(followUp)] : [];
}

function listTargets(attacks: SquarePair[]): Square[] {
  return [...new Set(attacks.map(({ to }) => to))];
}

/** Tells whether the material is won, or at least forked or first captured, within the visible plies. */
function isLossVisible(analysis: MoveAnalysis, targetCount: number): boolean {
  const { positionAfter, move, replyVariation } = analysis;
  const visibleMoves = replyVariation.slice(0, VISIBLE_PLY_COUNT);
  const [, , followUp = NO_MOVE] = visibleMoves;
  const visibleLossCp = evaluateVariation(positionAfter, visibleMoves) - getMaterialGain(move);
  const finalLossCp = measureMaterialLoss(analysis);
  if (visibleLossCp >= SIGNIFICANT_MATERIAL_CP) {
    return finalLossCp > 0;
  }
  return (
    finalLossCp >= SIGNIFICANT_MATERIAL_CP && (targetCount > 1 || getCapturedType(followUp) > PAWN)
  );
}

/** Finds a fork, pin, skewer or trap: a reply whose attacks win material whatever the child does. */
export function findTacticalThreat(analysis: MoveAnalysis): VisibleCause | null {
  const { positionAfter, replyVariation } = analysis;
  const threats = inspectAfterMoves(positionAfter, [replyVariation[0]], listThreats);
  const targets = listTargets(threats);
  const uncoveredAttacks = listFollowUpCaptures(analysis).filter(({ to }) => !targets.includes(to));
  const attacks = [...threats, ...uncoveredAttacks];
  if (attacks.length === 0 || !isLossVisible(analysis, targets.length)) {
    return null;
  }
  return { kind: 'tacticalThreat', answerSquares: listTargets(attacks), attacks };
}
