import { parsePlacement } from '../../src/chess/fen';
import { listAttackers, listLegalMoves, type AppliedMove } from '../../src/chess/rules';
import { getRankIndex } from '../../src/chess/squares';
import type { Square } from '../../src/types/chess';

interface KnightMove {
  move: AppliedMove;
  /** The pawn that can take the knight after `move`. */
  pawnSquare: Square | undefined;
}

/** Returns a knight move onto a square that a black pawn attacks or, failing that, the furthest advance. */
export function findKnightBlunder(fen: string): KnightMove {
  const placement = parsePlacement(fen);
  const knightMoves = listLegalMoves(fen)
    .filter((move) => move.piece === 'n' && !move.captured)
    .sort((first, second) => getRankIndex(second.to) - getRankIndex(first.to))
    .map((move) => ({
      move,
      pawnSquare: listAttackers(move.fenAfter, move.to, 'b').find(
        (square) => placement.get(square)?.type === 'p',
      ),
    }));
  const safeAdvance = knightMoves.find(
    ({ move }) => listAttackers(move.fenAfter, move.to, 'b').length === 0,
  );
  return knightMoves.find(({ pawnSquare }) => pawnSquare) ?? safeAdvance ?? knightMoves[0];
}
