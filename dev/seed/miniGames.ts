import { subDays } from 'date-fns/subDays';
import { MINI_GAME_REWARD_IDS } from '../../src/curriculum/rewards';
import { puzzleScored, rewardPresented } from '../../src/store/adventureSlice';
import { roundCompleted, stopsTried } from '../../src/store/miniGamesSlice';
import type { StarCount } from '../../src/types/adventure';
import { PUZZLE_TIERS, PUZZLE_TYPES, type PuzzleTier } from '../../src/types/curriculum';
import type { Stop } from '../../src/types/game';
import { DEFAULT_NOW, DEFAULT_PROFILE_ID as profileId } from './builders';
import type { Seed } from './seedStorage';

const PROMOTING_SCORES = [3, 3, 3, 3] as const;
const completedAt = DEFAULT_NOW.toISOString();

/** Raises every mini game to the first puzzle of `targetTier`. */
export function seedMiniGameTier(targetTier: PuzzleTier): Seed {
  return ({ dispatch }) => {
    for (const puzzleType of PUZZLE_TYPES) {
      for (const tier of PUZZLE_TIERS.slice(0, targetTier - 1)) {
        PROMOTING_SCORES.forEach((stars) =>
          dispatch(puzzleScored({ profileId, puzzleType, tier, stars, completedAt })),
        );
        dispatch(rewardPresented({ profileId, rewardId: MINI_GAME_REWARD_IDS[puzzleType][tier] }));
      }
    }
  };
}

/** `bestStars` follows the order of `PUZZLE_TYPES`. An earlier seed must have scored a puzzle in each. */
export function seedBestStars(bestStars: readonly StarCount[]): Seed {
  return ({ dispatch }) =>
    bestStars.forEach((stars, index) =>
      dispatch(roundCompleted({ profileId, puzzleType: PUZZLE_TYPES[index], stars })),
    );
}

/** Sends `stops` to My Puzzles as if they were failed `ageDays` days before `DEFAULT_NOW`. */
export function seedFailedStops(stops: Stop[], ageDays: number): Seed {
  const triedAt = subDays(DEFAULT_NOW, ageDays).toISOString();
  return ({ dispatch }) => dispatch(stopsTried({ profileId, stops, triedAt }));
}
