import type { EncodedMove } from '../../engine/encoding';
import { generateLegalMoves, parseLegalMove } from '../../engine/legalMoves';
import { createPositionAfterMoves } from '../../engine/moveSequences';
import { convertToUci } from '../../engine/notation';
import { formatFen, parseFen } from '../../engine/positionFen';
import { findMatingMove, findWinningReply } from '../../engine/tactics';
import type { UciMove } from '../../types/chess';
import type { AcceptedAnswer, MissedAnswer, MissReason, PuzzlePosition } from '../../types/puzzle';

/** A move without a `reply` solves the puzzle. */
export function acceptMove(
  position: PuzzlePosition,
  move: UciMove,
  reply: UciMove | null,
): AcceptedAnswer {
  return {
    status: reply ? 'correct' : 'solved',
    reply,
    position: {
      ...position,
      fen: formatFen(createPositionAfterMoves(position.fen, reply ? [move, reply] : [move])),
      turns: [...position.turns, { fenBefore: position.fen, move, reply }],
    },
  };
}

export function createMiss(reason: MissReason, reply: EncodedMove | null = null): MissedAnswer {
  return { status: 'missed', reason, reply: reply === null ? null : convertToUci(reply) };
}

/** Returns null unless `move` stalemates, allows mate in one or loses material to the next move. */
export function refuteMove(fen: string, move: UciMove): MissedAnswer | null {
  const enginePosition = parseFen(fen);
  const encodedMove = parseLegalMove(enginePosition, move);
  const winningReply = findWinningReply(enginePosition, encodedMove);

  enginePosition.makeMove(encodedMove);
  if (!enginePosition.isInCheck() && generateLegalMoves(enginePosition).length === 0) {
    return createMiss('stalemate');
  }
  const matingReply = findMatingMove(enginePosition);
  if (matingReply !== null) {
    return createMiss('allowsMate', matingReply);
  }
  return winningReply === null ? null : createMiss('losesMaterial', winningReply);
}
