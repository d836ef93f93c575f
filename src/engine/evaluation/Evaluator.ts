import type { Board } from '../Board';
import * as encoding from '../encoding';
import type { EvaluationOptions } from '../Engine';
import type { Position } from '../Position';
import * as endgame from './endgame';
import { evaluatePawnStructure, type PawnStructureScores } from './pawnStructure';

const { WHITE, BLACK } = encoding;
const { getMopUpBonus, getWinningScale } = endgame;

/** Both sides' `pieceMaterialCp` at which the middlegame scores have their full weight. */
const MIDDLEGAME_MATERIAL_CP = 6200;
/** At or below this, only the endgame scores count. */
const ENDGAME_MATERIAL_CP = 1000;
/** The endgame rules apply once a side has at most this `pieceMaterialCp`. */
const SPARSE_SIDE_MATERIAL_CP = 800;
const BISHOP_PAIR_BONUS_CP = 30;
const TEMPO_BONUS_CP = 10;
/** An odd multiplier that spreads every bit of a hash into the high bits. */
const HASH_MULTIPLIER = 0x9e3779b1;
const INT32_MAGNITUDE = 2 ** 31;

/** The static evaluation of one search's position. */
export class Evaluator {
  private readonly position: Position;
  private readonly noiseCp: number;
  private readonly noiseSeed: number;
  private readonly usesEndgameRules: boolean;
  private readonly pawnStructureCache = new Map<number, PawnStructureScores>();

  constructor(position: Position, options: EvaluationOptions) {
    const { noiseCp = 0, noiseSeed = 0, usesEndgameRules = true } = options;
    this.position = position;
    this.noiseCp = noiseCp;
    this.noiseSeed = noiseSeed;
    this.usesEndgameRules = usesEndgameRules && position.board.hasBothKings();
  }

  /** Returns whole centipawns for the side to move. */
  evaluatePosition(): number {
    const { board, sideToMove } = this.position;
    const whiteScore =
      this.evaluateForWhite(board) + (this.noiseCp === 0 ? 0 : this.getNoise(board));
    return ((sideToMove === WHITE ? whiteScore : -whiteScore) | 0) + TEMPO_BONUS_CP;
  }

  /** Blends the middlegame and endgame scores by the material that is left. */
  private evaluateForWhite(board: Board): number {
    const white = board.sides[WHITE];
    const black = board.sides[BLACK];
    const pawnStructure = this.getPawnStructure(board);
    const middlegameScore = board.middlegameScore + pawnStructure.middlegameCp;
    const endgameScore = board.endgameScore + pawnStructure.endgameCp;
    const materialCp = white.pieceMaterialCp + black.pieceMaterialCp;
    const score =
      endgameScore +
      getMiddlegameWeight(materialCp) * (middlegameScore - endgameScore) +
      (materialCp === 0 ? pawnStructure.promotionRaceCp : 0) +
      (white.bishopCount > 1 ? BISHOP_PAIR_BONUS_CP : 0) -
      (black.bishopCount > 1 ? BISHOP_PAIR_BONUS_CP : 0);

    const isSparse =
      white.pieceMaterialCp <= SPARSE_SIDE_MATERIAL_CP ||
      black.pieceMaterialCp <= SPARSE_SIDE_MATERIAL_CP;
    if (!isSparse || !this.usesEndgameRules) {
      return score;
    }
    return score > 0
      ? score * getWinningScale(white, black) + getMopUpBonus(white, black)
      : score * getWinningScale(black, white) - getMopUpBonus(black, white);
  }

  private getPawnStructure(board: Board): PawnStructureScores {
    let score = this.pawnStructureCache.get(board.pawnKingHash);
    if (score === undefined) {
      score = evaluatePawnStructure(board);
      this.pawnStructureCache.set(board.pawnKingHash, score);
    }
    return score;
  }

  /** Derives the noise from the hash, so that a position keeps one score throughout a search. */
  private getNoise(board: Board): number {
    const mixedHash = Math.imul(board.verificationHash ^ this.noiseSeed, HASH_MULTIPLIER);
    return (this.noiseCp * mixedHash) / INT32_MAGNITUDE;
  }
}

function getMiddlegameWeight(materialCp: number): number {
  if (materialCp <= ENDGAME_MATERIAL_CP) {
    return 0;
  }
  const weight =
    (materialCp - ENDGAME_MATERIAL_CP) / (MIDDLEGAME_MATERIAL_CP - ENDGAME_MATERIAL_CP);
  return weight < 1 ? weight : 1;
}
