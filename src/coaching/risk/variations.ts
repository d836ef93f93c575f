import { getDestination, getOrigin, type EncodedMove } from '../../engine/encoding';
import { parseLegalMove } from '../../engine/legalMoves';
import { inspectAfterMoves } from '../../engine/moveSequences';
import type { Position } from '../../engine/Position';
import { MIN_MATE_SCORE_CP } from '../../engine/scores';
import { evaluateExchange, getMaterialGain } from '../../engine/staticExchange';
import type { UciMove } from '../../types/chess';
import type { MoveAnalysis } from './MoveAnalysis';

export function parseVariation(position: Position, uciMoves: UciMove[]): EncodedMove[] {
  if (uciMoves.length === 0) {
    return [];
  }
  const move = parseLegalMove(position, uciMoves[0]);
  return [
    move,
    ...inspectAfterMoves(position, [move], () => parseVariation(position, uciMoves.slice(1))),
  ];
}

/** Returns the material that the side to move nets from `moves` and the exchange that ends them. */
export function evaluateVariation(position: Position, moves: EncodedMove[]): number {
  const [move, ...laterMoves] = moves;
  if (laterMoves.length === 0) {
    return evaluateExchange(position, move);
  }
  return (
    getMaterialGain(move) -
    inspectAfterMoves(position, [move], () => evaluateVariation(position, laterMoves))
  );
}

/** Returns where the piece that stands on `square` after `moves` stood before them. */
export function traceOrigin(square: number, moves: EncodedMove[]): number {
  return moves.reduceRight(
    (current, move) => (getDestination(move) === current ? getOrigin(move) : current),
    square,
  );
}

/** Returns the child's net loss over the move and the best play after it; Infinity when mated. */
export function measureMaterialLoss({
  positionAfter,
  move,
  replyVariation,
  moveScoreCp,
}: MoveAnalysis): number {
  return moveScoreCp <= -MIN_MATE_SCORE_CP
    ? Infinity
    : evaluateVariation(positionAfter, replyVariation) - getMaterialGain(move);
}

/** Returns how much more material the child would have ended up with after the best move. */
export function measureAvoidableLoss(analysis: MoveAnalysis): number {
  return (
    evaluateVariation(analysis.positionBefore, analysis.bestVariation) +
    measureMaterialLoss(analysis)
  );
}
