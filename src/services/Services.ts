import type { Engine } from '../engine/Engine';
import type { RandomNumberGenerator } from '../random/random';
import type { ApiClient } from './ApiClient';
import type { AudioOutput, FeedbackKind } from './AudioOutput';
import type { GameInputServices } from './GameInputServices';
import type { StoreServices } from './StoreServices';
import type { VoiceCache } from './VoiceCache';

/** Everything that the app needs from outside. The entry point passes it to `App`. */
export interface Services extends StoreServices, GameInputServices {
  api: ApiClient;
  audio: AudioOutput;
  engine: Engine;
  random: RandomNumberGenerator;
  voiceCache: VoiceCache;
  deviceModel: string | null;
  foreground: {
    isActive: () => boolean;
    /** Returns the function that unsubscribes. */
    subscribe: (onChange: () => void) => () => void;
  };
  playHaptic: (kind: FeedbackKind) => void;
  /** Returns the function that lets the screen sleep again. */
  keepScreenAwake: () => () => void;
}
