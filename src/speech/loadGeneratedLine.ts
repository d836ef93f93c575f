import type { ApiClient } from '../services/ApiClient';
import type { VoiceCache } from '../services/VoiceCache';
import type { SpeechLine } from '../types/coach';

/** About 4 MB. */
export const MAX_CACHED_LINES = 100;

async function downloadAudio(
  apiClient: ApiClient,
  voiceCache: VoiceCache,
  textHash: string,
  text: string,
): Promise<string | null> {
  const result = await apiClient.synthesizeSpeech({ textHash, text });
  if (result.status !== 'ok') {
    return null;
  }
  const audioUri = voiceCache.writeAudio(textHash, result.value);
  for (const evictedHash of voiceCache.listTextHashes().slice(0, -MAX_CACHED_LINES)) {
    voiceCache.deleteAudio(evictedHash);
  }
  return audioUri;
}

/** Returns `text` with its cached or newly synthesized audio, or null when either step fails. */
export async function loadGeneratedLine(
  apiClient: ApiClient,
  voiceCache: VoiceCache,
  text: string,
): Promise<SpeechLine | null> {
  try {
    const textHash = await voiceCache.hashText(text);
    const audioPath =
      voiceCache.findAudioUri(textHash) ??
      (await downloadAudio(apiClient, voiceCache, textHash, text));
    return audioPath === null ? null : { id: textHash, text, audioPath, source: 'generated' };
  } catch {
    return null;
  }
}
