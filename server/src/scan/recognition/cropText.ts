import { ROW_HEIGHT } from '../grid/flattenTable';
import { downsampleImage, type GrayImage, type Span, warpImage } from '../image/GrayImage';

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

export const PLAIN_VIEW: TextView = { zoomX: 1, zoomY: 1, offsetY: 0 };

/** Cuts part of one table row to the recognizer's input size. */
export function cropText(tableInk: GrayImage, row: number, span: Span, view: TextView): GrayImage {
  const sourceCenterY = (row + 0.5) * ROW_HEIGHT + view.offsetY;
  const targetCenterY = INPUT_ROW_TOP * INPUT_SCALE + ROW_HEIGHT / 2;
  const width = Math.round((span.right - span.left) * view.zoomX);
  const crop = warpImage(tableInk, width, INPUT_HEIGHT * INPUT_SCALE, (x, y) => ({
    x: span.left + x / view.zoomX,
    y: sourceCenterY + (y - targetCenterY) / view.zoomY,
  }));
  return downsampleImage(crop, INPUT_SCALE);
}
