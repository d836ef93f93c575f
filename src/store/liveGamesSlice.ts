import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

export const liveGamesStateSchema = z.object({});

export const liveGamesSlice = createSlice({ name: 'liveGames', initialState: {}, reducers: {} });
export function selectLiveGame(_state: unknown, _profileId: string): undefined {}
