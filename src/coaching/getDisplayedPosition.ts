import { applyMove } from '../chess/rules';
import type { DisplayedPosition } from '../types/board';
import type { UciMove } from '../types/chess';

/** Returns what the board shows after `move` is played in `fen`. */
export function getDisplayedPosition(fen: string, move: UciMove): DisplayedPosition {
  const { from, to, fenAfter } = applyMove(fen, move);
  return { fen: fenAfter, lastMove: { from, to } };
}
