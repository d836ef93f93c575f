import { PIECE_SYMBOLS } from '../../chess/pieces';
import { MOVE_WORDS, SPOKEN_PIECE_NAMES } from '../../curriculum/coachVocabulary';
import type { PieceSymbol } from '../../types/chess';
import type { MoveFacts } from './moveFacts';

/** Phrases that hold a move word but describe no move. */
const NEUTRAL_PHRASES = /\b((that|this) move|(cannot|can't|nobody can) take)\b/g;
/** Phrases that deny the move, or give the action to the opponent. */
const CONTRARY_PHRASES =
  /\b(cannot|can't|nobody can) (take their|move)\b|\b(they|their (?!move)\w+) (can )?attacks?\b/;
const CONJUNCTIONS = / (?:and|so|because) /;
const ACTION_WORDS = new Set([...MOVE_WORDS.motion, ...MOVE_WORDS.capture]);

interface NamedPiece {
  type: PieceSymbol;
  isOpposing: boolean;
}

/** A piece belongs to the child unless "their" precedes it. */
function listNamedPieces(words: readonly string[]): NamedPiece[] {
  return words.flatMap((word, index) => {
    const type = PIECE_SYMBOLS.find((symbol) => SPOKEN_PIECE_NAMES[symbol] === word);
    return type ? [{ type, isOpposing: words[index - 1] === 'their' }] : [];
  });
}

function givesCheck({ statusAfter }: MoveFacts): boolean {
  return statusAfter === 'check' || statusAfter === 'checkmate';
}

function isInvolved({ type, isOpposing }: NamedPiece, facts: MoveFacts): boolean {
  const involvedTypes = isOpposing
    ? [facts.captured, ...facts.attackedPieces, givesCheck(facts) ? 'k' : null]
    : [facts.piece, facts.promotion, ...facts.savedPieces, facts.isCastling ? 'r' : null];
  return involvedTypes.includes(type);
}

/** Lists the move words that would claim something that the move does not do. */
function listFalseWords(facts: MoveFacts): string[] {
  return [
    facts.captured ? [] : MOVE_WORDS.capture,
    facts.isCastling ? [] : MOVE_WORDS.castling,
    facts.promotion ? [] : MOVE_WORDS.promotion,
    givesCheck(facts) ? [] : MOVE_WORDS.check,
    facts.statusAfter === 'checkmate' ? [] : MOVE_WORDS.checkmate,
  ].flat();
}

/** Only the moving piece may act, and only the captured piece may be acted on. */
function hasOtherActor(words: readonly string[], facts: MoveFacts): boolean {
  const verbIndex = words.findIndex((word) => ACTION_WORDS.has(word));
  if (verbIndex === -1) {
    return false;
  }
  const hasOpposingSubject = words
    .slice(0, verbIndex)
    .some((word) => word === 'they' || word === 'their');
  return (
    hasOpposingSubject ||
    listNamedPieces(words).some(
      ({ type, isOpposing }) => type !== (isOpposing ? facts.captured : facts.piece),
    )
  );
}

/** `phrase` is lower-case words separated by single spaces. */
export function mentionsOtherMove(phrase: string, facts: MoveFacts): boolean {
  if (CONTRARY_PHRASES.test(phrase)) {
    return true;
  }
  const clauses = phrase.replaceAll(NEUTRAL_PHRASES, '').split(CONJUNCTIONS);
  return clauses
    .map((clause) => clause.split(' '))
    .some(
      (words) =>
        listFalseWords(facts).some((word) => words.includes(word)) ||
        listNamedPieces(words).some((piece) => !isInvolved(piece, facts)) ||
        hasOtherActor(words, facts),
    );
}
