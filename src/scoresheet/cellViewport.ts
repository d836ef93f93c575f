import type { MoveDetail, RotationDegrees } from '../../contract/scan';

export type CellRectangle = NonNullable<MoveDetail['rectangle']>;

interface Size {
  width: number;
  height: number;
}

/** In points, before rotation. `left` and `top` are relative to the cell's top left corner. */
interface CellViewport {
  cell: Size;
  photo: Size & { left: number; top: number };
}

/** The largest share of the viewport that the cell takes; its neighbors fill the rest. */
const MAX_CELL_FRACTION = { width: 0.42, height: 0.45 };

/** Scales the photo so that the cell, once rotated upright, fits the middle of `viewport`. */
export function calculateCellViewport(
  rectangle: CellRectangle,
  photo: Size,
  viewport: Size,
  rotationDegrees: RotationDegrees,
): CellViewport {
  const cellWidth = rectangle.width * photo.width;
  const cellHeight = rectangle.height * photo.height;
  const [uprightWidth, uprightHeight] =
    rotationDegrees % 180 === 0 ? [cellWidth, cellHeight] : [cellHeight, cellWidth];
  const scale = Math.min(
    (viewport.width * MAX_CELL_FRACTION.width) / Math.max(uprightWidth, 1),
    (viewport.height * MAX_CELL_FRACTION.height) / Math.max(uprightHeight, 1),
  );
  const width = photo.width * scale;
  const height = photo.height * scale;
  return {
    cell: { width: cellWidth * scale, height: cellHeight * scale },
    photo: { width, height, left: -rectangle.x * width, top: -rectangle.y * height },
  };
}
