import * as attacks from './attacks';
import * as castling from './castling';
import * as encoding from './encoding';
import type { EncodedMove } from './encoding';
import * as geometry from './geometry';
import type { MoveList } from './MoveList';
import type { Position } from './Position';

const { findCheapestAttacker, isPathClear } = attacks;
const { CASTLING_RULES } = castling;
const { NO_PIECE, PAWN, KNIGHT, QUEEN, KING, TYPE_MASK, COLOR_SHIFT } = encoding;
const { NO_SQUARE, OFF_BOARD_MASK, LAST_RANK, getRelativeRank } = encoding;
const { CASTLING_FLAG, DOUBLE_PUSH_FLAG, EN_PASSANT_FLAG, encodeMove, encodePromotion } = encoding;
const { PAWN_PUSH_STEPS, PIECE_STEPS, EAST, WEST, isSlider } = geometry;

const PAWN_START_RANK = 1;
const PRE_PROMOTION_RANK = LAST_RANK - 1;

function addPromotions(list: MoveList, move: EncodedMove): void {
  for (let type: number = QUEEN; type >= KNIGHT; type -= 1) {
    list.addMove(encodePromotion(move, type));
  }
}

function addPawnCapture(list: MoveList, move: EncodedMove, isPromotion: boolean): void {
  if (isPromotion) {
    addPromotions(list, move);
  } else {
    list.addMove(move);
  }
}

function addTacticalPawnMoves(position: Position, list: MoveList): void {
  const { board, sideToMove, enPassantSquare } = position;
  const { pieces } = board;
  const { squares, count } = board.sides[sideToMove].pawns;
  const pushStep = PAWN_PUSH_STEPS[sideToMove];
  for (let index = 0; index < count; index += 1) {
    const from = squares[index];
    const pushSquare = from + pushStep;
    const isPromotion = ((pushSquare + pushStep) & OFF_BOARD_MASK) !== 0;
    if (isPromotion && pieces[pushSquare] === NO_PIECE) {
      addPromotions(list, encodeMove(from, pushSquare, PAWN, NO_PIECE));
    }
    for (let to = pushSquare + WEST; to <= pushSquare + EAST; to += EAST - WEST) {
      const target = to & OFF_BOARD_MASK ? NO_PIECE : pieces[to];
      if (target !== NO_PIECE && target >> COLOR_SHIFT !== sideToMove) {
        addPawnCapture(list, encodeMove(from, to, PAWN, target & TYPE_MASK), isPromotion);
      } else if (to === enPassantSquare && to !== NO_SQUARE) {
        list.addMove(encodeMove(from, to, PAWN, PAWN) | EN_PASSANT_FLAG);
      }
    }
  }
}

function addQuietPawnMoves({ board, sideToMove }: Position, list: MoveList): void {
  const { pieces } = board;
  const { squares, count } = board.sides[sideToMove].pawns;
  const pushStep = PAWN_PUSH_STEPS[sideToMove];
  for (let index = 0; index < count; index += 1) {
    const from = squares[index];
    const to = from + pushStep;
    const rank = getRelativeRank(from, sideToMove);
    if (rank < PRE_PROMOTION_RANK && pieces[to] === NO_PIECE) {
      list.addMove(encodeMove(from, to, PAWN, NO_PIECE));
      if (rank === PAWN_START_RANK && pieces[to + pushStep] === NO_PIECE) {
        list.addMove(encodeMove(from, to + pushStep, PAWN, NO_PIECE) | DOUBLE_PUSH_FLAG);
      }
    }
  }
}

function addPieceCaptures(pieces: Uint8Array, from: number, list: MoveList): void {
  const piece = pieces[from];
  const type = piece & TYPE_MASK;
  const color = piece >> COLOR_SHIFT;
  const steps = PIECE_STEPS[type];
  const canSlide = isSlider(type);
  for (let index = steps.length - 1; index >= 0; index -= 1) {
    const step = steps[index];
    for (let to = from + step; !(to & OFF_BOARD_MASK); to += step) {
      const target = pieces[to];
      if (target !== NO_PIECE) {
        if (target >> COLOR_SHIFT !== color) {
          list.addMove(encodeMove(from, to, type, target & TYPE_MASK));
        }
        break;
      }
      if (!canSlide) {
        break;
      }
    }
  }
}

function addQuietPieceMoves(pieces: Uint8Array, from: number, list: MoveList): void {
  const type = pieces[from] & TYPE_MASK;
  const steps = PIECE_STEPS[type];
  const canSlide = isSlider(type);
  for (let index = steps.length - 1; index >= 0; index -= 1) {
    const step = steps[index];
    for (let to = from + step; !(to & OFF_BOARD_MASK) && pieces[to] === NO_PIECE; to += step) {
      list.addMove(encodeMove(from, to, type, NO_PIECE));
      if (!canSlide) {
        break;
      }
    }
  }
}

export function addCastlingMoves(position: Position, list: MoveList): void {
  const { board, sideToMove, castlingRights } = position;
  if (castlingRights === 0 || position.isInCheck()) {
    return;
  }
  for (let index = 0; index < CASTLING_RULES.length; index += 1) {
    const rule = CASTLING_RULES[index];
    // The king crosses `rookTo`. Its destination is tested like that of any other king move.
    if (
      rule.color === sideToMove &&
      castlingRights & rule.right &&
      isPathClear(board.pieces, rule.kingFrom, rule.rookFrom) &&
      findCheapestAttacker(board, rule.rookTo, sideToMove ^ 1) === NO_SQUARE
    ) {
      list.addMove(encodeMove(rule.kingFrom, rule.kingTo, KING, NO_PIECE) | CASTLING_FLAG);
    }
  }
}

/** Appends the captures and promotions. They are pseudo-legal: filter them with `isMoveLegal`. */
export function addTacticalMoves(position: Position, list: MoveList): void {
  const { pieces, sides } = position.board;
  const { squares, count } = sides[position.sideToMove].nonPawns;
  addTacticalPawnMoves(position, list);
  for (let index = 0; index < count; index += 1) {
    addPieceCaptures(pieces, squares[index], list);
  }
}

/** Appends every pseudo-legal move that `addTacticalMoves` omits. */
export function addQuietMoves(position: Position, list: MoveList): void {
  const { pieces, sides } = position.board;
  const { squares, count } = sides[position.sideToMove].nonPawns;
  addCastlingMoves(position, list);
  for (let index = 0; index < count; index += 1) {
    addQuietPieceMoves(pieces, squares[index], list);
  }
  addQuietPawnMoves(position, list);
}
