import { pickInteger, type RandomNumberGenerator } from '../../random/random';

export interface GateSum {
  addends: [number, number];
  total: number;
}

/** Both addends and the total have two digits, and the units always carry. */
export function createGateSum(random: RandomNumberGenerator, previousTotal?: number): GateSum {
  const firstTens = pickInteger(random, 2, 5);
  const firstUnits = pickInteger(random, 3, 9);
  const first = firstTens * 10 + firstUnits;
  const second =
    pickInteger(random, 1, 8 - firstTens) * 10 + pickInteger(random, 11 - firstUnits, 9);
  const total = first + second;
  return total === previousTotal
    ? createGateSum(random, previousTotal)
    : { addends: [first, second], total };
}
