/** A row-major image with one byte per pixel. */
export interface GrayImage {
  width: number;
  height: number;
  pixels: Uint8ClampedArray;
}

export interface Point {
  x: number;
  y: number;
}

/** A horizontal interval in pixels. `right` is exclusive. */
export interface Span {
  left: number;
  right: number;
}

export const MAX_PIXEL_VALUE = 255;

/** `warpImage` evaluates its mapping once per run of this many pixels and interpolates between. */
const WARP_RUN_LENGTH = 16;

export function createImage(width: number, height: number): GrayImage {
  return { width, height, pixels: new Uint8ClampedArray(width * height) };
}

/** Interpolates bilinearly. Returns 0 outside the image. */
function samplePixel({ width, height, pixels }: GrayImage, x: number, y: number): number {
  if (!(x >= 0 && y >= 0 && x < width - 1 && y < height - 1)) {
    return 0;
  }
  const left = x | 0;
  const top = y | 0;
  const upperIndex = top * width + left;
  const lowerIndex = upperIndex + width;
  const upper = pixels[upperIndex] + (pixels[upperIndex + 1] - pixels[upperIndex]) * (x - left);
  const lower = pixels[lowerIndex] + (pixels[lowerIndex + 1] - pixels[lowerIndex]) * (x - left);
  return upper + (lower - upper) * (y - top);
}

export function warpImage(
  source: GrayImage,
  width: number,
  height: number,
  mapToSource: (x: number, y: number) => Point,
): GrayImage {
  const target = createImage(width, height);
  for (let y = 0; y < height; y++) {
    let start = mapToSource(0, y);
    for (let runLeft = 0; runLeft < width; runLeft += WARP_RUN_LENGTH) {
      const end = mapToSource(runLeft + WARP_RUN_LENGTH, y);
      const stepX = (end.x - start.x) / WARP_RUN_LENGTH;
      const stepY = (end.y - start.y) / WARP_RUN_LENGTH;
      for (let offset = 0; offset < WARP_RUN_LENGTH && runLeft + offset < width; offset++) {
        const value = samplePixel(source, start.x + offset * stepX, start.y + offset * stepY);
        target.pixels[y * width + runLeft + offset] = value;
      }
      start = end;
    }
  }
  return target;
}

/** Averages each block of `factorX` by `factorY` pixels. */
export function downsampleImage(source: GrayImage, factorX: number, factorY = factorX): GrayImage {
  const { width, height, pixels } = source;
  const target = createImage(Math.floor(width / factorX), Math.floor(height / factorY));
  for (let y = 0; y < target.height; y++) {
    for (let x = 0; x < target.width; x++) {
      let sum = 0;
      for (let sourceY = y * factorY; sourceY < (y + 1) * factorY; sourceY++) {
        for (let sourceX = x * factorX; sourceX < (x + 1) * factorX; sourceX++) {
          sum += pixels[sourceY * width + sourceX];
        }
      }
      target.pixels[y * target.width + x] = sum / (factorX * factorY);
    }
  }
  return target;
}

export function transposeImage({ width, height, pixels }: GrayImage): GrayImage {
  const target = createImage(height, width);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      target.pixels[x * height + y] = pixels[y * width + x];
    }
  }
  return target;
}
