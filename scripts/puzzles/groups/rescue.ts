import { composeRescue, type RescueOptions } from '../composers/rescue';
import type { GroupSettings, PuzzleGroup } from '../PuzzleGroup';
import { playCheck, relocatePiece } from '../sampling/mutations';
import {
  createGameSampler,
  KINGLESS_PIECE_TYPES,
  type ThinningOptions,
} from '../sampling/thinning';

const TIERS = {
  1: { bigIdeaId: 'hangingPiece', target: 'undefendedPiece' },
  2: { bigIdeaId: 'opponentThreat', target: 'undefendedPiece' },
  3: { bigIdeaId: 'checkingMoves', target: 'king' },
  4: { bigIdeaId: 'opponentThreat', target: 'anyPiece' },
} as const;

const SLIDERS_ONLY = { pieceTypes: 'rbq', materialBalance: [-7, 7] } as const;
const KINGLESS = {
  pieceTypes: KINGLESS_PIECE_TYPES,
  pieceCount: [4, 8],
  materialBalance: [-6, 4],
  mutatePosition: relocatePiece,
} as const;
const IN_CHECK = { pieceCount: [6, 14], mutatePosition: playCheck } as const;
const FULL_BOARD = { pieceCount: [16, 32] } as const;

function defineGroup(
  settings: GroupSettings,
  motif: RescueOptions['motif'],
  thinning: ThinningOptions,
): PuzzleGroup {
  const { bigIdeaId, target } = TIERS[settings.tier];
  return {
    maxPerPiecePair: 3,
    ...settings,
    bigIdeaId,
    samplePositions: createGameSampler(thinning),
    composePuzzle: (position) => composeRescue(position, { motif, target }),
  };
}

export const RESCUE_GROUPS = [
  defineGroup({ tier: 1, count: 3, maxPerPiecePair: 2 }, 'escape', {
    ...SLIDERS_ONLY,
    pieceCount: [2, 2],
  }),
  defineGroup({ tier: 1, count: 8, stage: 1 }, 'escape', { ...SLIDERS_ONLY, pieceCount: [3, 3] }),
  defineGroup({ tier: 1, count: 14, maxPerPiecePair: 4, stage: 2 }, 'escape', {
    ...SLIDERS_ONLY,
    pieceCount: [4, 5],
  }),
  defineGroup({ tier: 2, count: 9 }, 'capture', KINGLESS),
  defineGroup({ tier: 2, count: 9 }, 'guard', KINGLESS),
  defineGroup({ tier: 2, count: 7 }, 'block', { ...KINGLESS, pieceCount: [7, 8] }),
  defineGroup({ tier: 3, count: 9 }, 'escape', IN_CHECK),
  defineGroup({ tier: 3, count: 8 }, 'capture', IN_CHECK),
  defineGroup({ tier: 3, count: 8, maxPerPiecePair: 4 }, 'block', IN_CHECK),
  defineGroup({ tier: 4, count: 16, maxPerPiecePair: 2 }, 'escape', FULL_BOARD),
  defineGroup({ tier: 4, count: 4 }, 'capture', FULL_BOARD),
  defineGroup({ tier: 4, count: 3 }, 'guard', FULL_BOARD),
  defineGroup({ tier: 4, count: 2 }, 'block', FULL_BOARD),
];
