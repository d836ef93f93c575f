import type { MoveGain } from '../../src/types/puzzle';

/** In pawns; a mate outranks every capture. */
export function getGainValue(gain: MoveGain | null): number {
  return gain?.kind === 'mate' ? Infinity : (gain?.netValue ?? 0);
}
