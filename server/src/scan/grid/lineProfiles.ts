import { downsampleImage, type GrayImage } from '../image/GrayImage';
import { createRange, sumValues } from '../statistics';
import { extractRidges } from './ridges';

/** For each y of one vertical strip, the evidence for a ruling line, from 0 to 1. */
export type LineProfile = Float32Array;

const SEGMENT_WIDTH = 6;
const SEGMENTS_PER_STRIP = 5;
export const STRIP_WIDTH = SEGMENT_WIDTH * SEGMENTS_PER_STRIP;

/** The y offset of each segment of a level, a falling and a rising line, as beside a crease. */
const LINE_OFFSETS = [
  [0, 0, 0, 0, 0],
  [-2, -1, 0, 1, 2],
  [2, 1, 0, -1, -2],
];
const MAX_LINE_OFFSET = Math.max(...LINE_OFFSETS.flat());

/** Contrast saturates, so that a faint continuous line outweighs a bold short stroke. */
const HALF_SATURATION_CONTRAST = 8;
const MIN_ROW_PITCH = 9;
const MAX_ROW_PITCH = 100;
/** Multiples of the pitch correlate too: the pitch is the first peak with this share of the best. */
const MIN_PEAK_RATIO = 0.6;

export function getEvidence(profile: LineProfile, y: number): number {
  return y >= 0 && y < profile.length ? profile[y] : 0;
}

function smoothProfile(profile: LineProfile): LineProfile {
  return profile.map(
    (value, y) => (getEvidence(profile, y - 1) + 2 * value + getEvidence(profile, y + 1)) / 4,
  );
}

/** Returns how much of a straight line through one strip is covered by ridges, from 0 to 1. */
function measureCoverage(
  ridges: GrayImage,
  stripIndex: number,
  y: number,
  offsetsY: number[],
): number {
  const { width, pixels } = ridges;
  let sum = 0;
  for (let segment = 0; segment < SEGMENTS_PER_STRIP; segment++) {
    const contrast =
      pixels[(y + offsetsY[segment]) * width + stripIndex * SEGMENTS_PER_STRIP + segment];
    sum += contrast / (contrast + HALF_SATURATION_CONTRAST);
  }
  return sum / SEGMENTS_PER_STRIP;
}

/** Cuts the image into strips so narrow that a curved line is straight within each. */
export function measureLineProfiles(rectified: GrayImage): LineProfile[] {
  const ridges = extractRidges(downsampleImage(rectified, SEGMENT_WIDTH, 1));
  return createRange(0, Math.floor(rectified.width / STRIP_WIDTH)).map((stripIndex) => {
    const profile = new Float32Array(rectified.height);
    for (let y = MAX_LINE_OFFSET; y < profile.length - MAX_LINE_OFFSET; y++) {
      for (const offsetsY of LINE_OFFSETS) {
        const coverage = measureCoverage(ridges, stripIndex, y, offsetsY);
        profile[y] = Math.max(profile[y], coverage * coverage);
      }
    }
    return smoothProfile(profile);
  });
}

/** The autocorrelation at `lag`, less that at half of it, which cancels aperiodic texture. */
export function measurePeriodicity(profile: LineProfile, lag: number): number {
  const halfLag = Math.round(lag / 2);
  let sum = 0;
  for (let y = lag; y < profile.length; y++) {
    sum += profile[y] * (profile[y - lag] - profile[y - halfLag]);
  }
  return sum;
}

/** Returns the distance between ruling lines, or null when no profile is periodic. */
export function estimateRowPitch(profiles: LineProfile[]): number | null {
  const scores = createRange(MIN_ROW_PITCH, MAX_ROW_PITCH).map((lag) =>
    sumValues(profiles.map((profile) => measurePeriodicity(profile, lag))),
  );
  const minScore = MIN_PEAK_RATIO * Math.max(0, ...scores);
  const peakIndex = scores.findIndex(
    (score, index) => score > minScore && score >= scores[index + 1],
  );
  return peakIndex === -1 ? null : MIN_ROW_PITCH + peakIndex;
}
