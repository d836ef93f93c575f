import { MAX_COACH_LINE_WORDS, type TeachingMove } from '../../../contract/coachLine';
import { getBigIdea } from '../../curriculum/bigIdeas';
import { ALLOWED_WORDS, BLOCKED_PHRASES } from '../../curriculum/coachVocabulary';
import { mentionsOtherMove } from './mentionsOtherMove';
import { deriveMoveFacts } from './moveFacts';

type CoachLineProblem = 'wordCount' | 'blockedPhrase' | 'unknownWord' | 'otherMove';

/** Splits at punctuation. Any other symbol stays in its word, which is then not an allowed word. */
function splitPhrases(text: string): string[] {
  return text
    .toLowerCase()
    .replaceAll('’', "'")
    .split(/[.,!?:;"“”–—]/)
    .map((phrase) => phrase.trim().replaceAll(/\s+/g, ' '))
    .filter((phrase) => phrase !== '');
}

/** Returns null when the generated `text` about `bestMove` may be spoken to a child. */
export function findCoachLineProblem(
  text: string,
  bestMove: TeachingMove,
): CoachLineProblem | null {
  const phrases = splitPhrases(text);
  const words = phrases.flatMap((phrase) => phrase.split(' '));
  if (words.length === 0 || words.length > MAX_COACH_LINE_WORDS) {
    return 'wordCount';
  }
  if (BLOCKED_PHRASES.some((phrase) => ` ${words.join(' ')} `.includes(` ${phrase} `))) {
    return 'blockedPhrase';
  }
  if (!words.every((word) => ALLOWED_WORDS.has(word))) {
    return 'unknownWord';
  }
  const facts = deriveMoveFacts(bestMove.fen, bestMove.move);
  const [bigIdeaPhrase] = splitPhrases(getBigIdea(bestMove.bigIdeaId).title);
  return phrases.some((phrase) => phrase !== bigIdeaPhrase && mentionsOtherMove(phrase, facts))
    ? 'otherMove'
    : null;
}
