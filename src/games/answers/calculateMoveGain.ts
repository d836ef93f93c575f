import { EXCHANGE_VALUES_CP, getCapturedType, NO_PIECE, PAWN } from '../../engine/encoding';
import { isMatingMove, parseLegalMove } from '../../engine/legalMoves';
import { getTypeSymbol } from '../../engine/notation';
import { parseFen } from '../../engine/positionFen';
import { evaluateExchange } from '../../engine/staticExchange';
import type { UciMove } from '../../types/chess';
import type { MoveGain } from '../../types/puzzle';

/**
 * Returns null when `move` neither mates nor captures. The gain of a fork is that of the capture
 * that completes it.
 */
export function calculateMoveGain(fen: string, move: UciMove): MoveGain | null {
  const enginePosition = parseFen(fen);
  const encodedMove = parseLegalMove(enginePosition, move);
  if (isMatingMove(enginePosition, encodedMove)) {
    return { kind: 'mate' };
  }
  const capturedType = getCapturedType(encodedMove);
  if (capturedType === NO_PIECE) {
    return null;
  }
  const netValue = evaluateExchange(enginePosition, encodedMove) / EXCHANGE_VALUES_CP[PAWN];
  return { kind: 'capture', piece: getTypeSymbol(capturedType), netValue };
}
