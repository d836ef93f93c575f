import type { Position } from '../Position';
import * as scores from '../scores';
import type { SearchFrame } from './SearchFrame';

const { MIN_MATE_SCORE_CP } = scores;

/**
 * The rules that skip unpromising branches. To keep short tactics visible, none of them
 * applies in check, and none skips a capture, a promotion or a check.
 */

const REVERSE_FUTILITY_MAX_DEPTH = 2;
const REVERSE_FUTILITY_MARGIN_PER_PLY_CP = 90;

const NULL_MOVE_MIN_DEPTH = 2;
const NULL_MOVE_BASE_REDUCTION = 3;
const NULL_MOVE_DEPTH_PER_EXTRA_REDUCTION = 6;

const FUTILITY_MAX_DEPTH = 3;
const FUTILITY_MARGIN_PER_PLY_CP = 100;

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
    !frame.isInCheck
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

/** Where the depth allows it, one ply remains, so that the opponent's mating threats are seen. */
export function getNullMoveDepth({ depth }: SearchFrame): number {
  const reducedDepth =
    depth - NULL_MOVE_BASE_REDUCTION - ((depth / NULL_MOVE_DEPTH_PER_EXTRA_REDUCTION) | 0);
  return reducedDepth === 0 ? 1 : reducedDepth;
}

/** Futility pruning: the deficit to alpha is too large for a quiet move to make up in time. */
export function areQuietMovesFutile(frame: SearchFrame): boolean {
  return (
    frame.depth <= FUTILITY_MAX_DEPTH &&
    frame.staticScore + frame.depth * FUTILITY_MARGIN_PER_PLY_CP <= frame.alpha &&
    !frame.isPrincipalNode &&
    !frame.isInCheck
  );
}
