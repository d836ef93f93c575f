import {
  getSquarePair,
  isCapture,
  listVictimSquares,
  listWinningCaptures,
} from '../../../src/engine/captures';
import {
  BLACK,
  getCapturedType,
  getDestination,
  getOrigin,
  getRank,
  KING,
  PAWN,
  WHITE,
  type EncodedMove,
} from '../../../src/engine/encoding';
import { getKingDistance } from '../../../src/engine/geometry';
import { generateLegalMoves } from '../../../src/engine/legalMoves';
import { inspectAfterMoves } from '../../../src/engine/moveSequences';
import { convertToUci, getSquareName } from '../../../src/engine/notation';
import type { Position } from '../../../src/engine/Position';
import { formatFen } from '../../../src/engine/positionFen';
import { findMatingMove } from '../../../src/engine/tactics';
import {
  findShieldedSquare,
  getPieceType,
  isDefended,
  listAttacks,
  listNewAttacks,
  listPieceSquares,
  listThreats,
} from '../analysis/threats';
import type { PuzzleDraft } from '../PuzzleGroup';
import { involvesSpecialMove } from '../sampling/plausibility';

export type AttackPattern = 'forward' | 'backward' | 'blockedLine' | 'twoTargets' | 'discovered';

const MIN_SAFE_PIECE_COUNT = 2;

/** `position` is the one after `move`, and `attacks` are the attacks that `move` created. */
function matchesPattern(
  position: Position,
  move: EncodedMove,
  attacks: readonly EncodedMove[],
  pattern: AttackPattern,
): boolean {
  if (attacks.some((attack) => getOrigin(attack) !== getDestination(move))) {
    return pattern === 'discovered';
  }
  if (attacks.length > 1) {
    return pattern === 'twoTargets' && attacks.length === 2;
  }
  // These tiers come before piece values are taught, so no attack on a defended piece may appear.
  const [attack] = attacks;
  if (isDefended(position, getDestination(attack)) || listAttacks(position, BLACK).length > 1) {
    return false;
  }
  if (findShieldedSquare(position, attack) !== null) {
    return pattern === 'blockedLine';
  }
  const isBackward = getRank(getDestination(attack)) > getRank(getOrigin(attack));
  return pattern === (isBackward ? 'backward' : 'forward');
}

/** Prefers the piece behind the target. Returns null when too few pieces are safe. */
function findDistractorSquare(position: Position, attacks: readonly EncodedMove[]): number | null {
  const attackedSquares = listAttacks(position, BLACK).map(getDestination);
  const safeSquares = listPieceSquares(position, WHITE).filter(
    (square) => !attackedSquares.includes(square) && getPieceType(position, square) !== KING,
  );
  if (safeSquares.length < MIN_SAFE_PIECE_COUNT) {
    return null;
  }
  const shieldedSquare = findShieldedSquare(position, attacks[0]);
  const getDistance = (square: number): number =>
    square === shieldedSquare ? 0 : getKingDistance(square, getOrigin(attacks[0]));
  return safeSquares.sort((first, second) => getDistance(first) - getDistance(second))[0];
}

/** Returns no threats when a check, a mate or a capture would draw the child's attention. */
function listQuietPositionThreats(position: Position): EncodedMove[] {
  const threats = listThreats(position);
  const isQuietPosition =
    threats.length > 0 &&
    threats.every((threat) => getCapturedType(threat) !== PAWN) &&
    !position.isInCheck() &&
    !involvesSpecialMove(position) &&
    listWinningCaptures(position).length === 0 &&
    findMatingMove(position) === null;
  return isQuietPosition ? threats : [];
}

function composeFromMove(
  position: Position,
  move: EncodedMove,
  pattern: AttackPattern,
): PuzzleDraft | null {
  const threats = inspectAfterMoves(position, [move], listQuietPositionThreats);
  if (threats.length === 0) {
    return null;
  }
  // The question asks what the move attacks, so "attacked" and "endangered" must coincide.
  const attacks = listNewAttacks(position, move);
  if (attacks.length !== threats.length || !attacks.every((attack) => threats.includes(attack))) {
    return null;
  }
  const distractorSquare = inspectAfterMoves(position, [move], () =>
    matchesPattern(position, move, attacks, pattern)
      ? findDistractorSquare(position, attacks)
      : null,
  );
  if (distractorSquare === null) {
    return null;
  }
  return {
    type: 'checkStop',
    fen: formatFen(position),
    solution: [convertToUci(move)],
    answerSquares: listVictimSquares(threats),
    attacks: threats.map(getSquarePair),
    distractorSquare: getSquareName(distractorSquare),
  };
}

/** Black must be to move in `position`. */
export function composeCheckStop(position: Position, pattern: AttackPattern): PuzzleDraft | null {
  if (listWinningCaptures(position).length > 0) {
    return null;
  }
  const drafts = generateLegalMoves(position)
    .filter((move) => !isCapture(move))
    .map((move) => composeFromMove(position, move, pattern));
  return drafts.find((draft) => draft !== null) ?? null;
}
