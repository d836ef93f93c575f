import { hashText } from '../../src/device/hashText';
import type { VoiceCache } from '../../src/services/VoiceCache';
import { createMemoryVoiceCache } from '../storage/createMemoryVoiceCache';

/** Stands in for expo-file-system, which a browser lacks. */
export function createBrowserVoiceCache(): VoiceCache {
  return createMemoryVoiceCache(hashText, (_textHash, mp3) =>
    URL.createObjectURL(new Blob([mp3], { type: 'audio/mpeg' })),
  );
}
