/** Words that Festival's American lexicon mispronounces, with a spelling that it reads correctly. */
const RESPELLINGS = new Map([
  ['castling', 'cassling'],
  ['cosy', 'cozy'],
  ['hmm', 'hum'],
  ['practise', 'practice'],
  ['practised', 'practiced'],
  ['practising', 'practicing'],
  ['rewind', 'ree-wined'],
  ['shh', 'shush'],
]);

/** Festival reads only ASCII, and spells out letter by letter any word with another character. */
export function convertToSpokenText(text: string): string {
  return text
    .replaceAll(/[‘’]/g, "'")
    .replaceAll(/\s*[–—]\s*/g, ', ')
    .normalize('NFKD')
    .replaceAll(/\s+/g, ' ')
    .replaceAll(/[^ -~]/g, '')
    .replaceAll(/[a-z]+/gi, (word) => RESPELLINGS.get(word.toLowerCase()) ?? word)
    .trim();
}
