import { hash } from 'node:crypto';
import type { VoiceCache } from '../../src/services/VoiceCache';
import { createMemoryVoiceCache } from '../storage/createMemoryVoiceCache';

export function createFakeVoiceCache(): VoiceCache {
  return createMemoryVoiceCache(
    async (text) => hash('sha256', text),
    (textHash) => `file:///voice/${textHash}.mp3`,
  );
}
