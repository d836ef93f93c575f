import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { encodeMp3 } from './encodeMp3';
import { convertToSpokenText } from './pronunciation';

/** Selects the voice and makes it slower (-r), higher (-fm) and livelier (-jf) than its default. */
export const VOICE_EXPRESSION = `(begin
  (voice_cmu_us_slt_arctic_hts)
  (set! hts_engine_params
    (append hts_engine_params (list (list "-r" 0.9) (list "-fm" 1.0) (list "-jf" 1.6)))))`;

const BYTES_PER_SAMPLE = 2;
const FULL_SCALE_AMPLITUDE = 32_768;
/** About a minute of speech. */
const MAX_PCM_BYTES = 4 * 1024 * 1024;

/** `text` reaches Festival on standard input, so it is never part of a command or an expression. */
async function runFestival(text: string, signal?: AbortSignal): Promise<Buffer> {
  const execution = promisify(execFile)('text2wave', ['-otype', 'raw', '-eval', VOICE_EXPRESSION], {
    encoding: 'buffer',
    maxBuffer: MAX_PCM_BYTES,
    signal,
  });
  // A write fails only when the process has ended, and `execution` reports that failure.
  execution.child.stdin?.on('error', () => undefined).end(`${text}\n`);
  const { stdout, stderr } = await execution;
  // Festival exits with status 0 after a Scheme error, such as a missing voice.
  if (stdout.length === 0) {
    throw new Error(`text2wave wrote no samples: ${stderr.toString().trim()}`);
  }
  return stdout;
}

/** Returns mp3. Needs the Debian packages `festival` and `festvox-us-slt-hts`. */
export async function synthesizeWithFestival(text: string, signal?: AbortSignal): Promise<Buffer> {
  const pcm = await runFestival(convertToSpokenText(text), signal);
  const samples = new Float32Array(pcm.length / BYTES_PER_SAMPLE).map(
    (_, index) => pcm.readInt16LE(index * BYTES_PER_SAMPLE) / FULL_SCALE_AMPLITUDE,
  );
  return encodeMp3(samples);
}
