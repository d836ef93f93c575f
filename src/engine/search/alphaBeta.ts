import * as encoding from '../encoding';
import type { EncodedMove } from '../encoding';
import * as scores from '../scores';
import * as depthAdjustments from './depthAdjustments';
import * as pruning from './pruning';
import * as quiescence from './quiescence';
import type { SearchContext } from './SearchContext';
import * as searchFrame from './SearchFrame';
import type { SearchFrame } from './SearchFrame';
import * as transpositionTable from './TranspositionTable';

const { getLateMoveReduction, isExtendedCheck } = depthAdjustments;
const { NO_MOVE, TACTICAL_MOVE_MASK } = encoding;
const { isSafelyAboveBeta, hasDecisiveLead, canTryNullMove, getNullMoveDepth } = pruning;
const { areQuietMovesFutile } = pruning;
const { searchQuiescence } = quiescence;
const { DRAW_SCORE_CP, INFINITE_SCORE_CP, MATE_SCORE_CP, MAX_PLY } = scores;
const { AT_START, AFTER_NULL_MOVE, AFTER_REDUCED_SEARCH } = searchFrame;
const { AFTER_ZERO_WINDOW_SEARCH, AFTER_FULL_SEARCH } = searchFrame;
const { LOWER_BOUND, UPPER_BOUND, EXACT_BOUND } = transpositionTable;

/**
 * Alpha-beta principal variation search. It keeps its own stack of frames instead of recursing, so
 * that it can pause between any two nodes. Each step returns the ply whose frame runs next: one
 * more where a recursive search would call itself, and one less where it would return.
 */

function finishNode(frame: SearchFrame, score: number): number {
  frame.score = score;
  return frame.ply - 1;
}

/** `alpha` and `beta` are from the side of `frame`. */
function searchChild(
  context: SearchContext,
  frame: SearchFrame,
  depth: number,
  alpha: number,
  beta: number,
): number {
  context.frames[frame.ply + 1].startNode(depth, -beta, -alpha);
  return frame.ply + 1;
}

/** Ends the node at once when the game is over or the depth has run out. */
function enterNode(context: SearchContext, frame: SearchFrame): number {
  const { ply, alpha, beta } = frame;
  if (ply > 0) {
    if (context.position.isRepetition()) {
      return finishNode(frame, DRAW_SCORE_CP);
    }
    if (context.isWinningPromotion(context.frames[ply - 1].move)) {
      return finishNode(frame, ply - MATE_SCORE_CP);
    }
    // Mate distance pruning: even a mate on this move would be slower than one already found.
    if (alpha >= MATE_SCORE_CP - ply - 1) {
      return finishNode(frame, alpha);
    }
  }
  if (frame.depth > 0 && ply < MAX_PLY) {
    return expandNode(context, frame);
  }
  return finishNode(
    frame,
    context.usesQuiescence
      ? searchQuiescence(context, ply, alpha, beta)
      : context.evaluator.evaluatePosition(),
  );
}

/** Tries the transposition table and the pruning rules before any move is searched. */
function expandNode(context: SearchContext, frame: SearchFrame): number {
  const { position } = context;
  const entry = context.table.findEntry(position, frame.ply);
  if (entry !== null && !frame.isPrincipalNode && entry.depth >= frame.depth) {
    if (entry.bound & (entry.score >= frame.beta ? LOWER_BOUND : UPPER_BOUND)) {
      return finishNode(frame, entry.score);
    }
  }
  frame.bestMove = entry === null ? NO_MOVE : entry.bestMove;
  frame.isInCheck = position.isInCheck();
  frame.staticScore = context.evaluator.evaluatePosition();

  if (isSafelyAboveBeta(frame, position)) {
    if (hasDecisiveLead(frame)) {
      return finishNode(frame, frame.staticScore);
    }
    if (canTryNullMove(frame) && context.frames[frame.ply - 1].move !== NO_MOVE) {
      makeMove(context, frame, NO_MOVE);
      frame.resumePoint = AFTER_NULL_MOVE;
      return searchChild(context, frame, getNullMoveDepth(frame), frame.alpha, frame.beta);
    }
  }
  return searchFirstMove(context, frame);
}

