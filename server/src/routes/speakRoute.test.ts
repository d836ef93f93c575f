import { hash } from 'node:crypto';
import { createTestServer } from '../../../dev/testing/createTestServer';

function createBody(text: string) {
  return { text, textHash: hash('sha256', text) };
}

test('answers with the synthesized mp3', async () => {
  const server = createTestServer({ synthesizeSpeech: async (text) => Buffer.from(`mp3 ${text}`) });

  const response = await server.inject().post('/v1/speak').body(createBody('Let’s look!'));

  expect(response.headers['content-type']).toBe('audio/mpeg');
  expect(response.body).toBe('mp3 Let’s look!');
});

test.each([
  ['the hash of another text', { ...createBody('Hello!'), text: 'Goodbye!' }],
  ['text of 201 characters', createBody('a'.repeat(201))],
  ['text without a letter', createBody(' ... ')],
])('refuses %s', async (_title, body) => {
  const response = await createTestServer().inject().post('/v1/speak').body(body);

  expect(response.json().error.code).toBe('invalidRequest');
});
