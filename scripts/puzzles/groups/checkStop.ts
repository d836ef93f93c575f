import { composeCheckStop, type AttackPattern } from '../composers/checkStop';
import type { GroupSettings, PuzzleGroup } from '../PuzzleGroup';
import {
  createGameSampler,
  KINGLESS_PIECE_TYPES,
  type ThinningOptions,
} from '../sampling/thinning';

const BIG_IDEAS = {
  1: 'hangingPiece',
  2: 'opponentThreat',
  3: 'doubleAttack',
  4: 'opponentThreat',
} as const;

const PAWNLESS = { pieceTypes: 'nbrq', materialBalance: [-3, 12] } as const;
const KINGLESS = {
  pieceTypes: KINGLESS_PIECE_TYPES,
  pieceCount: [6, 8],
  materialBalance: [-3, 6],
} as const;

function defineGroup(
  settings: GroupSettings,
  pattern: AttackPattern,
  thinning: ThinningOptions,
): PuzzleGroup {
  return {
    ...settings,
    bigIdeaId: BIG_IDEAS[settings.tier],
    // The composer chooses Black's move itself.
    samplePositions: createGameSampler({ ...thinning, mutatePosition: (position) => [position] }),
    composePuzzle: (position) => composeCheckStop(position, pattern),
  };
}

export const CHECK_STOP_GROUPS = [
  defineGroup({ tier: 1, count: 12, maxPerPiecePair: 2 }, 'forward', {
    ...PAWNLESS,
    pieceCount: [4, 4],
  }),
  defineGroup({ tier: 1, count: 13, maxPerPiecePair: 2, stage: 1 }, 'forward', {
    ...PAWNLESS,
    pieceCount: [5, 5],
  }),
  defineGroup({ tier: 2, count: 13, maxPerPiecePair: 3 }, 'blockedLine', KINGLESS),
  defineGroup({ tier: 2, count: 12, maxPerPiecePair: 2 }, 'backward', KINGLESS),
  defineGroup({ tier: 3, count: 25, maxPerPiecePair: 3 }, 'twoTargets', { pieceCount: [9, 14] }),
  defineGroup({ tier: 4, count: 25, maxPerPiecePair: 4 }, 'discovered', { pieceCount: [12, 28] }),
];