function makeMove(context: SearchContext, frame: SearchFrame, move: EncodedMove): void {
  frame.move = move;
  context.nodeCount += 1;
  context.position.makeMove(move);
}

function searchFirstMove(context: SearchContext, frame: SearchFrame): number {
  frame.score = -INFINITE_SCORE_CP;
  frame.bound = UPPER_BOUND;
  frame.searchedMoveCount = 0;
  frame.picker.startAllMoves(frame.bestMove, areQuietMovesFutile(frame));
  return searchNextMove(context, frame);
}

/** The first move gets the full window. A later one is first only tested against alpha. */
function searchNextMove(context: SearchContext, frame: SearchFrame): number {
  const move = frame.picker.pickLegalMove();
  if (move === NO_MOVE) {
    return finishMoves(context, frame);
  }
  const { position } = context;
  makeMove(context, frame, move);
  frame.searchedMoveCount += 1;
  const isExtended = context.usesQuiescence && isExtendedCheck(position, move);
  frame.childDepth = isExtended ? frame.depth : frame.depth - 1;

  if (frame.searchedMoveCount === 1) {
    frame.resumePoint = AFTER_FULL_SEARCH;
    return searchChild(context, frame, frame.childDepth, frame.alpha, frame.beta);
  }
  const reduction = getLateMoveReduction(frame, position);
  frame.resumePoint = reduction > 0 ? AFTER_REDUCED_SEARCH : AFTER_ZERO_WINDOW_SEARCH;
  return searchChild(context, frame, frame.childDepth - reduction, frame.alpha, frame.alpha + 1);
}

/** Searches the move again, more thoroughly, when a cheaper search says that it beats alpha. */
function receiveMoveScore(context: SearchContext, frame: SearchFrame, score: number): number {
  if (score > frame.alpha) {
    if (frame.resumePoint === AFTER_REDUCED_SEARCH) {
      frame.resumePoint = AFTER_ZERO_WINDOW_SEARCH;
      return searchChild(context, frame, frame.childDepth, frame.alpha, frame.alpha + 1);
    }
    if (frame.resumePoint === AFTER_ZERO_WINDOW_SEARCH && score < frame.beta) {
      frame.resumePoint = AFTER_FULL_SEARCH;
      return searchChild(context, frame, frame.childDepth, frame.alpha, frame.beta);
    }
    recordBestMove(context, frame, score);
  }
  context.position.unmakeMove();
  if (score > frame.score) {
    frame.score = score;
  }
  return score >= frame.beta ? finishMoves(context, frame) : searchNextMove(context, frame);
}

function recordBestMove(context: SearchContext, frame: SearchFrame, score: number): void {
  const { move } = frame;
  const isCutoff = score >= frame.beta;
  frame.bestMove = move;
  frame.alpha = score;
  frame.bound = isCutoff ? LOWER_BOUND : EXACT_BOUND;
  if (frame.isPrincipalNode) {
    frame.principalVariation = [move, ...context.frames[frame.ply + 1].principalVariation];
  }
  if (isCutoff && !(move & TACTICAL_MOVE_MASK)) {
    frame.picker.recordQuietCutoff(move, frame.depth);
  }
}

function finishMoves(context: SearchContext, frame: SearchFrame): number {
  if (frame.searchedMoveCount === 0 && !frame.picker.skipsQuietMoves) {
    return finishNode(frame, context.evaluateFinalPosition(frame.ply));
  }
  if (frame.picker.skipsQuietMoves && frame.bound === UPPER_BOUND) {
    // All that is known of the skipped moves is that they do not beat alpha.
    frame.score = frame.alpha;
  }
  context.table.storeEntry(context.position, frame.ply, frame);
  return finishNode(frame, frame.score);
}

/** Runs the frame at `ply` until it needs another. Returns that frame's ply, or -1 after the root. */
export function runSearchStep(context: SearchContext, ply: number): number {
  const frame = context.frames[ply];
  if (frame.resumePoint === AT_START) {
    return enterNode(context, frame);
  }
  const score = -context.frames[ply + 1].score | 0;
  if (frame.resumePoint !== AFTER_NULL_MOVE) {
    return receiveMoveScore(context, frame, score);
  }
  context.position.unmakeMove();
  return score >= frame.beta ? finishNode(frame, frame.beta) : searchFirstMove(context, frame);
}
