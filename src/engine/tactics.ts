import type { EncodedMove } from './encoding';
import { generateLegalMoves, generateLegalTacticalMoves, isMatingMove } from './legalMoves';
import { inspectAfterMoves } from './moveSequences';
import type { Position } from './Position';
import { evaluateExchange, getMaterialGain } from './staticExchange';

/** Returns the first move with the lowest cost, or null when `moves` is empty. */
export function findLowestCostMove(
  moves: readonly EncodedMove[],
  getCost: (move: EncodedMove) => number,
): EncodedMove | null {
  const costs = moves.map(getCost);
  return moves.length > 0 ? moves[costs.indexOf(Math.min(...costs))] : null;
}

export function isCheckingMove(position: Position, move: EncodedMove): boolean {
  return inspectAfterMoves(position, [move], () => position.isInCheck());
}

export function findMatingMove(position: Position): EncodedMove | null {
  return generateLegalMoves(position).find((move) => isMatingMove(position, move)) ?? null;
}

export function allowsMateInOne(position: Position, move: EncodedMove): boolean {
  return inspectAfterMoves(position, [move], () => findMatingMove(position) !== null);
}

/** False for a move that mates or stalemates at once. */
export function forcesMateInTwo(position: Position, move: EncodedMove): boolean {
  return inspectAfterMoves(position, [move], () => {
    const replies = generateLegalMoves(position);
    return replies.length > 0 && replies.every((reply) => allowsMateInOne(position, reply));
  });
}

/** Returns the opponent's best exchange after `move`, if it wins more than `move` captured. */
export function findWinningReply(position: Position, move: EncodedMove): EncodedMove | null {
  return inspectAfterMoves(position, [move], () => {
    const winningReplies = generateLegalTacticalMoves(position).filter(
      (reply) => evaluateExchange(position, reply) > getMaterialGain(move),
    );
    return findLowestCostMove(winningReplies, (reply) => -evaluateExchange(position, reply));
  });
}
