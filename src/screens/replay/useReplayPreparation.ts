import { useEffect, useState } from 'react';
import { prepareReplay } from '../../coaching/replay/prepareReplay';
import type { ReplayState } from '../../coaching/replay/replayState';
import { useServices } from '../../context/ServicesContext';
import { useStableCallback } from '../../hooks/useStableCallback';
import { selectGameEntry } from '../../store/historySlice';
import { loadGameRecords } from '../../store/historyThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectActiveProfile } from '../../store/profilesSlice';
import { fetchRanking } from './languageModelRequests';
import { useRecordSaver } from './useRecordSaver';

type ReplayPreparation =
  | { status: 'preparing'; fraction: number }
  | { status: 'ready'; initialState: ReplayState }
  | { status: 'failed' };

/** Loads and analyzes a game once. Unmounting cancels the analysis. */
export function useReplayPreparation(gameId: string, requiredStopId?: string): ReplayPreparation {
  const { api, engine, createUuid } = useServices();
  const { currentBigIdeaId } = useAppSelector(selectActiveProfile);
  const entry = useAppSelector((state) => selectGameEntry(state, gameId));
  const dispatch = useAppDispatch();
  const saveRecord = useRecordSaver();
  const [preparation, setPreparation] = useState<ReplayPreparation>({
    status: 'preparing',
    fraction: 0,
  });

  const runPreparation = useStableCallback(async (signal: AbortSignal) => {
    const [storedRecord] = await dispatch(loadGameRecords(entry ? [entry] : []));
    if (!storedRecord) {
      setPreparation({ status: 'failed' });
      return;
    }
    const initialState = await prepareReplay(storedRecord, {
      engine,
      currentBigIdeaId,
      requiredStopId,
      signal,
      createUuid: createUuid,
      rankMistakes: (mistakes) => fetchRanking(api, mistakes),
      onProgress: (fraction) => setPreparation({ status: 'preparing', fraction }),
    });
    if (initialState.record !== storedRecord) {
      saveRecord(initialState.record);
    }
    setPreparation({ status: 'ready', initialState });
  });

  useEffect(() => {
    const controller = new AbortController();
    runPreparation(controller.signal).catch(() => {
      if (!controller.signal.aborted) {
        setPreparation({ status: 'failed' });
      }
    });
    return () => controller.abort();
  }, [runPreparation]);

  return preparation;
}
