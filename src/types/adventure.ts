import type { RewardKind } from './coach';
import type { BigIdeaId, PuzzleTier, PuzzleType } from './curriculum';

export const LAND_NUMBERS = [1, 2, 3, 4, 5] as const;
export type LandNumber = (typeof LAND_NUMBERS)[number];

export const STAR_COUNTS = [0, 1, 2, 3] as const;
export type StarCount = (typeof STAR_COUNTS)[number];

export type LessonId =
  | 'rook'
  | 'bishop'
  | 'queenAndKing'
  | 'knight'
  | 'pawn'
  | 'defenders'
  | 'threats'
  | 'exchanges'
  | 'check'
  | 'checkmate'
  | 'rookMate'
  | 'queenMate'
  | 'development'
  | 'castling'
  | 'quickMates'
  | 'forks'
  | 'candidateMoves'
  | 'endgame';

export type GameSetupId = 'pawnRace' | 'captureGame' | 'firstMate' | 'materialOdds' | 'fullGame';

/** What a path node launches. */
export type PathActivity = { bigIdeaId: BigIdeaId } & (
  | { kind: 'lesson'; refId: LessonId }
  | { kind: 'game'; refId: GameSetupId }
  | { kind: 'mini'; refId: PuzzleType; tier: PuzzleTier }
);

export type PathNode = PathActivity & {
  /** `<land>-<index>`, such as `1-8`. */
  id: string;
  land: LandNumber;
  /** 1-8 within the land. */
  index: number;
  unlockRewardId?: RewardId;
};

export interface NodeProgress {
  profileId: string;
  nodeId: string;
  state: 'locked' | 'open' | 'done';
  stars: StarCount;
}

/** The stored part of `NodeProgress`; `state` is derived from the list of completed nodes. */
export type CompletedNode = Pick<NodeProgress, 'nodeId' | 'stars'>;

export const REWARD_IDS = [
  'wizard',
  'cowboy',
  'magician',
  'explorer',
  'flowers',
  'chef',
  'pirate',
  'propeller',
  'viking',
  'jester',
  'crown',
  'butterfly',
  'rainbow',
  'leaves',
  'hero',
  'ladybird',
  'royal',
  'dragon',
  'stars',
  'peacock',
  'rocket',
  'octopus',
  'rabbit',
  'fox',
  'owl',
  'frog',
  'turtle',
  'bee',
  'hedgehog',
  'snail',
  'penguin',
  'crab',
  'whale',
] as const;
export type RewardId = (typeof REWARD_IDS)[number];

export interface Reward {
  id: RewardId;
  kind: RewardKind;
  name: string;
  imageKey: string;
}

export type RewardSource =
  | { kind: 'land'; land: LandNumber }
  | { kind: 'miniGame'; puzzleType: PuzzleType; tier: PuzzleTier };

export interface OwnedReward {
  profileId: string;
  rewardId: RewardId;
  equipped: boolean;
  /** ISO 8601 timestamp. */
  earnedAt: string;
  /** False until a screen has shown the reward to the child. */
  presented: boolean;
}
