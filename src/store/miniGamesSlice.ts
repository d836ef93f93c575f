import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

export const miniGamesStateSchema = z.object({});

export const miniGamesSlice = createSlice({ name: 'miniGames', initialState: {}, reducers: {} });
