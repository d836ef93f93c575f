import {
  LAND_NUMBERS,
  type LandNumber,
  type PathActivity,
  type PathNode,
} from '../types/adventure';
import { LAND_REWARD_IDS } from './rewards';

const LAND_ACTIVITIES: Record<LandNumber, readonly PathActivity[]> = {
  1: [
    { kind: 'lesson', refId: 'rook', bigIdeaId: 'hangingPiece' },
    { kind: 'lesson', refId: 'bishop', bigIdeaId: 'hangingPiece' },
    { kind: 'lesson', refId: 'queenAndKing', bigIdeaId: 'hangingPiece' },
    { kind: 'mini', refId: 'rescue', tier: 1, bigIdeaId: 'hangingPiece' },
    { kind: 'lesson', refId: 'knight', bigIdeaId: 'hangingPiece' },
    { kind: 'mini', refId: 'checkStop', tier: 1, bigIdeaId: 'hangingPiece' },
    { kind: 'lesson', refId: 'pawn', bigIdeaId: 'hangingPiece' },
    { kind: 'game', refId: 'pawnRace', bigIdeaId: 'hangingPiece' },
  ],
  2: [
    { kind: 'lesson', refId: 'defenders', bigIdeaId: 'undefendedCapture' },
    { kind: 'mini', refId: 'evenBetter', tier: 1, bigIdeaId: 'undefendedCapture' },
    { kind: 'lesson', refId: 'threats', bigIdeaId: 'opponentThreat' },
    { kind: 'mini', refId: 'checkStop', tier: 2, bigIdeaId: 'opponentThreat' },
    { kind: 'mini', refId: 'rescue', tier: 2, bigIdeaId: 'opponentThreat' },
    { kind: 'lesson', refId: 'exchanges', bigIdeaId: 'exchangeValue' },
    { kind: 'mini', refId: 'evenBetter', tier: 2, bigIdeaId: 'exchangeValue' },
    { kind: 'game', refId: 'captureGame', bigIdeaId: 'exchangeValue' },
  ],
  3: [
    { kind: 'lesson', refId: 'check', bigIdeaId: 'checkingMoves' },
    { kind: 'mini', refId: 'rescue', tier: 3, bigIdeaId: 'checkingMoves' },
    { kind: 'lesson', refId: 'checkmate', bigIdeaId: 'checkingMoves' },
    { kind: 'mini', refId: 'mateHunt', tier: 1, bigIdeaId: 'checkingMoves' },
    { kind: 'lesson', refId: 'rookMate', bigIdeaId: 'kingRestriction' },
    { kind: 'mini', refId: 'catchKing', tier: 1, bigIdeaId: 'kingRestriction' },
    { kind: 'lesson', refId: 'queenMate', bigIdeaId: 'kingRestriction' },
    { kind: 'game', refId: 'firstMate', bigIdeaId: 'kingRestriction' },
  ],
  4: [
    { kind: 'lesson', refId: 'development', bigIdeaId: 'development' },
    { kind: 'mini', refId: 'opening', tier: 1, bigIdeaId: 'development' },
    { kind: 'game', refId: 'materialOdds', bigIdeaId: 'development' },
    { kind: 'lesson', refId: 'castling', bigIdeaId: 'kingSafety' },
    { kind: 'mini', refId: 'opening', tier: 2, bigIdeaId: 'development' },
    { kind: 'lesson', refId: 'quickMates', bigIdeaId: 'kingSafety' },
    { kind: 'mini', refId: 'trick', tier: 1, bigIdeaId: 'kingSafety' },
    { kind: 'game', refId: 'fullGame', bigIdeaId: 'kingSafety' },
  ],
  5: [
    { kind: 'lesson', refId: 'forks', bigIdeaId: 'doubleAttack' },
    { kind: 'mini', refId: 'trick', tier: 2, bigIdeaId: 'doubleAttack' },
    { kind: 'game', refId: 'fullGame', bigIdeaId: 'doubleAttack' },
    { kind: 'lesson', refId: 'candidateMoves', bigIdeaId: 'candidateMoves' },
    { kind: 'mini', refId: 'evenBetter', tier: 3, bigIdeaId: 'candidateMoves' },
    { kind: 'lesson', refId: 'endgame', bigIdeaId: 'kingRestriction' },
    { kind: 'mini', refId: 'catchKing', tier: 3, bigIdeaId: 'kingRestriction' },
    { kind: 'game', refId: 'fullGame', bigIdeaId: 'candidateMoves' },
  ],
};

function createLandNodes(land: LandNumber): PathNode[] {
  const activities = LAND_ACTIVITIES[land];
  return activities.map((activity, activityIndex) => {
    const index = activityIndex + 1;
    const unlockRewardId = index === activities.length ? LAND_REWARD_IDS[land] : undefined;
    return { ...activity, id: `${land}-${index}`, land, index, unlockRewardId };
  });
}

/** In the order in which they unlock. */
export const PATH_NODES: readonly PathNode[] = LAND_NUMBERS.flatMap(createLandNodes);

export const FINAL_PATH_NODE = PATH_NODES[PATH_NODES.length - 1];

export function getPathNode(id: string): PathNode {
  const node = PATH_NODES.find((candidate) => candidate.id === id);
  if (!node) {
    throw new RangeError(`id must name a path node, received ${id}`);
  }
  return node;
}
