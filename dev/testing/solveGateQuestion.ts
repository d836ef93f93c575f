import gateText from '../../src/i18n/locales/en-GB/gate.json';

export const GATE_QUESTION_PATTERN = /^What is\s.+ plus\s.+\?$/;

/** Returns the keypad digits that answer a question such as "What is twenty-seven plus fifteen?". */
export function solveGateQuestion(question: string): string[] {
  const wordValues = question
    .split(/\W/)
    .map((word) =>
      Math.max(0, gateText.smallNumbers.indexOf(word), gateText.tens.indexOf(word) * 10),
    );
  return String(wordValues.reduce((total, value) => total + value)).split('');
}
