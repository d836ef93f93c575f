import { isPathClear } from '../../../src/engine/attacks';
import { getSquarePair, isCapture } from '../../../src/engine/captures';
import {
  BLACK,
  getCapturedType,
  getDestination,
  getOrigin,
  KING,
  PAWN,
  type EncodedMove,
} from '../../../src/engine/encoding';
import { getCenterDistance, getKingDistance } from '../../../src/engine/geometry';
import { generateLegalMoves } from '../../../src/engine/legalMoves';
import { inspectAfterMoves } from '../../../src/engine/moveSequences';
import { convertToUci, getSquareName } from '../../../src/engine/notation';
import type { Position } from '../../../src/engine/Position';
import { allowsMateInOne, findLowestCostMove, findWinningReply } from '../../../src/engine/tactics';
import type { RescuePuzzle } from '../../../src/types/puzzle';
import {
  CONFIRMATION_DEPTH,
  DECISIVE_GAIN_CP,
  isUnambiguous,
  measureBestGain,
} from '../analysis/materialSearch';
import { isDefended, listAttacks, listThreats } from '../analysis/threats';
import { createAnswerFields } from '../answerLines';
import type { PuzzleDraft } from '../PuzzleGroup';

type RescueMotif = RescuePuzzle['motif'];

export interface RescueOptions {
  motif: RescueMotif;
  /** `undefendedPiece` needs no knowledge of piece values. */
  target: 'undefendedPiece' | 'king' | 'anyPiece';
}

/** Returns the attacks on the only endangered piece, or none when it is not the requested one. */
function listTargetAttacks(position: Position, target: RescueOptions['target']): EncodedMove[] {
  if (position.isInCheck() !== (target === 'king')) {
    return [];
  }
  const threats = listThreats(position);
  if (target === 'king') {
    const checks = listAttacks(position, BLACK).filter(
      (attack) => getCapturedType(attack) === KING,
    );
    return threats.length === 0 && checks.length === 1 ? checks : [];
  }
  const isSuitable =
    new Set(threats.map(getDestination)).size === 1 &&
    getCapturedType(threats[0]) !== PAWN &&
    (target === 'anyPiece' || !isDefended(position, getDestination(threats[0])));
  return isSuitable ? threats : [];
}

/** Returns null for an exchange elsewhere on the board, which only postpones the rescue. */
function classifyRescue(
  position: Position,
  move: EncodedMove,
  attack: EncodedMove,
): RescueMotif | null {
  if (isCapture(move)) {
    return getDestination(move) === getOrigin(attack) ? 'capture' : null;
  }
  if (getOrigin(move) === getDestination(attack)) {
    return 'escape';
  }
  const isStillAttacked = inspectAfterMoves(position, [move], ({ board }) =>
    isPathClear(board.pieces, getOrigin(attack), getDestination(attack)),
  );
  return isStillAttacked ? 'guard' : 'block';
}

/** Short moves toward the center are the ones that a child tries first. */
function estimateMoveDifficulty(move: EncodedMove): number {
  const destination = getDestination(move);
  return getKingDistance(getOrigin(move), destination) + getCenterDistance(destination);
}

/** A child who can easily run away never looks for a capture, a guard or a block. */
function requiresMotif(
  savingMotifs: readonly (RescueMotif | null)[],
  motif: RescueMotif,
  target: RescueOptions['target'],
): boolean {
  const escapeCount = savingMotifs.filter((other) => other === 'escape').length;
  if (motif === 'escape') {
    return escapeCount === savingMotifs.length;
  }
  // A piece that can be shielded almost always has a safe square too.
  const maxEscapeCount = motif === 'block' && target !== 'king' ? 1 : 0;
  return !savingMotifs.includes(null) && escapeCount <= maxEscapeCount;
}

export function composeRescue(
  position: Position,
  { motif, target }: RescueOptions,
): PuzzleDraft | null {
  const attacks = listTargetAttacks(position, target);
  if (attacks.length === 0) {
    return null;
  }
  const targetSquare = getDestination(attacks[0]);
  const getMotif = (move: EncodedMove): RescueMotif | null =>
    classifyRescue(position, move, attacks[0]);
  const moves = generateLegalMoves(position);
  const savingMoves = moves.filter((move) => findWinningReply(position, move) === null);
  const motifs = savingMoves.map(getMotif);
  const mainMove = findLowestCostMove(
    savingMoves.filter((move) => getMotif(move) === motif),
    estimateMoveDifficulty,
  );
  // A king cannot step onto an attacked square, so his distractor is any evasion that loses material.
  const distractorMove = findLowestCostMove(
    moves.filter(
      (move) =>
        !savingMoves.includes(move) && (target === 'king' || getOrigin(move) === targetSquare),
    ),
    estimateMoveDifficulty,
  );
  if (mainMove === null || distractorMove === null || !requiresMotif(motifs, motif, target)) {
    return null;
  }

  // Running away is practiced before guarded pieces are taught, so nothing may be capturable.
  const allowsCaptures = motif !== 'escape' || target !== 'undefendedPiece';
  const isValid =
    (allowsCaptures || !moves.some(isCapture)) &&
    !moves.some((move) => allowsMateInOne(position, move)) &&
    isUnambiguous(position, savingMoves, {
      minAcceptedGainCp: 0,
      maxRejectedGainCp: -DECISIVE_GAIN_CP,
    }) &&
    (motifs.every((other) => other === 'capture') ||
      measureBestGain(position, CONFIRMATION_DEPTH) < DECISIVE_GAIN_CP);
  if (!isValid) {
    return null;
  }
  return {
    type: 'rescue',
    ...createAnswerFields(
      position,
      [mainMove, ...savingMoves].map((move) => [convertToUci(move)]),
    ),
    distractorMove: convertToUci(distractorMove),
    motif,
    answerSquares: [getSquareName(targetSquare)],
    attacks: attacks.map(getSquarePair),
  };
}
