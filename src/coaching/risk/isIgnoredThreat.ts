import { getSideToMove } from '../../chess/fen';
import { listSquaresBetween } from '../../chess/squares';
import { parseUciMove } from '../../chess/uci';
import { NO_MOVE } from '../../engine/encoding';
import { inspectAfterMoves } from '../../engine/moveSequences';
import { parseFen } from '../../engine/positionFen';
import { findMatingMove } from '../../engine/tactics';
import type { UciMove } from '../../types/chess';
import type { MoveRisk } from '../../types/game';
import { findEndangeredSquares } from '../findEndangeredSquares';

function isMateThreatened(fen: string): boolean {
  return inspectAfterMoves(parseFen(fen), [NO_MOVE], findMatingMove) !== null;
}

/** Tells whether `risk` was already threatened in `fen`, the position after `previousMove`. */
export function isIgnoredThreat(fen: string, risk: MoveRisk, previousMove: UciMove): boolean {
  if (risk.kind !== 'hangingPiece') {
    return risk.kind === 'mateThreat' && isMateThreatened(fen);
  }
  const previous = parseUciMove(previousMove);
  const endangeredSquares = findEndangeredSquares(fen, getSideToMove(fen));
  return risk.attacks.some(({ from, to }) => {
    const isDiscovered = listSquaresBetween(from, to).includes(previous.from);
    return (
      to === risk.answerSquares[0] &&
      endangeredSquares.includes(to) &&
      (from === previous.to || isDiscovered)
    );
  });
}
