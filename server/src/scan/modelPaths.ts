import path from 'node:path';

const MODEL_DIRECTORY = path.join(__dirname, '../../models');

export const RECOGNIZER_PATH = path.join(MODEL_DIRECTORY, 'handwriting.onnx');
/** Little-endian 32-bit floats, indexed by `getWeightIndex`. */
export const MOVE_PRIOR_PATH = path.join(MODEL_DIRECTORY, 'movePrior.bin');
