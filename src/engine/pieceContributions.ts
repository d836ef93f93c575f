import { BLACK, encodePiece, KING, PAWN, PIECE_CODE_COUNT, WHITE } from './encoding';
import { getPieceSquareScore, type PhaseScores } from './evaluation/pieceSquareTables';
import { BOARD_SQUARES } from './geometry';
import { createZobristKey } from './zobrist';

/** What one piece on one square adds to the hashes and scores of a `Board`. */
interface PieceContribution extends PhaseScores {
  indexKey: number;
  verificationKey: number;
  pawnKingKey: number;
}

function createContribution(color: number, type: number, square: number): PieceContribution {
  const { middlegameCp, endgameCp } = getPieceSquareScore(color, type, square);
  const indexKey = createZobristKey();
  return {
    indexKey,
    verificationKey: createZobristKey(),
    pawnKingKey: type === PAWN || type === KING ? indexKey : 0,
    middlegameCp,
    endgameCp,
  };
}

/** Indexed by piece and then by square. */
export const PIECE_CONTRIBUTIONS = Array.from(
  { length: PIECE_CODE_COUNT },
  (): PieceContribution[] => [],
);
for (const color of [WHITE, BLACK]) {
  for (let type = PAWN; type <= KING; type += 1) {
    for (const square of BOARD_SQUARES) {
      PIECE_CONTRIBUTIONS[encodePiece(color, type)][square] = createContribution(
        color,
        type,
        square,
      );
    }
  }
}
