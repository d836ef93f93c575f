import * as attacks from './attacks';
import type { Board } from './Board';
import * as encoding from './encoding';
import type { EncodedMove } from './encoding';
import { generateLegalTacticalMoves } from './legalMoves';
import type { Position } from './Position';

const { findCheapestAttacker } = attacks;
const { NO_PIECE, PAWN, TYPE_MASK, NO_SQUARE, EXCHANGE_VALUES_CP } = encoding;
const { getOrigin, getDestination, getMovedType, getCapturedType, getPromotionType } = encoding;

/** Returns the centipawns that `move` captures or adds by promotion, before any recapture. */
export function getMaterialGain(move: EncodedMove): number {
  const capturedCp = EXCHANGE_VALUES_CP[getCapturedType(move)];
  const promotionType = getPromotionType(move);
  return promotionType === NO_PIECE
    ? capturedCp
    : capturedCp + EXCHANGE_VALUES_CP[promotionType] - EXCHANGE_VALUES_CP[PAWN];
}

/**
 * Returns the mover's net material, in centipawns, when both sides go on capturing on the
 * destination of the legal `move`, cheapest piece first, for as long as that pays. Only legal
 * recaptures count. A quiet move gives 0 when the piece is safe there.
 */
export function evaluateExchange(position: Position, move: EncodedMove): number {
  position.makeMove(move);
  const recaptures = generateLegalTacticalMoves(position)
    .filter((reply) => getDestination(reply) === getDestination(move))
    .sort(
      (first, second) =>
        getMovedType(first) - getMovedType(second) ||
        getMaterialGain(second) - getMaterialGain(first),
    );
  const lossCp = recaptures.length > 0 ? Math.max(0, evaluateExchange(position, recaptures[0])) : 0;
  position.unmakeMove();
  return getMaterialGain(move) - lossCp;
}

/** Returns what `color` wins by capturing the piece from `from` once that has moved to `target`. */
function estimateRecapture(board: Board, from: number, target: number, color: number): number {
  const { pieces } = board;
  const piece = pieces[from];
  pieces[from] = NO_PIECE;
  const attackerSquare = findCheapestAttacker(board, target, color);
  const gainCp =
    attackerSquare === NO_SQUARE
      ? 0
      : EXCHANGE_VALUES_CP[piece & TYPE_MASK] -
        estimateRecapture(board, attackerSquare, target, color ^ 1);
  pieces[from] = piece;
  return gainCp > 0 ? gainCp : 0;
}

/** The search's fast form of `evaluateExchange(position, move) < 0`, which ignores pins. */
export function isLosingExchange({ board, sideToMove }: Position, move: EncodedMove): boolean {
  const capturedCp = EXCHANGE_VALUES_CP[getCapturedType(move)];
  return (
    capturedCp < EXCHANGE_VALUES_CP[getMovedType(move)] &&
    capturedCp < estimateRecapture(board, getOrigin(move), getDestination(move), sideToMove ^ 1)
  );
}

/** Tells whether the side to move wins material by capturing on `square`. Ignores pins. */
export function canWinPiece({ board, sideToMove }: Position, square: number): boolean {
  return estimateRecapture(board, square, square, sideToMove) > 0;
}
