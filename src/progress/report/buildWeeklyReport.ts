import type { BigIdeaId } from '../../types/curriculum';
import type { Game, GameRecord, Stop } from '../../types/game';
import type { ChildProfile } from '../../types/profile';
import type {
  AnnotatedPosition,
  ReportExample,
  WeekCounts,
  WeeklyReport,
  WeekStart,
} from '../../types/report';
import { annotateFinalPosition, annotateGoodMove } from './annotateGame';
import { annotateStop } from './annotateStop';

interface ReportInput {
  id: string;
  profile: Pick<ChildProfile, 'id' | 'currentBigIdeaId'>;
  weekStart: WeekStart;
  /** The games of that week, newest first. */
  records: readonly GameRecord[];
}

type GameStop = Stop & { game: Game };

/** Newest first. The stops of an imported game share one timestamp, so `ply` orders them. */
function listCompletedStops(records: readonly GameRecord[]): GameStop[] {
  return records
    .flatMap(({ game, stops }) => stops.map((stop) => ({ ...stop, game })))
    .filter((stop) => stop.completed)
    .sort(
      (first, second) =>
        Date.parse(second.createdAt) - Date.parse(first.createdAt) || second.ply - first.ply,
    );
}

/** A tie goes to the current idea, or to the most recently failed one when it is not in the tie. */
function chooseFocus(failedStops: readonly Stop[], currentBigIdeaId: BigIdeaId): BigIdeaId {
  const failedIdeaIds = failedStops.map((stop) => stop.bigIdeaId);
  const countFailures = (bigIdeaId: BigIdeaId): number =>
    failedIdeaIds.filter((id) => id === bigIdeaId).length;
  const candidateIds = [...new Set([currentBigIdeaId, ...failedIdeaIds])];
  return candidateIds.reduce((focusId, id) =>
    countFailures(id) > countFailures(focusId) ? id : focusId,
  );
}

/** An imported or scanned game is assessed only when it is replayed. */
function isStopFreeGame({ game, stops }: GameRecord): boolean {
  return stops.length === 0 && (game.source === 'played' || game.reviewed);
}

function createExample(game: Game, position: AnnotatedPosition, stop?: Stop): ReportExample {
  return {
    ...position,
    gameId: game.id,
    playedAt: stop?.createdAt ?? game.playedAt,
    childColor: game.childColor,
    stop: stop ? { id: stop.id, childSolved: stop.childSolved } : null,
  };
}

async function chooseExample(
  records: readonly GameRecord[],
  stops: readonly GameStop[],
): Promise<ReportExample> {
  const stop = stops.find(({ childSolved }) => !childSolved) ?? stops.at(0);
  if (stop) {
    return createExample(stop.game, annotateStop(stop), stop);
  }
  const stopFreeGame = records.find(isStopFreeGame)?.game;
  return stopFreeGame
    ? createExample(stopFreeGame, await annotateGoodMove(stopFreeGame))
    : createExample(records[0].game, annotateFinalPosition(records[0].game));
}

export function calculateWeekCounts(
  weekStart: WeekStart,
  records: readonly GameRecord[],
): WeekCounts {
  const stops = listCompletedStops(records);
  return {
    weekStart,
    gamesCount: records.length,
    stopsCount: stops.length,
    stopsSolved: stops.filter((stop) => stop.childSolved).length,
  };
}

/** Resolves to null when `records` is empty. */
export async function buildWeeklyReport({
  id,
  profile,
  weekStart,
  records,
}: ReportInput): Promise<WeeklyReport | null> {
  if (records.length === 0) {
    return null;
  }
  const stops = listCompletedStops(records);
  const failedStops = stops.filter((stop) => !stop.childSolved);
  return {
    id,
    profileId: profile.id,
    focusBigIdeaId: chooseFocus(failedStops, profile.currentBigIdeaId),
    ...calculateWeekCounts(weekStart, records),
    ...(await chooseExample(records, stops)),
  };
}
