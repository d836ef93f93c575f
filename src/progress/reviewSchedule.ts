import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import type { StarCount } from '../types/adventure';
import type { Stop } from '../types/game';
import type { ReviewPuzzle } from '../types/miniGame';
import { REVEAL_STARS } from './miniGameProgress';

export interface ScheduledReview {
  puzzle: ReviewPuzzle;
  /** Indexes `REVIEW_INTERVALS_DAYS`. */
  intervalIndex: number;
  /** ISO 8601 timestamp of a local midnight. */
  dueAt: string;
}

const REVIEW_INTERVALS_DAYS = [1, 3, 7];
export const MAX_REVIEW_COUNT = 50;

function scheduleReview(puzzle: ReviewPuzzle, intervalIndex: number, now: Date): ScheduledReview {
  const dueAt = startOfDay(addDays(now, REVIEW_INTERVALS_DAYS[intervalIndex])).toISOString();
  return { puzzle, intervalIndex, dueAt };
}

export function convertToReviewPuzzle(stop: Stop): ReviewPuzzle {
  const { id, gameId, bigIdeaId, kind, fen, attemptedMove, bestMove, answerSquares } = stop;
  return {
    type: 'review',
    id,
    gameId,
    bigIdeaId,
    kind,
    fen,
    attemptedMove,
    bestMove,
    answerSquares,
  };
}

/** Adds the failed ones of `stops`, once per position, and keeps the newest `MAX_REVIEW_COUNT`. */
export function scheduleFailedStops(
  reviews: readonly ScheduledReview[],
  stops: readonly Stop[],
  now: Date,
): ScheduledReview[] {
  // In a replay, a second try can solve a stop that the first try scheduled.
  const solvedIds = stops.filter((stop) => stop.childSolved).map((stop) => stop.id);
  const nextReviews = reviews.filter(({ puzzle }) => !solvedIds.includes(puzzle.id));
  for (const stop of stops) {
    const isScheduled = nextReviews.some(({ puzzle }) => puzzle.fen === stop.fen);
    if (stop.completed && !stop.childSolved && !isScheduled) {
      nextReviews.push(scheduleReview(convertToReviewPuzzle(stop), 0, now));
    }
  }
  return nextReviews.slice(-MAX_REVIEW_COUNT);
}

/** A revealed puzzle starts its intervals again. One that is solved after the last interval is removed. */
export function recordReviewScore(
  reviews: readonly ScheduledReview[],
  puzzleId: string,
  stars: StarCount,
  now: Date,
): ScheduledReview[] {
  return reviews.flatMap((review) => {
    if (review.puzzle.id !== puzzleId) {
      return [review];
    }
    const intervalIndex = stars === REVEAL_STARS ? 0 : review.intervalIndex + 1;
    return intervalIndex < REVIEW_INTERVALS_DAYS.length
      ? [scheduleReview(review.puzzle, intervalIndex, now)]
      : [];
  });
}

/** The longest overdue comes first. */
export function listDuePuzzles(reviews: readonly ScheduledReview[], now: Date): ReviewPuzzle[] {
  return reviews
    .filter(({ dueAt }) => Date.parse(dueAt) <= now.getTime())
    .sort((first, second) => Date.parse(first.dueAt) - Date.parse(second.dueAt))
    .map(({ puzzle }) => puzzle);
}
