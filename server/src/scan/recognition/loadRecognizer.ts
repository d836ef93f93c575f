import { InferenceSession, Tensor } from 'onnxruntime-node';
import { type GrayImage, MAX_PIXEL_VALUE } from '../image/GrayImage';
import { RECOGNIZER_PATH } from '../modelPaths';
import { createRange } from '../statistics';
import type { Frame } from './frames';

/** Reads an image from `cropText`, of any width. */
export type Recognizer = (image: GrayImage) => Promise<Frame[]>;

/** The second thread sleeps between runs, which leaves its core to other scans. */
const SESSION_OPTIONS: InferenceSession.SessionOptions = {
  intraOpNumThreads: 2,
  extra: { session: { intra_op: { allow_spinning: '0' } } },
};

function convertToTensor({ width, height, pixels }: GrayImage): Tensor {
  const scale = 1 / MAX_PIXEL_VALUE;
  const values = new Float32Array(pixels.length);
  for (let index = 0; index < values.length; index++) {
    values[index] = pixels[index] * scale;
  }
  return new Tensor(values, [1, 1, height, width]);
}

/** Splits a tensor of shape (1, frames, size) by frame. */
function splitFrames({ data, dims, type }: Tensor): Float32Array[] {
  if (!(data instanceof Float32Array)) {
    throw new TypeError(`model output must be float32, received ${type}`);
  }
  const [, frameCount, size] = dims;
  return createRange(0, frameCount).map((index) => data.subarray(index * size, (index + 1) * size));
}

export async function loadRecognizer(): Promise<Recognizer> {
  const session = await InferenceSession.create(RECOGNIZER_PATH, SESSION_OPTIONS);

  return async (image) => {
    const outputs = await session.run({ ink: convertToTensor(image) });
    return splitFrames(outputs.logProbabilities).map((frame) => frame.map(Math.exp));
  };
}
