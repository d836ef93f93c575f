import type { LanguageModel } from '../../server/src/llm/LanguageModel';

const MAX_SPOKEN_FACTS = 2;

/** Repeats the facts of its prompt, and keeps the order of the mistakes. */
export const standInLanguageModel: LanguageModel = {
  writeCoachLine: async ({ facts, bigIdeaTitle }) =>
    [...facts.slice(0, MAX_SPOKEN_FACTS), 'Remember:', bigIdeaTitle].join(' '),
  rankMistakes: async (mistakes) => [...mistakes.keys()],
};
