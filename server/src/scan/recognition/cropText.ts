import { ROW_HEIGHT } from '../grid/flattenTable';
import type { Cell } from '../grid/listCells';
import { type GrayImage, warpImage } from '../image/GrayImage';

/** Table pixels per pixel of the recognizer's input. */
export const INPUT_SCALE = 2;
const INPUT_HEIGHT = 40;
/** The input shows more below its row than above it, for descenders. */
const INPUT_ROW_TOP = 4;

export interface TextView {
  zoomX: number;
  zoomY: number;
  /** Moves the crop down by this many table pixels. */
  offsetY: number;
}

const PLAIN_VIEW: TextView = { zoomX: 1, zoomY: 1, offsetY: 0 };

/** Cuts a cell to the recognizer's input height. */
export function cropText(
  tableInk: GrayImage,
  cell: Cell,
  { zoomX, zoomY, offsetY } = PLAIN_VIEW,
): GrayImage {
  const stepX = INPUT_SCALE / zoomX;
  const stepY = INPUT_SCALE / zoomY;
  const inputCenterY = INPUT_ROW_TOP + ROW_HEIGHT / INPUT_SCALE / 2;
  const top = (cell.row + 0.5) * ROW_HEIGHT + offsetY - inputCenterY * stepY;
  // Sampling between table pixels averages them.
  return warpImage(tableInk, Math.ceil((cell.right - cell.left) / stepX), INPUT_HEIGHT, (x, y) => ({
    x: cell.left + x * stepX + 0.5,
    y: top + y * stepY + 0.5,
  }));
}
