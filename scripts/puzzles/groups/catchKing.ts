import { composeCatchKing, type CatchKingOptions } from '../composers/catchKing';
import type { GroupSettings, PositionSampler, PuzzleGroup } from '../PuzzleGroup';
import { createEndingSampler } from '../sampling/endings';

/** The rooks start below the king, so the ladder runs up the board as it does in the lesson. */
const ROOKS_BELOW_EDGE = createEndingSampler('K1-1 R1-6 R1-5 k7-8');
const ROOKS_BELOW_CENTER = createEndingSampler('K1-1 R4-4 R1-3 k5-5');
const TWO_ROOKS = createEndingSampler('K1-2 R1-7 R1-6 k4-8');
const QUEEN_AND_KING = createEndingSampler('K1-6 Q1-7 k4-8');

function defineGroup(
  settings: GroupSettings,
  samplePositions: PositionSampler,
  options: CatchKingOptions,
): PuzzleGroup {
  return {
    ...settings,
    bigIdeaId: 'kingRestriction',
    samplePositions,
    composePuzzle: (position) => composeCatchKing(position, options),
  };
}

export const CATCH_KING_GROUPS = [
  defineGroup({ tier: 1, count: 12 }, ROOKS_BELOW_EDGE, {
    centerDistance: [2, 4],
    moveCount: [2, 2],
  }),
  defineGroup({ tier: 1, count: 13, stage: 1 }, TWO_ROOKS, {
    centerDistance: [2, 6],
    moveCount: [2, 2],
  }),
  defineGroup({ tier: 2, count: 8 }, ROOKS_BELOW_CENTER, {
    centerDistance: [0, 1],
    moveCount: [4, 6],
  }),
  defineGroup({ tier: 2, count: 17, stage: 1 }, TWO_ROOKS, {
    centerDistance: [0, 1],
    moveCount: [4, 7],
  }),
  defineGroup({ tier: 3, count: 8 }, QUEEN_AND_KING, { centerDistance: [3, 6], moveCount: [2, 3] }),
  defineGroup({ tier: 3, count: 17, stage: 1 }, QUEEN_AND_KING, {
    centerDistance: [3, 6],
    moveCount: [3, 6],
  }),
  defineGroup({ tier: 4, count: 25 }, QUEEN_AND_KING, {
    centerDistance: [0, 1],
    moveCount: [7, 12],
  }),
];
