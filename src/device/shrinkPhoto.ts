import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { Photo } from '../services/GameInputServices';

/** At this size and quality even random noise stays below MAX_PHOTO_BYTES. */
const MAX_SIDE_PIXELS = 2000;
const JPEG_QUALITY = 0.8;

/** Decoding applies the EXIF orientation, and encoding writes no metadata. */
export async function shrinkPhoto(uri: string): Promise<Photo> {
  const context = ImageManipulator.manipulate(uri);
  const { width, height } = await context.renderAsync();
  const scale = Math.min(MAX_SIDE_PIXELS / Math.max(width, height), 1);
  const image = await context.resize({ width: Math.round(width * scale) }).renderAsync();
  return image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
}
