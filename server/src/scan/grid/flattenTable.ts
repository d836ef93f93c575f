import type { RotationDegrees } from '../../../../contract/scan';
import { type GrayImage, type Point, warpImage } from '../image/GrayImage';
import { clampValue } from '../statistics';
import type { RowMesh } from './findRows';
import { STRIP_WIDTH } from './lineProfiles';
import type { RectifiedImage } from './rectifyImage';
import { PREVIEW_SCALE } from './ridges';

/** The height of every row of a flattened table, in pixels. */
export const ROW_HEIGHT = 56;
/** A larger table is a fine texture rather than a scoresheet, and would take too long to read. */
const MAX_TABLE_PIXEL_COUNT = 14_000_000;
const OPPOSITE_ROTATIONS = { 0: 180, 90: 270, 180: 0, 270: 90 } as const;

/** The ruled part of a sheet, resampled so that its rows are straight and equally high. */
export interface Table {
  ink: GrayImage;
  rowCount: number;
  /** The clockwise rotation from the photo to the table. */
  rotationDegrees: RotationDegrees;
  mapToPhoto: (x: number, y: number) => Point;
}

function interpolateLineY({ lineYs }: RowMesh, strip: number, line: number): number {
  const stripIndex = clampValue(Math.floor(strip), 0, lineYs.length - 2);
  const leftYs = lineYs[stripIndex];
  const rightYs = lineYs[stripIndex + 1];
  const index = clampValue(Math.floor(line), 0, leftYs.length - 2);
  const leftY = leftYs[index] + (leftYs[index + 1] - leftYs[index]) * (line - index);
  const rightY = rightYs[index] + (rightYs[index + 1] - rightYs[index]) * (line - index);
  return leftY + (rightY - leftY) * (strip - stripIndex);
}

/** Samples the full-size `photoInk` along the mesh that was found in its rectified preview. */
export function flattenTable(
  photoInk: GrayImage,
  rectified: RectifiedImage,
  mesh: RowMesh,
): Table | null {
  const scale = mesh.pitch / ROW_HEIGHT;
  const rowCount = mesh.lineYs[0].length - 1;
  const width = Math.round(((mesh.lineYs.length - 1) * STRIP_WIDTH) / scale);
  const height = rowCount * ROW_HEIGHT;
  if (width * height > MAX_TABLE_PIXEL_COUNT) {
    return null;
  }

  function mapToPhoto(x: number, y: number): Point {
    const rectifiedY = interpolateLineY(mesh, (x * scale) / STRIP_WIDTH, y / ROW_HEIGHT);
    const point = rectified.mapToSource(mesh.left + x * scale, rectifiedY);
    return { x: point.x * PREVIEW_SCALE, y: point.y * PREVIEW_SCALE };
  }

  const ink = warpImage(photoInk, width, height, mapToPhoto);
  return { ink, rowCount, rotationDegrees: rectified.rotationDegrees, mapToPhoto };
}

export function rotateTableHalfTurn({ ink, rowCount, rotationDegrees, mapToPhoto }: Table): Table {
  return {
    ink: { ...ink, pixels: ink.pixels.slice().reverse() },
    rowCount,
    rotationDegrees: OPPOSITE_ROTATIONS[rotationDegrees],
    mapToPhoto: (x, y) => mapToPhoto(ink.width - x, ink.height - y),
  };
}
