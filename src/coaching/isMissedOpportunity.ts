import type { StopKind } from '../types/game';

/** Such a stop is about the position before the move; every other is about the one after it. */
export function isMissedOpportunity(kind: StopKind): kind is 'missedCapture' | 'missedMate' {
  return kind === 'missedCapture' || kind === 'missedMate';
}
