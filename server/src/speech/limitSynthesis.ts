import PQueue from 'p-queue';
import { RequestError } from '../RequestError';

/** Returns mp3. */
export type SpeechSynthesizer = (text: string, signal: AbortSignal) => Promise<Buffer>;

/** Runs `concurrency` syntheses at once, queues as many again, and rejects the rest as `busy`. */
export function limitSynthesis(
  synthesizeSpeech: SpeechSynthesizer,
  concurrency: number,
): SpeechSynthesizer {
  const queue = new PQueue({ concurrency });
  return async (text, signal) => {
    if (queue.size >= concurrency) {
      throw new RequestError('busy', `The synthesis queue is full at ${queue.size} requests`);
    }
    return queue.add(() => synthesizeSpeech(text, signal), { signal });
  };
}
