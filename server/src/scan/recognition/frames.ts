/** The recognizer's classes. Class 0 is the CTC blank, and "O" also stands for zero. */
export const ALPHABET = '_abcdefgh12345678KQRBNPOx-+=#';
export const BLANK_CLASS = 0;

/** The recognizer emits one frame for this many pixels of input width. */
export const FRAME_WIDTH = 4;

/** The probability of each class at one position of the text. */
export type Frame = Float32Array;

export interface DecodedCharacter {
  character: string;
  frameIndex: number;
  probability: number;
}

/** Greedy CTC decoding: takes each frame's likeliest class, then drops repeats and blanks. */
export function decodeCharacters(frames: Frame[]): DecodedCharacter[] {
  const characters: DecodedCharacter[] = [];
  let previousClass = BLANK_CLASS;
  frames.forEach((frame, frameIndex) => {
    const probability = frame.reduce((maximum, value) => Math.max(maximum, value));
    const classIndex = frame.indexOf(probability);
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
