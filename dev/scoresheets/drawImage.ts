import type { GrayImage } from '../../server/src/scan/image/GrayImage';

export function drawImage(
  width: number,
  height: number,
  getValue: (x: number, y: number) => number,
): GrayImage {
  const pixels = new Uint8ClampedArray(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      pixels[y * width + x] = getValue(x, y);
    }
  }
  return { width, height, pixels };
}
