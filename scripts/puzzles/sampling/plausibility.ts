import { findCheapestAttacker } from '../../../src/engine/attacks';
import { CASTLING_RULES } from '../../../src/engine/castling';
import {
  BLACK,
  encodePiece,
  getOrigin,
  getRank,
  KING,
  NO_SQUARE,
  PAWN,
  RANK_STEP,
  ROOK,
  WHITE,
} from '../../../src/engine/encoding';
import { BOARD_SQUARES, EAST, WEST } from '../../../src/engine/geometry';
import type { Position } from '../../../src/engine/Position';
import { PAWN_CP } from '../analysis/materialSearch';
import { listThreats } from '../analysis/threats';

const WHITE_PAWN = encodePiece(WHITE, PAWN);
const BLACK_PAWN = encodePiece(BLACK, PAWN);
const SECOND_RANK = BOARD_SQUARES.filter((square) => getRank(square) === 1);
const SEVENTH_RANK = BOARD_SQUARES.filter((square) => getRank(square) === 6);

/** In pawns, from White's side. */
export function measureMaterialBalance({ board }: Position): number {
  const [whiteValue, blackValue] = board.sides.map(
    (side) => side.pieceMaterialCp / PAWN_CP + side.pawns.count,
  );
  return whiteValue - blackValue;
}

/** Threats from two pieces mean that the opponent passed up a capture on the previous move. */
export function hasStaleThreat(position: Position): boolean {
  return new Set(listThreats(position).map(getOrigin)).size > 1;
}

export function isOpponentInCheck({ board, sideToMove }: Position): boolean {
  const { kingSquare } = board.sides[sideToMove ^ 1];
  return (
    kingSquare !== NO_SQUARE && findCheapestAttacker(board, kingSquare, sideToMove) !== NO_SQUARE
  );
}

/**
 * Tells whether a pawn is about to promote, a move of White could be answered en passant, or
 * castling looks possible. Sampled positions have no castling rights.
 */
export function involvesSpecialMove({ board: { pieces } }: Position): boolean {
  const allowsEnPassant = (square: number): boolean =>
    pieces[square] === WHITE_PAWN &&
    [EAST, WEST].some((step) => pieces[square + 2 * RANK_STEP + step] === BLACK_PAWN);
  return (
    SEVENTH_RANK.some((square) => pieces[square] === WHITE_PAWN) ||
    SECOND_RANK.some((square) => pieces[square] === BLACK_PAWN || allowsEnPassant(square)) ||
    CASTLING_RULES.some(
      ({ color, kingFrom, rookFrom }) =>
        pieces[kingFrom] === encodePiece(color, KING) &&
        pieces[rookFrom] === encodePiece(color, ROOK),
    )
  );
}
