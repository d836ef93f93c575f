import { readFileSync } from 'node:fs';
import * as encoding from '../../../../src/engine/encoding';
import type { EncodedMove } from '../../../../src/engine/encoding';
import { generateLegalMoves } from '../../../../src/engine/legalMoves';
import type { Position } from '../../../../src/engine/Position';
import { MOVE_PRIOR_PATH } from '../modelPaths';
import type { WrittenMove } from './listSpellings';
import * as moveFeatures from './moveFeatures';

const { getDestination, getMovedType, SQUARE_CODE_COUNT } = encoding;
const { extractMoveFeatures, sumWeights } = moveFeatures;

const PRIOR_WEIGHTS = new Float32Array(Uint8Array.from(readFileSync(MOVE_PRIOR_PATH)).buffer);

/** Below 1, so that clear handwriting outweighs an unlikely move. */
const PRIOR_EXPONENT = 0.75;

export interface CandidateMove extends WrittenMove {
  /** The log-probability that a player chooses this move, times PRIOR_EXPONENT. */
  priorScore: number;
}

function getAmbiguityKey(move: EncodedMove): number {
  return getMovedType(move) * SQUARE_CODE_COUNT + getDestination(move);
}

/** Lists the legal moves, each with its score under a log-linear model of human play. */
export function listCandidateMoves(position: Position, previousMove: EncodedMove): CandidateMove[] {
  const moves = generateLegalMoves(position);
  const keys = moves.map(getAmbiguityKey);
  const candidates = moves.map((move, index) => {
    const { givesCheck, categories } = extractMoveFeatures(position, move, previousMove);
    const isAmbiguous = keys.indexOf(keys[index]) < index || keys.includes(keys[index], index + 1);
    const priorScore = sumWeights(PRIOR_WEIGHTS, categories);
    return { move, givesCheck, isAmbiguous, priorScore };
  });

  const normalizer = Math.log(
    candidates.reduce((sum, { priorScore }) => sum + Math.exp(priorScore), 0),
  );
  for (const candidate of candidates) {
    candidate.priorScore = PRIOR_EXPONENT * (candidate.priorScore - normalizer);
  }
  return candidates;
}
