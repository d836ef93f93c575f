import { BIG_IDEA_IDS, type BigIdeaId } from '../types/curriculum';
import type { Stop } from '../types/game';

export interface BigIdeaProgress {
  /** Whether each of an idea's last ten completed stops was solved, oldest first. */
  stopOutcomes: Partial<Record<BigIdeaId, boolean[]>>;
  /** Consecutive finished full games without a stop on the current idea. */
  stopFreeGameCount: number;
  hasCompletedAllIdeas: boolean;
}

interface BigIdeaState {
  currentBigIdeaId: BigIdeaId;
  progress: BigIdeaProgress;
}

const STOP_WINDOW_SIZE = 10;
const REQUIRED_SOLVED_COUNT = 8;
const REQUIRED_STOP_FREE_GAME_COUNT = 3;

export const INITIAL_BIG_IDEA_PROGRESS: BigIdeaProgress = {
  stopOutcomes: {},
  stopFreeGameCount: 0,
  hasCompletedAllIdeas: false,
};

function countOutcomes(progress: BigIdeaProgress, bigIdeaId: BigIdeaId, isSolved: boolean): number {
  return progress.stopOutcomes[bigIdeaId]?.filter((outcome) => outcome === isSolved).length ?? 0;
}

function isMastered({ currentBigIdeaId, progress }: BigIdeaState): boolean {
  const hasFullWindow = progress.stopOutcomes[currentBigIdeaId]?.length === STOP_WINDOW_SIZE;
  return (
    (hasFullWindow && countOutcomes(progress, currentBigIdeaId, true) >= REQUIRED_SOLVED_COUNT) ||
    progress.stopFreeGameCount >= REQUIRED_STOP_FREE_GAME_COUNT
  );
}

/** Goes through the ideas in order; after the last, picks the other idea with the most recent failures. */
function advanceBigIdea({ currentBigIdeaId, progress }: BigIdeaState): BigIdeaState {
  const currentIndex = BIG_IDEA_IDS.indexOf(currentBigIdeaId);
  const hasCompletedAllIdeas =
    progress.hasCompletedAllIdeas || currentIndex === BIG_IDEA_IDS.length - 1;
  const candidateIds = [
    ...BIG_IDEA_IDS.slice(currentIndex + 1),
    ...BIG_IDEA_IDS.slice(0, currentIndex),
  ];
  if (hasCompletedAllIdeas) {
    candidateIds.sort(
      (first, second) =>
        countOutcomes(progress, second, false) - countOutcomes(progress, first, false),
    );
  }
  return {
    currentBigIdeaId: candidateIds[0],
    progress: { ...progress, stopFreeGameCount: 0, hasCompletedAllIdeas },
  };
}

/** Records a played game's stops and advances the current idea once it is mastered. */
export function recordBigIdeaPractice(
  { currentBigIdeaId, progress }: BigIdeaState,
  stops: readonly Stop[],
  isFinishedFullGame: boolean,
): BigIdeaState {
  const stopOutcomes = { ...progress.stopOutcomes };
  for (const { bigIdeaId, childSolved } of stops.filter((stop) => stop.completed)) {
    stopOutcomes[bigIdeaId] = [...(stopOutcomes[bigIdeaId] ?? []), childSolved].slice(
      -STOP_WINDOW_SIZE,
    );
  }
  const hasCurrentIdeaStop = stops.some((stop) => stop.bigIdeaId === currentBigIdeaId);
  const stopFreeGameCount = hasCurrentIdeaStop
    ? 0
    : progress.stopFreeGameCount + Number(isFinishedFullGame);

  const state = { currentBigIdeaId, progress: { ...progress, stopOutcomes, stopFreeGameCount } };
  return isMastered(state) ? advanceBigIdea(state) : state;
}
