import type { Color, Square, SquarePair, UciMove } from './chess';
import type { BigIdeaId } from './curriculum';

export const GAME_SOURCES = ['played', 'imported', 'scanned'] as const;
type GameSource = (typeof GAME_SOURCES)[number];

/** Results are from the child's side. */
export const GAME_RESULTS = ['win', 'loss', 'draw', 'unfinished'] as const;
export type GameResult = (typeof GAME_RESULTS)[number];

export interface Game {
  id: string;
  profileId: string;
  source: GameSource;
  /** Always written by `formatStoredPgn`. */
  pgn: string;
  result: GameResult;
  /** 0 when the opponent was not the bundled engine. */
  engineLevel: number;
  /** ISO 8601 timestamp at which the game ended, or was imported or scanned. */
  playedAt: string;
  reviewed: boolean;
  childColor: Color;
}

export const STOP_KINDS = [
  'hangingPiece',
  'mateThreat',
  'tacticalThreat',
  'promotionThreat',
  'missedCapture',
  'missedMate',
  'stalemate',
] as const;
export type StopKind = (typeof STOP_KINDS)[number];

/**
 * Squares refer to the board shown: the position before the move for `missedCapture` and
 * `missedMate`, otherwise the position after it.
 */
export interface MoveRisk {
  kind: StopKind;
  /** The child's best move. */
  bestMove: UciMove;
  /** The opponent's best reply; null when the opponent has no move. */
  bestReply: UciMove | null;
  /** The destination of `bestReply`; the stalemated king's square when there is no reply. */
  threatenedSquare: Square;
  /** The correct taps; each holds a piece. */
  answerSquares: Square[];
  /**
   * The arrows that show the threat; empty for `missedCapture`, `missedMate` and `stalemate`.
   * For `tacticalThreat` they are the attacks after `bestReply`.
   */
  attacks: SquarePair[];
  scoreDropCp: number;
}

export interface Stop extends MoveRisk {
  id: string;
  gameId: string;
  /** The 1-based ply of the attempt. */
  ply: number;
  /** The position before the attempt. */
  fen: string;
  attemptedMove: UciMove;
  bigIdeaId: BigIdeaId;
  childFirstTapCorrect: boolean;
  childSolved: boolean;
  /** 0-3. */
  hintsUsed: number;
  /** False until the child has tried a replacement move. Only completed stops count in reports. */
  completed: boolean;
  /** ISO 8601 timestamp. */
  createdAt: string;
}

/** The unit of storage for history. */
export interface GameRecord {
  game: Game;
  stops: Stop[];
}
