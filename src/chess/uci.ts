import type { PieceSymbol, SquarePair, UciMove } from '../types/chess';
import { parsePieceSymbol } from './pieces';
import { parseSquare } from './squares';

interface MoveCoordinates extends SquarePair {
  promotion?: PieceSymbol;
}

export function parseUciMove(move: UciMove): MoveCoordinates {
  const squares = { from: parseSquare(move.slice(0, 2)), to: parseSquare(move.slice(2, 4)) };
  return move.length > 4 ? { ...squares, promotion: parsePieceSymbol(move.slice(4)) } : squares;
}

export function formatUciMove({ from, to, promotion }: MoveCoordinates): UciMove {
  return `${from}${to}${promotion ?? ''}`;
}
