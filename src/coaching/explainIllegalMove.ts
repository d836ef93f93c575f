import { findKingSquare, parsePlacement } from '../chess/fen';
import { getLegalDestinations, listKingAttacks, loadPosition } from '../chess/rules';
import {
  getFileIndex,
  listAdjacentSquares,
  listSquaresBetween,
  offsetSquare,
} from '../chess/squares';
import type { SpeechLineId } from '../curriculum/speechLines';
import type { Piece, Square, SquarePair } from '../types/chess';

export interface IllegalMoveExplanation {
  lineId: SpeechLineId;
  /** The attacks on the king that make the move illegal. */
  attacks: SquarePair[];
}

const CASTLING_MOVES = ['e1g1', 'e1c1', 'e8g8', 'e8c8'];

/** Moves `piece` regardless of legality and keeps the side to move. */
function forceMove(fen: string, piece: Piece, { from, to }: SquarePair): string {
  const position = loadPosition(fen);
  position.remove(from);
  position.put(piece, to);
  return position.fen();
}

/** Returns the destinations that `piece` would have if its king could be left in check. */
function getPseudoLegalDestinations(fen: string, piece: Piece, from: Square): Square[] {
  if (piece.type === 'k') {
    return listAdjacentSquares(from);
  }
  const position = loadPosition(fen);
  const kingSquare = findKingSquare(fen, piece.color);
  if (kingSquare) {
    // A knight blocks the same lines as the king, but cannot be in check.
    position.remove(kingSquare);
    position.put({ type: 'n', color: piece.color }, kingSquare);
  }
  return getLegalDestinations(position.fen(), from);
}

function isBlocked(fen: string, piece: Piece, { from, to }: SquarePair): boolean {
  const position = loadPosition(fen);
  listSquaresBetween(from, to).forEach((square) => position.remove(square));
  return getPseudoLegalDestinations(position.fen(), piece, from).includes(to);
}

function getMovementLineId(fen: string, piece: Piece, move: SquarePair): SpeechLineId {
  const squareAhead = offsetSquare(move.from, 0, piece.color === 'w' ? 1 : -1);
  const isPawnPush = piece.type === 'p' && getFileIndex(move.from) === getFileIndex(move.to);
  if (isPawnPush && squareAhead && parsePlacement(fen).has(squareAhead)) {
    return 'illegal.pawnBlocked';
  }
  return isBlocked(fen, piece, move) ? 'illegal.blocked' : `illegal.movement.${piece.type}`;
}

/** `piece` belongs to the side to move and stands on `move.from`. */
export function explainIllegalMove(
  fen: string,
  piece: Piece,
  move: SquarePair,
): IllegalMoveExplanation {
  const currentChecks = listKingAttacks(fen);
  if (piece.type === 'k' && CASTLING_MOVES.includes(move.from + move.to)) {
    return { lineId: 'illegal.castling', attacks: currentChecks };
  }
  if (currentChecks.length > 0 && piece.type !== 'k') {
    return { lineId: 'illegal.inCheck', attacks: currentChecks };
  }
  if (getPseudoLegalDestinations(fen, piece, move.from).includes(move.to)) {
    return {
      lineId: piece.type === 'k' ? 'illegal.intoCheck' : 'illegal.pinned',
      attacks: listKingAttacks(forceMove(fen, piece, move)),
    };
  }
  return { lineId: getMovementLineId(fen, piece, move), attacks: currentChecks };
}
