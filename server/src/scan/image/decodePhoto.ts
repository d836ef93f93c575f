import sharp from 'sharp';
import { RequestError } from '../../RequestError';
import { createImage, type GrayImage } from './GrayImage';

/** Every photo is scaled to this long side, so later stages can state their sizes in pixels. */
const PHOTO_SIZE = 2000;
const MAX_PIXEL_COUNT = 52_000_000;
const MAX_ASPECT_RATIO = 8;
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

function throwInvalidImage(): never {
  throw new RequestError('invalidImage', 'body must be a complete JPEG file');
}

/** Reads the header only, so that a bad photo is rejected without waiting in the queue. */
export async function validatePhotoHeader(jpeg: Uint8Array): Promise<void> {
  if (!JPEG_SIGNATURE.equals(jpeg.subarray(0, JPEG_SIGNATURE.length))) {
    throwInvalidImage();
  }
  const { width, height } = await sharp(jpeg, { limitInputPixels: false })
    .metadata()
    .catch(throwInvalidImage);
  if (width * height > MAX_PIXEL_COUNT) {
    throw new RequestError(
      'tooManyPixels',
      `photo must have at most ${MAX_PIXEL_COUNT} pixels, received ${width}x${height}`,
    );
  }
  if (Math.max(width / height, height / width) > MAX_ASPECT_RATIO) {
    throw new RequestError(
      'noScoresheet',
      `aspect ratio must be at most ${MAX_ASPECT_RATIO}, received ${width}x${height}`,
    );
  }
}

/** Applies the EXIF orientation. Gray is min(red, green), which keeps every ink color dark. */
export async function decodePhoto(jpeg: Uint8Array): Promise<GrayImage> {
  await validatePhotoHeader(jpeg);
  const { data, info } = await sharp(jpeg, { failOn: 'truncated', autoOrient: true })
    .resize(PHOTO_SIZE, PHOTO_SIZE, { fit: 'inside' })
    .toColorspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(throwInvalidImage);
  const photo = createImage(info.width, info.height);
  for (let index = 0; index < photo.pixels.length; index++) {
    const redIndex = index * info.channels;
    photo.pixels[index] = Math.min(data[redIndex], data[redIndex + 1]);
  }
  return photo;
}
