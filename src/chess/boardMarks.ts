import type { BoardArrow, BoardMarks } from '../types/board';
import type { SquarePair } from '../types/chess';
import { getKingMobility } from './getKingMobility';
import { listKingAttacks } from './rules';

export function createArrows(pairs: readonly SquarePair[], kind: BoardArrow['kind']): BoardArrow[] {
  return pairs.map(({ from, to }) => ({ from, to, kind }));
}

export function getAttackMarks(attacks: readonly SquarePair[]): BoardMarks {
  return {
    arrows: createArrows(attacks, 'threat'),
    threatenedSquares: attacks.map(({ to }) => to),
  };
}

/** The side to move in `fen` must be checkmated. */
export function getMateMarks(fen: string): BoardMarks {
  return {
    crossedSquares: getKingMobility(fen).guardedSquares,
    arrows: createArrows(listKingAttacks(fen), 'path'),
  };
}
