import { hash } from 'node:crypto';
import { createStop } from '../../dev/seed/builders';
import { spawnProductionServer, type ServerProcess } from '../../dev/server/spawnProductionServer';
import {
  startMockLanguageModel,
  type MockLanguageModel,
} from '../../dev/server/startMockLanguageModel';
import { createFakeVoiceCache } from '../../dev/testing/createFakeVoiceCache';
import { createApiClient } from '../../src/api/createApiClient';
import { fetchExplanation } from '../../src/screens/replay/languageModelRequests';

const SENTENCE = 'Your bishop comes out to play.';
const MP3_BYTES_PER_SECOND = 6000;

let languageModel: MockLanguageModel;
let server: ServerProcess;

function requestSpeech(text: string) {
  return fetch(`${server.baseUrl}/v1/speak`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ text, textHash: hash('sha256', text) }),
  });
}

beforeEach(async () => {
  languageModel = await startMockLanguageModel(SENTENCE, 0);
  server = await spawnProductionServer({ ...languageModel.environment, SPEECH_CONCURRENCY: '1' });
});

afterEach(async () => {
  await server.terminate();
  await languageModel.close();
});

test('turns a sentence of the language model into cached speech', async () => {
  const api = createApiClient({ baseUrl: server.baseUrl, fetch });
  const voiceCache = createFakeVoiceCache();
  const writeAudio = jest.spyOn(voiceCache, 'writeAudio');

  const line = await fetchExplanation(api, voiceCache, createStop());

  expect(line).toMatchObject({ text: SENTENCE, source: 'generated' });
  expect(writeAudio.mock.calls[0][1].length).toBeGreaterThan(MP3_BYTES_PER_SECOND);
});

test('serves the same sentence from the cache the second time', async () => {
  const api = createApiClient({ baseUrl: server.baseUrl, fetch });
  const voiceCache = createFakeVoiceCache();
  await fetchExplanation(api, voiceCache, createStop());
  const synthesizeSpeech = jest.spyOn(api, 'synthesizeSpeech');

  const line = await fetchExplanation(api, voiceCache, createStop());

  expect(line?.text).toBe(SENTENCE);
  expect(synthesizeSpeech).not.toHaveBeenCalled();
});

test('finishes the accepted requests and exits with code 0 after SIGTERM', async () => {
  const responsePromises = ['One.', 'Two.', 'Three.'].map(requestSpeech);
  // The queue refuses the last request at once, which shows that the other two are open.
  await Promise.race(responsePromises);

  const exitCode = await server.terminate();

  const responses = await Promise.all(responsePromises);
  expect(responses.map((response) => response.status)).toContain(200);
  expect(exitCode).toBe(0);
});
