/** The mp3 files of generated lines, each stored under the hash of its text. */
export interface VoiceCache {
  /** Returns the SHA-256 of `text` as hexadecimal. */
  hashText: (text: string) => Promise<string>;
  findAudioUri: (textHash: string) => string | null;
  /** Returns the URI of the new file. Throws when the storage is full. */
  writeAudio: (textHash: string, mp3: Uint8Array<ArrayBuffer>) => string;
  /** Oldest first. */
  listTextHashes: () => string[];
  deleteAudio: (textHash: string) => void;
}
