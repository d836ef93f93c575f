import { getSquarePair, listWinningCaptures } from '../../engine/captures';
import { convertToUci } from '../../engine/notation';
import { parseFen } from '../../engine/positionFen';
import type { Square, UciMove } from '../../types/chess';

/** Returns the best capture on `square` for the side to move, or null when none gains material. */
export function findRecapture(fen: string, square: Square): UciMove | null {
  const capture = listWinningCaptures(parseFen(fen)).find(
    ({ move }) => getSquarePair(move).to === square,
  );
  return capture ? convertToUci(capture.move) : null;
}
