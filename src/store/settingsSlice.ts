import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

export const settingsStateSchema = z.object({
  voiceVolume: z.number().min(0).max(1),
  voiceEnabled: z.boolean(),
  captionsEnabled: z.boolean(),
  effectsEnabled: z.boolean(),
  hapticsEnabled: z.boolean(),
  diagnosticsEnabled: z.boolean(),
  /** Random, assigned at first launch and sent only with diagnostics. */
  installId: z.string().nullable(),
});
export type Settings = z.infer<typeof settingsStateSchema>;

const INITIAL_STATE: Settings = {
  voiceVolume: 1,
  voiceEnabled: true,
  captionsEnabled: true,
  effectsEnabled: true,
  hapticsEnabled: true,
  diagnosticsEnabled: true,
  installId: null,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: INITIAL_STATE,
  reducers: {
    settingsChanged: (state, { payload }: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...payload,
    }),
  },
  selectors: { selectSettings: (state) => state },
});

export const { settingsChanged } = settingsSlice.actions;
export const { selectSettings } = settingsSlice.selectors;
