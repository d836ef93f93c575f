import { ALPHABET, type Frame } from '../../server/src/scan/recognition/frames';

/** Builds recognizer output. Each entry is one frame, shared equally between its characters. */
export function createFrames(entries: string[]): Frame[] {
  return entries.map((characters) =>
    Float32Array.from(
      ALPHABET,
      (character) => Number(characters.includes(character)) / characters.length,
    ),
  );
}

/** Builds the frames of a cell. Brackets mark an unclear character, as in "[ab]3". */
export function createCellFrames(text: string): Frame[] {
  const entries = [...text.matchAll(/\[(.+?)\]|./g)].map(
    ([character, options]) => options ?? character,
  );
  return createFrames(['_', ...entries.flatMap((entry) => [entry, '_'])]);
}
