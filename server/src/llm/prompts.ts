import { MAX_COACH_LINE_WORDS } from '../../../contract/coachLine';
import { ALLOWED_WORDS } from '../../../src/curriculum/coachVocabulary';
import type { MoveSummary } from './LanguageModel';

export interface Prompt {
  system: string;
  user: string;
}

const COACH_LINE_INSTRUCTIONS = [
  'You are a kind chess coach speaking aloud to a five-year-old who has just seen the best move.',
  `Say why it is good in one or two short sentences, with at most ${MAX_COACH_LINE_WORDS} words.`,
  'Use only the given facts. Mention no other move, no square and no notation.',
  'Put "your" or "their" before each piece. You may end with the Big Idea, word for word.',
  `Use only these words: ${[...ALLOWED_WORDS].join(' ')}`,
  'Reply as JSON: {"text": "..."}',
].join('\n');

const RANKING_INSTRUCTIONS = [
  'You are a chess coach who chooses which mistakes to review with a five-year-old.',
  'Prefer mistakes that are easy to see and cost much, and cover different Big Ideas.',
  'Where two are equally useful, keep their order.',
  'Reply as JSON with their numbers, most useful first: {"ranking": [...]}',
].join('\n');

function formatSummary({ facts, bigIdeaTitle }: MoveSummary): string {
  return `Facts: ${facts.join(' ')} Big Idea: ${bigIdeaTitle}`;
}

export function buildCoachLinePrompt(bestMove: MoveSummary): Prompt {
  return { system: COACH_LINE_INSTRUCTIONS, user: formatSummary(bestMove) };
}

export function buildRankingPrompt(mistakes: readonly MoveSummary[]): Prompt {
  return {
    system: RANKING_INSTRUCTIONS,
    user: mistakes.map((mistake, index) => `${index}. ${formatSummary(mistake)}`).join('\n'),
  };
}
