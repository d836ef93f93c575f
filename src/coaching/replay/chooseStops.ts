import type { TeachingMove } from '../../../contract/coachLine';
import { MAX_RANKED_STOPS } from '../../../contract/rankStops';
import type { BigIdeaId } from '../../types/curriculum';
import type { Stop } from '../../types/game';

const MAX_REPLAY_STOPS = 3;

export interface StopChoiceOptions {
  currentBigIdeaId: BigIdeaId;
  /** This stop is chosen whatever its rank. */
  requiredStopId?: string;
  /** Resolves to indexes into `mistakes`, most instructive first, or to none without an answer. */
  rankMistakes: (mistakes: TeachingMove[]) => Promise<number[]>;
}

export function sortByFixedRanking(stops: readonly Stop[], currentBigIdeaId: BigIdeaId): Stop[] {
  const hasCurrentIdea = (stop: Stop): boolean => stop.bigIdeaId === currentBigIdeaId;
  return [...stops].sort(
    (first, second) =>
      Number(first.childSolved) - Number(second.childSolved) ||
      Number(hasCurrentIdea(second)) - Number(hasCurrentIdea(first)) ||
      second.scoreDropCp - first.scoreDropCp,
  );
}

/** Returns the stops to teach, in game order. The fixed ranking completes `rankMistakes`. */
export async function chooseStops(
  stops: readonly Stop[],
  { currentBigIdeaId, requiredStopId, rankMistakes }: StopChoiceOptions,
): Promise<Stop[]> {
  const candidates = sortByFixedRanking(stops, currentBigIdeaId).slice(0, MAX_RANKED_STOPS);
  const mistakes = candidates.map(({ fen, attemptedMove, bigIdeaId }) => ({
    fen,
    move: attemptedMove,
    bigIdeaId,
  }));
  const ranking = candidates.length > MAX_REPLAY_STOPS ? await rankMistakes(mistakes) : [];
  const rankedStops = ranking.flatMap((index) => candidates[index] ?? []);
  const requiredStops = stops.filter((stop) => stop.id === requiredStopId);
  return [...new Set([...requiredStops, ...rankedStops, ...candidates])]
    .slice(0, MAX_REPLAY_STOPS)
    .sort((first, second) => first.ply - second.ply);
}
