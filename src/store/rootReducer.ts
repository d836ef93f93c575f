import {
  combineReducers,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { StoreServices } from '../services/StoreServices';
import { adventureSlice } from './adventureSlice';
import { gameInputSlice } from './gameInputSlice';
import { historySlice } from './historySlice';
import { liveGamesSlice } from './liveGamesSlice';
import { miniGamesSlice } from './miniGamesSlice';
import { profilesSlice } from './profilesSlice';
import { reportsSlice } from './reportsSlice';
import { sessionSlice } from './sessionSlice';
import { settingsSlice } from './settingsSlice';

/** `storedStateSchema` lists the slices that are persisted. */
export const rootReducer = combineReducers({
  adventure: adventureSlice.reducer,
  gameInput: gameInputSlice.reducer,
  history: historySlice.reducer,
  liveGames: liveGamesSlice.reducer,
  miniGames: miniGamesSlice.reducer,
  profiles: profilesSlice.reducer,
  reports: reportsSlice.reducer,
  session: sessionSlice.reducer,
  settings: settingsSlice.reducer,
});

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, StoreServices, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, StoreServices, UnknownAction>;
