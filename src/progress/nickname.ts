import { splitGraphemes } from 'unicode-segmenter/grapheme';

export const MAX_NICKNAME_LENGTH = 20;

export function normalizeNickname(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\s\u200B]+/g, ' ')
    .trim();
}

/** Counts characters as a reader would: an emoji or an accented letter is one. */
export function countNicknameCharacters(text: string): number {
  return [...splitGraphemes(normalizeNickname(text))].length;
}

export function validateNickname(text: string): 'empty' | 'tooLong' | null {
  const characterCount = countNicknameCharacters(text);
  if (characterCount === 0) {
    return 'empty';
  }
  return characterCount > MAX_NICKNAME_LENGTH ? 'tooLong' : null;
}
