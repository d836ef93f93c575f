import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

export const reportsStateSchema = z.object({});

export const reportsSlice = createSlice({ name: 'reports', initialState: {}, reducers: {} });

export function selectHasUnreadReport(): boolean {
  return false;
}
