import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

/** Returns a uniform value in [0, 1), like `Math.random`. */
export type RandomNumberGenerator = () => number;

export function createSeededRandom(seed: number): RandomNumberGenerator {
  const generator = mersenne(seed);
  return () => uniformFloat64(generator);
}

/** Both `minimum` and `maximum` are inclusive. */
export function pickInteger(
  random: RandomNumberGenerator,
  minimum: number,
  maximum: number,
): number {
  return minimum + Math.floor(random() * (maximum - minimum + 1));
}

export function pickElement<Element>(
  random: RandomNumberGenerator,
  elements: readonly Element[],
): Element {
  if (elements.length === 0) {
    throw new RangeError('elements must not be empty');
  }
  return elements[pickInteger(random, 0, elements.length - 1)];
}
