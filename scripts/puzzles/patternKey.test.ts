import { getPatternKey } from './patternKey';

const expectedKey = getPatternKey('8/8/8/8/8/1n6/8/R7 w - - 0 1');

test.each([
  ['translated', '8/8/4n3/8/3R4/8/8/8 w - - 0 1'],
  ['reflected', '8/8/8/8/8/6n1/8/7R w - - 0 1'],
  ['rotated', 'R7/2n5/8/8/8/8/8/8 w - - 0 1'],
])('gives a %s placement the same key', (_, fen) => {
  expect(getPatternKey(fen)).toBe(expectedKey);
});

test('gives another key when the pieces are further apart', () => {
  expect(getPatternKey('8/8/8/8/1n6/8/8/R7 w - - 0 1')).not.toBe(expectedKey);
});
