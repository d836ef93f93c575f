import { getReward, LAND_REWARD_IDS, MINI_GAME_REWARD_IDS } from '../curriculum/rewards';
import {
  LAND_NUMBERS,
  type OwnedReward,
  type RewardId,
  type RewardSource,
} from '../types/adventure';
import type { CoachOutfit } from '../types/coach';
import { PUZZLE_TIERS, PUZZLE_TYPES } from '../types/curriculum';

/** Idempotent: a reward that is already owned keeps its entry. */
export function grantReward(
  ownedRewards: readonly OwnedReward[],
  grant: Pick<OwnedReward, 'profileId' | 'rewardId' | 'earnedAt'>,
): OwnedReward[] {
  const isOwned = ownedRewards.some(({ rewardId }) => rewardId === grant.rewardId);
  return isOwned
    ? [...ownedRewards]
    : [...ownedRewards, { ...grant, equipped: false, presented: false }];
}

/** Equipping a reward unequips the other one of its kind. Ignores a `rewardId` that is not owned. */
export function toggleReward(
  ownedRewards: readonly OwnedReward[],
  rewardId: RewardId,
): OwnedReward[] {
  const isOwned = ownedRewards.some((owned) => owned.rewardId === rewardId);
  const { kind } = getReward(rewardId);
  return ownedRewards.map((owned) =>
    isOwned && getReward(owned.rewardId).kind === kind
      ? { ...owned, equipped: owned.rewardId === rewardId && !owned.equipped }
      : owned,
  );
}

export function getOutfit(ownedRewards: readonly OwnedReward[]): CoachOutfit {
  const equippedRewards = ownedRewards
    .filter((owned) => owned.equipped)
    .map((owned) => getReward(owned.rewardId));
  return Object.fromEntries(equippedRewards.map(({ kind, imageKey }) => [kind, imageKey]));
}

export function getRewardSource(rewardId: RewardId): RewardSource {
  const land = LAND_NUMBERS.find((candidate) => LAND_REWARD_IDS[candidate] === rewardId);
  if (land) {
    return { kind: 'land', land };
  }
  for (const puzzleType of PUZZLE_TYPES) {
    const tier = PUZZLE_TIERS.find(
      (candidate) => MINI_GAME_REWARD_IDS[puzzleType][candidate] === rewardId,
    );
    if (tier) {
      return { kind: 'miniGame', puzzleType, tier };
    }
  }
  throw new RangeError(`no land or mini game tier grants rewardId ${rewardId}`);
}
