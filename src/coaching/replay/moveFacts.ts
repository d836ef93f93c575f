import { parsePlacement } from '../../chess/fen';
import { getOppositeColor } from '../../chess/pieces';
import {
  applyMove,
  findCheckedKing,
  getPositionStatus,
  type AppliedMove,
  type PositionStatus,
} from '../../chess/rules';
import type { PieceSymbol, Square, UciMove } from '../../types/chess';
import { findEndangeredSquares } from '../findEndangeredSquares';

/** What a move visibly does, found without a search. */
export interface MoveFacts extends AppliedMove {
  fenBefore: string;
  statusAfter: PositionStatus;
  /** The mover's pieces that were in danger, or in check, before the move and are not after it. */
  savedPieces: PieceSymbol[];
  /** The mover's pieces that are in danger after the move. */
  endangeredPieces: PieceSymbol[];
  /** The opponent's pieces, other than the king, that the move puts in danger. */
  attackedPieces: PieceSymbol[];
}

export type MoveEffect =
  | 'checkmate'
  | 'promotion'
  | 'capture'
  | 'castling'
  | 'rescue'
  | 'check'
  | 'attack'
  | 'quiet';

function listPieceTypes(fen: string, squares: readonly Square[]): PieceSymbol[] {
  const placement = parsePlacement(fen);
  return squares.flatMap((square) => placement.get(square)?.type ?? []);
}

function listSavedSquares(fen: string, { color, from, to, fenAfter }: AppliedMove): Square[] {
  const checkedKingSquare = findCheckedKing(fen);
  const endangeredSquares = findEndangeredSquares(fenAfter, color);
  // A check only postpones the capture of a piece that has not moved.
  const givesCheck = findCheckedKing(fenAfter) !== null;
  const savedSquares = findEndangeredSquares(fen, color).filter((square) =>
    square === from
      ? !endangeredSquares.includes(to)
      : !endangeredSquares.includes(square) && !givesCheck,
  );
  return checkedKingSquare ? [checkedKingSquare, ...savedSquares] : savedSquares;
}

function listAttackedSquares(fen: string, { color, fenAfter }: AppliedMove): Square[] {
  const squaresBefore = findEndangeredSquares(fen, getOppositeColor(color));
  const squaresAfter = findEndangeredSquares(fenAfter, getOppositeColor(color));
  return squaresAfter.filter((square) => !squaresBefore.includes(square));
}

/** Throws when `uciMove` is illegal in `fen`. */
export function deriveMoveFacts(fen: string, uciMove: UciMove): MoveFacts {
  const move = applyMove(fen, uciMove);
  const { color, fenAfter } = move;
  return {
    ...move,
    fenBefore: fen,
    statusAfter: getPositionStatus(fenAfter),
    savedPieces: listPieceTypes(fen, listSavedSquares(fen, move)),
    endangeredPieces: listPieceTypes(fenAfter, findEndangeredSquares(fenAfter, color)),
    attackedPieces: listPieceTypes(fenAfter, listAttackedSquares(fen, move)),
  };
}

/** Returns the most notable thing that a good move does. */
export function classifyMove(facts: MoveFacts): MoveEffect {
  const effects: [MoveEffect, boolean][] = [
    ['checkmate', facts.statusAfter === 'checkmate'],
    ['promotion', facts.promotion !== null],
    ['capture', facts.captured !== null],
    ['castling', facts.isCastling],
    ['rescue', facts.savedPieces.length > 0],
    ['check', facts.statusAfter === 'check'],
    ['attack', facts.attackedPieces.length > 0],
  ];
  return effects.find(([, applies]) => applies)?.[0] ?? 'quiet';
}
