import { REWARDS } from '../curriculum/rewards';
import { REWARD_IDS, type OwnedReward, type RewardId } from '../types/adventure';
import { REWARD_KINDS } from '../types/coach';
import { getOutfit, getRewardSource, grantReward, toggleReward } from './rewards';

function createOwnedRewards(...rewardIds: RewardId[]): OwnedReward[] {
  return rewardIds.flatMap((rewardId) =>
    grantReward([], { profileId: 'profile-1', rewardId, earnedAt: '2027-01-04T10:00:00Z' }),
  );
}

test('keeps the first entry when a reward is granted again', () => {
  const ownedRewards = createOwnedRewards('wizard');

  const nextRewards = grantReward(ownedRewards, {
    profileId: 'profile-1',
    rewardId: 'wizard',
    earnedAt: '2027-02-01T10:00:00Z',
  });

  expect(nextRewards).toEqual(ownedRewards);
});

test('equips one reward of each kind together', () => {
  const rewardIds = ['wizard', 'hero', 'fox'] as const;

  const ownedRewards = rewardIds.reduce(toggleReward, createOwnedRewards(...rewardIds));

  expect(getOutfit(ownedRewards)).toEqual({ hat: 'wizard', cape: 'hero', friend: 'fox' });
});

test('replaces the equipped reward of the same kind', () => {
  const ownedRewards = toggleReward(createOwnedRewards('wizard', 'pirate'), 'pirate');

  expect(getOutfit(toggleReward(ownedRewards, 'wizard'))).toEqual({ hat: 'wizard' });
});

test('unequips a reward on the second toggle', () => {
  const ownedRewards = toggleReward(createOwnedRewards('wizard'), 'wizard');

  expect(getOutfit(toggleReward(ownedRewards, 'wizard'))).toEqual({});
});

test('keeps the outfit when the toggled reward is not owned', () => {
  const ownedRewards = toggleReward(createOwnedRewards('wizard'), 'wizard');

  expect(getOutfit(toggleReward(ownedRewards, 'crown'))).toEqual({ hat: 'wizard' });
});

test('gives each of the 33 rewards its own source', () => {
  const sources = REWARD_IDS.map((rewardId) => JSON.stringify(getRewardSource(rewardId)));

  expect(new Set(sources).size).toBe(33);
});

test.each(REWARD_KINDS)('has 11 rewards of kind %s', (kind) => {
  expect(REWARDS.filter((reward) => reward.kind === kind)).toHaveLength(11);
});
