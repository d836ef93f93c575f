import { parsePlacement } from '../../src/chess/fen';
import { getFileIndex, getRankIndex } from '../../src/chess/squares';

interface PlacedPiece {
  symbol: string;
  x: number;
  y: number;
}

function formatShiftedToOrigin(pieces: readonly PlacedPiece[]): string {
  const minX = Math.min(...pieces.map(({ x }) => x));
  const minY = Math.min(...pieces.map(({ y }) => y));
  return pieces
    .map(({ symbol, x, y }) => `${symbol}${x - minX}${y - minY}`)
    .sort()
    .join();
}

/** Returns the same key for placements that differ only by reflection, rotation or translation. */
export function getPatternKey(fen: string): string {
  const pieces = [...parsePlacement(fen)].map(([square, { color, type }]) => ({
    symbol: color + type,
    x: getFileIndex(square),
    y: getRankIndex(square),
  }));
  const symmetries = [pieces]
    .flatMap((image) => [image, image.map((piece) => ({ ...piece, x: -piece.x }))])
    .flatMap((image) => [image, image.map((piece) => ({ ...piece, y: -piece.y }))])
    .flatMap((image) => [image, image.map((piece) => ({ ...piece, x: piece.y, y: piece.x }))]);
  return symmetries.map(formatShiftedToOrigin).sort()[0];
}
