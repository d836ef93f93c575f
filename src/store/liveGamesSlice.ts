import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { LiveGame } from '../types/liveGame';
import { liveGameSchema } from './liveGameSchema';
import { gameRecorded, liveGameUpdated, profileDeleted } from './sharedActions';

/** Keyed by profile id. */
export const liveGamesStateSchema = z.record(z.string(), liveGameSchema);

const INITIAL_STATE: Record<string, LiveGame> = {};

export const liveGamesSlice = createSlice({
  name: 'liveGames',
  initialState: INITIAL_STATE,
  reducers: {},
  extraReducers: (builder) => {
    builder
      .addCase(liveGameUpdated, (state, { payload: game }) => {
        state[game.profileId] = game;
      })
      .addCase(gameRecorded, (state, { payload: { record } }) => {
        delete state[record.game.profileId];
      })
      .addCase(profileDeleted, (state, { payload: profileId }) => {
        delete state[profileId];
      });
  },
  selectors: {
    selectLiveGame: (state, profileId: string): LiveGame | undefined => state[profileId],
  },
});

export const { selectLiveGame } = liveGamesSlice.selectors;
