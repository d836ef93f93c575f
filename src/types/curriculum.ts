export const BIG_IDEA_IDS = [
  'hangingPiece',
  'undefendedCapture',
  'opponentThreat',
  'exchangeValue',
  'checkingMoves',
  'kingRestriction',
  'development',
  'kingSafety',
  'doubleAttack',
  'candidateMoves',
] as const;
export type BigIdeaId = (typeof BIG_IDEA_IDS)[number];

export interface BigIdea {
  id: BigIdeaId;
  title: string;
  promptLineId: `bigIdea.${BigIdeaId}`;
  order: number;
}

export const PUZZLE_TYPES = [
  'rescue',
  'mateHunt',
  'checkStop',
  'opening',
  'catchKing',
  'trick',
  'evenBetter',
] as const;
export type PuzzleType = (typeof PUZZLE_TYPES)[number];

export const PUZZLE_TIERS = [1, 2, 3, 4] as const;
export type PuzzleTier = (typeof PUZZLE_TIERS)[number];

export type WinCondition =
  | { kind: 'checkmate' }
  | { kind: 'promotion' }
  /** The first side to capture `targetValue` wins, or the side ahead after `moveLimit` moves each. */
  | { kind: 'material'; targetValue: number; moveLimit: number };

export interface GameSetup {
  startFen: string;
  winCondition: WinCondition;
  /** Overrides the profile's level. */
  engineLevel?: number;
}
