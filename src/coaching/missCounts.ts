/** The number of misses after which a lesson step or a puzzle gives its hint. */
export const HINT_MISS_COUNT = 1;

/** The number of misses after which the answer is revealed. */
export const REVEAL_MISS_COUNT = 2;
