import { reduceLiveGame } from '../../src/coaching/liveGame/liveGameReducer';
import type { Square, UciMove } from '../../src/types/chess';
import type { MoveRisk } from '../../src/types/game';
import type { LiveGame } from '../../src/types/liveGame';
import { createStop } from '../seed/builders';
import { buildLiveGame } from '../seed/liveGames';

/** Attempts `move` and applies the verdict `risk`, without the engine. */
export function attemptMove(game: LiveGame, move: UciMove, risk: MoveRisk | null): LiveGame {
  const pendingGame = reduceLiveGame(game, { type: 'moveAttempted', move });
  return reduceLiveGame(pendingGame, {
    type: 'moveAssessed',
    fen: game.fen,
    move,
    risk,
    stopId: `stop-${game.stops.length + 1}`,
    assessedAt: game.updatedAt,
  });
}

export function tapSquares(game: LiveGame, squares: readonly Square[]): LiveGame {
  return squares.reduce(
    (tappedGame, square) => reduceLiveGame(tappedGame, { type: 'squareTapped', square }),
    game,
  );
}

/** Returns a game stopped on 3. Ng5, which the queen on d8 could take. */
export function openKnightStop(earlierStopCount = 0): LiveGame {
  const stops = Array.from({ length: earlierStopCount }, () => createStop());
  return attemptMove(
    { ...buildLiveGame({ moves: 'e2e4 e7e5 g1f3 b8c6' }), stops },
    'f3g5',
    createStop(),
  );
}
