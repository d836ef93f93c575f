/** A `delayMs` of 0 lets pending renders and touches run first. */
export function waitForDelay(delayMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}
