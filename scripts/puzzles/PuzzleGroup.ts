import type { Position } from '../../src/engine/Position';
import type { RandomNumberGenerator } from '../../src/random/random';
import type { BigIdeaId, PuzzleTier } from '../../src/types/curriculum';
import type { Puzzle } from '../../src/types/puzzle';

type WithoutCatalogFields<Member> = Member extends Puzzle
  ? Omit<Member, 'id' | 'tier' | 'bigIdeaId'>
  : never;

export type PuzzleDraft = WithoutCatalogFields<Puzzle>;

/**
 * Returns the candidate positions of one batch, such as one self-play game. A batch gives at most
 * one puzzle, because its positions resemble each other.
 */
export type PositionSampler = (random: RandomNumberGenerator, seed: number) => Iterable<Position>;

export interface GroupSettings {
  tier: PuzzleTier;
  count: number;
  /** A tier is sorted by stage, and groups of the same stage alternate. Defaults to 0. */
  stage?: number;
  /** The most puzzles whose solutions use the same pair of piece types. Defaults to no limit. */
  maxPerPiecePair?: number;
  /** The most puzzles whose solutions start with the same move. Defaults to 1. */
  maxPerFirstMove?: number;
}

/** The puzzles of one tier that share a pattern. */
export interface PuzzleGroup extends GroupSettings {
  bigIdeaId: BigIdeaId;
  samplePositions: PositionSampler;
  /** Returns null when `position` makes no valid puzzle. Must leave `position` unchanged. */
  composePuzzle: (position: Position) => PuzzleDraft | null | Promise<PuzzleDraft | null>;
}
