import { useReducer, useState, type Dispatch } from 'react';
import { checkReviewMove } from '../../coaching/puzzle/checkReviewMove';
import { createPuzzleState, reducePuzzle } from '../../coaching/puzzle/puzzleReducer';
import type {
  PuzzleEvent,
  PuzzleSetup,
  PuzzleState,
  SolvedPuzzleState,
} from '../../coaching/puzzle/puzzleState';
import { useServices } from '../../context/ServicesContext';
import { useNarration, type Narration } from '../../hooks/useNarration';
import { useScreenTask } from '../../hooks/useScreenTask';
import { useScreenTimeout } from '../../hooks/useScreenTimeout';

export interface PuzzleViewModel {
  state: PuzzleState;
  narration: Narration;
  sendEvent: Dispatch<PuzzleEvent>;
}

type PhaseDelays = Partial<Record<PuzzleState['phase'], number>>;

/** Counted from the start of the phase. */
const ANIMATION_DELAYS_MS: PhaseDelays = {
  playingIntro: 1700,
  awaitingReply: 1000,
  awaitingRefutation: 1000,
};

/** Counted from the end of the phase's speech. */
const SPEECH_DELAYS_MS: PhaseDelays = { announcingIntro: 300, explainingMiss: 300, solved: 1200 };

/**
 * Runs the puzzle reducer with its speech, timers and engine. `onFinish` is called after the praise
 * and returns the next puzzle, if there is one.
 */
export function usePuzzle(
  firstSetup: PuzzleSetup,
  onFinish: (state: SolvedPuzzleState) => PuzzleSetup | null,
): PuzzleViewModel {
  const { engine } = useServices();
  const [state, sendEvent] = useReducer(reducePuzzle, firstSetup, createPuzzleState);
  const { phase, puzzle, cue } = state;

  const cueKey = `${puzzle.id}:${state.cueIndex}`;
  const [endedCueKey, setEndedCueKey] = useState<string | null>(null);
  const narration = useNarration({
    lines: cue.lineIds,
    key: cueKey,
    promptLines:
      phase === 'awaitingAnswer' || cue.lineIds.length === 0 ? state.promptLineIds : cue.lineIds,
    onEnd: () => setEndedCueKey(cueKey),
  });

  function endPhase(): void {
    const setup = state.phase === 'solved' ? onFinish(state) : null;
    sendEvent(setup ? { type: 'puzzleStarted', setup } : { type: 'phaseEnded' });
  }

  const hasSpeechEnded = endedCueKey === cueKey && !narration.isSpeaking;
  const delayMs = ANIMATION_DELAYS_MS[phase] ?? (hasSpeechEnded ? SPEECH_DELAYS_MS[phase] : null);
  useScreenTimeout(endPhase, delayMs ?? null, state);

  useScreenTask(state.phase === 'assessingMove' ? state : null, async (assessedState, signal) => {
    const result = await checkReviewMove(engine, assessedState.puzzle, assessedState.move, signal);
    sendEvent({ type: 'moveAssessed', result });
  });

  return { state, narration, sendEvent };
}
