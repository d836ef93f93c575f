import { useEffect, useReducer, useState, type Dispatch } from 'react';
import { getPhaseDelayMs } from '../../coaching/replay/getPhaseDelayMs';
import { gradeTry, isPassingGrade } from '../../coaching/replay/gradeTry';
import { reduceReplay } from '../../coaching/replay/replayReducer';
import {
  findCurrentStop,
  type ReplayEvent,
  type ReplayState,
} from '../../coaching/replay/replayState';
import { useServices } from '../../context/ServicesContext';
import { useDiagnostics } from '../../hooks/useDiagnostics';
import { useFeedback } from '../../hooks/useFeedback';
import { useIdleTimeout } from '../../hooks/useIdleTimeout';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useNarration, type Narration } from '../../hooks/useNarration';
import { useScreenTask } from '../../hooks/useScreenTask';
import { useScreenTimeout } from '../../hooks/useScreenTimeout';
import { useAppDispatch } from '../../store/hooks';
import { scheduleNewlyFailedStops } from '../../store/miniGameThunks';
import type { Stop } from '../../types/game';
import { fetchExplanation } from './languageModelRequests';
import { useRecordSaver } from './useRecordSaver';
import type { SpeechLineId } from '../../curriculum/speechLines';

/** The phases that wait for the child. */
const PROMPT_LINE_IDS: Partial<Record<ReplayState['phase'], SpeechLineId[]>> = {
  awaitingTry: ['replay.offerReveal', 'replay.question'],
  finished: ['replay.offerExit'],
};

interface ReplayViewModel {
  state: ReplayState;
  sendEvent: Dispatch<ReplayEvent>;
  narration: Narration;
  /** Call it on every touch. */
  postponeReveal: () => void;
}

/** Fetches in the order of the stops, one at a time, so the first line is ready soonest. */
function useGeneratedLines(stops: readonly Stop[], sendEvent: Dispatch<ReplayEvent>): void {
  const { api, voiceCache } = useServices();
  useEffect(() => {
    let isMounted = true;
    async function fetchLines(): Promise<void> {
      for (const stop of stops) {
        const line = isMounted ? await fetchExplanation(api, voiceCache, stop) : null;
        if (line) {
          sendEvent({ type: 'generatedLineLoaded', stopId: stop.id, line });
        }
      }
    }
    void fetchLines();
    return () => {
      isMounted = false;
    };
  }, [api, sendEvent, stops, voiceCache]);
}

function useTryGrading(state: ReplayState, sendEvent: Dispatch<ReplayEvent>): void {
  const { engine } = useServices();
  const playFeedback = useFeedback();
  const stop = findCurrentStop(state);
  const move = state.phase === 'gradingTry' ? state.move : null;
  useScreenTask(move, async (triedMove, signal) => {
    if (stop) {
      sendEvent({ type: 'tryGraded', grade: await gradeTry(engine, stop, triedMove, signal) });
    }
  });

  const isPraising = state.phase === 'showingTry' && isPassingGrade(state.grade);
  useEffect(() => {
    if (isPraising) {
      playFeedback('star');
    }
  }, [isPraising, playFeedback]);
}

function useOutcomeRecording({ record, phase }: ReplayState, initialState: ReplayState): void {
  const dispatch = useAppDispatch();
  const saveRecord = useRecordSaver();
  const reportEvent = useDiagnostics();
  useEffect(() => {
    if (record !== initialState.record) {
      saveRecord(record);
      dispatch(scheduleNewlyFailedStops(initialState.record, record));
    }
  }, [dispatch, initialState.record, record, saveRecord]);
  useEffect(() => {
    if (phase === 'finished') {
      reportEvent('replayFinished');
    }
  }, [phase, reportEvent]);
}

/** Runs the replay reducer with its timers, speech, engine and storage. */
export function useReplay(initialState: ReplayState): ReplayViewModel {
  const [state, sendEvent] = useReducer(reduceReplay, initialState);
  const [endedCueIndex, setEndedCueIndex] = useState<number | null>(null);
  const isScreenActive = useIsScreenActive();
  const isAwaitingTry = state.phase === 'awaitingTry';
  const narration = useNarration({
    lines: state.lines,
    key: state.cueIndex,
    // A seek can end before its own line does.
    isQueued: state.phase === 'announcingMistake' || state.phase === 'announcingHighlight',
    promptLines: PROMPT_LINE_IDS[state.phase],
    idleTimeoutMs: state.phase in PROMPT_LINE_IDS ? undefined : null,
    onEnd: () => setEndedCueIndex(state.cueIndex),
  });

  const hasSpeechEnded = endedCueIndex === state.cueIndex && !narration.isSpeaking;
  const delayMs = getPhaseDelayMs(state, hasSpeechEnded);
  const endPhase = (): void => sendEvent({ type: 'phaseEnded' });
  useScreenTimeout(endPhase, isAwaitingTry ? null : delayMs, state);
  const postponeReveal = useIdleTimeout(endPhase, isAwaitingTry && isScreenActive ? delayMs : null);

  useGeneratedLines(state.plan.stops, sendEvent);
  useTryGrading(state, sendEvent);
  useOutcomeRecording(state, initialState);

  return { state, sendEvent, narration, postponeReveal };
}
