import { createImage, type GrayImage } from '../image/GrayImage';

/** The grid stages search for lines in a copy of the photo that is smaller by this factor. */
export const PREVIEW_SCALE = 2;

/** In preview pixels: more than half the thickness of a ruling line. */
const RIDGE_RADIUS = 3;

/** Keeps thin horizontal strokes: how much darker each pixel is than the paper above and below. */
export function extractRidges({ width, height, pixels }: GrayImage): GrayImage {
  const ridges = createImage(width, height);
  const offset = RIDGE_RADIUS * width;
  for (let index = offset; index < pixels.length - offset; index++) {
    ridges.pixels[index] = pixels[index] - Math.max(pixels[index - offset], pixels[index + offset]);
  }
  return ridges;
}
