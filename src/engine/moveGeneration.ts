import * as attacks from './attacks';
import * as castling from './castling';
import * as encoding from './encoding';
import type { EncodedMove } from './encoding';
import * as geometry from './geometry';
import type { MoveList } from './MoveList';
import type { Position } from './Position';
import * as rays from './rays';

const { findCheapestAttacker, isPathClear } = attacks;
const { CASTLING_RULES } = castling;
const { WHITE, BLACK, NO_PIECE, PAWN, KNIGHT, BISHOP, ROOK, QUEEN, KING, TYPE_MASK } = encoding;
const { NO_SQUARE, OFF_BOARD_MASK, LAST_RANK, encodePiece, getRelativeRank } = encoding;
const { CASTLING_FLAG, DOUBLE_PUSH_FLAG, EN_PASSANT_FLAG } = encoding;
const { encodeMove, encodeCapture, encodePromotion } = encoding;
const { PAWN_PUSH_STEPS, EAST, WEST } = geometry;
const { FIRST_RAY_LINKS } = rays;

const PAWN_START_RANK = 1;
const PRE_PROMOTION_RANK = LAST_RANK - 1;

/** Indexed by the capturing color. Bit `piece` is set for every enemy piece except the king. */
const CAPTURABLE_PIECE_MASKS = [BLACK, WHITE].map((enemyColor) =>
  [PAWN, KNIGHT, BISHOP, ROOK, QUEEN].reduce(
    (mask, type) => mask | (1 << encodePiece(enemyColor, type)),
    0,
  ),
);

function addPromotions(list: MoveList, move: EncodedMove): void {
  for (let type: number = QUEEN; type >= KNIGHT; type -= 1) {
    list.addMove(encodePromotion(move, type));
  }
}

function addPawnCapture(position: Position, from: number, to: number, list: MoveList): void {
  const move = encodeMove(from, to, PAWN, position.board.pieces[to] & TYPE_MASK);
  if (getRelativeRank(to, position.sideToMove) === LAST_RANK) {
    addPromotions(list, move);
  } else {
    list.addMove(move);
  }
}

function addTacticalPawnMoves(position: Position, list: MoveList): void {
  const { board, sideToMove } = position;
  const { pieces } = board;
  const { squares, count } = board.sides[sideToMove].pawns;
  const pushStep = PAWN_PUSH_STEPS[sideToMove];
  const capturableMask = CAPTURABLE_PIECE_MASKS[sideToMove];
  for (let index = 0; index < count; index += 1) {
    const from = squares[index];
    const pushSquare = from + pushStep;
    // A square beyond the edge holds no piece, so it needs no test of its own.
    if (capturableMask & (1 << pieces[pushSquare + WEST])) {
      addPawnCapture(position, from, pushSquare + WEST, list);
    }
    if (capturableMask & (1 << pieces[pushSquare + EAST])) {
      addPawnCapture(position, from, pushSquare + EAST, list);
    }
    const reachesLastRank = (pushSquare + pushStep) & OFF_BOARD_MASK;
    if (reachesLastRank && pieces[pushSquare] === NO_PIECE) {
      addPromotions(list, encodeMove(from, pushSquare, PAWN, NO_PIECE));
    }
  }
}

function addEnPassantCaptures(
  { board, sideToMove, enPassantSquare }: Position,
  list: MoveList,
): void {
  const victimSquare = enPassantSquare - PAWN_PUSH_STEPS[sideToMove];
  for (const from of [victimSquare + WEST, victimSquare + EAST]) {
    if (board.pieces[from] === encodePiece(sideToMove, PAWN)) {
      list.addMove(encodeMove(from, enPassantSquare, PAWN, PAWN) | EN_PASSANT_FLAG);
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

function addPieceCaptures({ board, sideToMove }: Position, list: MoveList): void {
  const { pieces } = board;
  const { squares, count } = board.sides[sideToMove].nonPawns;
  const capturableMask = CAPTURABLE_PIECE_MASKS[sideToMove];
  for (let index = 0; index < count; index += 1) {
    const from = squares[index];
    let link = FIRST_RAY_LINKS[pieces[from] & TYPE_MASK][from];
    while (link) {
      const target = pieces[link.square];
      if (!target) {
        link = link.nextIfEmpty;
        continue;
      }
      if (capturableMask & (1 << target)) {
        list.addMove(encodeCapture(link.move, target & TYPE_MASK));
      }
      link = link.nextIfOccupied;
    }
  }
}

function addQuietPieceMoves({ board, sideToMove }: Position, list: MoveList): void {
  const { pieces } = board;
  const { squares, count } = board.sides[sideToMove].nonPawns;
  for (let index = 0; index < count; index += 1) {
    const from = squares[index];
    let link = FIRST_RAY_LINKS[pieces[from] & TYPE_MASK][from];
    while (link) {
      if (pieces[link.square] === NO_PIECE) {
        list.addMove(link.move);
        link = link.nextIfEmpty;
      } else {
        link = link.nextIfOccupied;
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
  addTacticalPawnMoves(position, list);
  addPieceCaptures(position, list);
  if (position.enPassantSquare !== NO_SQUARE) {
    addEnPassantCaptures(position, list);
  }
}

/** Appends every pseudo-legal move that `addTacticalMoves` omits. */
export function addQuietMoves(position: Position, list: MoveList): void {
  addCastlingMoves(position, list);
  addQuietPieceMoves(position, list);
  addQuietPawnMoves(position, list);
}
