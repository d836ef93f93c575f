import type { TFunction } from 'i18next';
import { getMoveNumber } from '../chess/pgn/mainLine';

/** Returns text such as "White’s move 12" for the 1-based `ply`. */
export function formatMoveName(t: TFunction, ply: number): string {
  const side = t(ply % 2 === 1 ? 'importGame.sides.w' : 'importGame.sides.b');
  return t('importGame.moveName', { side, moveNumber: getMoveNumber(ply) });
}
