import type { PuzzleType } from '../../../src/types/curriculum';
import type { PuzzleGroup } from '../PuzzleGroup';
import { CATCH_KING_GROUPS } from './catchKing';
import { CHECK_STOP_GROUPS } from './checkStop';
import { EVEN_BETTER_GROUPS } from './evenBetter';
import { MATE_HUNT_GROUPS } from './mateHunt';
import { OPENING_GROUPS } from './opening';
import { RESCUE_GROUPS } from './rescue';
import { TRICK_GROUPS } from './trick';

/** The counts of each tier's groups add up to 25. */
export const PUZZLE_GROUPS: Record<PuzzleType, readonly PuzzleGroup[]> = {
  rescue: RESCUE_GROUPS,
  mateHunt: MATE_HUNT_GROUPS,
  checkStop: CHECK_STOP_GROUPS,
  opening: OPENING_GROUPS,
  catchKing: CATCH_KING_GROUPS,
  trick: TRICK_GROUPS,
  evenBetter: EVEN_BETTER_GROUPS,
};
