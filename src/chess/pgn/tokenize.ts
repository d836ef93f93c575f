export interface Token {
  /** A `move` has the shape of a move; it may still be malformed or illegal. */
  kind: 'moveNumber' | 'move' | 'result' | 'word';
  text: string;
  startsLine: boolean;
}

type LexemeKind = Token['kind'] | 'ignored' | 'lineBreak' | 'open' | 'close' | 'comment';

/**
 * In priority order, matched without regard to case; no pattern may have a capture group.
 * Characters that match no rule, such as check marks and evaluation symbols, are skipped.
 * U+FFFD stands for a Windows-1252 dash that was decoded as UTF-8.
 */
const LEXER_RULES: readonly [LexemeKind, RegExp][] = [
  ['lineBreak', /\n/],
  ['comment', /\{[^}]*\}?/],
  ['open', /[([]/],
  ['close', /[)\]]/],
  // Rest-of-line comments. A semicolon typed as a separator (`e5; 2. Nf3`) does not start one.
  ['ignored', /^%.*|(?<!\S);.*|;(?! ?(?:\d|[a-z]{1,4}\d|o-o)).*/],
  ['result', /(?:1 ?[-:\uFFFD] ?0|0 ?[-:\uFFFD] ?1|1\/2(?: ?- ?1\/2)?|0\.5-0\.5)(?![\d:-])/],
  ['result', /(?<!\S)\*(?= *$)/],
  ['move', /[o0](?:(?:-\n?[o0]){1,2}|(?: - [o0]){1,2}|(?:\uFFFD[o0]){1,2}|[o0]{1,2})\b/],
  // Annotation glyphs, clock times and numeric evaluations.
  ['ignored', /\$\d+|\d+:[\d:.]+|\d+\.\d+s?(?![\w\uFFFD-])/],
  ['word', /\d+(?:st|nd|rd|th|am|pm)\b/],
  ['moveNumber', /\d+[ .]*/],
  ['ignored', /(?:e\. ?p|ep|ch|check|mate|checkmate|tn|n(?! ?x? ?[a-h][1-8]))\b/],
  [
    'move',
    /[kqrbnp]?[a-h]?[1-8]?(?: ?x ?|[-:])?[a-h][1-8](?:(?: ?= ?|\/)?[qrbn](?![a-z])|=?\([qrbn]\))?(?![a-df-z\d])/,
  ],
  ['word', /^-- ?$/], // The separator of a mail signature.
  // Null moves, piece drops, other languages' piece letters and typing errors.
  ['move', /(?<![^\s.])--(?!\S)|(?:[a-z][a-z@-]{0,3}\d[a-z\d]{0,3}|[kqrbnpa-h]x[a-z]{0,2})\b/],
  ['move', /[kqrbn][a-h]?(?![\w'’:\u00C0-\u024F])/],
  ['word', /https?:\S+|[a-z\u00C0-\u1FFF][\w\u00C0-\u1FFF]*/],
];

const LEXER_PATTERN = new RegExp(
  LEXER_RULES.map(([, pattern]) => `(${pattern.source})`).join('|'),
  'gim',
);

/**
 * Returns the tokens outside comments and variations. An unclosed comment or variation that hides
 * moves becomes a malformed move, so that the game is rejected rather than truncated.
 */
export function tokenizeMainLine(movetext: string): Token[] {
  const tokens: Token[] = [];
  let variationDepth = 0;
  let hasHiddenMoves = false;
  let startsLine = true;
  for (const match of movetext.matchAll(LEXER_PATTERN)) {
    const text = match[0];
    const [kind] = LEXER_RULES[match.indexOf(text, 1) - 1];
    if (kind === 'lineBreak') {
      startsLine = true;
    } else if (kind === 'comment') {
      hasHiddenMoves ||= !text.endsWith('}');
    } else if (kind === 'open') {
      variationDepth += 1;
    } else if (kind === 'close') {
      variationDepth = Math.max(variationDepth - 1, 0);
      hasHiddenMoves &&= variationDepth > 0;
    } else if (variationDepth > 0) {
      hasHiddenMoves ||= kind === 'move';
    } else if (kind !== 'ignored') {
      tokens.push({ kind, text, startsLine });
      startsLine = false;
    }
  }
  const unclosedBracket = variationDepth > 0 ? '(' : '{';
  return hasHiddenMoves
    ? [...tokens, { kind: 'move', text: unclosedBracket, startsLine: false }]
    : tokens;
}
