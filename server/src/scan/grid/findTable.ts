import type { RotationDegrees } from '../../../../contract/scan';
import { extractInk } from '../image/extractInk';
import { downsampleImage, type GrayImage } from '../image/GrayImage';
import { estimatePerspective, type Perspective } from './estimatePerspective';
import { findRows } from './findRows';
import { flattenTable, type Table } from './flattenTable';
import { rectifyImage } from './rectifyImage';
import { PREVIEW_SCALE } from './ridges';

/** The results that do not depend on which way up the sheet is. */
export interface PreparedPhoto {
  ink: GrayImage;
  preview: GrayImage;
  perspective: Perspective;
}

export function preparePhoto(photo: GrayImage): PreparedPhoto {
  const ink = extractInk(photo);
  const preview = downsampleImage(ink, PREVIEW_SCALE);
  return { ink, preview, perspective: estimatePerspective(preview) };
}

/** Returns null when the photo, rotated clockwise by `rotationDegrees`, has no ruled rows. */
export function findTable(photo: PreparedPhoto, rotationDegrees: RotationDegrees): Table | null {
  const rectified = rectifyImage(photo.preview, photo.perspective, rotationDegrees);
  const mesh = findRows(rectified.image);
  return mesh && flattenTable(photo.ink, rectified, mesh);
}
