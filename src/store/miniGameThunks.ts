import { isLastPuzzle, type Round } from '../progress/miniGameRound';
import { calculateMiniGameStars } from '../progress/stars';
import type { StarCount } from '../types/adventure';
import type { GameRecord } from '../types/game';
import type { PlayablePuzzle } from '../types/miniGame';
import { nodeCompleted, puzzleScored } from './adventureSlice';
import { reviewScored, roundCompleted, stopsTried } from './miniGamesSlice';
import { selectActiveProfile } from './profilesSlice';
import type { AppThunk } from './rootReducer';

/** Records the active child's score for `puzzle` and, after the last puzzle, for `round`. */
export function recordSolvedPuzzle(
  round: Round,
  puzzle: PlayablePuzzle,
  stars: StarCount,
): AppThunk {
  return (dispatch, getState, { clock }) => {
    const profileId = selectActiveProfile(getState()).id;
    const completedAt = clock.now().toISOString();
    if (puzzle.type === 'review') {
      dispatch(reviewScored({ profileId, puzzleId: puzzle.id, stars, completedAt }));
      return;
    }
    const { type: puzzleType, tier } = puzzle;
    dispatch(puzzleScored({ profileId, puzzleType, tier, stars, completedAt }));
    if (isLastPuzzle(round)) {
      const roundScore = {
        profileId,
        stars: calculateMiniGameStars([...round.earnedStars, stars]),
      };
      dispatch(roundCompleted({ ...roundScore, puzzleType }));
      if (round.source.kind === 'node') {
        dispatch(nodeCompleted({ ...roundScore, nodeId: round.source.nodeId, completedAt }));
      }
    }
  };
}

/**
 * Sends to My Puzzles the stops that were failed between `earlierRecord` and `record`, two states of
 * one game. Earlier failures are skipped, because their puzzles may already have been removed.
 */
export function scheduleNewlyFailedStops(earlierRecord: GameRecord, record: GameRecord): AppThunk {
  return (dispatch, _getState, { clock }) => {
    const stops = record.stops.filter(
      ({ id }) => !earlierRecord.stops.some((stop) => stop.id === id && stop.completed),
    );
    dispatch(
      stopsTried({ profileId: record.game.profileId, stops, triedAt: clock.now().toISOString() }),
    );
  };
}
