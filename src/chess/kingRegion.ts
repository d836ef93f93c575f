import type { Color, Square } from '../types/chess';
import { findKingSquare, listOccupiedSquares } from './fen';
import { getOppositeColor } from './pieces';
import { loadPosition } from './rules';
import { listAdjacentSquares } from './squares';

export function hasBareKing(fen: string, color: Color): boolean {
  return listOccupiedSquares(fen, color).length === 1 && findKingSquare(fen, color) !== null;
}

/** Returns the king's square and every square that he could walk to if no other piece moved. */
export function getKingRegion(fen: string, color: Color): Square[] {
  const kingSquare = findKingSquare(fen, color);
  if (!kingSquare) {
    return [];
  }
  const position = loadPosition(fen);
  // Without the king, sliding attacks continue through his square.
  position.remove(kingSquare);

  const region = new Set([kingSquare]);
  const visitedSquares = new Set([kingSquare]);
  for (const square of region) {
    for (const neighbor of listAdjacentSquares(square)) {
      if (!visitedSquares.has(neighbor)) {
        visitedSquares.add(neighbor);
        if (!position.get(neighbor) && !position.isAttacked(neighbor, getOppositeColor(color))) {
          region.add(neighbor);
        }
      }
    }
  }
  return [...region];
}

export function getKingRegionSize(fen: string, color: Color): number {
  return getKingRegion(fen, color).length;
}
