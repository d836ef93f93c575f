import * as attacks from '../../../../src/engine/attacks';
import type { Board } from '../../../../src/engine/Board';
import * as encoding from '../../../../src/engine/encoding';
import type { EncodedMove } from '../../../../src/engine/encoding';
import type { Position } from '../../../../src/engine/Position';

const { canAttack, findCheapestAttacker } = attacks;
const { BOARD_WIDTH, NO_PIECE, NO_SQUARE, KING, TYPE_MASK } = encoding;
const { getCapturedType, getDestination, getMovedType, getOrigin, getPromotionType } = encoding;
const { getFile, getRank, getRelativeRank } = encoding;

const TYPE_COUNT = KING + 1;
const SQUARE_COUNT = BOARD_WIDTH * BOARD_WIDTH;
const Phase = { earlyOpening: 0, opening: 1, middlegame: 2, endgame: 3 };
const LAST_EARLY_OPENING_MOVE = 3;
const LAST_OPENING_MOVE = 11;
const MAX_ENDGAME_MATERIAL_CP = 1400;

const FEATURE_COUNT = 12;
const MAX_CATEGORY_COUNT = Object.keys(Phase).length * SQUARE_COUNT * TYPE_COUNT;
export const WEIGHT_COUNT = FEATURE_COUNT * MAX_CATEGORY_COUNT;

export interface MoveFeatures {
  givesCheck: boolean;
  /** One category per feature. The prior has a weight for each feature and category. */
  categories: number[];
}

function getPhase({ board, fullmoveNumber, sideToMove }: Position): number {
  if (fullmoveNumber <= LAST_OPENING_MOVE) {
    return fullmoveNumber <= LAST_EARLY_OPENING_MOVE ? Phase.earlyOpening : Phase.opening;
  }
  const isEndgame = board.sides[sideToMove ^ 1].pieceMaterialCp <= MAX_ENDGAME_MATERIAL_CP;
  return isEndgame ? Phase.endgame : Phase.middlegame;
}

function getRelativeSquare(square: number, color: number): number {
  return getRelativeRank(square, color) * BOARD_WIDTH + getFile(square);
}

function getDistance(first: number, second: number): number {
  return Math.max(
    Math.abs(getFile(first) - getFile(second)),
    Math.abs(getRank(first) - getRank(second)),
  );
}

function findAttackerType(board: Board, square: number, color: number): number {
  const attackerSquare = findCheapestAttacker(board, square, color);
  return attackerSquare === NO_SQUARE ? NO_PIECE : board.pieces[attackerSquare] & TYPE_MASK;
}

/** Returns the type of the most valuable piece of `color`, pawns aside, attacked from `square`. */
function findTargetType({ pieces, sides }: Board, square: number, color: number): number {
  const { squares, count } = sides[color].nonPawns;
  let targetType: number = NO_PIECE;
  for (let index = 0; index < count; index++) {
    if (canAttack(pieces, pieces[square], square, squares[index])) {
      targetType = Math.max(targetType, pieces[squares[index]] & TYPE_MASK);
    }
  }
  return targetType;
}

function combineWithType(category: number, type: number): number {
  return category * TYPE_COUNT + type;
}

/** Describes a legal move for the move prior. A change here requires fitting the prior again. */
export function extractMoveFeatures(
  position: Position,
  move: EncodedMove,
  previousMove: EncodedMove,
): MoveFeatures {
  const { board, sideToMove: color } = position;
  const from = getOrigin(move);
  const to = getDestination(move);
  const type = getMovedType(move);
  const phase = getPhase(position);
  const previousTo = getDestination(previousMove);
  const followsCapture = Number(getCapturedType(previousMove) !== NO_PIECE);
  const isNewlyAttacked = Number(
    canAttack(board.pieces, board.pieces[previousTo], previousTo, from),
  );
  const originAttacker = findAttackerType(board, from, color ^ 1);
  const rankGain = getRelativeRank(to, color) - getRelativeRank(from, color);

  position.makeMove(move);
  const givesCheck = position.isInCheck();
  const attacker = findAttackerType(board, to, color ^ 1);
  const isHanging = Number(
    attacker !== NO_PIECE && findAttackerType(board, to, color) === NO_PIECE,
  );
  const target = findTargetType(board, to, color ^ 1);
  const remainingTarget = to === previousTo ? NO_PIECE : findTargetType(board, previousTo, color);
  position.unmakeMove();

  const isUnsafe = Number(isHanging || (attacker !== NO_PIECE && attacker < type));
  const categories = [
    combineWithType(getRelativeSquare(to, color), type),
    combineWithType(phase * SQUARE_COUNT + getRelativeSquare(to, color), type),
    combineWithType(phase * SQUARE_COUNT + getRelativeSquare(from, color), type),
    combineWithType((Math.sign(rankGain) + 1) * BOARD_WIDTH + getDistance(from, to), type),
    combineWithType(getCapturedType(move), type),
    combineWithType(Number(attacker !== NO_PIECE) + isUnsafe, getCapturedType(move)),
    combineWithType(combineWithType(isHanging, attacker), type),
    combineWithType(combineWithType(isNewlyAttacked, originAttacker), type),
    combineWithType(combineWithType(isUnsafe, givesCheck ? KING : target), type),
    combineWithType(remainingTarget, getMovedType(previousMove)),
    followsCapture * BOARD_WIDTH + getDistance(to, previousTo),
    getPromotionType(move),
  ];
  return { givesCheck, categories };
}

export function getWeightIndex(category: number, featureIndex: number): number {
  return featureIndex * MAX_CATEGORY_COUNT + category;
}

export function sumWeights(weights: Float32Array, categories: number[]): number {
  return categories.reduce(
    (sum, category, index) => sum + weights[getWeightIndex(category, index)],
    0,
  );
}
