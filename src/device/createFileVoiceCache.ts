import { Directory, File, Paths } from 'expo-file-system';
import type { VoiceCache } from '../services/VoiceCache';
import { hashText } from './hashText';

const AUDIO_EXTENSION = '.mp3';

function getCacheDirectory(): Directory {
  return new Directory(Paths.cache, 'voice');
}

function getAudioFile(textHash: string): File {
  return new File(getCacheDirectory(), `${textHash}${AUDIO_EXTENSION}`);
}

export function createFileVoiceCache(): VoiceCache {
  return {
    hashText,
    findAudioUri: (textHash) => {
      const file = getAudioFile(textHash);
      // An interrupted write leaves an empty file.
      return file.exists && file.size > 0 ? file.uri : null;
    },
    writeAudio: (textHash, mp3) => {
      // The system may clear the cache directory at any time.
      getCacheDirectory().create({ idempotent: true });
      const file = getAudioFile(textHash);
      file.write(mp3);
      return file.uri;
    },
    listTextHashes: () =>
      getCacheDirectory()
        .list()
        .filter((entry) => entry instanceof File)
        .map((file) => ({ name: file.name, modifiedAtMs: file.lastModified ?? 0 }))
        .sort((first, second) => first.modifiedAtMs - second.modifiedAtMs)
        .map(({ name }) => name.replace(AUDIO_EXTENSION, '')),
    deleteAudio: (textHash) => getAudioFile(textHash).delete(),
  };
}
