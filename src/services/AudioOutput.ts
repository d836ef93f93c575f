import type { SpeechLine } from '../types/coach';

export type FeedbackKind = 'move' | 'capture' | 'stop' | 'star';

export interface AudioOutput {
  /**
   * Stops any other line. Resolves at the end of the recording, and may never settle after an
   * abort, a load error or an audio interruption.
   */
  playVoice: (line: SpeechLine, volume: number, signal: AbortSignal) => Promise<void>;
  playEffect: (kind: FeedbackKind) => void;
}
