import { applyMove, getPositionStatus, listLegalMoves } from '../../chess/rules';
import { refuteMove } from '../../games/answers/answerResults';
import type { UciMove } from '../../types/chess';

/**
 * Returns the reply that shows what is wrong with `move`: a mate, a winning capture or an escape
 * from check. Returns null when there is none.
 */
export function findRefutation(fen: string, move: UciMove): UciMove | null {
  const { fenAfter } = applyMove(fen, move);
  const checkEvasion =
    getPositionStatus(fenAfter) === 'check' ? listLegalMoves(fenAfter)[0].uci : null;
  return refuteMove(fen, move)?.reply ?? checkEvasion;
}
