import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** State that lasts until the app is closed. It is never persisted. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState: { isGateOpen: false, isSystemDialogOpen: false, hasWriteFailure: false },
  reducers: {
    gateOpened(state) {
      state.isGateOpen = true;
    },
    gateClosed(state) {
      state.isGateOpen = false;
    },
    appBackgrounded(state) {
      state.isGateOpen &&= state.isSystemDialogOpen;
    },
    systemDialogOpened(state) {
      state.isSystemDialogOpen = true;
    },
    systemDialogClosed(state) {
      state.isSystemDialogOpen = false;
    },
    writeFailureChanged(state, { payload }: PayloadAction<boolean>) {
      state.hasWriteFailure = payload;
    },
  },
  selectors: {
    selectIsGateOpen: (state) => state.isGateOpen,
    selectHasWriteFailure: (state) => state.hasWriteFailure,
  },
});

export const {
  gateOpened,
  gateClosed,
  appBackgrounded,
  systemDialogOpened,
  systemDialogClosed,
  writeFailureChanged,
} = sessionSlice.actions;
export const { selectIsGateOpen, selectHasWriteFailure } = sessionSlice.selectors;
