import { useCallback } from 'react';
import { saveGameRecord } from '../../store/historyThunks';
import { useAppDispatch } from '../../store/hooks';
import { writeFailureChanged } from '../../store/sessionSlice';
import type { GameRecord } from '../../types/game';

/** A failed write shows the storage banner and does not interrupt the replay. */
export function useRecordSaver(): (record: GameRecord) => void {
  const dispatch = useAppDispatch();
  return useCallback(
    (record) => {
      dispatch(saveGameRecord(record)).catch(() => dispatch(writeFailureChanged(true)));
    },
    [dispatch],
  );
}
