import * as encoding from '../encoding';
import type { EncodedMove } from '../encoding';
import * as legalMoves from '../legalMoves';
import * as scores from '../scores';
import * as staticExchange from '../staticExchange';
import type { SearchContext } from './SearchContext';

const { NO_MOVE, TACTICAL_MOVE_MASK } = encoding;
const { isMoveLegal } = legalMoves;
const { MATE_SCORE_CP, MAX_PLY, MIN_MATE_SCORE_CP } = scores;
const { getMaterialGain } = staticExchange;

/** Quiescence is recursive and cannot pause, so its size is capped to keep slices short. */
export const MAX_QUIESCENCE_NODES = 150;

/** A capture is skipped when its gain plus this margin would still not reach alpha. */
const DELTA_MARGIN_CP = 200;

function searchMove(
  context: SearchContext,
  move: EncodedMove,
  ply: number,
  alpha: number,
  beta: number,
): number {
  context.nodeCount += 1;
  context.position.makeMove(move);
  const score = -searchNode(context, ply + 1, -beta, -alpha);
  context.position.unmakeMove();
  return score;
}

/** In check, the side to move cannot decline to act. One quiet escape is enough to refute a mate. */
function searchEvasions(context: SearchContext, ply: number, alpha: number, beta: number): number {
  const { picker } = context.frames[ply];
  let bestScore = ply - MATE_SCORE_CP;
  picker.startAllMoves(NO_MOVE, false);
  while (bestScore < beta) {
    const move = picker.pickLegalMove();
    if (move === NO_MOVE || (bestScore > -MIN_MATE_SCORE_CP && !(move & TACTICAL_MOVE_MASK))) {
      break;
    }
    if (context.nodeCount >= context.quiescenceNodeLimit) {
      return context.evaluator.evaluatePosition();
    }
    const score = searchMove(context, move, ply, bestScore > alpha ? bestScore : alpha, beta);
    bestScore = score > bestScore ? score : bestScore;
  }
  return bestScore;
}

function searchNode(context: SearchContext, ply: number, alpha: number, beta: number): number {
  const { position } = context;
  if (position.isInCheck() && ply < MAX_PLY) {
    return searchEvasions(context, ply, alpha, beta);
  }
  const staticScore = context.evaluator.evaluatePosition();
  if (staticScore >= beta || ply === MAX_PLY) {
    return staticScore;
  }

  const { picker } = context.frames[ply];
  let bestScore = staticScore;
  picker.startTacticalMoves();
  while (bestScore < beta && context.nodeCount < context.quiescenceNodeLimit) {
    const move = picker.pickWinningTacticalMove();
    if (move === NO_MOVE) {
      break;
    }
    const optimisticScore = staticScore + getMaterialGain(move) + DELTA_MARGIN_CP;
    if (optimisticScore <= alpha) {
      // The remaining moves gain no more than this one.
      return optimisticScore > bestScore ? optimisticScore : bestScore;
    }
    if (isMoveLegal(position, move)) {
      const score = searchMove(context, move, ply, bestScore > alpha ? bestScore : alpha, beta);
      bestScore = score > bestScore ? score : bestScore;
    }
  }
  return bestScore;
}

/** Plays out captures, promotions and check evasions, so that no exchange is scored halfway. */
export function searchQuiescence(
  context: SearchContext,
  ply: number,
  alpha: number,
  beta: number,
): number {
  const nodeLimit = context.nodeCount + MAX_QUIESCENCE_NODES;
  context.quiescenceNodeLimit = nodeLimit < context.maxNodes ? nodeLimit : context.maxNodes;
  return searchNode(context, ply, alpha, beta);
}
