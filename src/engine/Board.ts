import * as encoding from './encoding';
import * as pieceSquareTables from './evaluation/pieceSquareTables';
import { SquareList } from './SquareList';
import * as zobrist from './zobrist';

const { NO_PIECE, PAWN, BISHOP, KING, TYPE_MASK, COLOR_SHIFT, EXCHANGE_VALUES_CP } = encoding;
const { NO_SQUARE, SQUARE_CODE_COUNT } = encoding;
const { MIDDLEGAME_SCORES, ENDGAME_SCORES } = pieceSquareTables;
const { PIECE_INDEX_KEYS, PIECE_VERIFICATION_KEYS } = zobrist;

/** The pieces of one color. */
export class Side {
  readonly pawns = new SquareList();
  /** Includes the king. */
  readonly nonPawns = new SquareList();
  /** NO_SQUARE on a teaching board without this king. */
  kingSquare: number = NO_SQUARE;
  /** The exchange value of the knights, bishops, rooks and queens. */
  pieceMaterialCp = 0;
  bishopCount = 0;
}

/** The piece placement, with the hashes and scores that are updated piece by piece. */
export class Board {
  /** Indexed by square. */
  readonly pieces = new Uint8Array(SQUARE_CODE_COUNT);
  /** Indexed by color. */
  readonly sides = [new Side(), new Side()];
  indexHash = 0;
  verificationHash = 0;
  pawnKingHash = 0;
  /** Sums of the piece-square tables, from White's side. */
  middlegameScore = 0;
  endgameScore = 0;

  /** On a board that holds only pawns, the first promotion wins. */
  isPawnRace(): boolean {
    return this.sides.every((side) => side.nonPawns.count === 0);
  }

  addPiece(piece: number, square: number): void {
    const side = this.sides[piece >> COLOR_SHIFT];
    const type = piece & TYPE_MASK;
    this.pieces[square] = piece;
    (type === PAWN ? side.pawns : side.nonPawns).addSquare(square);
    if (type === KING) {
      side.kingSquare = square;
    }
    this.updateTotals(side, piece, square, 1);
  }

  /** `square` must not hold a king. */
  removePiece(square: number): void {
    const piece = this.pieces[square];
    const side = this.sides[piece >> COLOR_SHIFT];
    this.pieces[square] = NO_PIECE;
    ((piece & TYPE_MASK) === PAWN ? side.pawns : side.nonPawns).removeSquare(square);
    this.updateTotals(side, piece, square, -1);
  }

  /** `to` must be empty. */
  movePiece(from: number, to: number): void {
    const { pieces } = this;
    const piece = pieces[from];
    const side = this.sides[piece >> COLOR_SHIFT];
    const type = piece & TYPE_MASK;
    pieces[from] = NO_PIECE;
    pieces[to] = piece;
    (type === PAWN ? side.pawns : side.nonPawns).replaceSquare(from, to);
    if (type === KING) {
      side.kingSquare = to;
    }

    const fromIndex = piece * SQUARE_CODE_COUNT + from;
    const toIndex = piece * SQUARE_CODE_COUNT + to;
    const indexKey = PIECE_INDEX_KEYS[fromIndex] ^ PIECE_INDEX_KEYS[toIndex];
    this.indexHash ^= indexKey;
    this.verificationHash ^= PIECE_VERIFICATION_KEYS[fromIndex] ^ PIECE_VERIFICATION_KEYS[toIndex];
    this.middlegameScore += MIDDLEGAME_SCORES[toIndex] - MIDDLEGAME_SCORES[fromIndex];
    this.endgameScore += ENDGAME_SCORES[toIndex] - ENDGAME_SCORES[fromIndex];
    if (type === PAWN || type === KING) {
      this.pawnKingHash ^= indexKey;
    }
  }

  private updateTotals(side: Side, piece: number, square: number, countChange: 1 | -1): void {
    const type = piece & TYPE_MASK;
    const index = piece * SQUARE_CODE_COUNT + square;
    const indexKey = PIECE_INDEX_KEYS[index];
    this.indexHash ^= indexKey;
    this.verificationHash ^= PIECE_VERIFICATION_KEYS[index];
    this.middlegameScore += countChange * MIDDLEGAME_SCORES[index];
    this.endgameScore += countChange * ENDGAME_SCORES[index];
    if (type === PAWN || type === KING) {
      this.pawnKingHash ^= indexKey;
    } else {
      side.pieceMaterialCp += countChange * EXCHANGE_VALUES_CP[type];
      side.bishopCount += type === BISHOP ? countChange : 0;
    }
  }
}
