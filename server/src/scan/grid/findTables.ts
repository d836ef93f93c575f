import { extractInk } from '../image/extractInk';
import { downsampleImage, type GrayImage } from '../image/GrayImage';
import { estimatePerspective } from './estimatePerspective';
import { findRows } from './findRows';
import { flattenTable, type Table } from './flattenTable';
import { rectifyImage } from './rectifyImage';
import { PREVIEW_SCALE } from './ridges';

const AXIS_ROTATIONS = [0, 90] as const;

/**
 * Yields a table for each axis of the photo that has ruled rows, the more regular one first.
 * A table may be upside down.
 */
export function* findTables(photo: GrayImage): Generator<Table> {
  const ink = extractInk(photo);
  const preview = downsampleImage(ink, PREVIEW_SCALE);
  const perspective = estimatePerspective(preview);
  const axes = AXIS_ROTATIONS.flatMap((rotationDegrees) => {
    const rectified = rectifyImage(preview, perspective, rotationDegrees);
    const mesh = findRows(rectified.image);
    return mesh ? [{ rectified, mesh }] : [];
  }).sort((first, second) => second.mesh.periodicity - first.mesh.periodicity);

  for (const { rectified, mesh } of axes) {
    const table = flattenTable(ink, rectified, mesh);
    if (table) {
      yield table;
    }
  }
}
