import type { UciMove } from '../types/chess';
import type { AnswerResult, EvenBetterPuzzle, PuzzlePosition } from '../types/puzzle';
import { createMiss, refuteMove } from './answers/answerResults';
import { followVariation } from './answers/variations';

export function checkEvenBetterMove(
  puzzle: EvenBetterPuzzle,
  position: PuzzlePosition,
  move: UciMove,
): AnswerResult {
  const isFirstMove = position.turns.length === 0;
  if (isFirstMove && move === puzzle.baselineMove) {
    return createMiss('sameAsBaseline');
  }
  return (
    followVariation(puzzle, position, move) ??
    refuteMove(position.fen, move) ??
    createMiss(isFirstMove ? 'notBetter' : 'prizeNotCaptured')
  );
}
