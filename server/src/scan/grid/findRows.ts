import type { GrayImage } from '../image/GrayImage';
import { calculateMean, calculateQuantile, sumValues } from '../statistics';
import {
  estimateRowPitch,
  getEvidence,
  measureLineProfiles,
  measurePeriodicity,
  STRIP_WIDTH,
} from './lineProfiles';
import { traceLines } from './traceLines';

/** The ruling lines of a sheet as polylines in the rectified image. */
export interface RowMesh {
  pitch: number;
  /** The x of the first strip's center. Strips are STRIP_WIDTH apart. */
  left: number;
  /** Indexed by strip and then by line. */
  lineYs: number[][];
  /** How strongly the lines repeat. It is larger along a table's rows than along its columns. */
  periodicity: number;
}

const MIN_LINE_COUNT = 6;
const MIN_LINE_EVIDENCE = 0.02;
/** A line or strip is part of the table when it has this share of a strong one's evidence. */
const MIN_EVIDENCE_RATIO = 0.25;
const STRONG_EVIDENCE_QUANTILE = 0.85;

function listRuledIndexes(evidence: number[]): number[] {
  const strongEvidence = calculateQuantile(evidence, STRONG_EVIDENCE_QUANTILE);
  const threshold = Math.max(MIN_LINE_EVIDENCE, MIN_EVIDENCE_RATIO * strongEvidence);
  return evidence.flatMap((value, index) => (value >= threshold ? [index] : []));
}

/** Adds one index at each end: on an underlined form, the first row has no line above it. */
function getPaddedBounds(indexes: number[]): [start: number, end: number] {
  return [Math.max(0, Math.min(...indexes) - 1), Math.max(...indexes) + 2];
}

/** Returns null when the image has no evenly spaced horizontal lines. */
export function findRows(rectified: GrayImage): RowMesh | null {
  const profiles = measureLineProfiles(rectified);
  const pitch = estimateRowPitch(profiles);
  if (pitch === null) {
    return null;
  }

  const lineYs = traceLines(profiles, pitch);
  const evidence = lineYs.map((ys, strip) => ys.map((y) => getEvidence(profiles[strip], y)));
  const ruledStrips = listRuledIndexes(evidence.map(calculateMean));
  const ruledLines = listRuledIndexes(
    lineYs[0].map((_, line) => calculateMean(ruledStrips.map((strip) => evidence[strip][line]))),
  );
  if (ruledLines.length < MIN_LINE_COUNT) {
    return null;
  }

  const [startStrip, endStrip] = getPaddedBounds(ruledStrips);
  return {
    pitch,
    periodicity: sumValues(profiles.map((profile) => measurePeriodicity(profile, pitch))),
    left: (startStrip + 0.5) * STRIP_WIDTH,
    lineYs: lineYs
      .slice(startStrip, endStrip)
      .map((ys) => ys.slice(...getPaddedBounds(ruledLines))),
  };
}
