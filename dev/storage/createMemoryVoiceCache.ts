import type { VoiceCache } from '../../src/services/VoiceCache';

export function createMemoryVoiceCache(
  hashText: VoiceCache['hashText'],
  createAudioUri: VoiceCache['writeAudio'],
): VoiceCache {
  const audioUris = new Map<string, string>();
  return {
    hashText,
    findAudioUri: (textHash) => audioUris.get(textHash) ?? null,
    writeAudio: (textHash, mp3) => {
      const audioUri = createAudioUri(textHash, mp3);
      audioUris.set(textHash, audioUri);
      return audioUri;
    },
    listTextHashes: () => [...audioUris.keys()],
    deleteAudio: (textHash) => audioUris.delete(textHash),
  };
}
