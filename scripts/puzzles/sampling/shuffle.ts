import type { RandomNumberGenerator } from '../../../src/random/random';

/** Draws without replacement, with a probability proportional to `getWeight`, which must be positive. */
export function shuffleByWeight<Element>(
  random: RandomNumberGenerator,
  elements: readonly Element[],
  getWeight: (element: Element) => number = () => 1,
): Element[] {
  return elements
    .map((element) => ({ element, sortKey: -Math.log(random()) / getWeight(element) }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ element }) => element);
}
