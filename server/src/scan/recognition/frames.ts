/** The recognizer's classes. Class 0 is the CTC blank, and "O" also stands for zero. */
export const ALPHABET = '_abcdefgh12345678KQRBNPOx-+=#';
export const BLANK_CLASS = 0;

/** The recognizer emits one frame for this many pixels of input width. */
export const FRAME_WIDTH = 4;

export interface Frame {
  /** Indexed by class. */
  probabilities: Float32Array;
  /** The input of the network's last layer. */
  features: Float32Array;
}

export interface DecodedCharacter {
  character: string;
  frameIndex: number;
  probability: number;
}

/** Greedy CTC decoding: takes each frame's likeliest class, then drops repeats and blanks. */
export function decodeCharacters(frames: Frame[]): DecodedCharacter[] {
  const characters: DecodedCharacter[] = [];
  let previousClass = BLANK_CLASS;
  frames.forEach(({ probabilities }, frameIndex) => {
    const probability = Math.max(...probabilities);
    const classIndex = probabilities.indexOf(probability);
    if (classIndex !== BLANK_CLASS && classIndex !== previousClass) {
      characters.push({ character: ALPHABET[classIndex], frameIndex, probability });
    }
    previousClass = classIndex;
  });
  return characters;
}

export function joinCharacters(characters: DecodedCharacter[]): string {
  return characters.map(({ character }) => character).join('');
}
