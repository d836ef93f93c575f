import * as encoding from './encoding';

const { WHITE, BLACK, PAWN, BISHOP, QUEEN, KING, BOARD_WIDTH, RANK_STEP } = encoding;
const { encodePiece, encodeSquare, getFile, getRank } = encoding;

const NORTH = RANK_STEP;
const SOUTH = -RANK_STEP;
export const EAST = 1;
export const WEST = -1;

const STRAIGHT_STEPS = [NORTH, SOUTH, EAST, WEST];
const DIAGONAL_STEPS = [NORTH + EAST, NORTH + WEST, SOUTH + EAST, SOUTH + WEST];
const ALL_STEPS = [...STRAIGHT_STEPS, ...DIAGONAL_STEPS];
const KNIGHT_STEPS = [NORTH, SOUTH].flatMap((rankStep) =>
  [EAST, WEST].flatMap((fileStep) => [2 * rankStep + fileStep, rankStep + 2 * fileStep]),
);

/** Indexed by color. */
export const PAWN_PUSH_STEPS = [NORTH, SOUTH];

/** Indexed by piece type. A pawn's steps depend on its color. */
export const PIECE_STEPS = [
  [],
  [],
  KNIGHT_STEPS,
  DIAGONAL_STEPS,
  STRAIGHT_STEPS,
  ALL_STEPS,
  ALL_STEPS,
];

export const BOARD_SQUARES = Array.from({ length: BOARD_WIDTH * BOARD_WIDTH }, (_, index) =>
  encodeSquare(index % BOARD_WIDTH, Math.floor(index / BOARD_WIDTH)),
);

/**
 * In the 0x88 layout, the difference between two squares identifies their direction and distance.
 * The next two tables are indexed by `to - from + DELTA_OFFSET`.
 */
export const DELTA_OFFSET = 119;

/** Bit `piece` is set when that piece attacks across the difference on an empty board. */
export const ATTACKERS_BY_DELTA = new Uint16Array(2 * DELTA_OFFSET + 1);

/** The step that leads across the difference; 0 when no piece moves that way. */
export const STEP_BY_DELTA = new Int8Array(2 * DELTA_OFFSET + 1);

export function isSlider(type: number): boolean {
  return type >= BISHOP && type <= QUEEN;
}

function registerAttacks(color: number, type: number): void {
  const pushStep = PAWN_PUSH_STEPS[color];
  const steps = type === PAWN ? [pushStep + EAST, pushStep + WEST] : PIECE_STEPS[type];
  const maxDistance = isSlider(type) ? BOARD_WIDTH - 1 : 1;
  for (const step of steps) {
    for (let distance = 1; distance <= maxDistance; distance += 1) {
      ATTACKERS_BY_DELTA[step * distance + DELTA_OFFSET] |= 1 << encodePiece(color, type);
      STEP_BY_DELTA[step * distance + DELTA_OFFSET] = step;
    }
  }
}

for (let type = PAWN; type <= KING; type += 1) {
  registerAttacks(WHITE, type);
  registerAttacks(BLACK, type);
}

/** Returns the number of king moves between two squares. */
export function getKingDistance(from: number, to: number): number {
  return Math.max(Math.abs(getFile(from) - getFile(to)), Math.abs(getRank(from) - getRank(to)));
}

const CENTER_DISTANCE_BY_COORDINATE = [3, 2, 1, 0, 0, 1, 2, 3];

/** Returns 0 for the four central squares and 6 for a corner. */
export function getCenterDistance(square: number): number {
  return (
    CENTER_DISTANCE_BY_COORDINATE[getFile(square)] + CENTER_DISTANCE_BY_COORDINATE[getRank(square)]
  );
}
