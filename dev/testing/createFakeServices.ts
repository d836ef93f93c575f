import { createSeededRandom } from '../../src/random/random';
import type { AudioOutput, FeedbackKind } from '../../src/services/AudioOutput';
import type { Services } from '../../src/services/Services';
import { waitForDelay } from '../../src/timing/waitForDelay';
import type { MemoryStorage } from '../storage/createMemoryStorage';
import { createBlockingEngine } from './createBlockingEngine';
import { createFakeApiClient } from './createFakeApiClient';
import { createFakeGameInputServices } from './createFakeGameInputServices';
import { createFakeStoreServices } from './createFakeStoreServices';
import { createFakeVoiceCache } from './createFakeVoiceCache';

interface FakeAudioOutput extends AudioOutput {
  /** The text of every line whose playback has started, in order. */
  spokenTexts: string[];
  playedEffects: FeedbackKind[];
}

type FakeForeground = Services['foreground'] & { setActive: (isActive: boolean) => void };

export type FakeServices = Services &
  ReturnType<typeof createFakeGameInputServices> & {
    api: ReturnType<typeof createFakeApiClient>;
    audio: FakeAudioOutput;
    foreground: FakeForeground;
    storage: MemoryStorage;
  };

const LINE_DURATION_MS = 1000;

function createFakeAudioOutput(): FakeAudioOutput {
  const spokenTexts: string[] = [];
  const playedEffects: FeedbackKind[] = [];
  return {
    spokenTexts,
    playedEffects,
    playVoice: (line) => {
      spokenTexts.push(line.text);
      return waitForDelay(LINE_DURATION_MS);
    },
    playEffect: (kind) => playedEffects.push(kind),
  };
}

function createFakeForeground(): FakeForeground {
  const listeners = new Set<() => void>();
  let isActive = true;
  return {
    isActive: () => isActive,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setActive: (nextIsActive) => {
      isActive = nextIsActive;
      listeners.forEach((listener) => listener());
    },
  };
}

/** Fakes everything except the engine. The clock follows Jest's fake timers. */
export function createFakeServices(): FakeServices {
  return {
    ...createFakeStoreServices(),
    ...createFakeGameInputServices(),
    api: createFakeApiClient(),
    audio: createFakeAudioOutput(),
    clock: { now: () => new Date() },
    deviceModel: 'Test phone',
    engine: createBlockingEngine(),
    foreground: createFakeForeground(),
    keepScreenAwake: jest.fn(() => jest.fn()),
    playHaptic: jest.fn(),
    random: createSeededRandom(1),
    voiceCache: createFakeVoiceCache(),
  };
}
