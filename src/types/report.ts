import type { BoardArrow } from './board';
import type { Color, Square } from './chess';
import type { BigIdeaId } from './curriculum';
import { GOOD_THINKING_KINDS } from './liveGame';

/** The local date of a Monday, as `yyyy-MM-dd`. String order is chronological order. */
export type WeekStart = string;

export const EXAMPLE_KINDS = [
  'movedIntoAttack',
  'leftUnderAttack',
  'losingExchange',
  'mateThreat',
  'tacticalThreat',
  'promotionThreat',
  'missedCapture',
  'missedMate',
  'stalemate',
  'checkmate',
  ...GOOD_THINKING_KINDS,
  'safeMove',
  'finalPosition',
] as const;
export type ExampleKind = (typeof EXAMPLE_KINDS)[number];

export interface AnnotatedPosition {
  positionFen: string;
  /** Selects the explanation and the question. */
  exampleKind: ExampleKind;
  arrows: BoardArrow[];
  /** The squares of the two pieces that the explanation names. */
  childSquare: Square | null;
  opponentSquare: Square | null;
}

/** A copy of everything that the report shows of a game, so that the game can be deleted. */
export interface ReportExample extends AnnotatedPosition {
  gameId: string;
  /** ISO 8601 timestamp. */
  playedAt: string;
  childColor: Color;
  /** Null when the position is not from a stop. */
  stop: { id: string; childSolved: boolean } | null;
}

export interface WeekCounts {
  weekStart: WeekStart;
  gamesCount: number;
  stopsCount: number;
  stopsSolved: number;
}

/** Exists only for a week with at least one game. */
export interface WeeklyReport extends WeekCounts, ReportExample {
  id: string;
  profileId: string;
  focusBigIdeaId: BigIdeaId;
}
