import { LAND_HEIGHT, LAND_WIDTH, LANDS } from '../../curriculum/lands';
import { FINAL_PATH_NODE, PATH_NODES } from '../../curriculum/path';
import { LAND_NUMBERS, type LandNumber, type PathNode } from '../../types/adventure';

// Every length is in the units of the land pictures, measured from the top left of the whole map.

interface Rectangle {
  left: number;
  top: number;
  width: number;
  height: number;
}

export const MAP_HEIGHT = LAND_HEIGHT * LAND_NUMBERS.length;
export const COACH_HEIGHT = 100;
/** Includes a friend, who stands to the right. */
const COACH_WIDTH = 120;
const COACH_FEET_X = 47;
const NODE_RADIUS = 36;
const STAR_ARC_HEIGHT = 30;
const REWARD_WIDTH = 52;

/** The coach's feet may cover this much of the top of his own node. */
const NODE_OVERLAP_HEIGHT = 12;
const OFFSET_LENGTHS = Array.from({ length: 16 }, (_, index) => index * 10);

/** Sideways and downward displacements from the top of a node, shortest first. */
const COACH_OFFSETS = OFFSET_LENGTHS.flatMap((y) =>
  OFFSET_LENGTHS.flatMap((x) => [
    { x, y },
    { x: -x, y },
  ]),
).sort((first, second) => Math.hypot(first.x, first.y) - Math.hypot(second.x, second.y));

export function getLandTop(land: LandNumber): number {
  return MAP_HEIGHT - land * LAND_HEIGHT;
}

export function getNodeCenter({ land, index }: PathNode): { x: number; y: number } {
  const [x, y] = LANDS[land].nodeCenters[index - 1];
  return { x, y: getLandTop(land) + y };
}

/** Includes the node's reward, which is drawn to its left. */
export function getNodeBounds(node: PathNode): Rectangle {
  const { x, y } = getNodeCenter(node);
  const rewardWidth = node.unlockRewardId ? REWARD_WIDTH : 0;
  return {
    left: x - NODE_RADIUS - rewardWidth,
    top: y - NODE_RADIUS,
    width: 2 * NODE_RADIUS + rewardWidth,
    height: 2 * NODE_RADIUS,
  };
}

function getStarBounds(node: PathNode): Rectangle {
  const { x, y } = getNodeCenter(node);
  return {
    left: x - NODE_RADIUS,
    top: y - NODE_RADIUS - STAR_ARC_HEIGHT,
    width: 2 * NODE_RADIUS,
    height: STAR_ARC_HEIGHT,
  };
}

export function hasOverlap(first: Rectangle, second: Rectangle): boolean {
  return (
    first.left < second.left + second.width &&
    second.left < first.left + first.width &&
    first.top < second.top + second.height &&
    second.top < first.top + first.height
  );
}

function isClearOf(bounds: Rectangle, obstacles: readonly Rectangle[]): boolean {
  return !obstacles.some((obstacle) => hasOverlap(bounds, obstacle));
}

/** Returns the position nearest to the top of `node` that covers no node and, if possible, no stars. */
export function getCoachBounds(node: PathNode): Rectangle {
  const nodeBounds = getNodeBounds(node);
  const feetY = nodeBounds.top + NODE_OVERLAP_HEIGHT;
  const nodeObstacles = PATH_NODES.map((other) =>
    other === node ? { ...nodeBounds, top: feetY } : getNodeBounds(other),
  );
  // The coach stays at the final node after it is done.
  const starredNodes =
    node === FINAL_PATH_NODE ? PATH_NODES : PATH_NODES.slice(0, PATH_NODES.indexOf(node));
  const starObstacles = starredNodes.map(getStarBounds);

  const candidates = COACH_OFFSETS.map(({ x, y }) => ({
    left: getNodeCenter(node).x + x - COACH_FEET_X,
    top: feetY + y - COACH_HEIGHT,
    width: COACH_WIDTH,
    height: COACH_HEIGHT,
  }))
    .filter(({ left }) => left >= 0 && left + COACH_WIDTH <= LAND_WIDTH)
    .filter((bounds) => isClearOf(bounds, nodeObstacles));
  return candidates.find((bounds) => isClearOf(bounds, starObstacles)) ?? candidates[0];
}
