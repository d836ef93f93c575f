import type { Prize } from '../../src/types/puzzle';

/** In pawns; a mate outranks every capture. */
export function getPrizeValue(prize: Prize | null): number {
  return prize?.kind === 'mate' ? Infinity : (prize?.netValue ?? 0);
}
