import type { Square, SquarePair } from '../types/chess';
import {
  getCapturedSquare,
  getCapturedType,
  getDestination,
  getOrigin,
  NO_PIECE,
  type EncodedMove,
} from './encoding';
import { generateLegalTacticalMoves } from './legalMoves';
import { getSquareName } from './notation';
import type { Position } from './Position';
import { evaluateExchange } from './staticExchange';

interface WinningCapture {
  move: EncodedMove;
  /** The net result of the exchange. */
  gainCp: number;
}

export function isCapture(move: EncodedMove): boolean {
  return getCapturedType(move) !== NO_PIECE;
}

/** Returns the captures with which the side to move wins material, the largest gain first. */
export function listWinningCaptures(position: Position): WinningCapture[] {
  return generateLegalTacticalMoves(position)
    .filter(isCapture)
    .map((move) => ({ move, gainCp: evaluateExchange(position, move) }))
    .filter(({ gainCp }) => gainCp > 0)
    .sort((first, second) => second.gainCp - first.gainCp || first.move - second.move);
}

/** Lists each square once, in the order of `captures`. */
export function listVictimSquares(captures: EncodedMove[]): Square[] {
  return [...new Set(captures.map(getCapturedSquare))].map(getSquareName);
}

export function getSquarePair(move: EncodedMove): SquarePair {
  return { from: getSquareName(getOrigin(move)), to: getSquareName(getDestination(move)) };
}
