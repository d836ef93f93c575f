import { composeMateInOne, composeMateInTwo, type MatePattern } from '../composers/mateHunt';
import type { GroupSettings, PositionSampler, PuzzleGroup } from '../PuzzleGroup';
import { createEndingSampler } from '../sampling/endings';
import { relocatePiece } from '../sampling/mutations';
import { createGameSampler, type Range } from '../sampling/thinning';

const MATERIAL_BALANCE: Range = [-3, 10];
const CORNERED_KING_FEN = '7k/6pp/8/8/8/8/8/8 w - - 0 1';

const MATING_ENDINGS = {
  backRankRook: createEndingSampler('K1-2 R1-7', CORNERED_KING_FEN),
  backRankQueen: createEndingSampler('K1-2 Q1-6', CORNERED_KING_FEN),
  twoRooks: createEndingSampler('K1-2 R1-7 R1-7 k8-8'),
  kingAndRook: createEndingSampler('K6-6 R1-7 k8-8'),
  kingAndQueen: createEndingSampler('K3-6 Q1-6 k3-8'),
};

function sampleGames(pieceCount: Range, pieceTypes?: string): PositionSampler {
  return createGameSampler({ pieceCount, pieceTypes, materialBalance: MATERIAL_BALANCE });
}

const sampleMinorPieceGames = createGameSampler({
  pieceCount: [7, 14],
  materialBalance: MATERIAL_BALANCE,
  mutatePosition: relocatePiece,
});

function defineGroup(
  settings: GroupSettings,
  pattern: MatePattern | 'mateInTwo',
  samplePositions: PositionSampler,
): PuzzleGroup {
  return {
    ...settings,
    bigIdeaId: 'checkingMoves',
    samplePositions,
    composePuzzle: (position) =>
      pattern === 'mateInTwo' ? composeMateInTwo(position) : composeMateInOne(position, pattern),
  };
}

export const MATE_HUNT_GROUPS = [
  defineGroup({ tier: 1, count: 3 }, 'edge', MATING_ENDINGS.backRankRook),
  defineGroup({ tier: 1, count: 5 }, 'edge', MATING_ENDINGS.twoRooks),
  defineGroup({ tier: 1, count: 3 }, 'edge', MATING_ENDINGS.kingAndRook),
  defineGroup({ tier: 1, count: 2 }, 'edge', MATING_ENDINGS.backRankQueen),
  defineGroup({ tier: 1, count: 3, stage: 1 }, 'edge', MATING_ENDINGS.kingAndQueen),
  defineGroup({ tier: 1, count: 9, stage: 1 }, 'edge', sampleGames([4, 5], 'prqk')),
  defineGroup({ tier: 2, count: 8 }, 'supported', sampleGames([4, 6])),
  defineGroup(
    { tier: 2, count: 17, maxPerPiecePair: 7, stage: 1 },
    'supported',
    sampleGames([7, 8]),
  ),
  defineGroup({ tier: 3, count: 9 }, 'knight', sampleMinorPieceGames),
  defineGroup({ tier: 3, count: 9 }, 'bishop', sampleMinorPieceGames),
  defineGroup({ tier: 3, count: 7 }, 'pawn', sampleMinorPieceGames),
  defineGroup({ tier: 4, count: 9, maxPerPiecePair: 4 }, 'mateInTwo', sampleGames([5, 9])),
  defineGroup(
    { tier: 4, count: 9, maxPerPiecePair: 3, stage: 1 },
    'mateInTwo',
    sampleGames([10, 16]),
  ),
  defineGroup(
    { tier: 4, count: 7, maxPerPiecePair: 2, stage: 2 },
    'mateInTwo',
    sampleGames([17, 28]),
  ),
];
