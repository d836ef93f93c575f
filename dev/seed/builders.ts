import { STANDARD_START_FEN } from '../../src/chess/fen';
import { loadPosition } from '../../src/chess/rules';
import { formatStoredPgn } from '../../src/chess/storedPgn';
import type { Game, GameRecord, Stop } from '../../src/types/game';
import type { ChildProfile } from '../../src/types/profile';

interface GameRecordOptions extends Partial<Game> {
  startFen?: string;
  sanMoves?: string[];
  /** Each stop receives the game's id. */
  stops?: Stop[];
}

/** A Wednesday, in local time. Tests and screenshots start their clocks here. */
export const DEFAULT_NOW = new Date(2027, 0, 13, 16, 0);
export const DEFAULT_PROFILE_ID = 'profile-mo';

export function createProfile(overrides: Partial<ChildProfile> = {}): ChildProfile {
  return {
    id: DEFAULT_PROFILE_ID,
    nickname: 'Mo',
    avatarColor: 'orange',
    levelMode: 'auto',
    level: 1,
    currentBigIdeaId: 'hangingPiece',
    createdAt: DEFAULT_NOW.toISOString(),
    startingLand: 1,
    ...overrides,
  };
}

/** A failed stop on 3. Ng5 of the default game, which loses the knight to the queen. */
export function createStop(overrides: Partial<Stop> = {}): Stop {
  return {
    id: 'stop-1',
    gameId: 'game-1',
    ply: 5,
    fen: 'r1bqkbnr/pppp1ppp/2n5/4p3/4P3/5N2/PPPP1PPP/RNBQKB1R w KQkq - 2 3',
    attemptedMove: 'f3g5',
    bigIdeaId: 'hangingPiece',
    kind: 'hangingPiece',
    bestMove: 'f1b5',
    bestReply: 'd8g5',
    threatenedSquare: 'g5',
    answerSquares: ['g5'],
    attacks: [{ from: 'd8', to: 'g5' }],
    scoreDropCp: 320,
    childFirstTapCorrect: false,
    childSolved: false,
    hintsUsed: 2,
    completed: true,
    createdAt: DEFAULT_NOW.toISOString(),
    ...overrides,
  };
}

export function createGameRecord({
  startFen = STANDARD_START_FEN,
  sanMoves = ['e4', 'e5', 'Nf3', 'Nc6', 'Ng5', 'Qxg5', 'd4', 'exd4', 'Bxg5'],
  stops = [],
  id = 'game-1',
  result = 'loss',
  childColor = 'w',
  ...overrides
}: GameRecordOptions = {}): GameRecord {
  const position = loadPosition(startFen);
  sanMoves.forEach((san) => position.move(san));
  return {
    game: {
      id,
      profileId: DEFAULT_PROFILE_ID,
      source: 'played',
      pgn: formatStoredPgn({ startFen, finalFen: position.fen(), sanMoves }, result, childColor),
      result,
      engineLevel: 1,
      playedAt: DEFAULT_NOW.toISOString(),
      reviewed: false,
      childColor,
      ...overrides,
    },
    stops: stops.map((stop) => ({ ...stop, gameId: id })),
  };
}
