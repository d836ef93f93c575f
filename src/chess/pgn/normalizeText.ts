/** In Unicode order: the six white pieces from U+2654, then the six black pieces. */
const FIGURINE_LETTERS = 'KQRBNPKQRBNP';

function convertFigurine(figurine: string): string {
  return FIGURINE_LETTERS[figurine.charCodeAt(0) - '♔'.charCodeAt(0)];
}

/** Reverts the substitutions of word processors, web pages and mail clients. Idempotent. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKC') // No-break spaces, ellipses, fractions and full-width characters.
    .replace(/\r\n?|[\u0085\u2028\u2029]/g, '\n')
    .replace(/[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]|\uFE0E|\uFE0F/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[“”„]/g, '"')
    .replaceAll('\u2044', '/')
    .replaceAll('×', 'x')
    .replace(/[♔-♟]/g, convertFigurine)
    .replace(/^[ \t>]+/gm, '');
}
