import type { Engine } from '../../engine/Engine';
import type { UciMove } from '../../types/chess';
import type { Stop } from '../../types/game';
import { measureMoveLoss } from '../measureMoveLoss';

const MAX_ACCEPTED_DROP_CP = 50;

export type TryGrade = 'best' | 'good' | 'poor' | 'sameMistake';

export async function isNearlyBestMove(
  engine: Engine,
  fen: string,
  move: UciMove,
  signal?: AbortSignal,
): Promise<boolean> {
  const { scoreDropCp } = await measureMoveLoss(engine, fen, move, { signal });
  return scoreDropCp <= MAX_ACCEPTED_DROP_CP;
}

/** Grades the move that the child tries in place of the mistake of `stop`. */
export async function gradeTry(
  engine: Engine,
  stop: Stop,
  move: UciMove,
  signal?: AbortSignal,
): Promise<TryGrade> {
  if (move === stop.attemptedMove) {
    return 'sameMistake';
  }
  if (move === stop.bestMove) {
    return 'best';
  }
  return (await isNearlyBestMove(engine, stop.fen, move, signal)) ? 'good' : 'poor';
}

export function isPassingGrade(grade: TryGrade): boolean {
  return grade === 'best' || grade === 'good';
}
