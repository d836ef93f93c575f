import { commitMove } from '../../src/coaching/liveGame/commitMove';
import { liveGameUpdated } from '../../src/store/sharedActions';
import type { Square, UciMove } from '../../src/types/chess';
import type { StopKind } from '../../src/types/game';
import type { LiveGame } from '../../src/types/liveGame';
import { createLiveGame } from '../../src/coaching/liveGame/createLiveGame';
import { selectActiveProfile } from '../../src/store/profilesSlice';
import { createProfile, DEFAULT_NOW } from './builders';
import type { Seed } from './seedStorage';

interface LiveGameOptions {
  id?: string;
  nodeId?: string | null;
  startFen?: string;
  /** Space-separated UCI moves that have already been played. */
  moves?: string;
}

interface StopExample extends LiveGameOptions {
  riskyMove: UciMove;
  answerSquare: Square;
}

/** White mates with Qxf7 (`h5f7`). */
export const MATE_IN_ONE_MOVES = 'e2e4 e7e5 f1c4 b8c6 d1h5 g8f6';

export const STOP_EXAMPLES: Record<StopKind, StopExample> = {
  hangingPiece: { moves: 'e2e4 e7e5 g1f3 b8c6', riskyMove: 'f3d4', answerSquare: 'd4' },
  mateThreat: { moves: 'f2f3 e7e5', riskyMove: 'g2g4', answerSquare: 'e1' },
  tacticalThreat: {
    startFen: '4k3/pp3ppp/8/8/3n4/8/PP3PPP/R3K3 w - - 0 1',
    riskyMove: 'h2h3',
    answerSquare: 'a1',
  },
  promotionThreat: {
    startFen: '8/5pkp/6p1/8/8/7P/p4PPK/3R4 w - - 0 1',
    riskyMove: 'd1d3',
    answerSquare: 'a2',
  },
  missedCapture: { moves: 'e2e4 e7e5 g1f3 d8g5', riskyMove: 'a2a3', answerSquare: 'g5' },
  missedMate: {
    startFen: '6k1/5ppp/8/8/8/8/5PPP/R5K1 w - - 0 1',
    riskyMove: 'h2h3',
    answerSquare: 'g8',
  },
  stalemate: { startFen: '7k/8/8/8/8/8/5Q2/K7 w - - 0 1', riskyMove: 'f2f7', answerSquare: 'h8' },
};

export function buildLiveGame(
  { id = 'live-game-1', nodeId = null, startFen, moves }: LiveGameOptions = {},
  profile = createProfile(),
): LiveGame {
  const newGame = createLiveGame(profile, {
    id,
    nodeId,
    explainedRules: [],
    updatedAt: DEFAULT_NOW.toISOString(),
  });
  const startedGame = startFen ? { ...newGame, startFen, fen: startFen } : newGame;
  return (moves?.split(' ') ?? []).reduce((game, move) => commitMove(game, move), startedGame);
}

/** Gives the active profile a game in progress. */
export function seedLiveGame(options: LiveGameOptions = {}): Seed {
  return (store) =>
    store.dispatch(liveGameUpdated(buildLiveGame(options, selectActiveProfile(store.getState()))));
}
