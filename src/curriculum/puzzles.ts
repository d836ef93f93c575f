import { PUZZLE_TYPES, type PuzzleTier, type PuzzleType } from '../types/curriculum';
import type { Puzzle } from '../types/puzzle';
import catchKing from './puzzles/catchKing.json';
import checkStop from './puzzles/checkStop.json';
import evenBetter from './puzzles/evenBetter.json';
import mateHunt from './puzzles/mateHunt.json';
import opening from './puzzles/opening.json';
import rescue from './puzzles/rescue.json';
import trick from './puzzles/trick.json';

/**
 * A JSON import widens every literal to `string`. The generator writes typed `Puzzle` values and
 * the tests play each one, so start-up pays for no further validation.
 */
function isPuzzle(entry: { type: string }): entry is Puzzle {
  return PUZZLE_TYPES.some((type) => type === entry.type);
}

const PUZZLE_FILES: { type: string }[][] = [
  rescue,
  mateHunt,
  checkStop,
  opening,
  catchKing,
  trick,
  evenBetter,
];

/** Ordered by type, then tier, then difficulty. Written by `npm run generate:puzzles`. */
export const PUZZLES: readonly Puzzle[] = PUZZLE_FILES.flat().filter(isPuzzle);

export function listTierPuzzles(type: PuzzleType, tier: PuzzleTier): Puzzle[] {
  return PUZZLES.filter((puzzle) => puzzle.type === type && puzzle.tier === tier);
}
