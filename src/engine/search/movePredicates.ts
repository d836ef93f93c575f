import * as attacks from '../attacks';
import * as encoding from '../encoding';
import type { EncodedMove } from '../encoding';
import { addCastlingMoves, addTacticalMoves } from '../moveGeneration';
import { MoveList } from '../MoveList';
import type { Position } from '../Position';

const { canAttack, findXrayAttacker, isOnSameRay, isPathClear } = attacks;
const { NO_PIECE, NO_SQUARE, NO_MOVE, CASTLING_FLAG, SPECIAL_MOVE_MASK, encodePiece } = encoding;
const { getOrigin, getDestination, getMovedType, getCapturedType } = encoding;

function isGeneratedMove(position: Position, move: EncodedMove): boolean {
  const list = new MoveList();
  const addMoves = move & CASTLING_FLAG ? addCastlingMoves : addTacticalMoves;
  addMoves(position, list);
  return list.moves.includes(move);
}

/** Tells whether a move that the same side had in another position is pseudo-legal in this one. */
export function isPseudoLegal(position: Position, move: EncodedMove): boolean {
  if (move === NO_MOVE) {
    return false;
  }
  if (move & SPECIAL_MOVE_MASK) {
    return isGeneratedMove(position, move);
  }
  const { board, sideToMove } = position;
  const { pieces } = board;
  const from = getOrigin(move);
  const to = getDestination(move);
  const capturedType = getCapturedType(move);
  return (
    pieces[from] === encodePiece(sideToMove, getMovedType(move)) &&
    pieces[to] ===
      (capturedType === NO_PIECE ? NO_PIECE : encodePiece(sideToMove ^ 1, capturedType)) &&
    isPathClear(pieces, from, to)
  );
}

/** Tells, without making it, whether a quiet move gives check. Misses a check by castling. */
export function isQuietCheck({ board, sideToMove }: Position, move: EncodedMove): boolean {
  const { pieces } = board;
  const { kingSquare } = board.sides[sideToMove ^ 1];
  if (kingSquare === NO_SQUARE) {
    return false;
  }
  const from = getOrigin(move);
  const to = getDestination(move);
  return (
    canAttack(pieces, pieces[from], to, kingSquare) ||
    (findXrayAttacker(pieces, kingSquare, from, sideToMove) !== NO_SQUARE &&
      !isOnSameRay(kingSquare, from, to))
  );
}
