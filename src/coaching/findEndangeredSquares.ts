import { listVictimSquares, listWinningCaptures } from '../engine/captures';
import { NO_MOVE } from '../engine/encoding';
import { getColorCode } from '../engine/notation';
import { parseFen } from '../engine/positionFen';
import type { Color, Square } from '../types/chess';

/**
 * Returns the pieces and pawns of `color` that would lose material to an exchange if the opponent
 * were to move, the largest loss first. A king is never listed.
 */
export function findEndangeredSquares(fen: string, color: Color): Square[] {
  const position = parseFen(fen);
  if (position.sideToMove === getColorCode(color)) {
    position.makeMove(NO_MOVE);
  }
  return listVictimSquares(listWinningCaptures(position).map(({ move }) => move));
}
