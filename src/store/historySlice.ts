import { createSelector, createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { GameEntry } from './gameStorage';
import { profileDeleted } from './sharedActions';

const INITIAL_STATE: GameEntry[] = [];

/** Filters the original array, because filtering the Immer draft would proxy every entry. */
function excludeEntries(
  draft: GameEntry[],
  isExcluded: (entry: GameEntry) => boolean,
): GameEntry[] {
  return (original(draft) ?? draft).filter((entry) => !isExcluded(entry));
}

/** The index of saved games. It is rebuilt from the storage keys at launch and never persisted. */
export const historySlice = createSlice({
  name: 'history',
  initialState: INITIAL_STATE,
  reducers: {
    historyLoaded: (_entries, { payload }: PayloadAction<GameEntry[]>) => payload,
    gameSaved: (entries, { payload }: PayloadAction<GameEntry>) => [
      ...excludeEntries(entries, ({ gameId }) => gameId === payload.gameId),
      payload,
    ],
    gameDeleted: (entries, { payload }: PayloadAction<GameEntry>) =>
      excludeEntries(entries, ({ gameId }) => gameId === payload.gameId),
  },
  extraReducers: (builder) => {
    builder.addCase(profileDeleted, (entries, { payload }) =>
      excludeEntries(entries, ({ profileId }) => profileId === payload),
    );
  },
  selectors: {
    /** Newest first. */
    selectGameEntries: createSelector(
      [(entries: GameEntry[]) => entries, (_entries: GameEntry[], profileId: string) => profileId],
      (entries, profileId) =>
        entries
          .filter((entry) => entry.profileId === profileId)
          .sort((first, second) => second.playedAtMs - first.playedAtMs),
    ),
    selectGameEntry: createSelector(
      [(entries: GameEntry[]) => entries, (_entries: GameEntry[], gameId: string) => gameId],
      (entries, gameId) => entries.find((entry) => entry.gameId === gameId),
    ),
  },
});

export const { historyLoaded, gameSaved, gameDeleted } = historySlice.actions;
export const { selectGameEntries, selectGameEntry } = historySlice.selectors;
