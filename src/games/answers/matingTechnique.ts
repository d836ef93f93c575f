import {
  BLACK,
  BOARD_WIDTH,
  getFile,
  getRank,
  WHITE,
  type EncodedMove,
} from '../../engine/encoding';
import { getCenterDistance } from '../../engine/geometry';
import { generateLegalMoves } from '../../engine/legalMoves';
import { inspectAfterMoves } from '../../engine/moveSequences';
import type { Position } from '../../engine/Position';
import { formatFen } from '../../engine/positionFen';
import {
  findLowestCostMove,
  findMatingMove,
  forcesMateInTwo,
  isCheckingMove,
} from '../../engine/tactics';
import { chooseKingReply, keepsForcedWin, listMajorPieceSquares } from './bareKing';

const CENTER_DISTANCE_WEIGHT = 0.5;

type Coordinate = (square: number) => number;
type PositionCost = (position: Position) => number;

/** The nearest guarded files, or ranks, on each side of the bare king; -1 and 8 are the edges. */
interface Bounds {
  lower: number;
  upper: number;
}

function findBounds(position: Position, getLine: Coordinate, getOffset: Coordinate): Bounds {
  const whiteKing = position.board.sides[WHITE].kingSquare;
  const blackKing = position.board.sides[BLACK].kingSquare;
  const isBlockedByKing = (square: number): boolean =>
    getLine(whiteKing) === getLine(square) &&
    (getOffset(square) - getOffset(whiteKing)) * (getOffset(blackKing) - getOffset(whiteKing)) <= 0;
  const lines = listMajorPieceSquares(position)
    .filter((square) => !isBlockedByKing(square))
    .map(getLine);
  return {
    lower: Math.max(-1, ...lines.filter((line) => line < getLine(blackKing))),
    upper: Math.min(BOARD_WIDTH, ...lines.filter((line) => line > getLine(blackKing))),
  };
}

function calculateRegionArea(position: Position): number {
  const files = findBounds(position, getFile, getRank);
  const ranks = findBounds(position, getRank, getFile);
  return (files.upper - files.lower - 1) * (ranks.upper - ranks.lower - 1);
}

/** Returns the fewest files or ranks between a guarded line and the edge behind the bare king. */
function countLinesToEdge(position: Position): number {
  const files = findBounds(position, getFile, getRank);
  const ranks = findBounds(position, getRank, getFile);
  return Math.min(files.upper, ranks.upper, BOARD_WIDTH - 1 - Math.max(files.lower, ranks.lower));
}

function measureBareKingDistance({ board }: Position, square: number): number {
  const { kingSquare } = board.sides[BLACK];
  return Math.hypot(getFile(square) - getFile(kingSquare), getRank(square) - getRank(kingSquare));
}

export function measureKingSeparation(position: Position): number {
  return measureBareKingDistance(position, position.board.sides[WHITE].kingSquare);
}

/** Favors an approach from the center, which drives the bare king toward the edge. */
function measureKingApproach(position: Position): number {
  const centerDistance = getCenterDistance(position.board.sides[WHITE].kingSquare);
  return measureKingSeparation(position) + CENTER_DISTANCE_WEIGHT * centerDistance;
}

function measureRookProximity(position: Position): number {
  return listMajorPieceSquares(position).reduce(
    (total, square) => total + 1 / measureBareKingDistance(position, square),
    0,
  );
}

function listWinningMoves(position: Position): EncodedMove[] {
  return generateLegalMoves(position).filter((move) => keepsForcedWin(position, move));
}

/** Returns `getCost` after `move` and the king's reply, or 0 when `move` mates. */
function evaluateTurn(position: Position, move: EncodedMove, getCost: PositionCost): number {
  return inspectAfterMoves(position, [move], () => {
    const reply = chooseKingReply(position);
    return reply === null ? 0 : inspectAfterMoves(position, [reply], () => getCost(position));
  });
}

function listLowestCostMoves(
  position: Position,
  moves: readonly EncodedMove[],
  getCost: PositionCost,
): EncodedMove[] {
  const costs = moves.map((move) => evaluateTurn(position, move, getCost));
  const lowestCost = Math.min(...costs);
  return moves.filter((_, index) => costs[index] === lowestCost);
}

function countLinesToEdgeAfterCheck(position: Position): number {
  const lineCounts = generateLegalMoves(position)
    .filter((move) => isCheckingMove(position, move) && keepsForcedWin(position, move))
    .map((move) => evaluateTurn(position, move, countLinesToEdge));
  return Math.min(countLinesToEdge(position), ...lineCounts);
}

/** Shrinks the king's region without a check; when it cannot shrink, brings the king. */
function chooseQueenMove(position: Position, moves: readonly EncodedMove[]): EncodedMove | null {
  const quietMoves = moves.filter((move) => !isCheckingMove(position, move));
  return findLowestCostMove(
    listLowestCostMoves(position, quietMoves, calculateRegionArea),
    (move) => inspectAfterMoves(position, [move], () => measureKingApproach(position)),
  );
}

/** Pushes the king back, or else prepares the check that will, from as far away as possible. */
function chooseRookMove(position: Position, moves: readonly EncodedMove[]): EncodedMove | null {
  const confiningMoves = listLowestCostMoves(position, moves, countLinesToEdge);
  const preparingMoves = listLowestCostMoves(position, confiningMoves, countLinesToEdgeAfterCheck);
  return findLowestCostMove(preparingMoves, (move) =>
    inspectAfterMoves(position, [move], () => measureRookProximity(position)),
  );
}

/**
 * Returns White's next move against the bare king by the method that the lessons teach, which is
 * easier to follow than the shortest mate. White must have one queen or two rooks.
 */
export function chooseTechniqueMove(position: Position): EncodedMove {
  const moves = listWinningMoves(position);
  const chooseMove =
    listMajorPieceSquares(position).length === 1 ? chooseQueenMove : chooseRookMove;
  const matesInTwo = moves.filter((candidate) => forcesMateInTwo(position, candidate));
  const move =
    findMatingMove(position) ??
    findLowestCostMove(matesInTwo, (mate) => evaluateTurn(position, mate, calculateRegionArea)) ??
    chooseMove(position, moves);
  if (move === null) {
    throw new RangeError(`position must have a winning move, received ${formatFen(position)}`);
  }
  return move;
}
