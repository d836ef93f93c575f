import type { ReplayState } from './replayState';

const SEEK_STEP_MS = 280;
const REVEAL_ANIMATION_MS = 800;
const PAUSE_AFTER_SPEECH_MS = 300;
/** Time to look at the board after the coach has described it. */
const VIEWING_PAUSE_MS = 1200;
const REVEAL_IDLE_TIMEOUT_MS = 4000;

/** Returns the time until `phaseEnded` is due, or null while the phase waits for something else. */
export function getPhaseDelayMs(state: ReplayState, hasSpeechEnded: boolean): number | null {
  switch (state.phase) {
    case 'seeking':
      return SEEK_STEP_MS;
    case 'revealing':
      return REVEAL_ANIMATION_MS;
    case 'gradingTry':
    case 'finished':
      return null;
    case 'awaitingTry':
      return hasSpeechEnded && state.tryCount > 0 ? REVEAL_IDLE_TIMEOUT_MS : null;
    case 'showingMistake':
    case 'explaining':
      return hasSpeechEnded ? VIEWING_PAUSE_MS : null;
    default:
      return hasSpeechEnded ? PAUSE_AFTER_SPEECH_MS : null;
  }
}
