import { MAX_LEVEL, MIN_LEVEL } from '../types/profile';

const MAX_RANDOM_MOVE_PROBABILITY = 0.3;
const FIRST_QUIESCENCE_LEVEL = 3;

/** Indexed by `level - 1`. The top level keeps just enough noise to vary its openings. */
const NOISE_BY_LEVEL_CP = [1200, 900, 800, 700, 460, 340, 170, 95, 25, 6];
const MAX_NODES_BY_LEVEL = [500, 1000, 1500, 2500, 4000, 6000, 9000, 15_000, 25_000, 60_000];

interface LevelSettings {
  maxDepth: number;
  maxNodes: number;
  noiseCp: number;
  concedesLostGames: boolean;
  usesQuiescence: boolean;
  randomMoveProbability: number;
}

export function getLevelSettings(level: number): LevelSettings {
  if (!Number.isInteger(level) || level < MIN_LEVEL || level > MAX_LEVEL) {
    throw new RangeError(`level must be ${MIN_LEVEL}-${MAX_LEVEL}, received ${level}`);
  }
  return {
    maxDepth: level,
    maxNodes: MAX_NODES_BY_LEVEL[level - MIN_LEVEL],
    noiseCp: NOISE_BY_LEVEL_CP[level - MIN_LEVEL],
    concedesLostGames: level === MIN_LEVEL,
    usesQuiescence: level >= FIRST_QUIESCENCE_LEVEL,
    randomMoveProbability:
      (MAX_RANDOM_MOVE_PROBABILITY * (MAX_LEVEL - level)) / (MAX_LEVEL - MIN_LEVEL),
  };
}
