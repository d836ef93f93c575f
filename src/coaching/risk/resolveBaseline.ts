import type { Engine } from '../../engine/Engine';
import { searchBaseline, type Baseline } from '../searchBaseline';

export interface AssessmentOptions {
  /** The result of `searchBaseline`. It saves time and never changes the outcome. */
  baseline?: Baseline;
  signal?: AbortSignal;
}

/** Searches again when `baseline` is missing or belongs to another position. */
export async function resolveBaseline(
  engine: Engine,
  fen: string,
  { baseline, signal }: AssessmentOptions,
): Promise<Baseline> {
  return baseline?.fen === fen ? baseline : searchBaseline(engine, fen, signal);
}
