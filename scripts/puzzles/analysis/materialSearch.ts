import { getMovedType, type EncodedMove } from '../../../src/engine/encoding';
import { generateLegalMoves, generateLegalTacticalMoves } from '../../../src/engine/legalMoves';
import type { Position } from '../../../src/engine/Position';
import { MATE_SCORE_CP } from '../../../src/engine/scores';
import { getMaterialGain, isLosingExchange } from '../../../src/engine/staticExchange';

/** A move and its reply, then captures only: what a child can follow. */
export const SHALLOW_DEPTH = 2;
/** Confirms that the shallow verdict is no horizon effect. */
export const CONFIRMATION_DEPTH = 4;
const MAX_QUIESCENCE_DEPTH = 8;

export const PAWN_CP = 100;
/** The least difference between a correct answer and an incorrect one. */
export const DECISIVE_GAIN_CP = 200;

function searchMaterial(position: Position, depth: number, alpha: number, beta: number): number {
  const canStandPat = depth <= 0 && !position.isInCheck();
  if ((canStandPat && beta <= 0) || depth <= -MAX_QUIESCENCE_DEPTH) {
    return 0;
  }
  const moves = canStandPat
    ? generateLegalTacticalMoves(position).filter((move) => !isLosingExchange(position, move))
    : generateLegalMoves(position);
  if (moves.length === 0) {
    return position.isInCheck() ? -MATE_SCORE_CP : 0;
  }
  moves.sort(
    (first, second) =>
      getMaterialGain(second) - getMaterialGain(first) ||
      getMovedType(first) - getMovedType(second),
  );
  let bestGainCp = canStandPat ? 0 : -Infinity;
  for (const move of moves) {
    const gainCp = searchMove(position, move, depth, Math.max(alpha, bestGainCp), beta);
    bestGainCp = Math.max(bestGainCp, gainCp);
    if (bestGainCp >= beta) {
      break;
    }
  }
  return bestGainCp;
}

function searchMove(
  position: Position,
  move: EncodedMove,
  depth: number,
  alpha: number,
  beta: number,
): number {
  const gainCp = getMaterialGain(move);
  position.makeMove(move);
  const replyGainCp = searchMaterial(position, depth - 1, gainCp - beta, gainCp - alpha);
  position.unmakeMove();
  return gainCp - replyGainCp;
}

/**
 * Returns the material that the side to move wins with best play. Material alone judges boards
 * without kings, and endings that an engine would score as draws.
 */
export function measureBestGain(position: Position, depth: number): number {
  return searchMaterial(position, depth, -Infinity, Infinity);
}

export function gainsAtLeast(
  position: Position,
  move: EncodedMove,
  minGainCp: number,
  depth: number,
): boolean {
  return searchMove(position, move, depth, minGainCp - 1, minGainCp) >= minGainCp;
}

interface GainBounds {
  minAcceptedGainCp: number;
  maxRejectedGainCp: number;
}

/** Tells whether each legal move is clearly correct or clearly incorrect, at both depths. */
export function isUnambiguous(
  position: Position,
  acceptedMoves: readonly EncodedMove[],
  { minAcceptedGainCp, maxRejectedGainCp }: GainBounds,
): boolean {
  const moves = generateLegalMoves(position);
  return [SHALLOW_DEPTH, CONFIRMATION_DEPTH].every((depth) =>
    moves.every((move) =>
      acceptedMoves.includes(move)
        ? gainsAtLeast(position, move, minAcceptedGainCp, depth)
        : !gainsAtLeast(position, move, maxRejectedGainCp + 1, depth),
    ),
  );
}
