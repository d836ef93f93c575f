import { isCapture, listWinningCaptures } from '../engine/captures';
import {
  CASTLING_FLAG,
  getCapturedType,
  NO_MOVE,
  PAWN,
  type EncodedMove,
} from '../engine/encoding';
import { parseLegalMove } from '../engine/legalMoves';
import { inspectAfterMoves } from '../engine/moveSequences';
import type { Position } from '../engine/Position';
import { parseFen } from '../engine/positionFen';
import { evaluateExchange, getMaterialGain } from '../engine/staticExchange';
import type { UciMove } from '../types/chess';
import type { GoodThinking } from '../types/liveGame';

function leavesPieceEndangered(position: Position, move: EncodedMove): boolean {
  const captures = inspectAfterMoves(position, [move], listWinningCaptures);
  return captures.some((capture) => getCapturedType(capture.move) !== PAWN);
}

/** Names what deserves praise in a move that is already known not to be risky. Runs no search. */
export function detectGoodThinking(fen: string, uciMove: UciMove): GoodThinking | null {
  const position = parseFen(fen);
  const move = parseLegalMove(position, uciMove);
  if (move & CASTLING_FLAG) {
    return 'castled';
  }
  if (isCapture(move) && evaluateExchange(position, move) === getMaterialGain(move)) {
    return 'freeCapture';
  }
  const wasEndangered = leavesPieceEndangered(position, NO_MOVE);
  // A check only postpones the capture, although no capture is legal during it.
  const givesCheck = inspectAfterMoves(position, [move], () => position.isInCheck());
  return wasEndangered && !givesCheck && !leavesPieceEndangered(position, move)
    ? 'savedPiece'
    : null;
}
