import {
  composeBiggerCapture,
  composeForkOverCapture,
  composeFreePieceOverTrade,
  composeMateOverCapture,
} from '../composers/evenBetter';
import type { GroupSettings, PuzzleGroup } from '../PuzzleGroup';
import { relocatePiece } from '../sampling/mutations';
import {
  createGameSampler,
  KINGLESS_PIECE_TYPES,
  type ThinningOptions,
} from '../sampling/thinning';

const BIG_IDEAS = {
  1: 'undefendedCapture',
  2: 'exchangeValue',
  3: 'candidateMoves',
  4: 'candidateMoves',
} as const;

const THINNING_BY_TIER: Record<PuzzleGroup['tier'], ThinningOptions> = {
  1: {
    pieceCount: [4, 5],
    pieceTypes: KINGLESS_PIECE_TYPES,
    materialBalance: [-8, 2],
    mutatePosition: relocatePiece,
  },
  2: {
    pieceCount: [5, 8],
    pieceTypes: KINGLESS_PIECE_TYPES,
    materialBalance: [-8, 3],
    mutatePosition: relocatePiece,
  },
  3: { pieceCount: [7, 14], materialBalance: [-4, 3] },
  4: { pieceCount: [18, 32], mutatePosition: relocatePiece },
};

function defineGroup(
  settings: GroupSettings,
  composePuzzle: PuzzleGroup['composePuzzle'],
): PuzzleGroup {
  return {
    ...settings,
    bigIdeaId: BIG_IDEAS[settings.tier],
    samplePositions: createGameSampler(THINNING_BY_TIER[settings.tier]),
    composePuzzle,
  };
}

export const EVEN_BETTER_GROUPS = [
  defineGroup({ tier: 1, count: 25, maxPerPiecePair: 4 }, composeFreePieceOverTrade),
  defineGroup({ tier: 2, count: 25, maxPerPiecePair: 10 }, composeBiggerCapture),
  defineGroup({ tier: 3, count: 13, maxPerPiecePair: 5 }, composeMateOverCapture),
  defineGroup({ tier: 3, count: 12, maxPerPiecePair: 3 }, composeForkOverCapture),
  defineGroup({ tier: 4, count: 6, maxPerPiecePair: 2 }, composeFreePieceOverTrade),
  defineGroup({ tier: 4, count: 7, maxPerPiecePair: 4 }, composeBiggerCapture),
  defineGroup({ tier: 4, count: 7, maxPerPiecePair: 3 }, composeMateOverCapture),
  defineGroup({ tier: 4, count: 5, maxPerPiecePair: 3 }, composeForkOverCapture),
];
