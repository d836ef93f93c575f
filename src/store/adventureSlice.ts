import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { getPathNode } from '../curriculum/path';
import { MINI_GAME_REWARD_IDS } from '../curriculum/rewards';
import { recordNodeScore } from '../progress/path';
import { getOutfit, grantReward, toggleReward } from '../progress/rewards';
import { calculateGameStars, MAX_STARS } from '../progress/stars';
import {
  LAND_NUMBERS,
  REWARD_IDS,
  STAR_COUNTS,
  type LandNumber,
  type RewardId,
  type StarCount,
} from '../types/adventure';
import type { PuzzleTier, PuzzleType } from '../types/curriculum';
import { gameRecorded, profileDeleted, type ProfileAction } from './sharedActions';

const adventureProgressSchema = z.object({
  /** In order of first completion. */
  completedNodes: z.array(z.object({ nodeId: z.string(), stars: z.literal(STAR_COUNTS) })),
  ownedRewards: z.array(
    z.object({
      profileId: z.string(),
      rewardId: z.enum(REWARD_IDS),
      equipped: z.boolean(),
      earnedAt: z.string(),
      presented: z.boolean(),
    }),
  ),
  /** The node at which the path last showed the coach; null before the first visit. */
  coachNodeId: z.string().nullable(),
  welcomedLands: z.array(z.literal(LAND_NUMBERS)),
  isEndingPresented: z.boolean(),
});

/** Keyed by profile id. */
export const adventureStateSchema = z.record(z.string(), adventureProgressSchema);

export type AdventureProgress = z.infer<typeof adventureProgressSchema>;
type AdventureState = z.infer<typeof adventureStateSchema>;

interface ActivityScore {
  profileId: string;
  stars: StarCount;
  /** ISO 8601 timestamp. */
  completedAt: string;
}

const INITIAL_STATE: AdventureState = {};

function createInitialProgress(): AdventureProgress {
  return {
    completedNodes: [],
    ownedRewards: [],
    coachNodeId: null,
    welcomedLands: [],
    isEndingPresented: false,
  };
}

/** One instance, so that selectors return a stable reference. */
const INITIAL_PROGRESS = createInitialProgress();

function getOrCreateProgress(state: AdventureState, profileId: string): AdventureProgress {
  state[profileId] ??= createInitialProgress();
  return state[profileId];
}

function completeNode(
  state: AdventureState,
  nodeId: string,
  { profileId, stars, completedAt }: ActivityScore,
): void {
  const progress = getOrCreateProgress(state, profileId);
  const rewardId = getPathNode(nodeId).unlockRewardId;
  progress.completedNodes = recordNodeScore(progress.completedNodes, { nodeId, stars });
  if (rewardId && stars > 0) {
    progress.ownedRewards = grantReward(progress.ownedRewards, {
      profileId,
      rewardId,
      earnedAt: completedAt,
    });
  }
}

export const adventureSlice = createSlice({
  name: 'adventure',
  initialState: INITIAL_STATE,
  reducers: {
    /** Keeps the node's best score and grants its reward once. */
    nodeCompleted(state, { payload }: PayloadAction<ActivityScore & { nodeId: string }>) {
      completeNode(state, payload.nodeId, payload);
    },
    /** Grants the tier's reward on its first three-star puzzle. */
    puzzleScored(
      state,
      { payload }: PayloadAction<ActivityScore & { puzzleType: PuzzleType; tier: PuzzleTier }>,
    ) {
      if (payload.stars === MAX_STARS) {
        const progress = getOrCreateProgress(state, payload.profileId);
        progress.ownedRewards = grantReward(progress.ownedRewards, {
          profileId: payload.profileId,
          rewardId: MINI_GAME_REWARD_IDS[payload.puzzleType][payload.tier],
          earnedAt: payload.completedAt,
        });
      }
    },
    rewardToggled(state, { payload }: ProfileAction<{ rewardId: RewardId }>) {
      const progress = getOrCreateProgress(state, payload.profileId);
      progress.ownedRewards = toggleReward(progress.ownedRewards, payload.rewardId);
    },
    rewardPresented(state, { payload }: ProfileAction<{ rewardId: RewardId }>) {
      const { ownedRewards } = getOrCreateProgress(state, payload.profileId);
      const ownedReward = ownedRewards.find(({ rewardId }) => rewardId === payload.rewardId);
      if (ownedReward) {
        ownedReward.presented = true;
      }
    },
    coachMoved(state, { payload }: ProfileAction<{ nodeId: string }>) {
      getOrCreateProgress(state, payload.profileId).coachNodeId = payload.nodeId;
    },
    landWelcomed(state, { payload }: ProfileAction<{ land: LandNumber }>) {
      const { welcomedLands } = getOrCreateProgress(state, payload.profileId);
      if (!welcomedLands.includes(payload.land)) {
        welcomedLands.push(payload.land);
      }
    },
    endingPresented(state, { payload }: PayloadAction<{ profileId: string }>) {
      getOrCreateProgress(state, payload.profileId).isEndingPresented = true;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(profileDeleted, (state, { payload: profileId }) => {
        delete state[profileId];
      })
      .addCase(gameRecorded, (state, { payload: { record, nodeId } }) => {
        if (nodeId !== null) {
          completeNode(state, nodeId, {
            profileId: record.game.profileId,
            stars: calculateGameStars(record),
            completedAt: record.game.playedAt,
          });
        }
      });
  },
  selectors: {
    selectAdventureProgress: (state, profileId: string): AdventureProgress =>
      state[profileId] ?? INITIAL_PROGRESS,
  },
});

export const {
  nodeCompleted,
  puzzleScored,
  rewardToggled,
  rewardPresented,
  coachMoved,
  landWelcomed,
  endingPresented,
} = adventureSlice.actions;
export const { selectAdventureProgress } = adventureSlice.selectors;

export const selectOutfit = createSelector(
  [
    (state: { adventure: AdventureState }, profileId: string) =>
      selectAdventureProgress(state, profileId).ownedRewards,
  ],
  getOutfit,
);
