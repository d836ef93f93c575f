import type { GameRecord } from '../types/game';
import { createGameEntry, formatGameKey, parseGameRecord, type GameEntry } from './gameStorage';
import { gameDeleted, gameSaved } from './historySlice';
import type { AppThunk } from './rootReducer';

/** Adds or replaces a game; a replacement must keep its `playedAt`. Rejects when the write fails. */
export function saveGameRecord(record: GameRecord): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage }) => {
    const entry = createGameEntry(record);
    await storage.setItem(formatGameKey(entry), JSON.stringify(record));
    dispatch(gameSaved(entry));
  };
}

/**
 * Rejects when the read fails. An invalid record is omitted, and left untouched in storage.
 * A record whose JSON lacks `requiredText` is omitted without the cost of parsing it.
 */
export function loadGameRecords(
  entries: readonly GameEntry[],
  requiredText = '',
): AppThunk<Promise<GameRecord[]>> {
  return async (_dispatch, _getState, { storage }) => {
    const rows = await storage.multiGet(entries.map(formatGameKey));
    return rows
      .map(([, json]) => (json?.includes(requiredText) ? parseGameRecord(json) : null))
      .filter((record) => record !== null);
  };
}

export function deleteGame(entry: GameEntry): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage }) => {
    await storage.removeItem(formatGameKey(entry));
    dispatch(gameDeleted(entry));
  };
}
