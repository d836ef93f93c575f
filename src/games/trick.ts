import type { UciMove } from '../types/chess';
import type { AnswerResult, MissReason, PuzzlePosition, TrickPuzzle } from '../types/puzzle';
import { createMiss, refuteMove } from './answers/answerResults';
import { followVariation } from './answers/variations';

function getUnrefutedMissReason(puzzle: TrickPuzzle, position: PuzzlePosition): MissReason {
  if (puzzle.goal === 'defend') {
    return 'inferiorMove';
  }
  return position.turns.length === 0 ? 'noTactic' : 'prizeNotCaptured';
}

export function checkTrickMove(
  puzzle: TrickPuzzle,
  position: PuzzlePosition,
  move: UciMove,
): AnswerResult {
  return (
    followVariation(puzzle, position, move) ??
    refuteMove(position.fen, move) ??
    createMiss(getUnrefutedMissReason(puzzle, position))
  );
}
