/**
 * Colors, pieces, squares and moves are integers, so that a search allocates nothing per node.
 *
 * Files on the search path import a module as a namespace and destructure it once. Metro and tsx
 * compile a named import to a getter call at every use, which would dominate the inner loops.
 */

export const WHITE = 0;
export const BLACK = 1;

/** An empty square, or the absence of a captured or promoted piece. */
export const NO_PIECE = 0;
export const PAWN = 1;
export const KNIGHT = 2;
export const BISHOP = 3;
export const ROOK = 4;
export const QUEEN = 5;
export const KING = 6;

/** A piece holds its type in bits 0-2 and its color in bit 3. */
export const TYPE_MASK = 0b111;
export const COLOR_SHIFT = 3;
export const PIECE_CODE_COUNT = 16;

/** Indexed by piece type. The king's value keeps it from capturing a defended piece. */
export const EXCHANGE_VALUES_CP = Int16Array.of(0, 100, 300, 300, 500, 900, 20_000);

export function encodePiece(color: number, type: number): number {
  return (color << COLOR_SHIFT) | type;
}

/**
 * Squares use the 0x88 layout: `rank * 16 + file`, with a1 at 0. A step in any direction has left
 * the board exactly when `square & OFF_BOARD_MASK` is not 0.
 */
export const OFF_BOARD_MASK = 0x88;
export const RANK_STEP = 16;
export const SQUARE_CODE_COUNT = 128;
export const NO_SQUARE = -1;
export const BOARD_WIDTH = 8;
export const LAST_RANK = 7;

export function encodeSquare(file: number, rank: number): number {
  return rank * RANK_STEP + file;
}

export function getFile(square: number): number {
  return square & 0b111;
}

export function getRank(square: number): number {
  return square >> 4;
}

/** Returns 0 for the back rank of `color` and 7 for its promotion rank. */
export function getRelativeRank(square: number, color: number): number {
  return color === WHITE ? square >> 4 : LAST_RANK - (square >> 4);
}

/** From the lowest bit: origin, destination, moved type, captured type, promotion type, flags. */
export type EncodedMove = number;

export const NO_MOVE = 0;
const SQUARE_MASK = 0x7f;
const DESTINATION_SHIFT = 7;
const MOVED_SHIFT = 14;
const CAPTURED_SHIFT = 17;
const PROMOTION_SHIFT = 20;

export const DOUBLE_PUSH_FLAG = 1 << 23;
export const EN_PASSANT_FLAG = 1 << 24;
export const CASTLING_FLAG = 1 << 25;

/** Selects the origin and destination of a move. */
export const MOVE_SQUARES_MASK = (1 << MOVED_SHIFT) - 1;
/** Matches captures and promotions. Every other move is quiet. */
export const TACTICAL_MOVE_MASK = (TYPE_MASK << CAPTURED_SHIFT) | (TYPE_MASK << PROMOTION_SHIFT);
/** Matches the moves that do more than carry one piece from its origin to its destination. */
export const SPECIAL_MOVE_MASK = EN_PASSANT_FLAG | CASTLING_FLAG | (TYPE_MASK << PROMOTION_SHIFT);

export function encodeMove(
  from: number,
  to: number,
  movedType: number,
  capturedType: number,
): EncodedMove {
  return (
    from | (to << DESTINATION_SHIFT) | (movedType << MOVED_SHIFT) | (capturedType << CAPTURED_SHIFT)
  );
}

export function encodeCapture(move: EncodedMove, capturedType: number): EncodedMove {
  return move | (capturedType << CAPTURED_SHIFT);
}

export function encodePromotion(move: EncodedMove, promotionType: number): EncodedMove {
  return move | (promotionType << PROMOTION_SHIFT);
}

export function getOrigin(move: EncodedMove): number {
  return move & SQUARE_MASK;
}

export function getDestination(move: EncodedMove): number {
  return (move >> DESTINATION_SHIFT) & SQUARE_MASK;
}

export function getMovedType(move: EncodedMove): number {
  return (move >> MOVED_SHIFT) & TYPE_MASK;
}

export function getCapturedType(move: EncodedMove): number {
  return (move >> CAPTURED_SHIFT) & TYPE_MASK;
}

export function getPromotionType(move: EncodedMove): number {
  return (move >> PROMOTION_SHIFT) & TYPE_MASK;
}

/** Differs from the destination only for en passant. */
export function getCapturedSquare(move: EncodedMove): number {
  const to = getDestination(move);
  return move & EN_PASSANT_FLAG ? encodeSquare(getFile(to), getRank(getOrigin(move))) : to;
}
