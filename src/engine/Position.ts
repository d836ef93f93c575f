import * as attacks from './attacks';
import { Board } from './Board';
import * as castling from './castling';
import * as encoding from './encoding';
import type { EncodedMove } from './encoding';
import * as zobrist from './zobrist';

const { canAttack, findCheapestAttacker, findXrayAttacker } = attacks;
const { CASTLING_RIGHTS_BY_SQUARE, CASTLING_RULE_BY_KING_DESTINATION } = castling;
const { WHITE, NO_PIECE, PAWN, TYPE_MASK, NO_SQUARE, NO_MOVE, encodePiece } = encoding;
const { CASTLING_FLAG, DOUBLE_PUSH_FLAG, SPECIAL_MOVE_MASK } = encoding;
const { getOrigin, getDestination, getCapturedSquare, getCapturedType, getPromotionType } =
  encoding;
const { BLACK_TO_MOVE_KEY, CASTLING_KEYS, EN_PASSANT_KEYS } = zobrist;

/** The state that cannot be derived when a move is taken back. */
class UndoRecord {
  move: EncodedMove = NO_MOVE;
  castlingRights = 0;
  enPassantSquare: number = NO_SQUARE;
  checkerSquare: number = NO_SQUARE;
  halfmoveClock = 0;
  verificationHash = 0;
}

/** A mutable position. Either king may be absent. Create one with `parseFen`. */
export class Position {
  readonly board = new Board();
  sideToMove: number = WHITE;
  castlingRights = 0;
  /** Set after every double push, whether or not a pawn can capture there. */
  enPassantSquare: number = NO_SQUARE;
  /** A piece that checks the side to move, or NO_SQUARE. */
  checkerSquare: number = NO_SQUARE;
  /** Plies since the last capture or pawn move. */
  halfmoveClock = 0;
  fullmoveNumber = 1;
  private readonly undoRecords: UndoRecord[] = [];
  private undoCount = 0;

  isInCheck(): boolean {
    return this.checkerSquare !== NO_SQUARE;
  }

  /** `move` must be legal. NO_MOVE passes the turn. */
  makeMove(move: EncodedMove): void {
    this.saveUndoRecord(move);
    this.fullmoveNumber += this.sideToMove === WHITE ? 0 : 1;
    this.sideToMove ^= 1;
    if (move === NO_MOVE) {
      this.enPassantSquare = NO_SQUARE;
      this.checkerSquare = NO_SQUARE;
      this.halfmoveClock = 0;
      return;
    }

    const { board } = this;
    const from = getOrigin(move);
    const to = getDestination(move);
    const piece = board.pieces[from];
    const isCapture = getCapturedType(move) !== NO_PIECE;
    if (isCapture) {
      board.removePiece(getCapturedSquare(move));
    }
    board.movePiece(from, to);
    if (move & SPECIAL_MOVE_MASK) {
      this.completeSpecialMove(move, to);
      this.checkerSquare = this.findChecker();
    } else {
      this.checkerSquare = this.findCheckerAfterMove(piece, from, to);
    }

    this.enPassantSquare = move & DOUBLE_PUSH_FLAG ? (from + to) >> 1 : NO_SQUARE;
    this.halfmoveClock = isCapture || (piece & TYPE_MASK) === PAWN ? 0 : this.halfmoveClock + 1;
    if (this.castlingRights !== 0) {
      this.castlingRights &= ~(CASTLING_RIGHTS_BY_SQUARE[from] | CASTLING_RIGHTS_BY_SQUARE[to]);
    }
  }

