import { STANDARD_START_FEN } from '../chess/fen';
import { convertToGameRecord } from '../coaching/liveGame/convertToGameRecord';
import { createLiveGame } from '../coaching/liveGame/createLiveGame';
import { reduceLiveGame, type LiveGameEvent } from '../coaching/liveGame/liveGameReducer';
import type { GameResult } from '../types/game';
import type { LiveGame } from '../types/liveGame';
import { selectActiveLiveGame } from './activeProfileSelectors';
import { saveGameRecord } from './historyThunks';
import { selectLiveGame } from './liveGamesSlice';
import { selectActiveProfile, selectExplainedRules } from './profilesSlice';
import type { AppThunk } from './rootReducer';
import { writeFailureChanged } from './sessionSlice';
import { gameRecorded, liveGameUpdated } from './sharedActions';

/** Does nothing while the active child has a live game. */
export function startLiveGame(nodeId: string | null): AppThunk {
  return (dispatch, getState, { clock, createUuid }) => {
    const profile = selectActiveProfile(getState());
    if (!selectActiveLiveGame(getState())) {
      const explainedRules = selectExplainedRules(getState(), profile.id);
      dispatch(
        liveGameUpdated(
          createLiveGame(profile, {
            id: createUuid(),
            nodeId,
            explainedRules,
            updatedAt: clock.now().toISOString(),
          }),
        ),
      );
    }
  };
}

export function applyLiveGameEvent(event: LiveGameEvent): AppThunk {
  return (dispatch, getState, { clock }) => {
    const game = selectActiveLiveGame(getState());
    const nextGame = game && reduceLiveGame(game, event);
    if (nextGame && nextGame !== game) {
      dispatch(liveGameUpdated({ ...nextGame, updatedAt: clock.now().toISOString() }));
    }
  };
}

/**
 * Writes the game first, then applies its effects and removes the live game in one action.
 * After a kill between the two writes the live game is still there, and is recorded again under
 * the same key.
 */
function recordGame(game: LiveGame, result: GameResult): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const record = convertToGameRecord(game, result);
    const isNeverPlayed = result === 'unfinished' && game.moves.length === 0;
    if (!isNeverPlayed) {
      await dispatch(saveGameRecord(record));
    }
    if (selectLiveGame(getState(), game.profileId)?.id === game.id) {
      dispatch(
        gameRecorded({
          record,
          nodeId: game.nodeId,
          isFullGame: game.startFen === STANDARD_START_FEN,
        }),
      );
    }
  };
}

/** Moves every finished live game into the history. After a failed write the game stays live. */
export function recordFinishedGames(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    for (const game of Object.values(getState().liveGames)) {
      if (game.turn.phase === 'finished') {
        await dispatch(recordGame(game, game.turn.outcome.result)).catch(() =>
          dispatch(writeFailureChanged(true)),
        );
      }
    }
  };
}
