import { parseUciMove } from '../chess/uci';
import type { UciMove } from '../types/chess';
import type { AnswerResult, PuzzlePosition, RescuePuzzle } from '../types/puzzle';
import { createMiss, refuteMove } from './answers/answerResults';
import { followVariation } from './answers/variations';

/** A saving move counts whether or not the endangered piece was tapped first. */
export function checkRescueMove(
  puzzle: RescuePuzzle,
  position: PuzzlePosition,
  move: UciMove,
): AnswerResult {
  const acceptedAnswer = followVariation(puzzle, position, move);
  if (acceptedAnswer) {
    return acceptedAnswer;
  }
  const miss = refuteMove(position.fen, move) ?? createMiss('stillEndangered');
  const isCapturedUnmoved =
    miss.reply !== null && puzzle.answerSquares.includes(parseUciMove(miss.reply).to);
  return isCapturedUnmoved ? { ...miss, reason: 'stillEndangered' } : miss;
}
