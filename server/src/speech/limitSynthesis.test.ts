import { limitSynthesis } from './limitSynthesis';

function createSynthesizer() {
  return jest.fn(async () => Buffer.from('mp3'));
}

test('runs at most `concurrency` syntheses at once', () => {
  const synthesizer = createSynthesizer();
  const synthesizeSpeech = limitSynthesis(synthesizer, 2);

  for (const text of ['One', 'Two', 'Three']) {
    void synthesizeSpeech(text);
  }

  expect(synthesizer).toHaveBeenCalledTimes(2);
});

test('rejects as busy when the queue is full', async () => {
  const synthesizeSpeech = limitSynthesis(createSynthesizer(), 1);
  void synthesizeSpeech('Running');
  void synthesizeSpeech('Queued');

  const resultPromise = synthesizeSpeech('Refused');

  await expect(resultPromise).rejects.toMatchObject({ code: 'busy' });
});

test('rejects as busy when a synthesis times out', async () => {
  const timeoutController = new AbortController();
  jest.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(timeoutController.signal);
  const resultPromise = limitSynthesis(() => new Promise(() => undefined), 1)('Stalled');

  timeoutController.abort();

  await expect(resultPromise).rejects.toMatchObject({ code: 'busy' });
});
