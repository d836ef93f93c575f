import { getKingRegionSize } from '../chess/kingRegion';
import { createPositionAfterMoves } from '../engine/moveSequences';
import { convertToUci } from '../engine/notation';
import { parseFen } from '../engine/positionFen';
import type { UciMove } from '../types/chess';
import type { AnswerResult, PuzzlePosition } from '../types/puzzle';
import { acceptMove, createMiss, refuteMove } from './answers/answerResults';
import { chooseKingReply } from './answers/bareKing';
import { chooseTechniqueMove, measureKingSeparation } from './answers/matingTechnique';

const STALLED_MOVE_LIMIT = 3;

/** Progress is a smaller region for the bare king, or the same region with the kings closer. */
function hasProgressed(earlierFen: string, laterFen: string): boolean {
  const regionChange = getKingRegionSize(laterFen, 'b') - getKingRegionSize(earlierFen, 'b');
  return regionChange === 0
    ? measureKingSeparation(parseFen(laterFen)) < measureKingSeparation(parseFen(earlierFen))
    : regionChange < 0;
}

/**
 * Compares the last moves with the position before all of them, so that opening the region and
 * closing it again is no progress. A last move that makes progress by itself is never blamed.
 */
function isStalled({ fen, turns }: PuzzlePosition): boolean {
  if (turns.length < STALLED_MOVE_LIMIT || hasProgressed(turns[turns.length - 1].fenBefore, fen)) {
    return false;
  }
  const [firstFen, ...laterFens] = turns.slice(-STALLED_MOVE_LIMIT).map((turn) => turn.fenBefore);
  return ![...laterFens, fen].some((laterFen) => hasProgressed(firstFen, laterFen));
}

/** Repeating this move reaches mate from any position, and `checkCatchKingMove` always accepts it. */
export function findCatchKingMove(position: PuzzlePosition): UciMove {
  return convertToUci(chooseTechniqueMove(parseFen(position.fen)));
}

export function checkCatchKingMove(position: PuzzlePosition, move: UciMove): AnswerResult {
  const miss = refuteMove(position.fen, move);
  if (miss) {
    return miss;
  }
  const reply = chooseKingReply(createPositionAfterMoves(position.fen, [move]));
  if (reply === null) {
    return acceptMove(position, move, null);
  }
  const answer = acceptMove(position, move, convertToUci(reply));
  const isMiss = isStalled(answer.position) && move !== findCatchKingMove(position);
  return isMiss ? createMiss('noProgress') : answer;
}
