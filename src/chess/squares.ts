import { SQUARES } from 'chess.js';
import type { Square } from '../types/chess';

export const BOARD_DIMENSION = 8;

/** Returns 0 for file a and 7 for file h. */
export function getFileIndex(square: Square): number {
  return square.charCodeAt(0) - 'a'.charCodeAt(0);
}

/** Returns 0 for rank 1 and 7 for rank 8. */
export function getRankIndex(square: Square): number {
  return square.charCodeAt(1) - '1'.charCodeAt(0);
}

/** Returns null when `fileIndex` or `rankIndex` is outside 0-7. */
export function findSquare(fileIndex: number, rankIndex: number): Square | null {
  if (Math.min(fileIndex, rankIndex) < 0 || Math.max(fileIndex, rankIndex) >= BOARD_DIMENSION) {
    return null;
  }
  return SQUARES[(BOARD_DIMENSION - 1 - rankIndex) * BOARD_DIMENSION + fileIndex];
}

export function parseSquare(text: string): Square {
  const square = SQUARES.find((candidate) => candidate === text);
  if (!square) {
    throw new RangeError(`square must be a1-h8, received ${text}`);
  }
  return square;
}

/** Returns null when the offset leaves the board. */
export function offsetSquare(
  square: Square,
  fileOffset: number,
  rankOffset: number,
): Square | null {
  return findSquare(getFileIndex(square) + fileOffset, getRankIndex(square) + rankOffset);
}

export function isLightSquare(square: Square): boolean {
  return (getFileIndex(square) + getRankIndex(square)) % 2 === 1;
}

export function listAdjacentSquares(square: Square): Square[] {
  const offsets = [-1, 0, 1];
  return offsets
    .flatMap((fileOffset) =>
      offsets.map((rankOffset) => offsetSquare(square, fileOffset, rankOffset)),
    )
    .filter((candidate) => candidate !== null)
    .filter((candidate) => candidate !== square);
}

/** Excludes both ends. Returns no squares unless `from` and `to` share a rank, file or diagonal. */
export function listSquaresBetween(from: Square, to: Square): Square[] {
  const fileDelta = getFileIndex(to) - getFileIndex(from);
  const rankDelta = getRankIndex(to) - getRankIndex(from);
  const isAligned =
    fileDelta === 0 || rankDelta === 0 || Math.abs(fileDelta) === Math.abs(rankDelta);
  const length = isAligned ? Math.max(Math.abs(fileDelta), Math.abs(rankDelta)) - 1 : 0;
  return Array.from({ length }, (_, index) =>
    offsetSquare(from, Math.sign(fileDelta) * (index + 1), Math.sign(rankDelta) * (index + 1)),
  ).filter((square) => square !== null);
}
