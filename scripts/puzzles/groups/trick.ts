import { WHITE } from '../../../src/engine/encoding';
import type { TacticMotif } from '../analysis/combinations';
import {
  composeBackRankDefense,
  composeScholarsMateDefense,
  composeTactic,
} from '../composers/trick';
import type { GroupSettings, PuzzleGroup } from '../PuzzleGroup';
import { createEndingSampler } from '../sampling/endings';
import { relocatePiece } from '../sampling/mutations';
import {
  CLASSICAL_REPERTOIRE,
  createOpeningSampler,
  EARLY_QUEEN_REPERTOIRE,
} from '../sampling/openingBook';
import { createGameSampler, type ThinningOptions } from '../sampling/thinning';

const CORNERED_KING_FENS = ['8/8/8/8/8/8/6PP/7K w - - 0 1', '8/8/8/8/8/8/PP6/K7 w - - 0 1'];
const DEFENSE_TIER = { tier: 1, bigIdeaId: 'kingSafety', maxPerFirstMove: 9 } as const;

function defineTacticGroup(
  settings: GroupSettings,
  motif: TacticMotif,
  thinning: ThinningOptions,
): PuzzleGroup {
  return {
    ...settings,
    bigIdeaId: 'doubleAttack',
    samplePositions: createGameSampler({ ...thinning, materialBalance: [-4, 2] }),
    composePuzzle: (position) => composeTactic(position, motif),
  };
}

export const TRICK_GROUPS: readonly PuzzleGroup[] = [
  {
    ...DEFENSE_TIER,
    count: 17,
    samplePositions: createOpeningSampler({
      childColor: WHITE,
      repertoires: [CLASSICAL_REPERTOIRE, EARLY_QUEEN_REPERTOIRE],
      plyCount: 10,
    }),
    composePuzzle: composeScholarsMateDefense,
  },
  ...CORNERED_KING_FENS.map((baseFen) => ({
    ...DEFENSE_TIER,
    count: 2,
    samplePositions: createEndingSampler('k2-4 r3-8', baseFen),
    composePuzzle: composeBackRankDefense,
  })),
  {
    ...DEFENSE_TIER,
    count: 4,
    stage: 1,
    samplePositions: createEndingSampler('K1-1 R4-8 k3-3 r2-8'),
    composePuzzle: composeBackRankDefense,
  },
  defineTacticGroup({ tier: 2, count: 25, maxPerPiecePair: 4 }, 'fork', { pieceCount: [5, 8] }),
  defineTacticGroup({ tier: 3, count: 13, maxPerPiecePair: 4 }, 'skewer', { pieceCount: [6, 14] }),
  defineTacticGroup({ tier: 3, count: 12, maxPerPiecePair: 9 }, 'pin', { pieceCount: [6, 14] }),
  defineTacticGroup({ tier: 4, count: 25, maxPerPiecePair: 4 }, 'discoveredAttack', {
    pieceCount: [8, 22],
    mutatePosition: relocatePiece,
  }),
];
