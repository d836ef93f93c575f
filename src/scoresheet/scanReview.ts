import { DOUBTFUL_CONFIDENCE, type MoveDetail, type ScanResponse } from '../../contract/scan';
import { STANDARD_START_FEN } from '../chess/fen';
import { MAX_PLY_COUNT, type ValidatedGame } from '../chess/parsePgn';
import { matchMoves } from '../chess/pgn/matchMoves';
import { getResultOnBoard } from '../chess/pgn/result';
import type { AppliedMove } from '../chess/rules';

export interface ReviewMove {
  text: string;
  /** Null for an inserted move, and when the server sent no details. */
  detail: MoveDetail | null;
  /** Null from the first illegal move onwards. */
  legalMove: AppliedMove | null;
  /** The user entered or approved this move. */
  isConfirmed: boolean;
  /** The user deleted the move before this one. */
  followsDeletion: boolean;
}

export interface ScanReview {
  moves: readonly ReviewMove[];
  /** The user removed the last moves, so a new decoding must not append any. */
  isTruncated: boolean;
}

/** An `unreachable` move follows the illegal one, so its position is unknown. */
export type ReviewMoveStatus = 'accepted' | 'doubtful' | 'illegal' | 'unreachable';

export function convertToReviewMoves({ moves, moveDetails }: ScanResponse): ReviewMove[] {
  return moves.map((text, index) => ({
    text,
    detail: moveDetails?.[index] ?? null,
    legalMove: null,
    isConfirmed: false,
    followsDeletion: false,
  }));
}

/** Returns null when a move before `index` is illegal. */
function getFenBefore(moves: readonly ReviewMove[], index: number): string | null {
  return index === 0 ? STANDARD_START_FEN : (moves[index - 1].legalMove?.fenAfter ?? null);
}

/** Returns the position before `index`, or before the illegal move when that comes earlier. */
export function getLastKnownFen({ moves }: ScanReview, index: number): string {
  const legalMoves = moves.slice(0, index).flatMap(({ legalMove }) => legalMove ?? []);
  return legalMoves.pop()?.fenAfter ?? STANDARD_START_FEN;
}

/** Recomputes `legalMove` from `startIndex` onwards. An ambiguous move counts as illegal. */
export function validateMoves(moves: readonly ReviewMove[], startIndex: number): ReviewMove[] {
  const validatedMoves = moves.slice(0, startIndex);
  for (const move of moves.slice(startIndex)) {
    const fen = getFenBefore(validatedMoves, validatedMoves.length);
    const matches = fen ? matchMoves(fen, move.text) : [];
    validatedMoves.push({ ...move, legalMove: matches.length === 1 ? matches[0] : null });
  }
  return validatedMoves;
}

export function createScanReview(response: ScanResponse): ScanReview {
  return { moves: validateMoves(convertToReviewMoves(response), 0), isTruncated: false };
}

export function listMoveStatuses({ moves }: ScanReview): ReviewMoveStatus[] {
  return moves.map(({ legalMove, isConfirmed, detail }, index) => {
    if (!legalMove) {
      return getFenBefore(moves, index) ? 'illegal' : 'unreachable';
    }
    const isDoubtful = !isConfirmed && detail !== null && detail.confidence < DOUBTFUL_CONFIDENCE;
    return isDoubtful ? 'doubtful' : 'accepted';
  });
}

/** Returns the index of the illegal move, else of the first doubtful one, else of the last move. */
export function findIndexToReview(review: ScanReview): number {
  const statuses = listMoveStatuses(review);
  const indexes = [statuses.indexOf('illegal'), statuses.indexOf('doubtful')];
  return indexes.find((index) => index >= 0) ?? statuses.length - 1;
}

/** Returns null while a move is illegal or the game is longer than MAX_PLY_COUNT. */
export function convertToValidatedGame({ moves }: ScanReview): ValidatedGame | null {
  const finalFen = getFenBefore(moves, moves.length);
  if (!finalFen || moves.length > MAX_PLY_COUNT) {
    return null;
  }
  const sanMoves = moves.flatMap(({ legalMove }) => legalMove?.san ?? []);
  return { moves: sanMoves, finalFen, result: getResultOnBoard(finalFen) };
}
