import { createLanguageModel } from './createLanguageModel';
// Recorded from llama-server with random weights; the usage and timing fields are omitted.
import recordedReplies from './fixtures/llamaServerReplies.json';

const SUMMARY = { facts: ['Your knight takes their queen.'], bigIdeaTitle: 'Can they take it?' };

function createModelWithReply({ status, body }: { status: number; body: object }) {
  const fetch = jest.fn().mockResolvedValue(Response.json(body, { status }));
  const model = createLanguageModel({ baseUrl: 'http://llm.test/v1', model: 'coach', fetch });
  return { fetch, model };
}

function createReply(content: object) {
  const choice = { finish_reason: 'stop', message: { content: JSON.stringify(content) } };
  return { status: 200, body: { choices: [choice] } };
}

test('returns the sentence that the model wrote', async () => {
  const { model } = createModelWithReply(createReply({ text: ' Clever knight! ' }));

  expect(await model.writeCoachLine(SUMMARY)).toBe('Clever knight!');
});

test('sends the facts and the Big Idea to the configured model', async () => {
  const { model, fetch } = createModelWithReply(createReply({ text: 'Clever knight!' }));

  await model.writeCoachLine(SUMMARY);

  const [url, { body }] = fetch.mock.calls[0];
  expect(url).toBe('http://llm.test/v1/chat/completions');
  expect(JSON.parse(body)).toMatchObject({
    model: 'coach',
    messages: [
      { role: 'system' },
      { content: 'Facts: Your knight takes their queen. Big Idea: Can they take it?' },
    ],
  });
});

test.each(['emptyContent', 'invalidApiKey', 'modelLoading', 'plainText', 'truncatedJson'] as const)(
  'fails on the recorded reply %s',
  async (name) => {
    const { model } = createModelWithReply(recordedReplies[name]);

    await expect(model.writeCoachLine(SUMMARY)).rejects.toMatchObject({
      code: 'upstreamFailed',
    });
  },
);

test('fails when the model is unreachable', async () => {
  const { model, fetch } = createModelWithReply(recordedReplies.plainText);
  fetch.mockRejectedValue(new TypeError('fetch failed'));

  await expect(model.writeCoachLine(SUMMARY)).rejects.toThrow('unreachable');
});

test('cancels a request after 6 seconds', async () => {
  const createTimeout = jest.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(AbortSignal.abort());
  const { model, fetch } = createModelWithReply(recordedReplies.plainText);
  fetch.mockImplementation(async (_url, { signal }) => signal.throwIfAborted());

  await expect(model.writeCoachLine(SUMMARY)).rejects.toThrow('too slow');
  expect(createTimeout).toHaveBeenCalledWith(6000);
});

test('removes repeated indexes from a ranking', async () => {
  const { model } = createModelWithReply(recordedReplies.repeatedIndex);

  expect(await model.rankMistakes([SUMMARY, SUMMARY, SUMMARY])).toEqual([0]);
});

test('fails on a ranking with an index out of range', async () => {
  const { model } = createModelWithReply(createReply({ ranking: [2, 0] }));

  await expect(model.rankMistakes([SUMMARY, SUMMARY])).rejects.toThrow('malformed');
});
