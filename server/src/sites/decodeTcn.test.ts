import { decodeTcn } from './decodeTcn';

test.each([
  ['mC!T', ['e2e4', 'g8f6']],
  ['X{', ['b7a8q']],
  ['X^', ['b7b8n']],
  ['j]', ['b2c1r']],
  ['p@', ['h2g1b']],
])('decodes %s as %j', (tcn, expectedMoves) => {
  expect(decodeTcn(tcn)).toEqual(expectedMoves);
});

test.each([
  ['a piece drop', '=C'],
  ['half a ply', 'm'],
])('returns null for %s', (_description, tcn) => {
  expect(decodeTcn(tcn)).toEqual([null]);
});
