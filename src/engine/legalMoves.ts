import type { UciMove } from '../types/chess';
import * as attacks from './attacks';
import * as encoding from './encoding';
import type { EncodedMove } from './encoding';
import { addQuietMoves, addTacticalMoves } from './moveGeneration';
import { MoveList } from './MoveList';
import { convertToUci } from './notation';
import type { Position } from './Position';

const { findCheapestAttacker, findXrayAttacker, isOnSameRay } = attacks;
const { NO_PIECE, NO_SQUARE, EN_PASSANT_FLAG } = encoding;
const { getOrigin, getDestination } = encoding;

function isKingDestinationSafe({ board, sideToMove }: Position, from: number, to: number): boolean {
  // Without the king, sliding attacks continue through its origin.
  const king = board.pieces[from];
  board.pieces[from] = NO_PIECE;
  const attackerSquare = findCheapestAttacker(board, to, sideToMove ^ 1);
  board.pieces[from] = king;
  return attackerSquare === NO_SQUARE;
}

function isKingSafeAfterMove(position: Position, move: EncodedMove, kingSquare: number): boolean {
  position.makeMove(move);
  const attackerSquare = findCheapestAttacker(position.board, kingSquare, position.sideToMove);
  position.unmakeMove();
  return attackerSquare === NO_SQUARE;
}

/** Tells whether the pseudo-legal `move` keeps its own king safe. */
export function isMoveLegal(position: Position, move: EncodedMove): boolean {
  const { board, sideToMove, checkerSquare } = position;
  const { kingSquare } = board.sides[sideToMove];
  if (kingSquare === NO_SQUARE) {
    return true;
  }
  const from = getOrigin(move);
  if (from === kingSquare) {
    return isKingDestinationSafe(position, from, getDestination(move));
  }
  if (move & EN_PASSANT_FLAG) {
    return isKingSafeAfterMove(position, move, kingSquare);
  }
  if (checkerSquare !== NO_SQUARE) {
    const canCaptureOrBlock = isOnSameRay(kingSquare, getDestination(move), checkerSquare);
    return canCaptureOrBlock && isKingSafeAfterMove(position, move, kingSquare);
  }
  const isPinned = findXrayAttacker(board.pieces, kingSquare, from, sideToMove ^ 1) !== NO_SQUARE;
  return !isPinned || isOnSameRay(kingSquare, from, getDestination(move));
}

/** Returns the legal captures and promotions. */
export function generateLegalTacticalMoves(position: Position): EncodedMove[] {
  const list = new MoveList();
  addTacticalMoves(position, list);
  return list.moves.filter((move) => isMoveLegal(position, move));
}

export function generateLegalMoves(position: Position): EncodedMove[] {
  const list = new MoveList();
  addTacticalMoves(position, list);
  addQuietMoves(position, list);
  return list.moves.filter((move) => isMoveLegal(position, move));
}

/** Throws a RangeError when `uciMove` is illegal in `position`. */
export function parseLegalMove(position: Position, uciMove: UciMove): EncodedMove {
  const move = generateLegalMoves(position).find(
    (candidate) => convertToUci(candidate) === uciMove,
  );
  if (move === undefined) {
    throw new RangeError(`move must be legal in the position, received ${uciMove}`);
  }
  return move;
}

export function isMatingMove(position: Position, move: EncodedMove): boolean {
  position.makeMove(move);
  const isCheckmate = position.isInCheck() && generateLegalMoves(position).length === 0;
  position.unmakeMove();
  return isCheckmate;
}
