import { LAND_HEIGHT, LAND_WIDTH, LANDS } from '../../curriculum/lands';
import { PATH_NODES } from '../../curriculum/path';
import { LAND_NUMBERS, type LandNumber, type PathNode } from '../../types/adventure';

// Every length is in the units of the land pictures, measured from the top left of the whole map.

interface Rectangle {
  left: number;
  top: number;
  width: number;
  height: number;
}

export const MAP_HEIGHT = LAND_HEIGHT * LAND_NUMBERS.length;
export const COACH_HEIGHT = 108;
/** Includes a friend, who stands to the right. */
const COACH_WIDTH = 130;
const COACH_FEET_X = 50;
const NODE_RADIUS = 36;
const STAR_ARC_HEIGHT = 30;
const REWARD_WIDTH = 52;

/** Where the coach's feet may be, relative to his node's centre, in order of preference. */
const COACH_OFFSETS = [
  { x: 0, y: -24 },
  { x: -30, y: -22 },
  { x: 30, y: -22 },
  { x: 84, y: 34 },
  { x: -120, y: 34 },
  { x: 84, y: 70 },
  { x: -120, y: 70 },
  { x: -70, y: -20 },
  { x: 70, y: -10 },
];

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

export function calculateOverlapArea(first: Rectangle, second: Rectangle): number {
  const width =
    Math.min(first.left + first.width, second.left + second.width) -
    Math.max(first.left, second.left);
  const height =
    Math.min(first.top + first.height, second.top + second.height) -
    Math.max(first.top, second.top);
  return Math.max(0, width) * Math.max(0, height);
}

/** Places the coach on or beside `node`, where he covers least of the other nodes and their stars. */
export function getCoachBounds(node: PathNode): Rectangle {
  const center = getNodeCenter(node);
  const obstacles = [
    ...PATH_NODES.filter((other) => other !== node).map(getNodeBounds),
    ...PATH_NODES.slice(0, PATH_NODES.indexOf(node)).map(getStarBounds),
  ];
  const sumCoveredArea = (bounds: Rectangle): number =>
    obstacles.reduce((area, obstacle) => area + calculateOverlapArea(bounds, obstacle), 0);

  return COACH_OFFSETS.map(({ x, y }) => ({
    left: center.x + x - COACH_FEET_X,
    top: center.y + y - COACH_HEIGHT,
    width: COACH_WIDTH,
    height: COACH_HEIGHT,
  }))
    .filter(({ left }) => left >= 0 && left + COACH_WIDTH <= LAND_WIDTH)
    .reduce((best, candidate) =>
      sumCoveredArea(candidate) < sumCoveredArea(best) ? candidate : best,
    );
}
