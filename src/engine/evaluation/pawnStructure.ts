import type { Board } from '../Board';
import * as encoding from '../encoding';
import * as geometry from '../geometry';
import type { PhaseScores } from './pieceSquareTables';

const { WHITE, BLACK, NO_SQUARE, BOARD_WIDTH, LAST_RANK, getFile, getRelativeRank } = encoding;
const { PAWN_PUSH_STEPS, getKingDistance } = geometry;

const ISOLATED_PAWN_PENALTY_CP = 10;
const DOUBLED_PAWN_PENALTY_CP = 14;
const UNSTOPPABLE_PAWN_BONUS_CP = 450;

/** These are indexed by the pawn's relative rank. */
const PASSED_PAWN_MIDDLEGAME_BONUSES_CP = [0, 0, 4, 10, 24, 50, 90, 0];
const PASSED_PAWN_ENDGAME_BONUSES_CP = [0, 6, 10, 22, 44, 85, 140, 0];
const PASSED_PAWN_KING_DISTANCE_WEIGHTS_CP = [0, 0, 0, 4, 9, 14, 18, 0];

/** Indexed by the relative rank of the rearmost pawn on a file beside the king; 7 means none. */
const KING_SHELTER_PENALTIES_CP = [0, 0, 6, 14, 18, 20, 20, 26];

export interface PawnStructureScores extends PhaseScores {
  /** Applies only when both sides have nothing but pawns and kings. */
  promotionRaceCp: number;
}

interface SideScores extends PhaseScores {
  /** The moves to promotion of the fastest pawn that no pawn or king can stop, or Infinity. */
  promotionDistance: number;
}

/**
 * Scratch space: per color, the relative rank of the rearmost pawn on each file, or LAST_RANK.
 * The index is `file + 1`, so that the edge files have an empty neighbor.
 */
const rearmostRanks = [new Uint8Array(BOARD_WIDTH + 2), new Uint8Array(BOARD_WIDTH + 2)];

function recordRearmostRanks(board: Board, color: number): void {
  const { squares, count } = board.sides[color].pawns;
  const ranks = rearmostRanks[color].fill(LAST_RANK);
  for (let index = 0; index < count; index += 1) {
    const square = squares[index];
    const fileIndex = getFile(square) + 1;
    const rank = getRelativeRank(square, color);
    if (rank < ranks[fileIndex]) {
      ranks[fileIndex] = rank;
    }
  }
}

/** Returns how much nearer the pawn's own king is than the enemy's to the square in front of it. */
function getKingDistanceLead({ sides }: Board, pawnSquare: number, color: number): number {
  const ownKing = sides[color].kingSquare;
  const enemyKing = sides[color ^ 1].kingSquare;
  if (ownKing === NO_SQUARE || enemyKing === NO_SQUARE) {
    return 0;
  }
  const stopSquare = pawnSquare + PAWN_PUSH_STEPS[color];
  return getKingDistance(enemyKing, stopSquare) - getKingDistance(ownKing, stopSquare);
}

/** The rule of the square, on the cautious assumption that the enemy king moves first. */
function outrunsEnemyKing({ sides }: Board, pawnSquare: number, color: number): boolean {
  const { kingSquare } = sides[color ^ 1];
  const moveCount = LAST_RANK - getRelativeRank(pawnSquare, color);
  const promotionSquare = pawnSquare + moveCount * PAWN_PUSH_STEPS[color];
  return kingSquare === NO_SQUARE || getKingDistance(kingSquare, promotionSquare) > moveCount + 1;
}

function getKingShelterPenalty(board: Board, color: number): number {
  const { kingSquare } = board.sides[color];
  if (kingSquare === NO_SQUARE) {
    return 0;
  }
  const ranks = rearmostRanks[color];
  const middleIndex = Math.min(Math.max(getFile(kingSquare), 1), BOARD_WIDTH - 2) + 1;
  return (
    KING_SHELTER_PENALTIES_CP[ranks[middleIndex - 1]] +
    KING_SHELTER_PENALTIES_CP[ranks[middleIndex]] +
    KING_SHELTER_PENALTIES_CP[ranks[middleIndex + 1]]
  );
}

function evaluateSide(board: Board, color: number): SideScores {
  const { squares, count } = board.sides[color].pawns;
  const ownRanks = rearmostRanks[color];
  const enemyRanks = rearmostRanks[color ^ 1];
  let weaknessPenalty = 0;
  let middlegameCp = 0;
  let endgameCp = 0;
  let promotionDistance = Infinity;
  for (let index = 0; index < count; index += 1) {
    const square = squares[index];
    const fileIndex = getFile(square) + 1;
    const rank = getRelativeRank(square, color);
    if (ownRanks[fileIndex - 1] === LAST_RANK && ownRanks[fileIndex + 1] === LAST_RANK) {
      weaknessPenalty += ISOLATED_PAWN_PENALTY_CP;
    }
    if (ownRanks[fileIndex] < rank) {
      weaknessPenalty += DOUBLED_PAWN_PENALTY_CP;
    }
    const rankForEnemy = LAST_RANK - rank;
    const isPassed =
      enemyRanks[fileIndex] >= rankForEnemy &&
      enemyRanks[fileIndex - 1] >= rankForEnemy &&
      enemyRanks[fileIndex + 1] >= rankForEnemy;
    if (isPassed) {
      middlegameCp += PASSED_PAWN_MIDDLEGAME_BONUSES_CP[rank];
      endgameCp +=
        PASSED_PAWN_ENDGAME_BONUSES_CP[rank] +
        PASSED_PAWN_KING_DISTANCE_WEIGHTS_CP[rank] * getKingDistanceLead(board, square, color);
      if (outrunsEnemyKing(board, square, color)) {
        promotionDistance = Math.min(promotionDistance, LAST_RANK - rank);
      }
    }
  }
  return {
    middlegameCp: middlegameCp - weaknessPenalty - getKingShelterPenalty(board, color),
    endgameCp: endgameCp - weaknessPenalty,
    promotionDistance,
  };
}

/** A lead of two moves wins the race whichever side is to move. */
function getPromotionRaceBonus(own: SideScores, enemy: SideScores): number {
  return own.promotionDistance + 1 < enemy.promotionDistance ? UNSTOPPABLE_PAWN_BONUS_CP : 0;
}

/** Scores isolated, doubled and passed pawns, and the pawns that shelter each king. */
export function evaluatePawnStructure(board: Board): PawnStructureScores {
  recordRearmostRanks(board, WHITE);
  recordRearmostRanks(board, BLACK);
  const white = evaluateSide(board, WHITE);
  const black = evaluateSide(board, BLACK);
  return {
    middlegameCp: white.middlegameCp - black.middlegameCp,
    endgameCp: white.endgameCp - black.endgameCp,
    promotionRaceCp: getPromotionRaceBonus(white, black) - getPromotionRaceBonus(black, white),
  };
}
