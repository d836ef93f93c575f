import { BLACK, WHITE } from '../../../src/engine/encoding';
import { composeOpening, type OpeningOptions } from '../composers/opening';
import type { GroupSettings, PuzzleGroup } from '../PuzzleGroup';
import {
  CLASSICAL_REPERTOIRE,
  createOpeningSampler,
  EARLY_QUEEN_REPERTOIRE,
} from '../sampling/openingBook';

const AS_WHITE = {
  childColor: WHITE,
  repertoires: [CLASSICAL_REPERTOIRE, CLASSICAL_REPERTOIRE],
} as const;
const AS_BLACK = {
  childColor: BLACK,
  repertoires: [EARLY_QUEEN_REPERTOIRE, CLASSICAL_REPERTOIRE],
} as const;

const SAMPLERS_BY_TIER = {
  1: createOpeningSampler({ ...AS_WHITE, plyCount: 6 }),
  2: createOpeningSampler({ ...AS_WHITE, plyCount: 12 }),
  3: createOpeningSampler({ ...AS_WHITE, plyCount: 14 }),
  4: createOpeningSampler({ ...AS_BLACK, plyCount: 9 }),
};

function defineGroup(settings: GroupSettings, options: OpeningOptions): PuzzleGroup {
  return {
    ...settings,
    bigIdeaId: 'development',
    maxPerFirstMove: Infinity,
    samplePositions: SAMPLERS_BY_TIER[settings.tier],
    composePuzzle: (position) => composeOpening(position, options),
  };
}

export const OPENING_GROUPS = [
  defineGroup({ tier: 1, count: 8 }, { tasks: ['centerPawn'], threat: 'none' }),
  defineGroup({ tier: 1, count: 9 }, { tasks: ['knight'], threat: 'none' }),
  defineGroup({ tier: 1, count: 8 }, { tasks: ['bishop'], threat: 'none' }),
  defineGroup({ tier: 2, count: 16 }, { tasks: 2, threat: 'none' }),
  defineGroup({ tier: 2, count: 9, stage: 1 }, { tasks: 3, threat: 'none' }),
  defineGroup({ tier: 3, count: 12 }, { tasks: ['knight'], threat: 'atStart' }),
  defineGroup({ tier: 3, count: 9, stage: 1 }, { tasks: ['castle'], threat: 'atStart' }),
  defineGroup(
    { tier: 3, count: 4, stage: 2 },
    { tasks: ['knight', 'castle'], threat: 'afterFirstMove' },
  ),
  defineGroup({ tier: 4, count: 6 }, { tasks: ['knight'], threat: 'none' }),
  defineGroup({ tier: 4, count: 9 }, { tasks: ['knight'], threat: 'atStart' }),
  defineGroup({ tier: 4, count: 8, stage: 1 }, { tasks: ['knight', 'knight'], threat: 'none' }),
  defineGroup({ tier: 4, count: 2, stage: 1 }, { tasks: ['knight', 'knight'], threat: 'atStart' }),
];
