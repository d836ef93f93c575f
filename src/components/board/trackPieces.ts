import type { Piece, PiecePlacement, Square } from '../../types/chess';

export interface TrackedPiece extends Piece {
  /** Stable across positions, so that a moved piece slides rather than remounts. */
  id: number;
  square: Square;
  /** A captured piece is kept for one more position, so that it can fade out. */
  isCaptured: boolean;
}

type MatchRule = (previous: TrackedPiece, square: Square, piece: Piece) => boolean;

const isStationary: MatchRule = (previous, square, piece) =>
  previous.type === piece.type && previous.square === square && !previous.isCaptured;
const hasMoved: MatchRule = (previous, _square, piece) =>
  previous.type === piece.type && !previous.isCaptured;
const isRestored: MatchRule = (previous, square, piece) =>
  previous.type === piece.type && previous.square === square;
const isPromotion: MatchRule = (previous, _square, piece) =>
  !previous.isCaptured && (previous.type === 'p' || piece.type === 'p');

/** Gives each piece of `placement` the id that it had in `previousPieces`. */
export function trackPieces(
  previousPieces: readonly TrackedPiece[],
  placement: PiecePlacement,
): TrackedPiece[] {
  const unmatchedPrevious = new Set(previousPieces);
  const unmatchedCurrent = new Map(placement);
  const pieces: TrackedPiece[] = [];

  for (const isMatch of [isStationary, hasMoved, isRestored, isPromotion]) {
    for (const [square, piece] of unmatchedCurrent) {
      const match = previousPieces.find(
        (previous) =>
          unmatchedPrevious.has(previous) &&
          previous.color === piece.color &&
          isMatch(previous, square, piece),
      );
      if (match) {
        unmatchedPrevious.delete(match);
        unmatchedCurrent.delete(square);
        pieces.push({ ...piece, id: match.id, square, isCaptured: false });
      }
    }
  }

  const firstNewId = Math.max(-1, ...previousPieces.map((piece) => piece.id)) + 1;
  const addedPieces = [...unmatchedCurrent].map(([square, { type, color }], index) => ({
    type,
    color,
    id: firstNewId + index,
    square,
    isCaptured: false,
  }));
  const capturedPieces = [...unmatchedPrevious]
    .filter((piece) => !piece.isCaptured)
    .map((piece) => ({ ...piece, isCaptured: true }));
  return [...pieces, ...addedPieces, ...capturedPieces].sort(
    (first, second) => first.id - second.id,
  );
}
