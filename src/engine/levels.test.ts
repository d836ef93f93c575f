import { getLevelSettings } from './levels';

test.each([1, 5, 10])('searches level %d to that depth', (level) => {
  expect(getLevelSettings(level).maxDepth).toBe(level);
});

test.each([
  [1, 0.3],
  [4, 0.2],
  [10, 0],
])('gives level %d a random move probability of %d', (level, expectedChance) => {
  expect(getLevelSettings(level).randomMoveProbability).toBeCloseTo(expectedChance);
});

test('uses quiescence from level 3 on', () => {
  expect([1, 2, 3].map((level) => getLevelSettings(level).usesQuiescence)).toEqual([
    false,
    false,
    true,
  ]);
});

test.each([0, 11, 2.5])('rejects level %d', (level) => {
  expect(() => getLevelSettings(level)).toThrow(`level must be 1-10, received ${level}`);
});
