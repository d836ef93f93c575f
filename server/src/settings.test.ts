import { parseServerSettings } from './settings';

test('listens on loopback port 3000 by default', () => {
  expect(parseServerSettings({})).toMatchObject({ HOST: '127.0.0.1', PORT: 3000 });
});

test('treats an empty variable as unset', () => {
  expect(parseServerSettings({ PORT: '', LLM_BASE_URL: '' })).toEqual(parseServerSettings({}));
});

test('removes a trailing slash from LLM_BASE_URL', () => {
  const settings = parseServerSettings({ LLM_BASE_URL: 'http://llm:8080/v1/', LLM_MODEL: 'coach' });

  expect(settings.LLM_BASE_URL).toBe('http://llm:8080/v1');
});

test.each([
  ['PORT', { PORT: 'eighty' }],
  ['SPEECH_CONCURRENCY', { SPEECH_CONCURRENCY: '0' }],
  ['LLM_BASE_URL', { LLM_BASE_URL: 'llm:8080', LLM_MODEL: 'coach' }],
  ['LLM_MODEL', { LLM_BASE_URL: 'http://llm:8080/v1' }],
])('names %s when it is invalid', (name, environment) => {
  expect(() => parseServerSettings(environment)).toThrow(`at ${name}`);
});
