import { calculateMean, createRange, findMaximum } from '../statistics';
import { getEvidence, type LineProfile, measurePeriodicity } from './lineProfiles';

const SEED_STRIP_RADIUS = 2;
/** Gaps between lines, in row pitches. The range lets a chain cross a header of any height. */
const MIN_GAP = 0.66;
const MAX_GAP = 1.45;
const GAP_PENALTY = 4;
/** The largest vertical shift of a line from one strip to the next, in row pitches. */
const MAX_SHIFT = 0.25;
/** Penalties per squared pixel: for a line's shift, and for its difference from the line above. */
const SHIFT_PENALTY = 0.0025;
const SHEAR_PENALTY = 0.03;

interface Path {
  score: number;
  values: number[];
}

/** Finds the best chain of lines about one pitch apart, from the top of a profile to its bottom. */
function chainLines(profile: LineProfile, pitch: number): number[] {
  const gaps = createRange(Math.ceil(MIN_GAP * pitch), Math.ceil(MAX_GAP * pitch));
  const maxEvidence = Math.max(...profile);
  const chains: Path[] = [];
  profile.forEach((evidence, y) => {
    const scoreGap = (gap: number): number =>
      (gap > y ? 0 : chains[y - gap].score) - GAP_PENALTY * Math.log(gap / pitch) ** 2;
    const gap = findMaximum(gaps, scoreGap);
    chains.push({
      score: scoreGap(gap) + evidence / maxEvidence,
      values: gap > y ? [y] : [...chains[y - gap].values, y],
    });
  });
  return findMaximum(chains.slice(-pitch), (chain) => chain.score).values;
}

/** Continues the lines into an adjacent strip. A Viterbi search keeps neighboring lines parallel. */
function continueLines(lineYs: number[], profile: LineProfile, pitch: number): number[] {
  const maxShift = Math.round(MAX_SHIFT * pitch);
  const shifts = createRange(-maxShift, maxShift + 1);
  let paths: Path[] = [{ score: 0, values: [] }];
  for (const y of lineYs) {
    const previousPaths = paths;
    paths = shifts.map((shift) => {
      const scorePath = ({ score, values }: Path): number =>
        score - SHEAR_PENALTY * (shift - (values.at(-1) ?? shift)) ** 2;
      const path = findMaximum(previousPaths, scorePath);
      return {
        score: scorePath(path) + getEvidence(profile, y + shift) - SHIFT_PENALTY * shift ** 2,
        values: [...path.values, shift],
      };
    });
  }
  const bestShifts = findMaximum(paths, (path) => path.score).values;
  return lineYs.map((y, lineIndex) => y + bestShifts[lineIndex]);
}

/**
 * Returns the y of every line in every strip, indexed by strip and then by line. Tracing starts in
 * the most regular strip and moves outwards, so it follows curled and creased paper.
 */
export function traceLines(profiles: LineProfile[], pitch: number): number[][] {
  const listNeighbors = (index: number): LineProfile[] =>
    profiles.slice(Math.max(0, index - SEED_STRIP_RADIUS), index + SEED_STRIP_RADIUS + 1);
  const averageNeighbors = (index: number): LineProfile => {
    const neighbors = listNeighbors(index);
    return profiles[index].map((_, y) => calculateMean(neighbors.map((profile) => profile[y])));
  };
  const seedIndex = findMaximum(createRange(0, profiles.length), (index) =>
    measurePeriodicity(averageNeighbors(index), pitch),
  );

  const lineYs = [chainLines(averageNeighbors(seedIndex), pitch)];
  for (const profile of profiles.slice(seedIndex + 1)) {
    lineYs.push(continueLines(lineYs[lineYs.length - 1], profile, pitch));
  }
  for (const profile of profiles.slice(0, seedIndex).reverse()) {
    lineYs.unshift(continueLines(lineYs[0], profile, pitch));
  }
  return lineYs;
}
