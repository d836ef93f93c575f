import { normalizeNickname, validateNickname } from './nickname';

test('trims and collapses white space', () => {
  expect(normalizeNickname(' Mo\u00A0 Jo\n')).toBe('Mo Jo');
});

test('composes accents', () => {
  expect(normalizeNickname('Zoe\u0308')).toBe('Zoë');
});

test.each(['Mo', 'Zoë', '小明', 'مريم', '👩‍👩‍👧'.repeat(20)])('accepts %s', (nickname) => {
  expect(validateNickname(nickname)).toBeNull();
});

test('rejects a nickname of only white space', () => {
  expect(validateNickname(' \u200B ')).toBe('empty');
});

test('rejects 21 characters', () => {
  expect(validateNickname('a'.repeat(21))).toBe('tooLong');
});
