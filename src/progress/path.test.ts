import { PATH_NODES } from '../curriculum/path';
import type { CompletedNode } from '../types/adventure';
import { getCurrentNode, listNodeProgress, recordNodeScore } from './path';

const beginnerProfile = { id: 'profile-1', startingLand: 1 };
const experiencedProfile = { id: 'profile-1', startingLand: 4 };

function createCompletedNodes(...nodeIds: string[]): CompletedNode[] {
  return nodeIds.map((nodeId) => ({ nodeId, stars: 2 }));
}

function listOpenNodeIds(profile: typeof beginnerProfile, completedNodes: CompletedNode[]) {
  return listNodeProgress(profile, completedNodes)
    .filter(({ state }) => state === 'open')
    .map(({ nodeId }) => nodeId);
}

test('opens only the first node for a beginner', () => {
  expect(listOpenNodeIds(beginnerProfile, [])).toEqual(['1-1']);
});

test('opens the first node of each land up to the starting land', () => {
  expect(listOpenNodeIds(experiencedProfile, [])).toEqual(['1-1', '2-1', '3-1', '4-1']);
});

test('opens the next node after a one-star score', () => {
  const completedNodes = recordNodeScore([], { nodeId: '1-1', stars: 1 });

  expect(listOpenNodeIds(beginnerProfile, completedNodes)).toEqual(['1-2']);
});

test('completes nothing with a score of zero', () => {
  expect(recordNodeScore([], { nodeId: '1-1', stars: 0 })).toEqual([]);
});

test.each([
  [1, 2],
  [3, 3],
] as const)('keeps the best score when %i stars follow two', (stars, expectedStars) => {
  const completedNodes = recordNodeScore(createCompletedNodes('1-1'), { nodeId: '1-1', stars });

  expect(completedNodes).toEqual([{ nodeId: '1-1', stars: expectedStars }]);
});

describe('getCurrentNode', () => {
  test('starts at the starting land', () => {
    expect(getCurrentNode(experiencedProfile, []).id).toBe('4-1');
  });

  test('follows the latest completion into an earlier land', () => {
    expect(getCurrentNode(experiencedProfile, createCompletedNodes('4-1', '2-1')).id).toBe('2-2');
  });

  test('returns to a skipped land after the final node', () => {
    const nodeIds = PATH_NODES.filter((node) => node.land >= 4).map((node) => node.id);

    expect(getCurrentNode(experiencedProfile, createCompletedNodes(...nodeIds)).id).toBe('1-1');
  });

  test('stays at the final node when every node is done', () => {
    const nodeIds = PATH_NODES.map((node) => node.id);

    expect(getCurrentNode(beginnerProfile, createCompletedNodes(...nodeIds)).id).toBe('5-8');
  });
});
