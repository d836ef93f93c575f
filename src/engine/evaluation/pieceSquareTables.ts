import {
  BISHOP,
  BLACK,
  BOARD_WIDTH,
  encodePiece,
  getFile,
  getRelativeRank,
  KING,
  KNIGHT,
  PAWN,
  PIECE_CODE_COUNT,
  QUEEN,
  ROOK,
  SQUARE_CODE_COUNT,
  WHITE,
} from '../encoding';
import { BOARD_SQUARES, getCenterDistance } from '../geometry';

/** All values are centipawns. */
interface PieceWeights {
  type: number;
  middlegameValue: number;
  endgameValue: number;
  /** Subtracted in the endgame for each step away from the center. */
  endgameCenterWeight: number;
  /** Rows run from the promotion rank to the back rank; columns from the edge to the center. */
  middlegameBonuses: number[][];
}

const PIECE_WEIGHTS: PieceWeights[] = [
  {
    type: PAWN,
    middlegameValue: 85,
    endgameValue: 110,
    endgameCenterWeight: 0,
    middlegameBonuses: [
      [0, 0, 0, 0],
      [20, 25, 30, 35],
      [6, 10, 20, 28],
      [0, 2, 8, 22],
      [-4, -4, 8, 20],
      [-2, 0, 0, 6],
      [-4, 0, 2, -8],
      [0, 0, 0, 0],
    ],
  },
  {
    type: KNIGHT,
    middlegameValue: 325,
    endgameValue: 340,
    endgameCenterWeight: 9,
    middlegameBonuses: [
      [-80, -35, -25, -20],
      [-30, -12, 12, 12],
      [-14, 12, 26, 32],
      [-12, 8, 22, 28],
      [-18, 2, 16, 20],
      [-26, -2, 12, 12],
      [-32, -20, -4, 2],
      [-55, -20, -22, -18],
    ],
  },
  {
    type: BISHOP,
    middlegameValue: 330,
    endgameValue: 340,
    endgameCenterWeight: 5,
    middlegameBonuses: [
      [-22, -14, -12, -12],
      [-14, 0, 0, 0],
      [0, 8, 12, 12],
      [-4, 8, 10, 16],
      [-2, 4, 14, 16],
      [0, 10, 10, 10],
      [-2, 12, 6, 4],
      [-16, -10, -16, -12],
    ],
  },
  {
    type: ROOK,
    middlegameValue: 470,
    endgameValue: 560,
    endgameCenterWeight: 1,
    middlegameBonuses: [
      [10, 10, 12, 14],
      [20, 22, 26, 28],
      [4, 8, 10, 14],
      [-2, 0, 4, 8],
      [-8, -4, 0, 4],
      [-10, -4, 0, 4],
      [-14, -6, 0, 4],
      [-6, -4, 4, 10],
    ],
  },
  {
    type: QUEEN,
    middlegameValue: 960,
    endgameValue: 1040,
    endgameCenterWeight: 6,
    middlegameBonuses: [
      [-10, -2, 2, 4],
      [-4, -4, 6, 6],
      [0, 4, 8, 8],
      [-4, 0, 4, 6],
      [-4, 0, 2, 4],
      [-8, 2, 4, 2],
      [-14, -4, 4, 4],
      [-22, -16, -8, 2],
    ],
  },
  {
    type: KING,
    middlegameValue: 0,
    endgameValue: 30,
    endgameCenterWeight: 10,
    middlegameBonuses: [
      [-90, -90, -100, -100],
      [-90, -90, -100, -100],
      [-80, -85, -95, -100],
      [-65, -70, -85, -95],
      [-50, -55, -70, -80],
      [-25, -30, -45, -55],
      [8, 8, -18, -30],
      [18, 32, 0, -6],
    ],
  },
];

/** Indexed by relative rank. */
const ENDGAME_PAWN_ADVANCE_BONUSES = [0, 0, 0, 4, 10, 20, 35, 0];

function getMiddlegameScore(weights: PieceWeights, square: number, color: number): number {
  const row = BOARD_WIDTH - 1 - getRelativeRank(square, color);
  const column = Math.min(getFile(square), BOARD_WIDTH - 1 - getFile(square));
  return weights.middlegameValue + weights.middlegameBonuses[row][column];
}

function getEndgameScore(weights: PieceWeights, square: number, color: number): number {
  const advanceBonus =
    weights.type === PAWN ? ENDGAME_PAWN_ADVANCE_BONUSES[getRelativeRank(square, color)] : 0;
  return (
    weights.endgameValue + advanceBonus - weights.endgameCenterWeight * getCenterDistance(square)
  );
}

function buildTable(getScore: typeof getMiddlegameScore): Int16Array {
  const table = new Int16Array(PIECE_CODE_COUNT * SQUARE_CODE_COUNT);
  for (const weights of PIECE_WEIGHTS) {
    const whiteOffset = encodePiece(WHITE, weights.type) * SQUARE_CODE_COUNT;
    const blackOffset = encodePiece(BLACK, weights.type) * SQUARE_CODE_COUNT;
    for (const square of BOARD_SQUARES) {
      table[whiteOffset + square] = getScore(weights, square, WHITE);
      table[blackOffset + square] = -getScore(weights, square, BLACK);
    }
  }
  return table;
}

/** Material plus placement, from White's side, indexed by `piece * SQUARE_CODE_COUNT + square`. */
export const MIDDLEGAME_SCORES = buildTable(getMiddlegameScore);
export const ENDGAME_SCORES = buildTable(getEndgameScore);
