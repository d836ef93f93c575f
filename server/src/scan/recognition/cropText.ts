import { ROW_HEIGHT } from '../grid/flattenTable';
import type { Cell } from '../grid/listCells';
import { downsampleImage, type GrayImage, warpImage } from '../image/GrayImage';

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
  const sourceCenterY = (cell.row + 0.5) * ROW_HEIGHT + offsetY;
  const targetCenterY = INPUT_ROW_TOP * INPUT_SCALE + ROW_HEIGHT / 2;
  const width = Math.round((cell.right - cell.left) * zoomX);
  const crop = warpImage(tableInk, width, INPUT_HEIGHT * INPUT_SCALE, (x, y) => ({
    x: cell.left + x / zoomX,
    y: sourceCenterY + (y - targetCenterY) / zoomY,
  }));
  return downsampleImage(crop, INPUT_SCALE);
}
