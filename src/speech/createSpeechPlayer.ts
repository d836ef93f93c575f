import type { SpeechLine } from '../types/coach';

interface SpeechPlayerOptions {
  /** Resolves at the end of the recording; returns null when the voice is switched off. */
  playVoice: (line: SpeechLine, signal: AbortSignal) => Promise<void> | null;
  onLineStart: (line: SpeechLine) => void;
  /** Called after the last pending line has ended, but not after `stop`. */
  onQueueEnd: () => void;
}

export interface SpeechPlayer {
  /** Interrupts the current line. */
  playLines: (lines: readonly SpeechLine[]) => void;
  /** Plays `lines` after the current and pending lines. */
  queueLines: (lines: readonly SpeechLine[]) => void;
  stop: () => void;
}

const BASE_DURATION_MS = 600;
const DURATION_PER_CHARACTER_MS = 70;
/** A recording that outlasts its estimated duration by this factor is treated as stalled. */
const TIMEOUT_FACTOR = 2;

/** Plays lines one at a time. A line always ends, even when its audio fails or stalls. */
export function createSpeechPlayer({
  playVoice,
  onLineStart,
  onQueueEnd,
}: SpeechPlayerOptions): SpeechPlayer {
  let pendingLines: SpeechLine[] = [];
  let currentPlayback: AbortController | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function stopCurrentLine(): void {
    clearTimeout(timer);
    currentPlayback?.abort();
    currentPlayback = null;
  }

  function startLine(line: SpeechLine): void {
    const playback = new AbortController();
    currentPlayback = playback;
    function scheduleEnd(delayMs: number): void {
      if (!playback.signal.aborted) {
        clearTimeout(timer);
        timer = setTimeout(playNextLine, delayMs);
      }
    }

    onLineStart(line);
    const estimatedDurationMs = BASE_DURATION_MS + line.text.length * DURATION_PER_CHARACTER_MS;
    const audioEnd = playVoice(line, playback.signal);
    scheduleEnd(audioEnd ? estimatedDurationMs * TIMEOUT_FACTOR : estimatedDurationMs);
    audioEnd?.then(
      () => scheduleEnd(0),
      () => scheduleEnd(estimatedDurationMs),
    );
  }

  function playNextLine(): void {
    stopCurrentLine();
    const line = pendingLines.shift();
    if (line) {
      startLine(line);
    } else {
      onQueueEnd();
    }
  }

  return {
    playLines(lines) {
      pendingLines = [...lines];
      playNextLine();
    },
    queueLines(lines) {
      pendingLines.push(...lines);
      if (!currentPlayback) {
        playNextLine();
      }
    },
    stop() {
      pendingLines = [];
      stopCurrentLine();
    },
  };
}
