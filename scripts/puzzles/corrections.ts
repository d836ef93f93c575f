import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { UciMove } from '../../src/types/chess';
import savedCorrections from './corrections.json';

/** A point on which Stockfish overrules the generator. */
export type Correction =
  | { kind: 'excludePuzzle'; fen: string; reason: string }
  | { kind: 'overrideMove'; fen: string; move: UciMove; isSound: boolean; scoreDropCp: number };

// The corrections are committed, so generating the puzzles does not need Stockfish.
const exclusionReasons = new Map<string, string>(Object.entries(savedCorrections.excludedPuzzles));
const moveVerdicts = new Map<string, boolean>(Object.entries(savedCorrections.moveVerdicts));

export function isExcluded(fen: string): boolean {
  return exclusionReasons.has(fen);
}

/** Returns whether `move` is sound, or null when the generator's own verdict stands. */
export function findCorrectedVerdict(fen: string, move: UciMove): boolean | null {
  return moveVerdicts.get(`${fen} ${move}`) ?? null;
}

export function addCorrection(correction: Correction): void {
  if (correction.kind === 'excludePuzzle') {
    exclusionReasons.set(correction.fen, correction.reason);
  } else {
    moveVerdicts.set(`${correction.fen} ${correction.move}`, correction.isSound);
  }
}

export async function saveCorrections(): Promise<void> {
  const corrections = {
    excludedPuzzles: Object.fromEntries(exclusionReasons),
    moveVerdicts: Object.fromEntries(moveVerdicts),
  };
  await writeFile(
    path.join(__dirname, 'corrections.json'),
    `${JSON.stringify(corrections, null, 2)}\n`,
  );
}
