import { parseStoredPgn } from '../../chess/storedPgn';
import type { GameRecord } from '../../types/game';
import { chooseStops, type StopChoiceOptions } from './chooseStops';
import { findGameStops, type AnalysisOptions } from './findGameStops';
import { findHighlightPly } from './findHighlightPly';
import { listGameMoves } from './listGameMoves';
import { createReplayState } from './replayReducer';
import type { ReplayState } from './replayState';

/** A game played here was assessed move by move; any other is analyzed at its first replay. */
function needsAnalysis({ game, stops }: GameRecord): boolean {
  return game.source !== 'played' && !game.reviewed && stops.length === 0;
}

/** Returns the initial state. Its `record` is a new object only when the game was analyzed. */
export async function prepareReplay(
  storedRecord: GameRecord,
  options: AnalysisOptions & StopChoiceOptions,
): Promise<ReplayState> {
  const { game } = storedRecord;
  const moves = await listGameMoves(game.pgn);
  const record = needsAnalysis(storedRecord)
    ? { game, stops: await findGameStops(game, moves, options) }
    : storedRecord;
  const [stops, highlightPly] = await Promise.all([
    chooseStops(record.stops, options),
    findHighlightPly(options.engine, moves, game.childColor, options.signal),
  ]);
  const { startFen } = parseStoredPgn(game.pgn);
  return createReplayState(record, { startFen, moves, stops, highlightPly });
}