  /** Takes back the most recent `makeMove`. */
  unmakeMove(): void {
    this.undoCount -= 1;
    const record = this.undoRecords[this.undoCount];
    this.sideToMove ^= 1;
    this.fullmoveNumber -= this.sideToMove === WHITE ? 0 : 1;
    this.castlingRights = record.castlingRights;
    this.enPassantSquare = record.enPassantSquare;
    this.checkerSquare = record.checkerSquare;
    this.halfmoveClock = record.halfmoveClock;
    const { move } = record;
    if (move === NO_MOVE) {
      return;
    }

    const to = getDestination(move);
    if (move & SPECIAL_MOVE_MASK) {
      this.revertSpecialMove(move, to);
    }
    this.board.movePiece(to, getOrigin(move));
    const capturedType = getCapturedType(move);
    if (capturedType !== NO_PIECE) {
      this.board.addPiece(encodePiece(this.sideToMove ^ 1, capturedType), getCapturedSquare(move));
    }
  }

  /** Scans every enemy piece for the value of `checkerSquare`. */
  findChecker(): number {
    const { kingSquare } = this.board.sides[this.sideToMove];
    return kingSquare === NO_SQUARE
      ? NO_SQUARE
      : findCheapestAttacker(this.board, kingSquare, this.sideToMove ^ 1);
  }

  /** Returns the hash of everything but the piece placement. */
  getStateHash(): number {
    const sideKey = this.sideToMove === WHITE ? 0 : BLACK_TO_MOVE_KEY;
    const hash = sideKey ^ CASTLING_KEYS[this.castlingRights];
    return this.enPassantSquare === NO_SQUARE ? hash : hash ^ EN_PASSANT_KEYS[this.enPassantSquare];
  }

  /** Tells whether the moves made so far have passed through this placement and side to move. */
  isRepetition(): boolean {
    const shortestCyclePlies = 4;
    const oldestIndex = this.undoCount - this.halfmoveClock;
    for (
      let index = this.undoCount - shortestCyclePlies;
      index >= oldestIndex && index >= 0;
      index -= 2
    ) {
      if (this.undoRecords[index].verificationHash === this.board.verificationHash) {
        return true;
      }
    }
    return false;
  }

  private saveUndoRecord(move: EncodedMove): void {
    if (this.undoCount === this.undoRecords.length) {
      this.undoRecords.push(new UndoRecord());
    }
    const record = this.undoRecords[this.undoCount];
    this.undoCount += 1;
    record.move = move;
    record.castlingRights = this.castlingRights;
    record.enPassantSquare = this.enPassantSquare;
    record.checkerSquare = this.checkerSquare;
    record.halfmoveClock = this.halfmoveClock;
    record.verificationHash = this.board.verificationHash;
  }

  /** An ordinary move can check only with the moved piece or through the square that it left. */
  private findCheckerAfterMove(piece: number, from: number, to: number): number {
    const { pieces, sides } = this.board;
    const { kingSquare } = sides[this.sideToMove];
    if (kingSquare === NO_SQUARE) {
      return NO_SQUARE;
    }
    return canAttack(pieces, piece, to, kingSquare)
      ? to
      : findXrayAttacker(pieces, kingSquare, from, this.sideToMove ^ 1);
  }

  private completeSpecialMove(move: EncodedMove, to: number): void {
    if (move & CASTLING_FLAG) {
      const { rookFrom, rookTo } = CASTLING_RULE_BY_KING_DESTINATION[to];
      this.board.movePiece(rookFrom, rookTo);
    } else if (getPromotionType(move) !== NO_PIECE) {
      this.board.removePiece(to);
      this.board.addPiece(encodePiece(this.sideToMove ^ 1, getPromotionType(move)), to);
    }
  }

  private revertSpecialMove(move: EncodedMove, to: number): void {
    if (move & CASTLING_FLAG) {
      const { rookFrom, rookTo } = CASTLING_RULE_BY_KING_DESTINATION[to];
      this.board.movePiece(rookTo, rookFrom);
    } else if (getPromotionType(move) !== NO_PIECE) {
      this.board.removePiece(to);
      this.board.addPiece(encodePiece(this.sideToMove, PAWN), to);
    }
  }
}
