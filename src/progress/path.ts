import { FINAL_PATH_NODE, getPathNode, PATH_NODES } from '../curriculum/path';
import type { CompletedNode, NodeProgress, PathNode } from '../types/adventure';
import type { ChildProfile } from '../types/profile';

type PathProfile = Pick<ChildProfile, 'id' | 'startingLand'>;

/** Keeps each node's best score, in order of first completion. A score of 0 completes nothing. */
export function recordNodeScore(
  completedNodes: readonly CompletedNode[],
  score: CompletedNode,
): CompletedNode[] {
  const isFirstScore = completedNodes.every(({ nodeId }) => nodeId !== score.nodeId);
  if (isFirstScore && score.stars > 0) {
    return [...completedNodes, score];
  }
  return completedNodes.map((completedNode) =>
    completedNode.nodeId === score.nodeId && score.stars > completedNode.stars
      ? score
      : completedNode,
  );
}

/** Returns one entry for each element of `PATH_NODES`, in the same order. */
export function listNodeProgress(
  profile: PathProfile,
  completedNodes: readonly CompletedNode[],
): NodeProgress[] {
  const starsByNodeId = new Map(completedNodes.map(({ nodeId, stars }) => [nodeId, stars]));
  return PATH_NODES.map((node, pathIndex) => {
    const stars = starsByNodeId.get(node.id);
    if (stars !== undefined) {
      return { profileId: profile.id, nodeId: node.id, state: 'done', stars };
    }
    const isStartingNode = node.index === 1 && node.land <= profile.startingLand;
    const followsDoneNode = pathIndex > 0 && starsByNodeId.has(PATH_NODES[pathIndex - 1].id);
    const state = isStartingNode || followsDoneNode ? 'open' : 'locked';
    return { profileId: profile.id, nodeId: node.id, state, stars: 0 };
  });
}

/**
 * Returns the first open node from the latest completion onwards (initially from `startingLand`),
 * otherwise an open node that the head start skipped, otherwise the final node.
 */
export function getCurrentNode(
  profile: PathProfile,
  completedNodes: readonly CompletedNode[],
): PathNode {
  const progress = listNodeProgress(profile, completedNodes);
  const openNodes = PATH_NODES.filter((_, pathIndex) => progress[pathIndex].state === 'open');
  const latestCompletion = completedNodes.at(-1);
  const minimumIndex = latestCompletion
    ? PATH_NODES.indexOf(getPathNode(latestCompletion.nodeId))
    : PATH_NODES.findIndex((node) => node.land === profile.startingLand);
  const nextNode = openNodes.find((node) => PATH_NODES.indexOf(node) >= minimumIndex);
  return nextNode ?? openNodes.at(0) ?? FINAL_PATH_NODE;
}
