import { TAG_PATTERN } from './tags';

const COMMENT_PATTERN = /\{[^{}]*\}|^[;%].*| ;.*/;
/** Captures the number of White's first move, which stays on ranks 1-4, or of a second move. */
const OPENING_MOVE_PATTERN =
  /\b(1(?!\D{1,5}[5-8])|2)(?: ?[.)])?[\s\uFFFD]*[KQRBNPkqrbnp]?[a-h]?x?[A-Ha-h][1-8]/;
const BOUNDARY_PATTERN = new RegExp(
  [TAG_PATTERN, OPENING_MOVE_PATTERN, COMMENT_PATTERN, /[()]/]
    .map(({ source }) => source)
    .join('|'),
  'gm',
);

function isInsideSentence(text: string, offset: number): boolean {
  return /[a-z,] $/i.test(text.slice(Math.max(offset - 2, 0), offset));
}

/**
 * Returns the offset at which each game of normalized `text` starts: at its first tag or, without
 * tags, at a move 1 that is followed by a move 2. Reads no other move, so that a large file is
 * listed quickly.
 */
export function findGameOffsets(text: string): number[] {
  const offsets: number[] = [];
  let firstTagName: string | null = null;
  let isInTagSection = false;
  let awaitsFirstMove = false;
  let untaggedOffset: number | null = null;
  let variationDepth = 0;
  let previousEnd = 0;

  for (const match of text.matchAll(BOUNDARY_PATTERN)) {
    const { 0: lexeme, 1: tagName, 3: moveNumber, index: offset } = match;
    isInTagSection &&= !moveNumber && text.slice(previousEnd, offset).trim() === '';
    previousEnd = offset + lexeme.length;

    if (tagName && (!isInTagSection || tagName === firstTagName)) {
      offsets.push(offset);
      firstTagName = tagName;
      isInTagSection = true;
      awaitsFirstMove = true;
      untaggedOffset = null;
      variationDepth = 0;
    } else if (lexeme === '(' && (offsets.length > 0 || untaggedOffset !== null)) {
      variationDepth += 1;
    } else if (variationDepth > 0) {
      variationDepth -= lexeme === ')' ? 1 : 0;
    } else if (moveNumber === '1') {
      untaggedOffset = awaitsFirstMove || isInsideSentence(text, offset) ? null : offset;
      awaitsFirstMove = false;
    } else if (moveNumber === '2' && untaggedOffset !== null) {
      offsets.push(untaggedOffset);
      untaggedOffset = null;
    }
  }
  return offsets;
}
