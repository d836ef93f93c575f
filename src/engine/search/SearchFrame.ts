import { NO_MOVE, type EncodedMove } from '../encoding';
import type { MovePicker } from './MovePicker';

/** Where a frame continues: at its start, or with the score of one kind of child search. */
export const AT_START = 0;
export const AFTER_NULL_MOVE = 1;
export const AFTER_REDUCED_SEARCH = 2;
export const AFTER_ZERO_WINDOW_SEARCH = 3;
export const AFTER_FULL_SEARCH = 4;

const NO_MOVES: readonly EncodedMove[] = [];

/** The local variables that a recursive search would keep on the call stack, for one ply. */
export class SearchFrame {
  readonly ply: number;
  readonly picker: MovePicker;
  resumePoint: number = AT_START;
  /** The remaining plies before quiescence. */
  depth = 0;
  /** The side to move is already sure of `alpha`, and its opponent can avoid `beta` or more. */
  alpha = 0;
  beta = 0;
  /** True when the node needs an exact score, rather than a comparison with one bound. */
  isPrincipalNode = false;
  isInCheck = false;
  staticScore = 0;
  /** The move being searched; NO_MOVE for a null move. */
  move: EncodedMove = NO_MOVE;
  searchedMoveCount = 0;
  /** The unreduced depth for the position after `move`. */
  childDepth = 0;
  /** The best score so far, and the result once the node has finished. */
  score = 0;
  bound = 0;
  bestMove: EncodedMove = NO_MOVE;
  principalVariation = NO_MOVES;

  constructor(ply: number, picker: MovePicker) {
    this.ply = ply;
    this.picker = picker;
  }

  /** Sets the arguments of the node's search. */
  startNode(depth: number, alpha: number, beta: number): void {
    this.resumePoint = AT_START;
    this.depth = depth;
    this.alpha = alpha;
    this.beta = beta;
    this.isPrincipalNode = beta - alpha > 1;
    this.principalVariation = NO_MOVES;
  }
}
