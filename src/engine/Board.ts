import * as encoding from './encoding';
import * as pieceContributions from './pieceContributions';
import { SquareList } from './SquareList';

const { NO_PIECE, PAWN, BISHOP, KING, TYPE_MASK, COLOR_SHIFT, EXCHANGE_VALUES_CP } = encoding;
const { NO_SQUARE, SQUARE_CODE_COUNT } = encoding;
const { PIECE_CONTRIBUTIONS } = pieceContributions;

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

  hasBothKings(): boolean {
    return this.sides.every((side) => side.kingSquare !== NO_SQUARE);
  }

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

    const contributions = PIECE_CONTRIBUTIONS[piece];
    const removed = contributions[from];
    const added = contributions[to];
    this.indexHash ^= added.indexKey ^ removed.indexKey;
    this.verificationHash ^= added.verificationKey ^ removed.verificationKey;
    this.pawnKingHash ^= added.pawnKingKey ^ removed.pawnKingKey;
    this.middlegameScore += added.middlegameCp - removed.middlegameCp;
    this.endgameScore += added.endgameCp - removed.endgameCp;
  }

  private updateTotals(side: Side, piece: number, square: number, countChange: 1 | -1): void {
    const type = piece & TYPE_MASK;
    const contribution = PIECE_CONTRIBUTIONS[piece][square];
    this.indexHash ^= contribution.indexKey;
    this.verificationHash ^= contribution.verificationKey;
    this.pawnKingHash ^= contribution.pawnKingKey;
    this.middlegameScore += countChange * contribution.middlegameCp;
    this.endgameScore += countChange * contribution.endgameCp;
    if (type !== PAWN && type !== KING) {
      side.pieceMaterialCp += countChange * EXCHANGE_VALUES_CP[type];
      side.bishopCount += type === BISHOP ? countChange : 0;
    }
  }
}
