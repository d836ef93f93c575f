import { MATERIAL_VALUES } from '../../chess/pieces';
import {
  getPositionStatus,
  listAttackers,
  listLegalMoves,
  type AppliedMove,
} from '../../chess/rules';
import type { UciMove } from '../../types/chess';

function isProfitableCapture({ captured, piece, to, fenAfter }: AppliedMove): boolean {
  return (
    captured !== null &&
    (MATERIAL_VALUES[captured] > MATERIAL_VALUES[piece] ||
      listAttackers(fenAfter, to, 'w').length === 0)
  );
}

/**
 * Returns the move of Black in `fen` that shows what was wrong with the child's move: a mate, a
 * profitable capture or an escape from check. Returns null when the move was harmless.
 */
export function findRefutation(fen: string): UciMove | null {
  const replies = listLegalMoves(fen);
  const checkEvasion = getPositionStatus(fen) === 'check' ? replies[0] : undefined;
  const mate = replies.find((reply) => reply.san.endsWith('#'));
  return (mate ?? replies.find(isProfitableCapture) ?? checkEvasion)?.uci ?? null;
}
