import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { INITIAL_BIG_IDEA_PROGRESS, recordBigIdeaPractice } from '../progress/bigIdea';
import { calculateNextLevel, LEVEL_STREAK_LENGTH } from '../progress/level';
import { BIG_IDEA_IDS } from '../types/curriculum';
import { GAME_RESULTS } from '../types/game';
import { SPECIAL_RULES } from '../types/liveGame';
import { AVATAR_COLORS, MAX_LEVEL, MIN_LEVEL, type ChildProfile } from '../types/profile';
import { gameRecorded, liveGameUpdated, profileDeleted } from './sharedActions';

const profileEntrySchema = z.object({
  profile: z.object({
    id: z.string(),
    nickname: z.string(),
    avatarColor: z.enum(AVATAR_COLORS),
    levelMode: z.enum(['auto', 'manual']),
    level: z.int().min(MIN_LEVEL).max(MAX_LEVEL),
    currentBigIdeaId: z.enum(BIG_IDEA_IDS),
    createdAt: z.string(),
    startingLand: z.int(),
  }) satisfies z.ZodType<ChildProfile>,
  /** The latest finished full games since the level or mode last changed, oldest first. */
  recentResults: z.array(z.enum(GAME_RESULTS)),
  bigIdeaProgress: z.object({
    stopOutcomes: z.partialRecord(z.enum(BIG_IDEA_IDS), z.array(z.boolean())),
    stopFreeGameCount: z.int(),
    hasCompletedAllIdeas: z.boolean(),
  }),
  explainedRules: z.array(z.enum(SPECIAL_RULES)),
});

export const profilesStateSchema = z.object({
  /** In order of creation. */
  entries: z.array(profileEntrySchema),
  activeProfileId: z.string().nullable(),
});

type ProfileEntry = z.infer<typeof profileEntrySchema>;
type ProfilesState = z.infer<typeof profilesStateSchema>;
type ProfileChanges = Partial<
  Pick<ChildProfile, 'nickname' | 'avatarColor' | 'levelMode' | 'level'>
>;

const INITIAL_STATE: ProfilesState = { entries: [], activeProfileId: null };

function getEntry(state: ProfilesState, profileId: string | null): ProfileEntry {
  const entry = state.entries.find(({ profile }) => profile.id === profileId);
  if (!entry) {
    throw new RangeError(`no profile has profileId ${profileId}`);
  }
  return entry;
}

function applyProfileChanges(entry: ProfileEntry, changes: ProfileChanges): void {
  const { level, levelMode } = entry.profile;
  entry.profile = { ...entry.profile, ...changes };
  if (entry.profile.level !== level || entry.profile.levelMode !== levelMode) {
    entry.recentResults = [];
  }
}

export const profilesSlice = createSlice({
  name: 'profiles',
  initialState: INITIAL_STATE,
  reducers: {
    /** The new profile becomes the active one. */
    profileCreated(state, { payload: profile }: PayloadAction<ChildProfile>) {
      state.entries.push({
        profile,
        recentResults: [],
        bigIdeaProgress: INITIAL_BIG_IDEA_PROGRESS,
        explainedRules: [],
      });
      state.activeProfileId = profile.id;
    },
    profileChanged(
      state,
      { payload }: PayloadAction<{ profileId: string; changes: ProfileChanges }>,
    ) {
      applyProfileChanges(getEntry(state, payload.profileId), payload.changes);
    },
    profileActivated(state, { payload: profileId }: PayloadAction<string>) {
      state.activeProfileId = profileId;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(profileDeleted, (state, { payload: profileId }) => {
        state.entries = state.entries.filter(({ profile }) => profile.id !== profileId);
        if (state.activeProfileId === profileId) {
          state.activeProfileId = state.entries.at(0)?.profile.id ?? null;
        }
      })
      .addCase(liveGameUpdated, (state, { payload: game }) => {
        getEntry(state, game.profileId).explainedRules = game.explainedRules;
      })
      .addCase(gameRecorded, (state, { payload: { record, isFullGame } }) => {
        const entry = getEntry(state, record.game.profileId);
        const isFinishedFullGame = isFullGame && record.game.result !== 'unfinished';
        const { currentBigIdeaId, progress } = recordBigIdeaPractice(
          { currentBigIdeaId: entry.profile.currentBigIdeaId, progress: entry.bigIdeaProgress },
          record.stops,
          isFinishedFullGame,
        );
        entry.profile.currentBigIdeaId = currentBigIdeaId;
        entry.bigIdeaProgress = progress;
        if (isFinishedFullGame) {
          entry.recentResults = [...entry.recentResults, record.game.result].slice(
            -LEVEL_STREAK_LENGTH,
          );
          applyProfileChanges(entry, {
            level: calculateNextLevel(entry.profile, entry.recentResults),
          });
        }
      });
  },
  selectors: {
    selectProfiles: createSelector(
      [(state: ProfilesState) => state.entries],
      (entries): ChildProfile[] => entries.map((entry) => entry.profile),
    ),
    /** Throws while no profile exists; only Profile Setup is shown then. */
    selectActiveProfile: (state): ChildProfile => getEntry(state, state.activeProfileId).profile,
    selectExplainedRules: (state, profileId: string) => getEntry(state, profileId).explainedRules,
  },
});

export const { profileCreated, profileChanged, profileActivated } = profilesSlice.actions;
export const { selectProfiles, selectActiveProfile, selectExplainedRules } =
  profilesSlice.selectors;
