import { createProfile } from '../../dev/seed/builders';
import { calculateNextLevel } from './level';

test.each([
  ['raises the level after three wins', 3, ['win', 'win', 'win'], 4],
  ['lowers the level after three losses', 3, ['loss', 'loss', 'loss'], 2],
  ['keeps the level after two wins', 3, ['win', 'win'], 3],
  ['lets a draw break a streak', 3, ['win', 'win', 'draw', 'win'], 3],
  ['never rises above level 10', 10, ['win', 'win', 'win'], 10],
  ['never falls below level 1', 1, ['loss', 'loss', 'loss'], 1],
] as const)('%s', (_title, level, results, expectedLevel) => {
  expect(calculateNextLevel(createProfile({ level }), results)).toBe(expectedLevel);
});

test('freezes the level in manual mode', () => {
  const profile = createProfile({ levelMode: 'manual', level: 6 });

  expect(calculateNextLevel(profile, ['loss', 'loss', 'loss'])).toBe(6);
});
