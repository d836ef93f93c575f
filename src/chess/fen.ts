import { DEFAULT_POSITION, SQUARES } from 'chess.js';
import type { Color, Piece, PiecePlacement, Square } from '../types/chess';
import { parsePieceSymbol } from './pieces';

export const STANDARD_START_FEN = DEFAULT_POSITION;

/** Reads only the first FEN field, so it is cheap enough to call during a render. */
export function parsePlacement(fen: string): PiecePlacement {
  const placement = new Map<Square, Piece>();
  let squareIndex = 0;
  for (const character of fen.split(' ')[0].replaceAll('/', '')) {
    if (/\d/.test(character)) {
      squareIndex += Number(character);
    } else {
      const type = parsePieceSymbol(character);
      placement.set(SQUARES[squareIndex], { type, color: character === type ? 'b' : 'w' });
      squareIndex += 1;
    }
  }
  return placement;
}

export function getSideToMove(fen: string): Color {
  return fen.split(' ')[1] === 'b' ? 'b' : 'w';
}

/** Also clears the en passant square, which belongs to the original side to move. */
export function setSideToMove(fen: string, color: Color): string {
  const [placement, , castlingRights, , ...moveCounters] = fen.split(' ');
  return [placement, color, castlingRights, '-', ...moveCounters].join(' ');
}

export function listOccupiedSquares(fen: string, color: Color): Square[] {
  return [...parsePlacement(fen)]
    .filter(([, piece]) => piece.color === color)
    .map(([square]) => square);
}

/** Returns null on a teaching board without that king. */
export function findKingSquare(fen: string, color: Color): Square | null {
  const kingEntry = [...parsePlacement(fen)].find(
    ([, piece]) => piece.type === 'k' && piece.color === color,
  );
  return kingEntry?.[0] ?? null;
}
