import { applyMove } from '../../chess/rules';
import type { Stop } from '../../types/game';
import type { LiveGame } from '../../types/liveGame';
import { isMissedOpportunity } from '../isMissedOpportunity';

/** The number of wrong taps after which the answer glows. */
export const GLOW_WRONG_TAP_COUNT = 2;

/** Returns the position on which the stop's question is asked. */
export function getStopFen(stop: Stop): string {
  return isMissedOpportunity(stop.kind)
    ? stop.fen
    : applyMove(stop.fen, stop.attemptedMove).fenAfter;
}

/** Returns this turn's stop, which stays open until the replacement move has been assessed. */
export function findOpenStop(game: LiveGame): Stop | undefined {
  return game.stops.find((stop) => !stop.completed);
}
