import { getOrCreate } from '../getOrCreate';
import { ALPHABET, BLANK_CLASS, type Frame } from './frames';

/** Returns the probability that a cell holds `text`. */
export type TextScorer = (text: string) => number;

/** Floors for a wrong, missing or surplus character, whether the writer or the recognizer erred. */
const WRONG_CHARACTER_PROBABILITY = 0.002;
const MISSING_CHARACTER_PROBABILITY = 0.0005;
const SURPLUS_CHARACTER_PROBABILITY = 0.01;
const CERTAIN_BLANK_PROBABILITY = 0.995;

/** For each frame count, the probability of a prefix, by what the last of those frames emitted. */
interface PrefixProbabilities {
  endingInBlank: number[];
  endingInCharacter: number[];
}

function isBlankFrame({ probabilities }: Frame): boolean {
  return probabilities[BLANK_CLASS] > CERTAIN_BLANK_PROBABILITY;
}

function addErrorFloors({ probabilities }: Frame): Float32Array {
  const inkProbability = 1 - probabilities[BLANK_CLASS];
  const characterFloor =
    MISSING_CHARACTER_PROBABILITY + WRONG_CHARACTER_PROBABILITY * inkProbability;
  return probabilities.map((probability, classIndex) =>
    Math.max(
      probability,
      classIndex === BLANK_CLASS ? SURPLUS_CHARACTER_PROBABILITY : characterFloor,
    ),
  );
}

/** The CTC forward algorithm. Texts share the work for their common prefixes. */
export function createTextScorer(allFrames: Frame[]): TextScorer {
  const frames = allFrames
    .filter(
      (frame, index) => index === 0 || !isBlankFrame(frame) || !isBlankFrame(allFrames[index - 1]),
    )
    .map(addErrorFloors);

  const emptyPrefix: PrefixProbabilities = { endingInBlank: [1], endingInCharacter: [0] };
  frames.forEach((frame, index) => {
    emptyPrefix.endingInBlank.push(emptyPrefix.endingInBlank[index] * frame[BLANK_CLASS]);
    emptyPrefix.endingInCharacter.push(0);
  });
  const prefixes = new Map([['', emptyPrefix]]);

  function calculatePrefix(text: string): PrefixProbabilities {
    const parent = getPrefix(text.slice(0, -1));
    const classIndex = ALPHABET.indexOf(text[text.length - 1]);
    const isDoubledCharacter = text.at(-1) === text.at(-2);
    const endingInBlank = [0];
    const endingInCharacter = [0];
    frames.forEach((frame, index) => {
      const starting =
        parent.endingInBlank[index] + (isDoubledCharacter ? 0 : parent.endingInCharacter[index]);
      endingInBlank.push((endingInBlank[index] + endingInCharacter[index]) * frame[BLANK_CLASS]);
      endingInCharacter.push((endingInCharacter[index] + starting) * frame[classIndex]);
    });
    return { endingInBlank, endingInCharacter };
  }

  function getPrefix(text: string): PrefixProbabilities {
    return getOrCreate(prefixes, text, calculatePrefix);
  }

  return (text) => {
    const { endingInBlank, endingInCharacter } = getPrefix(text);
    return endingInBlank[frames.length] + endingInCharacter[frames.length];
  };
}
