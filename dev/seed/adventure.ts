import { PATH_NODES } from '../../src/curriculum/path';
import { MINI_GAME_REWARD_IDS } from '../../src/curriculum/rewards';
import {
  coachMoved,
  landWelcomed,
  nodeCompleted,
  puzzleScored,
  rewardPresented,
  rewardToggled,
} from '../../src/store/adventureSlice';
import type { RewardId } from '../../src/types/adventure';
import { PUZZLE_TYPES, type PuzzleTier } from '../../src/types/curriculum';
import { DEFAULT_NOW, DEFAULT_PROFILE_ID } from './builders';
import type { Seed } from './seedStorage';

const STAR_PATTERN = [3, 2, 3, 1, 3] as const;
const completedAt = DEFAULT_NOW.toISOString();

/** Completes the first `nodeCount` nodes. The coach has yet to walk to the next one. */
export function seedPathProgress(nodeCount: number, profileId = DEFAULT_PROFILE_ID): Seed {
  return ({ dispatch }) =>
    PATH_NODES.slice(0, nodeCount).forEach(({ id: nodeId, land, unlockRewardId }, index) => {
      const stars = STAR_PATTERN[index % STAR_PATTERN.length];
      dispatch(landWelcomed({ profileId, land }));
      dispatch(coachMoved({ profileId, nodeId }));
      dispatch(nodeCompleted({ profileId, nodeId, stars, completedAt }));
      if (unlockRewardId) {
        dispatch(rewardPresented({ profileId, rewardId: unlockRewardId }));
      }
    });
}

/** Grants the reward of `tier` in each of the seven mini games. */
export function seedMiniGameRewards(tier: PuzzleTier, profileId = DEFAULT_PROFILE_ID): Seed {
  return ({ dispatch }) =>
    PUZZLE_TYPES.forEach((puzzleType) => {
      dispatch(puzzleScored({ profileId, puzzleType, tier, stars: 3, completedAt }));
      dispatch(rewardPresented({ profileId, rewardId: MINI_GAME_REWARD_IDS[puzzleType][tier] }));
    });
}

/** An earlier seed must have granted each of `rewardIds`. */
export function seedOutfit(rewardIds: readonly RewardId[], profileId = DEFAULT_PROFILE_ID): Seed {
  return ({ dispatch }) =>
    rewardIds.forEach((rewardId) => dispatch(rewardToggled({ profileId, rewardId })));
}
