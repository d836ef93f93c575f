import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { GameInput } from '../services/GameInputServices';

const INITIAL_STATE: { pendingShare: GameInput | null } = { pendingShare: null };

/** Holds a share from another app until the Import screen consumes it. It is never persisted. */
export const gameInputSlice = createSlice({
  name: 'gameInput',
  initialState: INITIAL_STATE,
  reducers: {
    shareReceived: (_state, { payload }: PayloadAction<GameInput>) => ({ pendingShare: payload }),
    shareConsumed: () => INITIAL_STATE,
  },
  selectors: { selectPendingShare: (state) => state.pendingShare },
});

export const { shareReceived, shareConsumed } = gameInputSlice.actions;
export const { selectPendingShare } = gameInputSlice.selectors;
