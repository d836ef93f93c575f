import * as encoding from '../encoding';
import type { Position } from '../Position';
import * as scores from '../scores';
import type { SearchFrame } from './SearchFrame';

const { TACTICAL_MOVE_MASK } = encoding;
const { MIN_MATE_SCORE_CP } = scores;

/**
 * The rules that skip or shorten unpromising branches. To keep short tactics visible, none of them
 * applies in check, and none skips or reduces a capture, a promotion or a check.
 */

const REVERSE_FUTILITY_MAX_DEPTH = 4;
const REVERSE_FUTILITY_MARGIN_PER_PLY_CP = 90;

const NULL_MOVE_MIN_DEPTH = 2;
const NULL_MOVE_BASE_REDUCTION = 3;
const NULL_MOVE_DEPTH_PER_EXTRA_REDUCTION = 6;

const FUTILITY_MAX_DEPTH = 3;
const FUTILITY_MARGIN_PER_PLY_CP = 100;
/** Indexed by depth: the number of searched moves after which quiet moves are skipped. */
const LATE_MOVE_COUNTS = [0, 6, 10, 16];

const REDUCTION_MIN_DEPTH = 3;
const UNREDUCED_MOVE_COUNT = 2;
const REDUCTION_BASE = 0.6;
const REDUCTION_SCALE = 0.45;
const MAX_MOVE_COUNT = 256;
const LOGARITHMS = Array.from({ length: MAX_MOVE_COUNT }, (_, value) => Math.log(value));

/**
 * Tells whether the side to move stands above beta and may be assumed to have a useful move. With
 * only pawns it may not: having to move is often what loses such positions (zugzwang).
 */
export function isSafelyAboveBeta(frame: SearchFrame, position: Position): boolean {
  return (
    frame.staticScore >= frame.beta &&
    !frame.isPrincipalNode &&
    frame.beta > -MIN_MATE_SCORE_CP &&
    position.board.sides[position.sideToMove].pieceMaterialCp > 0 &&
    !position.isInCheck()
  );
}

/** Reverse futility pruning: the lead over beta is too large to lose in the remaining plies. */
export function hasDecisiveLead({ depth, staticScore, beta }: SearchFrame): boolean {
  return (
    depth <= REVERSE_FUTILITY_MAX_DEPTH &&
    staticScore - depth * REVERSE_FUTILITY_MARGIN_PER_PLY_CP >= beta
  );
}

/** Null move pruning: a side that stays above beta even after passing needs no full search. */
export function canTryNullMove(frame: SearchFrame): boolean {
  return frame.depth >= NULL_MOVE_MIN_DEPTH;
}

export function getNullMoveDepth({ depth }: SearchFrame): number {
  return depth - NULL_MOVE_BASE_REDUCTION - ((depth / NULL_MOVE_DEPTH_PER_EXTRA_REDUCTION) | 0);
}

/** Futility and late move pruning: near the leaves, further quiet moves will not reach alpha. */
export function areQuietMovesFutile(frame: SearchFrame, position: Position): boolean {
  const { depth } = frame;
  return (
    depth <= FUTILITY_MAX_DEPTH &&
    !frame.isPrincipalNode &&
    frame.alpha > -MIN_MATE_SCORE_CP &&
    (frame.staticScore + depth * FUTILITY_MARGIN_PER_PLY_CP <= frame.alpha ||
      (frame.searchedMoveCount >= LATE_MOVE_COUNTS[depth] && frame.score > -MIN_MATE_SCORE_CP)) &&
    !position.isInCheck()
  );
}

/**
 * Late move reductions: returns the plies to take off the first search of `frame.move`, which
 * neither gives nor answers a check. The move is searched again in full if it then beats alpha.
 */
export function getLateMoveReduction(frame: SearchFrame): number {
  const { depth, searchedMoveCount } = frame;
  if (
    depth < REDUCTION_MIN_DEPTH ||
    searchedMoveCount <= UNREDUCED_MOVE_COUNT ||
    frame.move & TACTICAL_MOVE_MASK
  ) {
    return 0;
  }
  const baseReduction = frame.isPrincipalNode ? 0 : REDUCTION_BASE;
  const reduction =
    (baseReduction + REDUCTION_SCALE * LOGARITHMS[depth] * LOGARITHMS[searchedMoveCount]) | 0;
  return reduction < frame.childDepth ? reduction : frame.childDepth - 1;
}
