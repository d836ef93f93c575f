import type { Board } from './Board';
import * as encoding from './encoding';
import * as geometry from './geometry';

const { NO_PIECE, PAWN, COLOR_SHIFT, PIECE_CODE_COUNT, NO_SQUARE, OFF_BOARD_MASK } = encoding;
const { ATTACKERS_BY_DELTA, STEP_BY_DELTA, DELTA_OFFSET, PAWN_PUSH_STEPS, EAST, WEST } = geometry;

/** `from` and `to` must be a queen's or a knight's move apart. Neither end is tested. */
export function isPathClear(pieces: Uint8Array, from: number, to: number): boolean {
  const step = STEP_BY_DELTA[to - from + DELTA_OFFSET];
  let square = from + step;
  while (square !== to && pieces[square] === NO_PIECE) {
    square += step;
  }
  return square === to;
}

/** Tells whether `piece`, standing on `from`, attacks `to`. Pins are ignored. */
export function canAttack(pieces: Uint8Array, piece: number, from: number, to: number): boolean {
  return (
    (ATTACKERS_BY_DELTA[to - from + DELTA_OFFSET] & (1 << piece)) !== 0 &&
    isPathClear(pieces, from, to)
  );
}

/** Returns the square of the least valuable attacker of `color`, or NO_SQUARE. Pins are ignored. */
export function findCheapestAttacker(board: Board, target: number, color: number): number {
  const { pieces } = board;
  const pawn = (color << COLOR_SHIFT) | PAWN;
  const squareBehind = target - PAWN_PUSH_STEPS[color];
  if (pieces[squareBehind + WEST] === pawn) {
    return squareBehind + WEST;
  }
  if (pieces[squareBehind + EAST] === pawn) {
    return squareBehind + EAST;
  }

  const { squares, count } = board.sides[color].nonPawns;
  let cheapestSquare: number = NO_SQUARE;
  let cheapestPiece: number = PIECE_CODE_COUNT;
  for (let index = 0; index < count; index += 1) {
    const from = squares[index];
    const possibleAttackers = ATTACKERS_BY_DELTA[target - from + DELTA_OFFSET];
    if (possibleAttackers === 0) {
      continue;
    }
    const piece = pieces[from];
    if (
      possibleAttackers & (1 << piece) &&
      piece < cheapestPiece &&
      isPathClear(pieces, from, target)
    ) {
      cheapestSquare = from;
      cheapestPiece = piece;
    }
  }
  return cheapestSquare;
}

/**
 * Returns the square of the piece of `color` that attacks `target` along the line through
 * `vacatedSquare` once that square is empty, or NO_SQUARE. Finds pins and discovered checks.
 */
export function findXrayAttacker(
  pieces: Uint8Array,
  target: number,
  vacatedSquare: number,
  color: number,
): number {
  const step = STEP_BY_DELTA[vacatedSquare - target + DELTA_OFFSET];
  if (step === 0) {
    return NO_SQUARE;
  }
  for (let square = target + step; !(square & OFF_BOARD_MASK); square += step) {
    const piece = square === vacatedSquare ? NO_PIECE : pieces[square];
    if (piece !== NO_PIECE) {
      const isAttacker =
        piece >> COLOR_SHIFT === color &&
        ATTACKERS_BY_DELTA[target - square + DELTA_OFFSET] & (1 << piece);
      return isAttacker ? square : NO_SQUARE;
    }
  }
  return NO_SQUARE;
}

/** Tells whether `first` and `second` lie in the same direction from `origin`. */
export function isOnSameRay(origin: number, first: number, second: number): boolean {
  const step = STEP_BY_DELTA[first - origin + DELTA_OFFSET];
  return step !== 0 && step === STEP_BY_DELTA[second - origin + DELTA_OFFSET];
}
