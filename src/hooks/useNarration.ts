import { useEffect, useRef, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { getFixedLine, type SpeechSequence } from '../curriculum/speechLines';
import { createSpeechPlayer } from '../speech/createSpeechPlayer';
import { useAppSelector } from '../store/hooks';
import { selectSettings } from '../store/settingsSlice';
import type { SpeechLine } from '../types/coach';
import { useIdleTimeout } from './useIdleTimeout';
import { useIsScreenActive } from './useIsScreenActive';
import { useStableCallback } from './useStableCallback';

export interface NarrationCue {
  /** Spoken when their ids or `key` change, and whenever the screen becomes active. */
  lines: SpeechSequence;
  /** Distinguishes consecutive cues that have the same lines. */
  key?: string | number;
  /** Waits for the end of the current line instead of interrupting it. */
  isQueued?: boolean;
  /** Spoken by the speaker button, a tap on the coach and the idle timeout; `lines` by default. */
  promptLines?: SpeechSequence;
  /** Null disables the repetition. */
  idleTimeoutMs?: number | null;
  /** Called once per cue, when speech ends. */
  onEnd?: () => void;
}

export interface Narration {
  /** The text of the line being spoken, or of the last one. */
  caption: string;
  isSpeaking: boolean;
  repeatPrompt: () => void;
  /** Interrupts the cue, to answer a tap. */
  playLines: (lines: SpeechSequence) => void;
  restartIdleTimeout: () => void;
}

const DEFAULT_IDLE_TIMEOUT_MS = 8000;
const MAX_IDLE_REPEAT_COUNT = 2;

function resolveLines(lines: SpeechSequence): SpeechLine[] {
  return lines.map((line) => (typeof line === 'string' ? getFixedLine(line) : line));
}

/** Gives a screen the coach's voice. Speech stops when the screen is no longer active. */
export function useNarration({
  lines,
  key,
  isQueued = false,
  promptLines = lines,
  idleTimeoutMs = DEFAULT_IDLE_TIMEOUT_MS,
  onEnd,
}: NarrationCue): Narration {
  const { audio } = useServices();
  const { voiceEnabled, voiceVolume } = useAppSelector(selectSettings);
  const isScreenActive = useIsScreenActive();
  const [spokenText, setSpokenText] = useState<string | null>(null);
  const [isSpeaking, setIsSpeaking] = useState(false);
  const cueProgress = useRef({ hasEnded: false, idleRepeatCount: 0 });

  const playVoice = useStableCallback((line: SpeechLine, signal: AbortSignal) =>
    voiceEnabled ? audio.playVoice(line, voiceVolume, signal) : null,
  );
  const onLineStart = useStableCallback((line: SpeechLine) => {
    setSpokenText(line.text);
    setIsSpeaking(true);
  });
  const onQueueEnd = useStableCallback(() => {
    setIsSpeaking(false);
    if (!cueProgress.current.hasEnded) {
      cueProgress.current.hasEnded = true;
      // After a silent cue the last line is out of date, so the caption shows the prompt.
      setSpokenText((text) => (lines.length === 0 && promptLines.length > 0 ? null : text));
      onEnd?.();
    }
  });
  const [player] = useState(() => createSpeechPlayer({ playVoice, onLineStart, onQueueEnd }));

  const startCue = useStableCallback(() => {
    cueProgress.current = { hasEnded: false, idleRepeatCount: 0 };
    (isQueued ? player.queueLines : player.playLines)(resolveLines(lines));
  });
  const cueId = [key, ...resolveLines(lines).map((line) => line.id)].join();
  useEffect(
    () => (isScreenActive ? startCue() : player.stop()),
    [cueId, isScreenActive, player, startCue],
  );
  useEffect(() => player.stop, [player]);

  const playLines = useStableCallback((requestedLines: SpeechSequence) =>
    player.playLines(resolveLines(requestedLines)),
  );
  const restartIdleTimeout = useIdleTimeout(
    () => {
      if (cueProgress.current.idleRepeatCount < MAX_IDLE_REPEAT_COUNT) {
        cueProgress.current.idleRepeatCount += 1;
        playLines(promptLines);
      }
    },
    isScreenActive && !isSpeaking ? idleTimeoutMs : null,
  );

  return {
    caption: spokenText ?? resolveLines([...lines, ...promptLines]).at(0)?.text ?? '',
    isSpeaking: isSpeaking && isScreenActive,
    repeatPrompt: () => playLines(promptLines),
    playLines,
    restartIdleTimeout,
  };
}
