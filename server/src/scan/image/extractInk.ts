import { calculateQuantile } from '../statistics';
import {
  createImage,
  downsampleImage,
  type GrayImage,
  MAX_PIXEL_VALUE,
  transposeImage,
  warpImage,
} from './GrayImage';

const BACKGROUND_SCALE = 4;
/** In background pixels. A dark area wider than this window is a shadow or shading, not ink. */
const CLOSING_RADIUS = 3;
const PAPER_QUANTILE = 0.9;
/** Limits the gain in areas much darker than the paper, which would only amplify noise. */
const MIN_BACKGROUND_RATIO = 0.45;

function dilateRows({ width, height, pixels }: GrayImage): GrayImage {
  const target = createImage(width, height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const lastX = Math.min(width - 1, x + CLOSING_RADIUS);
      let maximum = 0;
      for (let sourceX = Math.max(0, x - CLOSING_RADIUS); sourceX <= lastX; sourceX++) {
        maximum = Math.max(maximum, pixels[y * width + sourceX]);
      }
      target.pixels[y * width + x] = maximum;
    }
  }
  return target;
}

function dilateImage(image: GrayImage): GrayImage {
  return transposeImage(dilateRows(transposeImage(dilateRows(image))));
}

function invertImage(image: GrayImage): GrayImage {
  return { ...image, pixels: image.pixels.map((value) => MAX_PIXEL_VALUE - value) };
}

/** A morphological closing: removes strokes and keeps the edges of shadows in position. */
function closeImage(image: GrayImage): GrayImage {
  return invertImage(dilateImage(invertImage(dilateImage(image))));
}

/** Returns each pixel's darkness relative to the paper around it: 0 is paper, 255 is black ink. */
export function extractInk(photo: GrayImage): GrayImage {
  const background = closeImage(downsampleImage(photo, BACKGROUND_SCALE));
  const minPaperValue = MIN_BACKGROUND_RATIO * calculateQuantile(background.pixels, PAPER_QUANTILE);
  const gainByPaperValue = Array.from(
    { length: MAX_PIXEL_VALUE + 1 },
    (_, paperValue) => MAX_PIXEL_VALUE / Math.max(paperValue, minPaperValue, 1),
  );
  const centerOffset = (BACKGROUND_SCALE - 1) / 2;
  const paper = warpImage(background, photo.width, photo.height, (x, y) => ({
    x: (x - centerOffset) / BACKGROUND_SCALE,
    y: (y - centerOffset) / BACKGROUND_SCALE,
  }));

  const ink = createImage(photo.width, photo.height);
  for (let index = 0; index < ink.pixels.length; index++) {
    const paperValue = paper.pixels[index];
    ink.pixels[index] = (paperValue - photo.pixels[index]) * gainByPaperValue[paperValue];
  }
  return ink;
}
