import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';
import { INITIAL_MINI_GAME_PROGRESS, recordPuzzleScore } from '../progress/miniGameProgress';
import type { PracticeRecord } from '../progress/miniGameRound';
import { recordReviewScore, scheduleFailedStops } from '../progress/reviewSchedule';
import { STAR_COUNTS, type StarCount } from '../types/adventure';
import { PUZZLE_TIERS, PUZZLE_TYPES, type PuzzleType } from '../types/curriculum';
import type { Stop } from '../types/game';
import { puzzleScored } from './adventureSlice';
import { stopSchema } from './gameRecordSchema';
import { gameDeleted } from './historySlice';
import { gameRecorded, profileDeleted, type ProfileAction } from './sharedActions';

const reviewPuzzleSchema = stopSchema
  .pick({
    id: true,
    gameId: true,
    bigIdeaId: true,
    kind: true,
    fen: true,
    attemptedMove: true,
    bestMove: true,
    answerSquares: true,
  })
  .extend({ type: z.literal('review') });

const practiceRecordSchema = z.object({
  games: z.partialRecord(
    z.enum(PUZZLE_TYPES),
    z.object({
      tier: z.literal(PUZZLE_TIERS),
      recentStars: z.array(z.literal(STAR_COUNTS)),
      solvedCounts: z.array(z.int().nonnegative()).length(PUZZLE_TIERS.length),
      bestStars: z.literal(STAR_COUNTS),
    }),
  ),
  reviews: z.array(
    z.object({ puzzle: reviewPuzzleSchema, intervalIndex: z.int(), dueAt: z.string() }),
  ),
  hasSolvedReview: z.boolean(),
}) satisfies z.ZodType<PracticeRecord>;

/** Keyed by profile id. */
export const miniGamesStateSchema = z.record(z.string(), practiceRecordSchema);

type MiniGamesState = Record<string, PracticeRecord>;

const INITIAL_STATE: MiniGamesState = {};

function createEmptyRecord(): PracticeRecord {
  return { games: {}, reviews: [], hasSolvedReview: false };
}

/** One instance, so that selectors return a stable reference. */
const EMPTY_RECORD = createEmptyRecord();

function getOrCreateRecord(state: MiniGamesState, profileId: string): PracticeRecord {
  state[profileId] ??= createEmptyRecord();
  return state[profileId];
}

/** Timestamps in payloads are ISO 8601. */
export const miniGamesSlice = createSlice({
  name: 'miniGames',
  initialState: INITIAL_STATE,
  reducers: {
    roundCompleted(
      state,
      { payload }: ProfileAction<{ puzzleType: PuzzleType; stars: StarCount }>,
    ) {
      const progress = getOrCreateRecord(state, payload.profileId).games[payload.puzzleType];
      if (progress && payload.stars > progress.bestStars) {
        progress.bestStars = payload.stars;
      }
    },
    stopsTried(state, { payload }: ProfileAction<{ stops: Stop[]; triedAt: string }>) {
      const record = getOrCreateRecord(state, payload.profileId);
      record.reviews = scheduleFailedStops(
        record.reviews,
        payload.stops,
        new Date(payload.triedAt),
      );
    },
    reviewScored(
      state,
      { payload }: ProfileAction<{ puzzleId: string; stars: StarCount; completedAt: string }>,
    ) {
      const { profileId, puzzleId, stars, completedAt } = payload;
      const record = getOrCreateRecord(state, profileId);
      record.reviews = recordReviewScore(record.reviews, puzzleId, stars, new Date(completedAt));
      record.hasSolvedReview = true;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(puzzleScored, (state, { payload: { profileId, puzzleType, tier, stars } }) => {
        const { games } = getOrCreateRecord(state, profileId);
        games[puzzleType] = recordPuzzleScore(
          games[puzzleType] ?? INITIAL_MINI_GAME_PROGRESS,
          tier,
          stars,
        );
      })
      .addCase(gameRecorded, (state, { payload }) => {
        const { game, stops } = payload.record;
        const record = getOrCreateRecord(state, game.profileId);
        record.reviews = scheduleFailedStops(record.reviews, stops, new Date(game.playedAt));
      })
      .addCase(gameDeleted, (state, { payload: { profileId, gameId } }) => {
        const record = getOrCreateRecord(state, profileId);
        record.reviews = record.reviews.filter(({ puzzle }) => puzzle.gameId !== gameId);
      })
      .addCase(profileDeleted, (state, { payload: profileId }) => {
        delete state[profileId];
      });
  },
  selectors: {
    selectPracticeRecord: (state, profileId: string): PracticeRecord =>
      state[profileId] ?? EMPTY_RECORD,
  },
});

export const { roundCompleted, stopsTried, reviewScored } = miniGamesSlice.actions;
export const { selectPracticeRecord } = miniGamesSlice.selectors;
