import PQueue from 'p-queue';
import { RequestError } from '../RequestError';

/** Includes the time in the queue, and leaves an overloaded host 3 s of the app's timeout. */
const SYNTHESIS_TIMEOUT_MS = 5000;

/** Returns mp3. */
export type SpeechSynthesizer = (text: string, signal?: AbortSignal) => Promise<Buffer>;

/** Runs `concurrency` syntheses at once, queues as many again, and rejects the rest as `busy`. */
export function limitSynthesis(
  synthesizeSpeech: SpeechSynthesizer,
  concurrency: number,
): SpeechSynthesizer {
  const queue = new PQueue({ concurrency });
  return async (text) => {
    if (queue.size >= concurrency) {
      throw new RequestError('busy', `The synthesis queue is full at ${queue.size} requests`);
    }
    const signal = AbortSignal.timeout(SYNTHESIS_TIMEOUT_MS);
    try {
      return await queue.add(() => synthesizeSpeech(text, signal), { signal });
    } catch (error) {
      throw signal.aborted
        ? new RequestError('busy', `Synthesis exceeded ${SYNTHESIS_TIMEOUT_MS} ms`)
        : error;
    }
  };
}
