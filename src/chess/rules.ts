import { Chess, type Move } from 'chess.js';
import type { Color, PieceSymbol, Square, SquarePair, UciMove } from '../types/chess';
import { getSideToMove, parsePlacement } from './fen';
import { getOppositeColor } from './pieces';
import { formatUciMove, parseUciMove } from './uci';

/** A legal move with its effects, as serializable data. */
export interface AppliedMove extends SquarePair {
  uci: UciMove;
  san: string;
  color: Color;
  piece: PieceSymbol;
  captured: PieceSymbol | null;
  promotion: PieceSymbol | null;
  isCastling: boolean;
  isEnPassant: boolean;
  fenAfter: string;
}

export type PositionStatus = 'normal' | 'check' | 'checkmate' | 'stalemate';

/** Skips FEN validation, because teaching boards may have no kings. */
export function loadPosition(fen: string): Chess {
  return new Chess(fen, { skipValidation: true });
}

export function convertToAppliedMove(move: Move): AppliedMove {
  return {
    uci: formatUciMove(move),
    san: move.san,
    from: move.from,
    to: move.to,
    color: move.color,
    piece: move.piece,
    captured: move.captured ?? null,
    promotion: move.promotion ?? null,
    isCastling: move.isKingsideCastle() || move.isQueensideCastle(),
    isEnPassant: move.isEnPassant(),
    fenAfter: move.after,
  };
}

/** Throws when `move` is illegal in `fen`. */
export function applyMove(fen: string, move: UciMove): AppliedMove {
  return convertToAppliedMove(loadPosition(fen).move(parseUciMove(move)));
}

/** Takes about 40 ms on Hermes: never call it during a render or for each ply of a game. */
export function listLegalMoves(fen: string): AppliedMove[] {
  return loadPosition(fen).moves({ verbose: true }).map(convertToAppliedMove);
}

export function getLegalDestinations(fen: string, square: Square): Square[] {
  const moves = loadPosition(fen).moves({ square, verbose: true });
  return [...new Set(moves.map((move) => move.to))];
}

/** The move must be legal in `fen`. */
export function isPromotionMove(fen: string, { from, to }: SquarePair): boolean {
  return parsePlacement(fen).get(from)?.type === 'p' && (to.endsWith('1') || to.endsWith('8'));
}

/** Includes pinned attackers. */
export function listAttackers(fen: string, square: Square, attackerColor: Color): Square[] {
  return loadPosition(fen).attackers(square, attackerColor);
}

/** Describes the side to move. Without a king, a side that has no move is in `stalemate`. */
export function getPositionStatus(fen: string): PositionStatus {
  const position = loadPosition(fen);
  if (position.isCheck()) {
    return position.isCheckmate() ? 'checkmate' : 'check';
  }
  return position.isStalemate() ? 'stalemate' : 'normal';
}

/** Returns the square of the king that is in check, if any. */
export function findCheckedKing(fen: string): Square | null {
  const position = loadPosition(fen);
  return position.isCheck() ? position.findPiece({ type: 'k', color: position.turn() })[0] : null;
}

/** Returns the checks against the side to move. */
export function listKingAttacks(fen: string): SquarePair[] {
  const kingSquare = findCheckedKing(fen);
  const attackerColor = getOppositeColor(getSideToMove(fen));
  return kingSquare
    ? listAttackers(fen, kingSquare, attackerColor).map((from) => ({ from, to: kingSquare }))
    : [];
}
