import { createContext } from 'react';
import { BOARD_DIMENSION, findSquare, getFileIndex, getRankIndex } from '../../chess/squares';
import type { Color, Square, SquarePair } from '../../types/chess';

export interface BoardGeometry {
  squareSize: number;
  /** The side shown at the bottom. */
  orientation: Color;
}

export interface Point {
  x: number;
  y: number;
}

const AXIS_UNITS_PER_SQUARE = 100;
const LAST_INDEX = BOARD_DIMENSION - 1;

export const BoardGeometryContext = createContext<BoardGeometry>({
  squareSize: 0,
  orientation: 'w',
});

/** Returns the top left corner of `square`. */
export function getSquareOrigin(square: Square, { squareSize, orientation }: BoardGeometry): Point {
  const column = orientation === 'w' ? getFileIndex(square) : LAST_INDEX - getFileIndex(square);
  const row = orientation === 'w' ? LAST_INDEX - getRankIndex(square) : getRankIndex(square);
  return { x: column * squareSize, y: row * squareSize };
}

export function getSquareCenter(square: Square, geometry: BoardGeometry): Point {
  const { x, y } = getSquareOrigin(square, geometry);
  return { x: x + geometry.squareSize / 2, y: y + geometry.squareSize / 2 };
}

/** Returns null when the point is outside the board. */
export function findSquareAtPoint(
  { x, y }: Point,
  { squareSize, orientation }: BoardGeometry,
): Square | null {
  const column = Math.floor(x / squareSize);
  const row = Math.floor(y / squareSize);
  return orientation === 'w'
    ? findSquare(column, LAST_INDEX - row)
    : findSquare(LAST_INDEX - column, row);
}

/**
 * Returns the SVG transform of an axis that starts at the center of `from` and points at `to`, and
 * the distance between them. Its unit is a hundredth of a square.
 */
export function getAxis(
  { from, to }: SquarePair,
  geometry: BoardGeometry,
): { transform: string; length: number } {
  const start = getSquareCenter(from, geometry);
  const end = getSquareCenter(to, geometry);
  const scale = geometry.squareSize / AXIS_UNITS_PER_SQUARE;
  const angleDegrees = (Math.atan2(end.y - start.y, end.x - start.x) * 180) / Math.PI;
  return {
    transform: `translate(${start.x} ${start.y}) rotate(${angleDegrees}) scale(${scale})`,
    length: Math.hypot(end.x - start.x, end.y - start.y) / scale,
  };
}
