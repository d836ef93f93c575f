import type { RotationDegrees } from '../../../../contract/scan';
import { type GrayImage, type Point, warpImage } from '../image/GrayImage';
import type { Perspective } from './estimatePerspective';

export interface RectifiedImage {
  image: GrayImage;
  rotationDegrees: RotationDegrees;
  mapToSource: (x: number, y: number) => Point;
}

/** Leaves room for the far side of a tilted sheet, which rectification enlarges. */
const CANVAS_RATIO = 1.2;

/** Removes the perspective, then rotates clockwise. The scale at the center is unchanged. */
export function rectifyImage(
  source: GrayImage,
  { horizontal, vertical }: Perspective,
  rotationDegrees: RotationDegrees,
): RectifiedImage {
  const size = Math.max(source.width, source.height);
  const cosine = Math.round(Math.cos((rotationDegrees * Math.PI) / 180));
  const sine = Math.round(Math.sin((rotationDegrees * Math.PI) / 180));
  const width = Math.round(CANVAS_RATIO * (sine === 0 ? source.width : source.height));
  const height = Math.round(CANVAS_RATIO * (sine === 0 ? source.height : source.width));
  const scaleX = 1 / Math.hypot(1, horizontal.slope);
  const scaleY = 1 / Math.hypot(1, vertical.slope);

  function mapToSource(x: number, y: number): Point {
    const sheetX = ((x - width / 2) * cosine + (y - height / 2) * sine) * scaleX;
    const sheetY = ((y - height / 2) * cosine - (x - width / 2) * sine) * scaleY;
    const depth = 1 - (horizontal.convergence * sheetX + vertical.convergence * sheetY) / size;
    return {
      x: source.width / 2 + (sheetX + vertical.slope * sheetY) / depth,
      y: source.height / 2 + (sheetY + horizontal.slope * sheetX) / depth,
    };
  }

  return { image: warpImage(source, width, height, mapToSource), rotationDegrees, mapToSource };
}
