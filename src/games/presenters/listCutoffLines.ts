import { parsePlacement } from '../../chess/fen';
import { getFileIndex, getRankIndex, listAdjacentSquares, offsetSquare } from '../../chess/squares';
import type { PiecePlacement, Square } from '../../types/chess';

interface CutoffLine {
  /** The square of the guarding rook or queen. */
  from: Square;
  /** The guarded squares, nearest first. Never empty. */
  squares: Square[];
}

const DIRECTIONS = [
  { fileOffset: 0, rankOffset: 1, getLineIndex: getFileIndex },
  { fileOffset: 0, rankOffset: -1, getLineIndex: getFileIndex },
  { fileOffset: 1, rankOffset: 0, getLineIndex: getRankIndex },
  { fileOffset: -1, rankOffset: 0, getLineIndex: getRankIndex },
];

type Direction = (typeof DIRECTIONS)[number];

function listEmptySquares(placement: PiecePlacement, from: Square, direction: Direction): Square[] {
  const square = offsetSquare(from, direction.fileOffset, direction.rankOffset);
  return square && !placement.has(square)
    ? [square, ...listEmptySquares(placement, square, direction)]
    : [];
}

/** Returns the guarded files and ranks of White's rooks and queen that bound `region`. */
export function listCutoffLines(fen: string, region: readonly Square[]): CutoffLine[] {
  const placement = parsePlacement(fen);
  const borderSquares = new Set(region.flatMap(listAdjacentSquares));
  return [...placement]
    .filter(([, { color, type }]) => color === 'w' && type !== 'k')
    .flatMap(([from]) =>
      DIRECTIONS.filter(({ getLineIndex }) =>
        region.every((square) => getLineIndex(square) !== getLineIndex(from)),
      ).map((direction) => ({ from, squares: listEmptySquares(placement, from, direction) })),
    )
    .filter(({ squares }) => squares.some((square) => borderSquares.has(square)));
}
