import { downsampleImage, transposeImage } from '../image/GrayImage';
import { calculateMean, createRange } from '../statistics';
import { ROW_HEIGHT, type Table } from './flattenTable';
import { extractRidges } from './ridges';

const HORIZONTAL_SCALE = 2;
const SEGMENTS_PER_ROW = 7;
const MIN_RULE_CONTRAST = 4;
/** How far a rule may bend from the vertical, in downsampled pixels. */
const BEND_TOLERANCE = 3;
const MIN_RULE_COVERAGE = 0.6;

/** For each x, whether a thin line crosses the whole row, which a handwritten stroke rarely does. */
function detectCrossings(table: Table, rows: number[]): boolean[][] {
  const segments = downsampleImage(table.ink, HORIZONTAL_SCALE, ROW_HEIGHT / SEGMENTS_PER_ROW);
  const { width, height, pixels } = extractRidges(transposeImage(segments));
  return rows.map((row) =>
    createRange(0, height).map((x) => {
      const start = x * width + row * SEGMENTS_PER_ROW;
      const contrasts = pixels.subarray(start, start + SEGMENTS_PER_ROW);
      return contrasts.every((contrast) => contrast >= MIN_RULE_CONTRAST);
    }),
  );
}

function getWindow<Element>(elements: Element[], center: number, radius: number): Element[] {
  return elements.slice(Math.max(0, center - radius), center + radius + 1);
}

/** Returns the x of each vertical ruling line that crosses most of `rows`, from left to right. */
export function findVerticalRules(table: Table, rows: number[]): number[] {
  const crossings = detectCrossings(table, rows);
  const measureCoverage = (x: number, tolerance: number): number =>
    calculateMean(crossings.map((row) => Number(getWindow(row, x, tolerance).includes(true))));
  const xs = createRange(0, crossings[0].length);
  const exactCoverage = xs.map((x) => measureCoverage(x, 0));
  const peaks = xs.filter(
    (x) =>
      exactCoverage[x] === Math.max(...getWindow(exactCoverage, x, 2 * BEND_TOLERANCE)) &&
      measureCoverage(x, BEND_TOLERANCE) >= MIN_RULE_COVERAGE,
  );
  return peaks
    .filter((x, index) => index === 0 || x - peaks[index - 1] > 2 * BEND_TOLERANCE)
    .map((x) => (x + 1) * HORIZONTAL_SCALE);
}
