import { isCapture, listWinningCaptures } from '../../../src/engine/captures';
import {
  EXCHANGE_VALUES_CP,
  getCapturedType,
  getDestination,
  getMovedType,
  getOrigin,
  PAWN,
  SPECIAL_MOVE_MASK,
  type EncodedMove,
} from '../../../src/engine/encoding';
import { generateLegalMoves, generateLegalTacticalMoves } from '../../../src/engine/legalMoves';
import { inspectAfterMoves } from '../../../src/engine/moveSequences';
import { convertToUci } from '../../../src/engine/notation';
import type { Position } from '../../../src/engine/Position';
import { getMaterialGain } from '../../../src/engine/staticExchange';
import { findLowestCostMove } from '../../../src/engine/tactics';
import type { UciMove } from '../../../src/types/chess';
import { gainsAtLeast, measureBestGain, SHALLOW_DEPTH } from './materialSearch';
import {
  findShieldedSquare,
  getPieceType,
  hasMaskedAttack,
  isDefended,
  listNewAttacks,
} from './threats';

export type TacticMotif = 'fork' | 'pin' | 'skewer' | 'discoveredAttack';

interface Tactic {
  motif: TacticMotif;
  targetSquares: number[];
}

interface Combination {
  move: EncodedMove;
  targetSquares: number[];
  /** Each is `move`, the best defense and one of the captures that collect the material. */
  lines: UciMove[][];
}

function threatensMaterial(position: Position, attack: EncodedMove): boolean {
  const targetType = getCapturedType(attack);
  return (
    EXCHANGE_VALUES_CP[targetType] > EXCHANGE_VALUES_CP[getMovedType(attack)] ||
    (targetType !== PAWN && !isDefended(position, getDestination(attack)))
  );
}

function classifyLineTactic(position: Position, attack: EncodedMove): Tactic | null {
  const rearSquare = findShieldedSquare(position, attack);
  if (rearSquare === null || getPieceType(position, rearSquare) === PAWN) {
    return null;
  }
  const isPin =
    EXCHANGE_VALUES_CP[getPieceType(position, rearSquare)] >
    EXCHANGE_VALUES_CP[getCapturedType(attack)];
  return { motif: isPin ? 'pin' : 'skewer', targetSquares: [getDestination(attack), rearSquare] };
}

function classifyTactic(position: Position, move: EncodedMove): Tactic | null {
  const newAttacks = listNewAttacks(position, move);
  return inspectAfterMoves(position, [move], (): Tactic | null => {
    const attacks = newAttacks.filter((attack) => threatensMaterial(position, attack));
    const isDirect = attacks.every((attack) => getOrigin(attack) === getDestination(move));
    const targetSquares = [...new Set(attacks.map(getDestination))];
    if (targetSquares.length > 1) {
      return { motif: isDirect ? 'fork' : 'discoveredAttack', targetSquares };
    }
    return attacks.length === 1 && isDirect ? classifyLineTactic(position, attacks[0]) : null;
  });
}

/** Among equally good defenses, prefers an escape by the most valuable target, and avoids captures. */
function chooseDefense(position: Position, targetSquares: readonly number[]): EncodedMove | null {
  return findLowestCostMove(generateLegalMoves(position), (reply) => {
    const lossCp = inspectAfterMoves(position, [reply], () => measureBestGain(position, 1));
    const isEscape = targetSquares.includes(getOrigin(reply)) && !isCapture(reply);
    const preference = isEscape ? getMovedType(reply) : -getCapturedType(reply);
    return lossCp - getMaterialGain(reply) - preference;
  });
}

/** Returns no moves unless each capture that gains `minGainCp` does so by a plain exchange. */
function listFollowUpCaptures(position: Position, minGainCp: number): EncodedMove[] {
  const plainCaptures = listWinningCaptures(position)
    .filter(({ gainCp }) => gainCp >= minGainCp)
    .map(({ move }) => move);
  const isConfirmed = generateLegalTacticalMoves(position).every(
    (move) =>
      gainsAtLeast(position, move, minGainCp, SHALLOW_DEPTH) === plainCaptures.includes(move),
  );
  return isConfirmed ? plainCaptures : [];
}

function buildCombination(
  position: Position,
  move: EncodedMove,
  motif: TacticMotif,
  minGainCp: number,
): Combination | null {
  const tactic = classifyTactic(position, move);
  if (tactic?.motif !== motif || isCapture(move)) {
    return null;
  }
  const { targetSquares } = tactic;
  const reply = inspectAfterMoves(position, [move], () => chooseDefense(position, targetSquares));
  if (reply === null || isCapture(reply)) {
    return null;
  }
  const captures = inspectAfterMoves(position, [move, reply], () =>
    listFollowUpCaptures(position, minGainCp),
  );
  const hasSpecialMove = [reply, ...captures].some((other) => other & SPECIAL_MOVE_MASK);
  if (
    hasSpecialMove ||
    captures.length === 0 ||
    !targetSquares.includes(getDestination(captures[0]))
  ) {
    return null;
  }
  const lines = captures.map((capture) => [move, reply, capture].map(convertToUci));
  return { move, targetSquares, lines };
}

/** Returns the moves that gain `minGainCp`, or none unless all of them are quiet moves with `motif`. */
export function listCombinations(
  position: Position,
  motif: TacticMotif,
  minGainCp: number,
): Combination[] {
  // Saves the search in most positions.
  if (motif === 'discoveredAttack' && !hasMaskedAttack(position)) {
    return [];
  }
  const combinations = generateLegalMoves(position)
    .filter((move) => gainsAtLeast(position, move, minGainCp, SHALLOW_DEPTH))
    .map((move) => buildCombination(position, move, motif, minGainCp));
  return combinations.every((combination) => combination !== null) ? combinations : [];
}
