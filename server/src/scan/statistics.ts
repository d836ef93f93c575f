export function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

export function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns 0 when `values` is empty. */
export function calculateMean(values: readonly number[]): number {
  return values.length === 0 ? 0 : sumValues(values) / values.length;
}

/** Uses the nearest-rank method. `fraction` is in (0, 1] and `values` is not empty. */
export function calculateQuantile(values: ArrayLike<number>, fraction: number): number {
  return Float64Array.from(values).sort()[Math.ceil(fraction * values.length) - 1];
}

/** Returns the first element with the highest score. `elements` is not empty. */
export function findMaximum<Element>(
  elements: readonly Element[],
  getScore: (element: Element) => number,
): Element {
  const scores = elements.map(getScore);
  return elements[scores.indexOf(Math.max(...scores))];
}

/** Returns the integers from `start` up to, but excluding, `end`. */
export function createRange(start: number, end: number): number[] {
  const range: number[] = [];
  for (let value = start; value < end; value++) {
    range.push(value);
  }
  return range;
}
