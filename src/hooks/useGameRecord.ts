import { useCallback } from 'react';
import { selectGameEntry } from '../store/historySlice';
import { loadGameRecords } from '../store/historyThunks';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import type { GameRecord } from '../types/game';
import { useAsyncValue, type AsyncValue } from './useAsyncValue';

/** Loads a saved game, again after each save. It fails for a missing or invalid record. */
export function useGameRecord(gameId: string): AsyncValue<GameRecord> {
  const dispatch = useAppDispatch();
  const entry = useAppSelector((state) => selectGameEntry(state, gameId));
  return useAsyncValue(
    useCallback(async () => {
      const [record] = await dispatch(loadGameRecords(entry ? [entry] : []));
      if (!record) {
        throw new Error(`no valid record is stored for gameId ${gameId}`);
      }
      return record;
    }, [dispatch, entry, gameId]),
  );
}
