import type { LandNumber } from '../types/adventure';

/** The coordinate system of each land's picture. */
export const LAND_WIDTH = 390;
export const LAND_HEIGHT = 900;

interface Land {
  name: string;
  /** What the child can do at the end of the land. */
  goal: string;
  /** Where the picture's road passes, in node order. */
  nodeCenters: readonly (readonly [x: number, y: number])[];
}

export const LANDS: Record<LandNumber, Land> = {
  1: {
    name: 'Sunny Meadow',
    goal: 'I can move every piece',
    nodeCenters: [
      [170, 832],
      [268, 742],
      [222, 630],
      [112, 548],
      [146, 428],
      [262, 350],
      [262, 222],
      [160, 112],
    ],
  },
  2: {
    name: 'Whispering Wood',
    goal: 'I take pieces and keep mine',
    nodeCenters: [
      [236, 836],
      [286, 722],
      [196, 630],
      [104, 530],
      [160, 412],
      [270, 330],
      [232, 206],
      [140, 106],
    ],
  },
  3: {
    name: 'Crown Cove',
    goal: 'I can give checkmate',
    nodeCenters: [
      [222, 836],
      [128, 746],
      [122, 618],
      [232, 538],
      [274, 416],
      [166, 334],
      [116, 214],
      [206, 104],
    ],
  },
  4: {
    name: 'Snowy Peak',
    goal: 'I can play a whole game',
    nodeCenters: [
      [160, 836],
      [112, 722],
      [206, 636],
      [284, 532],
      [204, 430],
      [108, 340],
      [160, 222],
      [246, 112],
    ],
  },
  5: {
    name: 'Starlight Castle',
    goal: 'I can plan, and finish',
    nodeCenters: [
      [170, 846],
      [276, 788],
      [218, 696],
      [108, 648],
      [128, 544],
      [246, 516],
      [282, 418],
      [195, 352],
    ],
  },
};
