import { getSideToMove } from '../chess/fen';
import { getOppositeColor } from '../chess/pieces';
import { createPositionAfterMoves } from '../engine/moveSequences';
import { formatFen } from '../engine/positionFen';
import type { Color, UciMove } from '../types/chess';
import type { PlayablePuzzle, ReviewPuzzle } from '../types/miniGame';
import type { AnswerResult, MovePuzzle, PuzzlePosition } from '../types/puzzle';
import { listContinuations } from './answers/variations';
import { checkCatchKingMove, findCatchKingMove } from './catchKing';
import { checkEvenBetterMove } from './evenBetter';
import { checkMateHuntMove } from './mateHunt';
import { checkOpeningMove } from './opening';
import { checkRescueMove } from './rescue';
import { checkTrickMove } from './trick';

export function getChildColor(puzzle: PlayablePuzzle): Color {
  const sideToMove = getSideToMove(puzzle.fen);
  return puzzle.type === 'checkStop' ? getOppositeColor(sideToMove) : sideToMove;
}

/** Returns the position in which the child first answers: in Check stop, after the enemy move. */
export function createPuzzlePosition(puzzle: PlayablePuzzle): PuzzlePosition {
  const fen =
    puzzle.type === 'checkStop'
      ? formatFen(createPositionAfterMoves(puzzle.fen, puzzle.solution))
      : puzzle.fen;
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

/** Returns an accepted move, which is the one that the reveal shows. `position` must be unsolved. */
export function findCorrectMove(
  puzzle: MovePuzzle | ReviewPuzzle,
  position: PuzzlePosition,
): UciMove {
  switch (puzzle.type) {
    case 'review':
      return puzzle.bestMove;
    case 'catchKing':
      return findCatchKingMove(position);
    default:
      return listContinuations(puzzle, position)[0][0];
  }
}
