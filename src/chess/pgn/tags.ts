/** Tag values by lower-case tag name. */
export type PgnTags = ReadonlyMap<string, string>;

/**
 * Captures the name, then the value with its closing quote. The value may hold up to eight quotes,
 * escaped or not; the bound keeps matching linear in text with unclosed tags.
 */
export const TAG_PATTERN = /\[\s*(\w+)\s*"((?:[^"]*"){1,9}?)\s*\]/;

/** `gameText` is an element of `splitPgnGames`, so its tags, if any, come first. */
export function separateTags(gameText: string): { tags: PgnTags; movetext: string } {
  const pattern = new RegExp(`\\s*(?:${TAG_PATTERN.source}|[;%].*|\\{[^{}]*\\})`, 'gy');
  const tags = new Map<string, string>();
  let movetextIndex = 0;
  for (const [text, name, value] of gameText.matchAll(pattern)) {
    movetextIndex += text.length;
    if (name) {
      const unescapedValue = value.slice(0, -1).replace(/\\(["'\\])/g, '$1');
      tags.set(name.toLowerCase(), unescapedValue.replace(/\s+/g, ' ').trim());
    }
  }
  return { tags, movetext: gameText.slice(movetextIndex) };
}
