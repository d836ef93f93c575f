import { createFakeApiClient } from '../../dev/testing/createFakeApiClient';
import { createFakeVoiceCache } from '../../dev/testing/createFakeVoiceCache';
import { loadGeneratedLine, MAX_CACHED_LINES } from './loadGeneratedLine';

const TEXT = 'Your knight is safe now.';

function createOnlineApiClient() {
  const apiClient = createFakeApiClient();
  apiClient.synthesizeSpeech.mockResolvedValue({ status: 'ok', value: Uint8Array.of(1) });
  return apiClient;
}

test('stores the audio under the hash of the text', async () => {
  const voiceCache = createFakeVoiceCache();

  const line = await loadGeneratedLine(createOnlineApiClient(), voiceCache, TEXT);

  expect(line?.audioPath).toBe(`file:///voice/${await voiceCache.hashText(TEXT)}.mp3`);
});

test('serves a repeated line from the cache', async () => {
  const apiClient = createOnlineApiClient();
  const voiceCache = createFakeVoiceCache();
  const firstLine = await loadGeneratedLine(apiClient, voiceCache, TEXT);

  const secondLine = await loadGeneratedLine(apiClient, voiceCache, TEXT);

  expect(secondLine).toEqual(firstLine);
  expect(apiClient.synthesizeSpeech).toHaveBeenCalledTimes(1);
});

test('evicts the oldest line when the cache is full', async () => {
  const voiceCache = createFakeVoiceCache();
  for (let index = 0; index < MAX_CACHED_LINES; index += 1) {
    voiceCache.writeAudio(`hash-${index}`, Uint8Array.of(1));
  }

  await loadGeneratedLine(createOnlineApiClient(), voiceCache, TEXT);

  expect(voiceCache.listTextHashes()).toHaveLength(MAX_CACHED_LINES);
  expect(voiceCache.findAudioUri('hash-0')).toBeNull();
});

test('returns null when synthesis is unavailable', async () => {
  expect(await loadGeneratedLine(createFakeApiClient(), createFakeVoiceCache(), TEXT)).toBeNull();
});

test('returns null when the file cannot be written', async () => {
  const voiceCache = createFakeVoiceCache();
  voiceCache.writeAudio = () => {
    throw new Error('ENOSPC');
  };

  const line = await loadGeneratedLine(createOnlineApiClient(), voiceCache, TEXT);

  expect(line).toBeNull();
});
