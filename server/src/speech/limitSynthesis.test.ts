import { limitSynthesis } from './limitSynthesis';

const { signal } = new AbortController();

function createStalledSynthesizer() {
  return jest.fn(() => new Promise<Buffer>(() => undefined));
}

test('runs at most `concurrency` syntheses at once', () => {
  const synthesizer = createStalledSynthesizer();
  const synthesizeSpeech = limitSynthesis(synthesizer, 2);

  for (const text of ['One', 'Two', 'Three']) {
    void synthesizeSpeech(text, signal);
  }

  expect(synthesizer).toHaveBeenCalledTimes(2);
});

test('rejects as busy when the queue is full', async () => {
  const synthesizeSpeech = limitSynthesis(createStalledSynthesizer(), 1);
  void synthesizeSpeech('Running', signal);
  void synthesizeSpeech('Queued', signal);

  const resultPromise = synthesizeSpeech('Refused', signal);

  await expect(resultPromise).rejects.toMatchObject({ code: 'busy' });
});
