import type { PieceSymbol, UciMove } from './chess';
import type { BigIdeaId, WinCondition } from './curriculum';
import type { Stop } from './game';

/** Rules that the coach explains the first time that a child meets them. */
export const SPECIAL_RULES = ['castling', 'enPassant', 'stalemate'] as const;
export type SpecialRule = (typeof SPECIAL_RULES)[number];

export const GOOD_THINKING_KINDS = ['savedPiece', 'freeCapture', 'castled'] as const;
export type GoodThinking = (typeof GOOD_THINKING_KINDS)[number];

export const WRONG_TAP_KINDS = ['attacker', 'wrongColor', 'other'] as const;
export type WrongTap = (typeof WRONG_TAP_KINDS)[number];

export const DECISIVE_ENDINGS = ['checkmate', 'promotion', 'material'] as const;
export const DRAWN_ENDINGS = [
  'stalemate',
  'insufficientMaterial',
  'moveCap',
  'material',
  'noMoves',
] as const;

export type GameOutcome =
  | { result: 'win' | 'loss'; ending: (typeof DECISIVE_ENDINGS)[number] }
  | { result: 'draw'; ending: (typeof DRAWN_ENDINGS)[number] }
  /** A resigned game is a loss; a game replaced by a new one is unfinished. */
  | { result: 'loss' | 'unfinished'; ending: 'resignation' };

export interface PlayedMove {
  uci: UciMove;
  san: string;
  captured: PieceSymbol | null;
  /** Set when the move showed the child a special rule for the first time. */
  introducedRule?: SpecialRule;
  /** Set on a child's move that was praised for unaided good thinking. */
  goodThinking?: GoodThinking;
}

/** During `awaitingThreatTap` and `showingThreat`, the open stop is the last of `LiveGame.stops`. */
type LiveGameTurn =
  | { phase: 'awaitingMove' }
  | { phase: 'analyzingMove'; pendingMove: UciMove }
  | { phase: 'awaitingThreatTap'; lastWrongTap: WrongTap | null; wrongTapCount: number }
  | { phase: 'showingThreat' }
  | { phase: 'awaitingOpponent' }
  | { phase: 'finished'; outcome: GameOutcome };

/** A game in progress. The child plays White. */
export interface LiveGame {
  id: string;
  profileId: string;
  /** The path node that launched the game. */
  nodeId: string | null;
  startFen: string;
  winCondition: WinCondition;
  engineLevel: number;
  bigIdeaId: BigIdeaId;
  /** The special rules that the child has heard, in this game or an earlier one. */
  explainedRules: SpecialRule[];
  /** The position after `moves`. */
  fen: string;
  moves: PlayedMove[];
  stops: Stop[];
  turn: LiveGameTurn;
  /** ISO 8601 timestamp of the last change. It becomes `Game.playedAt`. */
  updatedAt: string;
}
