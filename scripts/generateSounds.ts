import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { encodeMp3, SAMPLE_RATE_HZ } from '../server/src/speech/encodeMp3';

const OUTPUT_DIRECTORY = path.join(__dirname, '../src/assets/sounds');
/** A fade-in of this length prevents a click at the start of a tone. */
const ATTACK_SECONDS = 0.004;
/** A tone is inaudible after this many time constants. */
const AUDIBLE_TIME_CONSTANTS = 7;

/** A sine wave whose amplitude decays exponentially with the time constant `decaySeconds`. */
interface Tone {
  frequencyHz: number;
  startSeconds: number;
  decaySeconds: number;
  amplitude: number;
}

/** An inharmonic overtone and a fast decay give the timbre of wood. */
function createPercussiveTones(frequencyHz: number, startSeconds: number): Tone[] {
  return [
    { frequencyHz, startSeconds, decaySeconds: 0.028, amplitude: 0.4 },
    { frequencyHz: frequencyHz * 2.76, startSeconds, decaySeconds: 0.012, amplitude: 0.18 },
  ];
}

/** An overtone two octaves up gives the timbre of a marimba. */
function createMelodicTones(frequencyHz: number, startSeconds: number): Tone[] {
  return [
    { frequencyHz, startSeconds, decaySeconds: 0.12, amplitude: 0.22 },
    { frequencyHz: frequencyHz * 4, startSeconds, decaySeconds: 0.03, amplitude: 0.03 },
  ];
}

const SOUND_TONES: Record<string, Tone[]> = {
  move: createPercussiveTones(392, 0),
  capture: [...createPercussiveTones(523, 0), ...createPercussiveTones(330, 0.07)],
  stop: [...createMelodicTones(523, 0), ...createMelodicTones(698, 0.16)],
  star: [
    ...createMelodicTones(784, 0),
    ...createMelodicTones(1047, 0.08),
    ...createMelodicTones(1319, 0.16),
  ],
};

function calculateSample(tone: Tone, timeSeconds: number): number {
  const elapsedSeconds = Math.max(0, timeSeconds - tone.startSeconds);
  const envelope =
    Math.min(1, elapsedSeconds / ATTACK_SECONDS) * Math.exp(-elapsedSeconds / tone.decaySeconds);
  return tone.amplitude * envelope * Math.sin(2 * Math.PI * tone.frequencyHz * elapsedSeconds);
}

function mixTones(tones: readonly Tone[]): Float32Array {
  const durationSeconds = Math.max(
    ...tones.map((tone) => tone.startSeconds + tone.decaySeconds * AUDIBLE_TIME_CONSTANTS),
  );
  return Float32Array.from({ length: durationSeconds * SAMPLE_RATE_HZ }, (_, index) =>
    tones.reduce((sum, tone) => sum + calculateSample(tone, index / SAMPLE_RATE_HZ), 0),
  );
}

async function main(): Promise<void> {
  for (const [name, tones] of Object.entries(SOUND_TONES)) {
    await writeFile(path.join(OUTPUT_DIRECTORY, `${name}.mp3`), await encodeMp3(mixTones(tones)));
  }
}

void main();
