import type { ScanResponse } from '../../contract/scan';
import {
  convertToReviewMoves,
  type ReviewMove,
  type ScanReview,
  validateMoves,
} from './scanReview';

/** `insert` adds a move before `index`; `truncate` removes the moves from `index` onwards. */
export type ReviewEdit =
  | { kind: 'replace' | 'insert'; index: number; san: string }
  | { kind: 'delete' | 'truncate'; index: number };

/** Returns the moves from `edit.index` onwards, not yet validated. */
function editRemainingMoves(moves: readonly ReviewMove[], edit: ReviewEdit): ReviewMove[] {
  const laterMoves = moves.slice(edit.index + 1);
  switch (edit.kind) {
    case 'replace':
      return [{ ...moves[edit.index], text: edit.san, isConfirmed: true }, ...laterMoves];
    case 'insert':
      return [
        {
          text: edit.san,
          detail: null,
          legalMove: null,
          isConfirmed: true,
          followsDeletion: false,
        },
        ...moves.slice(edit.index),
      ];
    case 'delete':
      return laterMoves.map((move, index) =>
        index === 0 ? { ...move, followsDeletion: true } : move,
      );
    case 'truncate':
      return [];
  }
}

export function applyReviewEdit(review: ScanReview, edit: ReviewEdit): ScanReview {
  const remainingMoves = editRemainingMoves(review.moves, edit);
  return {
    moves: validateMoves([...review.moves.slice(0, edit.index), ...remainingMoves], edit.index),
    isTruncated: review.isTruncated || remainingMoves.length === 0,
  };
}

/**
 * Returns the SAN of the moves up to and including `editedIndex`, from which the server decodes
 * again. Returns null when one of them is illegal or the edit removed the end of the game.
 */
export function listConfirmedMoves({ moves }: ScanReview, editedIndex: number): string[] | null {
  if (!moves[editedIndex]?.legalMove) {
    return null;
  }
  return moves.slice(0, editedIndex + 1).flatMap(({ legalMove }) => legalMove?.san ?? []);
}

function isSameCell(move: ReviewMove, otherMove: ReviewMove | undefined): boolean {
  const rectangle = move.detail?.rectangle;
  const otherRectangle = otherMove?.detail?.rectangle;
  return !!rectangle && rectangle.x === otherRectangle?.x && rectangle.y === otherRectangle.y;
}

/**
 * Merges a decoding that continued from the first `confirmedCount` moves. It replaces all later
 * moves, unless the user has edited some of them. The list then keeps its length, and only the
 * unconfirmed cells before the last edit take their new reading.
 */
export function mergeDecodedMoves(
  review: ScanReview,
  confirmedCount: number,
  response: ScanResponse,
): ScanReview {
  const { moves, isTruncated } = review;
  const decodedMoves = convertToReviewMoves(response);
  const lastEditIndex = isTruncated
    ? moves.length
    : moves.map((move) => move.isConfirmed || move.followsDeletion).lastIndexOf(true);

  function updateReading(move: ReviewMove, index: number): ReviewMove {
    const isReplaceable = index >= confirmedCount && index < lastEditIndex && !move.isConfirmed;
    return isReplaceable && isSameCell(move, decodedMoves[index])
      ? { ...decodedMoves[index], followsDeletion: move.followsDeletion }
      : move;
  }

  const mergedMoves =
    lastEditIndex < confirmedCount
      ? [...moves.slice(0, confirmedCount), ...decodedMoves.slice(confirmedCount)]
      : moves.map(updateReading);
  return { moves: validateMoves(mergedMoves, confirmedCount), isTruncated };
}
