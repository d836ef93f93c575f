import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

export const gameInputStateSchema = z.object({});

export const gameInputSlice = createSlice({ name: 'gameInput', initialState: {}, reducers: {} });
