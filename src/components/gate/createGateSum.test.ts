import { createSeededRandom } from '../../random/random';
import { createGateSum } from './createGateSum';

const random = createSeededRandom(1);
const SUMS = Array.from({ length: 500 }, () => createGateSum(random));

test('uses only two-digit numbers', () => {
  const numbers = SUMS.flatMap(({ addends, total }) => [...addends, total]);

  expect(numbers.filter((value) => value < 10 || value > 99)).toEqual([]);
});

test('always carries the units', () => {
  const sumsWithoutCarry = SUMS.filter(
    ({ addends: [first, second] }) => (first % 10) + (second % 10) < 10,
  );

  expect(sumsWithoutCarry).toEqual([]);
});

test('never repeats the previous total', () => {
  const { total } = createGateSum(createSeededRandom(2));

  expect(createGateSum(createSeededRandom(2), total).total).not.toBe(total);
});
