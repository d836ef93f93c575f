import { getSideToMove } from '../chess/fen';
import { getOppositeColor } from '../chess/pieces';
import { formatFen } from '../engine/positionFen';
import type { Color, UciMove } from '../types/chess';
import type { AnswerResult, MovePuzzle, Puzzle, PuzzlePosition } from '../types/puzzle';
import { playMoves } from './answers/answerResults';
import { listContinuations } from './answers/variations';
import { checkCatchKingMove, findCatchKingMove } from './catchKing';
import { checkEvenBetterMove } from './evenBetter';
import { checkMateHuntMove } from './mateHunt';
import { checkOpeningMove } from './opening';
import { checkRescueMove } from './rescue';
import { checkTrickMove } from './trick';

export function getChildColor(puzzle: Puzzle): Color {
  const sideToMove = getSideToMove(puzzle.fen);
  return puzzle.type === 'checkStop' ? getOppositeColor(sideToMove) : sideToMove;
}

/** Returns the position in which the child first answers: in Check stop, after the enemy move. */
export function createPuzzlePosition(puzzle: Puzzle): PuzzlePosition {
  const fen =
    puzzle.type === 'checkStop' ? formatFen(playMoves(puzzle.fen, puzzle.solution)) : puzzle.fen;
  return { fen, turns: [], foundSquares: [] };
}

/** Throws a RangeError when `move` is illegal in `position`. */
export function checkPuzzleMove(
  puzzle: MovePuzzle,
  position: PuzzlePosition,
  move: UciMove,
): AnswerResult {
  switch (puzzle.type) {
    case 'rescue':
      return checkRescueMove(puzzle, position, move);
    case 'mateHunt':
      return checkMateHuntMove(puzzle, position, move);
    case 'opening':
      return checkOpeningMove(puzzle, position, move);
    case 'catchKing':
      return checkCatchKingMove(position, move);
    case 'trick':
      return checkTrickMove(puzzle, position, move);
    case 'evenBetter':
      return checkEvenBetterMove(puzzle, position, move);
  }
}

/** Returns a move that `checkPuzzleMove` accepts. `position` must be unsolved. */
export function findCorrectMove(puzzle: MovePuzzle, position: PuzzlePosition): UciMove {
  return puzzle.type === 'catchKing'
    ? findCatchKingMove(position)
    : listContinuations(puzzle, position)[0][0];
}
