import type { UnknownAction } from '@reduxjs/toolkit';
import { createGameRecord, DEFAULT_NOW, DEFAULT_PROFILE_ID } from '../../dev/seed/builders';
import {
  adventureSlice,
  nodeCompleted,
  puzzleScored,
  selectAdventureProgress,
} from './adventureSlice';
import { gameRecorded, profileDeleted } from './sharedActions';

const score = {
  profileId: DEFAULT_PROFILE_ID,
  stars: 3,
  completedAt: DEFAULT_NOW.toISOString(),
} as const;
const rescueScore = { ...score, puzzleType: 'rescue', tier: 1 } as const;

function reduceToProgress(...actions: UnknownAction[]) {
  const adventure = actions.reduce(adventureSlice.reducer, adventureSlice.getInitialState());
  return selectAdventureProgress({ adventure }, DEFAULT_PROFILE_ID);
}

test('grants the land reward after a lost game on the last node', () => {
  const record = createGameRecord({ result: 'loss' });

  const { ownedRewards } = reduceToProgress(
    gameRecorded({ record, nodeId: '1-8', isFullGame: false }),
  );

  expect(ownedRewards).toMatchObject([{ rewardId: 'rabbit', equipped: false }]);
});

test('records nothing for an unfinished game', () => {
  const record = createGameRecord({ result: 'unfinished' });

  const progress = reduceToProgress(gameRecorded({ record, nodeId: '1-8', isFullGame: false }));

  expect(progress).toMatchObject({ completedNodes: [], ownedRewards: [] });
});

test('completes a node idempotently', () => {
  const action = nodeCompleted({ ...score, nodeId: '1-8' });

  expect(reduceToProgress(action, action)).toEqual(reduceToProgress(action));
});

test('grants no reward for a two-star puzzle', () => {
  expect(reduceToProgress(puzzleScored({ ...rescueScore, stars: 2 })).ownedRewards).toEqual([]);
});

test('grants one reward for each tier with a three-star puzzle', () => {
  const { ownedRewards } = reduceToProgress(
    puzzleScored(rescueScore),
    puzzleScored(rescueScore),
    puzzleScored({ ...rescueScore, tier: 2 }),
  );

  expect(ownedRewards.map(({ rewardId }) => rewardId)).toEqual(['wizard', 'hero']);
});

test('keeps the progress of each profile separate', () => {
  const progress = reduceToProgress(
    nodeCompleted({ ...score, profileId: 'profile-other', nodeId: '1-1' }),
  );

  expect(progress.completedNodes).toEqual([]);
});

test('deletes progress and rewards with the profile', () => {
  const progress = reduceToProgress(
    nodeCompleted({ ...score, nodeId: '1-8' }),
    profileDeleted(DEFAULT_PROFILE_ID),
  );

  expect(progress).toMatchObject({ completedNodes: [], ownedRewards: [] });
});
