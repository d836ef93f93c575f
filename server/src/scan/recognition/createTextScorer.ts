import { getOrCreate } from '../getOrCreate';
import { sumValues } from '../statistics';
import { ALPHABET, BLANK_CLASS, type Frame } from './frames';

/** Returns the probability that a cell holds `text`. */
export type TextScorer = (text: string) => number;

/** Floors for a wrong, missing or surplus character, whether the writer or the recognizer erred. */
const WRONG_CHARACTER_PROBABILITY = 0.003;
const MISSING_CHARACTER_PROBABILITY = 0.001;
const SURPLUS_CHARACTER_PROBABILITY = 0.015;
const MOVE_NUMBER_PROBABILITY = 0.2;
const NEGLIGIBLE_PROBABILITY = 1e-6;
const CERTAIN_BLANK_PROBABILITY = 0.995;

/** For each frame count, the probability of a prefix, by what the last of those frames emitted. */
interface PrefixProbabilities {
  endingInBlank: number[];
  endingInCharacter: number[];
  /** No text that starts with this prefix is worth computing. */
  isNegligible: boolean;
}

function isBlankFrame(frame: Frame): boolean {
  return frame[BLANK_CLASS] > CERTAIN_BLANK_PROBABILITY;
}

function addErrorFloors(frame: Frame): Frame {
  const inkProbability = 1 - frame[BLANK_CLASS];
  const characterFloor =
    MISSING_CHARACTER_PROBABILITY + WRONG_CHARACTER_PROBABILITY * inkProbability;
  return frame.map((probability, classIndex) =>
    Math.max(
      probability,
      classIndex === BLANK_CLASS ? SURPLUS_CHARACTER_PROBABILITY : characterFloor,
    ),
  );
}

/** No move starts with a digit, so a leading digit is probably the printed move number. */
function getLeadingBlankProbability(frame: Frame): number {
  const digits = frame.subarray(ALPHABET.indexOf('1'), ALPHABET.indexOf('8') + 1);
  return frame[BLANK_CLASS] + MOVE_NUMBER_PROBABILITY * sumValues([...digits]);
}

/** The CTC forward algorithm. Texts share the work for their common prefixes. */
export function createTextScorer(allFrames: Frame[]): TextScorer {
  const frames = allFrames
    .filter(
      (frame, index) => index === 0 || !isBlankFrame(frame) || !isBlankFrame(allFrames[index - 1]),
    )
    .map(addErrorFloors);
  const blanks = frames.map((frame) => frame[BLANK_CLASS]);

  const emptyPrefix: PrefixProbabilities = {
    endingInBlank: [1],
    endingInCharacter: [0],
    isNegligible: false,
  };
  frames.forEach((frame, index) => {
    emptyPrefix.endingInBlank.push(
      emptyPrefix.endingInBlank[index] * getLeadingBlankProbability(frame),
    );
    emptyPrefix.endingInCharacter.push(0);
  });
  const prefixes = new Map([['', emptyPrefix]]);

  function calculatePrefix(text: string): PrefixProbabilities {
    const parent = getPrefix(text.slice(0, -1));
    if (parent.isNegligible) {
      return parent;
    }
    const classIndex = ALPHABET.indexOf(text[text.length - 1]);
    const isDoubledCharacter = text.at(-1) === text.at(-2);
    const endingInBlank = [0];
    const endingInCharacter = [0];
    frames.forEach((frame, index) => {
      const starting =
        parent.endingInBlank[index] + (isDoubledCharacter ? 0 : parent.endingInCharacter[index]);
      endingInBlank.push((endingInBlank[index] + endingInCharacter[index]) * blanks[index]);
      endingInCharacter.push((endingInCharacter[index] + starting) * frame[classIndex]);
    });
    const isNegligible = endingInCharacter.every((value) => value < NEGLIGIBLE_PROBABILITY);
    return { endingInBlank, endingInCharacter, isNegligible };
  }

  function getPrefix(text: string): PrefixProbabilities {
    return getOrCreate(prefixes, text, calculatePrefix);
  }

  const emptyProbability = blanks.reduce((product, blank) => product * blank, 1);
  return (text) => {
    if (text === '') {
      return emptyProbability;
    }
    const { endingInBlank, endingInCharacter, isNegligible } = getPrefix(text);
    return isNegligible ? 0 : endingInBlank[frames.length] + endingInCharacter[frames.length];
  };
}
