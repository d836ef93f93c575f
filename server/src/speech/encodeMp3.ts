import { createMp3Encoder } from 'wasm-media-encoders';

/** The native rate of the Festival voice. */
export const SAMPLE_RATE_HZ = 32_000;
const BITRATE_KBPS = 48;

// One WebAssembly instance serves every call, because each call uses it synchronously.
const encoderPromise = createMp3Encoder();

/** `samples` are mono, in [-1, 1], at SAMPLE_RATE_HZ. */
export async function encodeMp3(samples: Float32Array): Promise<Buffer> {
  const encoder = await encoderPromise;
  encoder.configure({ sampleRate: SAMPLE_RATE_HZ, channels: 1, bitrate: BITRATE_KBPS });
  // The encoder reuses its output buffer, so the frames are copied before finalize() runs.
  const frames = Buffer.from(encoder.encode([samples]));
  return Buffer.concat([frames, encoder.finalize()]);
}
