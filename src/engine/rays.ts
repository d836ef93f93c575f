import {
  encodeMove,
  NO_PIECE,
  OFF_BOARD_MASK,
  SQUARE_CODE_COUNT,
  type EncodedMove,
} from './encoding';
import { isSlider, PIECE_STEPS } from './geometry';

/** One destination of a piece on an empty board, linked to the destinations that follow it. */
interface RayLink {
  square: number;
  /** The quiet move to `square`. */
  move: EncodedMove;
  /** The next square in this direction, or else the first square in the next direction. */
  nextIfEmpty: RayLink | null;
  /** The first square in the next direction. */
  nextIfOccupied: RayLink | null;
}

function linkRays(type: number, from: number): RayLink | null {
  function linkSquare(square: number, step: number, nextRay: RayLink | null): RayLink | null {
    if (square & OFF_BOARD_MASK) {
      return nextRay;
    }
    return {
      square,
      move: encodeMove(from, square, type, NO_PIECE),
      nextIfEmpty: isSlider(type) ? linkSquare(square + step, step, nextRay) : nextRay,
      nextIfOccupied: nextRay,
    };
  }
  return PIECE_STEPS[type].reduce<RayLink | null>(
    (nextRay, step) => linkSquare(from + step, step, nextRay),
    null,
  );
}

/**
 * The first destination of each piece other than a pawn, indexed by type and then by origin.
 * Following the links visits every move without testing for the edge of the board.
 */
export const FIRST_RAY_LINKS = PIECE_STEPS.map((_steps, type) =>
  Array.from({ length: SQUARE_CODE_COUNT }, (_, from) =>
    from & OFF_BOARD_MASK ? null : linkRays(type, from),
  ),
);
