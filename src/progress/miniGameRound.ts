import { getPathNode } from '../curriculum/path';
import { listTierPuzzles } from '../curriculum/puzzles';
import type { StarCount } from '../types/adventure';
import type { PuzzleTier, PuzzleType } from '../types/curriculum';
import type { PlayablePuzzle } from '../types/miniGame';
import type { RouteParams } from '../types/navigation';
import type { Puzzle } from '../types/puzzle';
import { INITIAL_MINI_GAME_PROGRESS, type MiniGameProgress } from './miniGameProgress';
import { listDuePuzzles, type ScheduledReview } from './reviewSchedule';

/** One child's stored mini game data. */
export interface PracticeRecord {
  /** Has no entry for a game in which no puzzle was solved. */
  games: Partial<Record<PuzzleType, MiniGameProgress>>;
  reviews: ScheduledReview[];
  /** Keeps My Puzzles in the menu after its last puzzle is removed. */
  hasSolvedReview: boolean;
}

export type RoundSource = RouteParams['MiniGame'];

export interface Round {
  source: RoundSource;
  puzzleCount: number;
  /** The scores of the puzzles before the current one. */
  earnedStars: readonly StarCount[];
}

const ROUND_PUZZLE_COUNT = 5;

/** Walks a tier from its easiest puzzle, and starts again only after its last. */
function chooseBundledPuzzle(
  { games }: PracticeRecord,
  type: PuzzleType,
  nodeTier?: PuzzleTier,
): Puzzle {
  const progress = games[type] ?? INITIAL_MINI_GAME_PROGRESS;
  const tier = nodeTier ?? progress.tier;
  const puzzles = listTierPuzzles(type, tier);
  return puzzles[progress.solvedCounts[tier - 1] % puzzles.length];
}

/** Returns null only for My Puzzles, when none is due. */
export function chooseNextPuzzle(
  record: PracticeRecord,
  source: RoundSource,
  now: Date,
): PlayablePuzzle | null {
  if (source.kind === 'review') {
    return listDuePuzzles(record.reviews, now).at(0) ?? null;
  }
  if (source.kind === 'practice') {
    return chooseBundledPuzzle(record, source.puzzleType);
  }
  const node = getPathNode(source.nodeId);
  if (node.kind !== 'mini') {
    throw new RangeError(`nodeId must name a mini game node, received ${source.nodeId}`);
  }
  return chooseBundledPuzzle(record, node.refId, node.tier);
}

export function createRound(record: PracticeRecord, source: RoundSource, now: Date): Round {
  const availableCount =
    source.kind === 'review' ? listDuePuzzles(record.reviews, now).length : Infinity;
  return { source, puzzleCount: Math.min(ROUND_PUZZLE_COUNT, availableCount), earnedStars: [] };
}

export function isLastPuzzle({ earnedStars, puzzleCount }: Round): boolean {
  return earnedStars.length + 1 === puzzleCount;
}

export function isHigherTier(puzzle: PlayablePuzzle, otherPuzzle: PlayablePuzzle): boolean {
  return 'tier' in puzzle && 'tier' in otherPuzzle && puzzle.tier > otherPuzzle.tier;
}
