import { STANDARD_START_FEN } from '../chess/fen';
import type { ValidatedGame } from '../chess/parsePgn';
import { formatStoredPgn, parseStoredPgn } from '../chess/storedPgn';
import type { Game } from '../types/game';
import { selectGameEntries } from './historySlice';
import { loadGameRecords, saveGameRecord } from './historyThunks';
import { selectActiveProfile } from './profilesSlice';
import type { AppThunk } from './rootReducer';

export interface SaveOutcome {
  game: Game;
  isDuplicate: boolean;
}

/**
 * Saves an imported or scanned game for the active profile, unless that profile already has the
 * same moves from the same side. Rejects when storage fails.
 */
export function saveExternalGame(
  { moves, finalFen }: ValidatedGame,
  { source, childColor, result }: Pick<Game, 'source' | 'childColor' | 'result'>,
): AppThunk<Promise<SaveOutcome>> {
  return async (dispatch, getState, { clock, createUuid }) => {
    const profileId = selectActiveProfile(getState()).id;
    const records = await dispatch(
      loadGameRecords(selectGameEntries(getState(), profileId), finalFen),
    );
    const duplicate = records.find(
      ({ game }) =>
        game.childColor === childColor && parseStoredPgn(game.pgn).sanMoves.join() === moves.join(),
    );
    if (duplicate) {
      return { game: duplicate.game, isDuplicate: true };
    }
    const storedPgn = { startFen: STANDARD_START_FEN, finalFen, sanMoves: moves };
    const game: Game = {
      id: createUuid(),
      profileId,
      source,
      pgn: formatStoredPgn(storedPgn, result, childColor),
      result,
      engineLevel: 0,
      playedAt: clock.now().toISOString(),
      reviewed: false,
      childColor,
    };
    await dispatch(saveGameRecord({ game, stops: [] }));
    return { game, isDuplicate: false };
  };
}
