import {
  BISHOP,
  getFile,
  getRelativeRank,
  KING,
  KNIGHT,
  LAST_RANK,
  BOARD_WIDTH,
  PAWN,
  QUEEN,
  ROOK,
  WHITE,
} from '../encoding';
import { getCenterDistance } from '../geometry';

/** Centipawns from White's side. The evaluation blends them by the material that is left. */
export interface PhaseScores {
  middlegameCp: number;
  endgameCp: number;
}

/** All values are centipawns. */
interface PieceWeights {
  middlegameValue: number;
  endgameValue: number;
  /** Subtracted in the endgame for each step away from the center. */
  endgameCenterWeight: number;
  /** Rows run from the promotion rank to the back rank; columns from the edge to the center. */
  middlegameBonuses: number[][];
}

const WEIGHTS_BY_TYPE: Record<number, PieceWeights> = {
  [PAWN]: {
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
  [KNIGHT]: {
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
  [BISHOP]: {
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
  [ROOK]: {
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
  [QUEEN]: {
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
  [KING]: {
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
};

/** Indexed by relative rank. */
const ENDGAME_PAWN_ADVANCE_BONUSES = [0, 0, 0, 4, 10, 20, 35, 0];

/** Returns the value of a piece plus the bonus for its square. */
export function getPieceSquareScore(color: number, type: number, square: number): PhaseScores {
  const weights = WEIGHTS_BY_TYPE[type];
  const rank = getRelativeRank(square, color);
  const column = Math.min(getFile(square), BOARD_WIDTH - 1 - getFile(square));
  const middlegameBonus = weights.middlegameBonuses[LAST_RANK - rank][column];
  const advanceBonus = type === PAWN ? ENDGAME_PAWN_ADVANCE_BONUSES[rank] : 0;
  const endgameBonus = advanceBonus - weights.endgameCenterWeight * getCenterDistance(square);
  const sign = color === WHITE ? 1 : -1;
  return {
    middlegameCp: (sign * (weights.middlegameValue + middlegameBonus)) | 0,
    endgameCp: (sign * (weights.endgameValue + endgameBonus)) | 0,
  };
}
