import type { SpeechLine } from '../types/coach';
import { ADVENTURE_LINES } from './speech/adventureLines';
import { BIG_IDEA_LINES } from './speech/bigIdeaLines';
import { BOARD_LINES } from './speech/boardLines';
import { GAME_LINES } from './speech/gameLines';
import { HOME_LINES } from './speech/homeLines';
import { LESSON_LINES } from './speech/lessonLines';
import { MINI_GAME_LINES } from './speech/miniGameLines';
import { REPLAY_LINES } from './speech/replayLines';
import { STOP_LINES } from './speech/stopLines';

/** The text of every fixed line, by id. Run `npm run generate:voice` after a change. */
export const SPEECH_LINE_TEXTS = {
  ...ADVENTURE_LINES,
  ...BIG_IDEA_LINES,
  ...BOARD_LINES,
  ...GAME_LINES,
  ...HOME_LINES,
  ...LESSON_LINES,
  ...MINI_GAME_LINES,
  ...REPLAY_LINES,
  ...STOP_LINES,
};

export type SpeechLineId = keyof typeof SPEECH_LINE_TEXTS;

/** Lines in speaking order. A fixed line is given by its id. */
export type SpeechSequence = readonly (SpeechLineId | SpeechLine)[];

export function getFixedLine(id: SpeechLineId): SpeechLine {
  return { id, text: SPEECH_LINE_TEXTS[id], source: 'fixed' };
}

const VARIANT_NUMBERS = [1, 2, 3, 4] as const;

/** Frequent lines have the ids `<prefix>.1` to `<prefix>.4`; successive counts rotate through them. */
export function pickLineVariant<Prefix extends string>(
  prefix: Prefix,
  count: number,
): `${Prefix}.${(typeof VARIANT_NUMBERS)[number]}` {
  return `${prefix}.${VARIANT_NUMBERS[count % VARIANT_NUMBERS.length]}`;
}
