import { type GrayImage, type Point, transposeImage } from '../image/GrayImage';
import { createRange, findMaximum } from '../statistics';
import { extractRidges } from './ridges';

/**
 * Lines through one vanishing point: the line with intercept `b` has the gradient
 * `slope + convergence * b`. The origin is the image center and the unit is its long side.
 */
interface LineFamily {
  slope: number;
  convergence: number;
}

/** `vertical` is expressed with x and y exchanged. */
export interface Perspective {
  horizontal: LineFamily;
  vertical: LineFamily;
}

const MIN_RIDGE_CONTRAST = 10;
const HISTOGRAM_RANGE = 3;
/** Search steps per histogram bin width: one step moves a typical point by about one bin. */
const SLOPE_STEP = 4;
const CONVERGENCE_STEP = 14;

/** Coarse to fine. Each level tries this many steps on both sides of the previous result. */
const SEARCH_LEVELS = [
  { binsPerUnit: 250, pointCount: 3000, slopeSteps: 38, convergenceSteps: 8 },
  { binsPerUnit: 500, pointCount: 15_000, slopeSteps: 3, convergenceSteps: 4 },
  { binsPerUnit: 1000, pointCount: 30_000, slopeSteps: 2, convergenceSteps: 2 },
];

function listRidgePoints(ink: GrayImage): Point[] {
  const { width, height, pixels } = extractRidges(ink);
  const size = Math.max(width, height);
  const points: Point[] = [];
  for (let y = 1; y < height - 1; y++) {
    for (let x = 0; x < width; x++) {
      const index = y * width + x;
      const isPeak =
        pixels[index] > pixels[index - width] && pixels[index] >= pixels[index + width];
      if (isPeak && pixels[index] >= MIN_RIDGE_CONTRAST) {
        points.push({ x: (x - width / 2) / size, y: (y - height / 2) / size });
      }
    }
  }
  return points;
}

/** Projects the points along `family`. Sharpness peaks when each ruling line falls in one bin. */
function measureSharpness(
  xs: Float64Array,
  ys: Float64Array,
  { slope, convergence }: LineFamily,
  binsPerUnit: number,
): number {
  const histogram = new Float64Array(HISTOGRAM_RANGE * binsPerUnit);
  for (let index = 0; index < xs.length; index++) {
    const intercept = (ys[index] - slope * xs[index]) / (1 + convergence * xs[index]);
    const position = intercept * binsPerUnit + histogram.length / 2;
    const bin = position | 0;
    histogram[bin] += bin + 1 - position;
    histogram[bin + 1] += position - bin;
  }
  let sharpness = 0;
  for (let bin = 3; bin < histogram.length; bin++) {
    const step = histogram[bin] + histogram[bin - 1] - histogram[bin - 2] - histogram[bin - 3];
    sharpness += step * step;
  }
  return sharpness;
}

function findLineFamily(ink: GrayImage): LineFamily {
  const points = listRidgePoints(ink);
  let best: LineFamily = { slope: 0, convergence: 0 };
  for (const { binsPerUnit, pointCount, slopeSteps, convergenceSteps } of SEARCH_LEVELS) {
    const { slope, convergence } = best;
    const stride = Math.ceil(points.length / pointCount);
    const sample = points.filter((_, index) => index % stride === 0);
    const xs = Float64Array.from(sample, (point) => point.x);
    const ys = Float64Array.from(sample, (point) => point.y);
    const candidates = createRange(-slopeSteps, slopeSteps + 1).flatMap((slopeIndex) =>
      createRange(-convergenceSteps, convergenceSteps + 1).map((convergenceIndex) => ({
        slope: slope + (slopeIndex * SLOPE_STEP) / binsPerUnit,
        convergence: convergence + (convergenceIndex * CONVERGENCE_STEP) / binsPerUnit,
      })),
    );
    best = findMaximum([best, ...candidates], (family) =>
      measureSharpness(xs, ys, family, binsPerUnit),
    );
  }
  return best;
}

/** Finds the directions of the sheet's two axes. The paper's edges need not be visible. */
export function estimatePerspective(preview: GrayImage): Perspective {
  return { horizontal: findLineFamily(preview), vertical: findLineFamily(transposeImage(preview)) };
}
