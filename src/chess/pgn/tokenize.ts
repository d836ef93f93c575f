export interface Token {
  /** A `move` has the shape of a move; it may still be malformed or illegal. */
  kind: 'moveNumber' | 'move' | 'result' | 'word';
  text: string;
  startsLine: boolean;
}

type LexemeKind = Token['kind'] | 'ignored' | 'lineBreak' | 'variation' | 'comment';

/** Far above the tokens of any accepted game; ends the work on a large file that is not PGN. */
const MAX_TOKEN_COUNT = 10_000;

/**
 * In priority order, matched without regard to case; no pattern may have a capture group.
 * Characters that match no rule, such as check marks and evaluation symbols, are skipped.
 * U+FFFD stands for a Windows-1252 dash that was decoded as UTF-8.
 */
const LEXER_RULES: readonly [LexemeKind, RegExp][] = [
  ['lineBreak', /\n/],
  ['comment', /\{/],
  ['variation', /[([]/],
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

/** Returns the index after the closing brace, or null. Comments do not nest. */
function findCommentEnd(movetext: string, startIndex: number): number | null {
  const braceIndex = movetext.indexOf('}', startIndex);
  return braceIndex < 0 ? null : braceIndex + 1;
}

/** Returns the index after the bracket that closes the one at `startIndex`, or null. */
function findVariationEnd(movetext: string, startIndex: number): number | null {
  const pattern = /[()[\]]|\{[^}]*\}?|(?:^| );.*/gm;
  pattern.lastIndex = startIndex;
  let depth = 0;
  for (let match = pattern.exec(movetext); match; match = pattern.exec(movetext)) {
    if (match[0] === '(' || match[0] === '[') {
      depth += 1;
    } else if (match[0] === ')' || match[0] === ']') {
      depth -= 1;
    }
    if (depth === 0) {
      return pattern.lastIndex;
    }
  }
  return null;
}

/** An unclosed bracket that hides moves becomes a malformed move, so the game is not truncated. */
function tokenizeUnclosedText(text: string): Token[] {
  return /[a-h][1-8]|O-O/i.test(text) ? [{ kind: 'move', text: text[0], startsLine: false }] : [];
}

/** Returns the tokens outside comments and variations. */
export function tokenizeMainLine(movetext: string): Token[] {
  const lexer = new RegExp(LEXER_RULES.map(([, { source }]) => `(${source})`).join('|'), 'gim');
  const tokens: Token[] = [];
  let startsLine = true;
  while (tokens.length < MAX_TOKEN_COUNT) {
    const match = lexer.exec(movetext);
    if (!match) {
      break;
    }
    const text = match[0];
    const [kind] = LEXER_RULES[match.indexOf(text, 1) - 1];
    if (kind === 'lineBreak') {
      startsLine = true;
    } else if (kind === 'comment' || kind === 'variation') {
      const findEnd = kind === 'comment' ? findCommentEnd : findVariationEnd;
      const endIndex = findEnd(movetext, match.index);
      if (endIndex === null) {
        return [...tokens, ...tokenizeUnclosedText(movetext.slice(match.index))];
      }
      lexer.lastIndex = endIndex;
    } else if (kind !== 'ignored') {
      tokens.push({ kind, text, startsLine });
      startsLine = false;
    }
  }
  return tokens;
}
