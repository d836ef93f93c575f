import {
  checkPuzzleMove,
  createPuzzlePosition,
  findCorrectMove,
} from '../../src/games/puzzleRules';
import type { UciMove } from '../../src/types/chess';
import type { AcceptedAnswer, MovePuzzle, PuzzlePosition } from '../../src/types/puzzle';

/** Far above the longest solution, so reaching it means a loop. */
const MAX_TURN_COUNT = 40;

function playAcceptedMove(
  puzzle: MovePuzzle,
  position: PuzzlePosition,
  move: UciMove,
): AcceptedAnswer {
  const result = checkPuzzleMove(puzzle, position, move);
  if (result.status === 'missed') {
    throw new Error(`${puzzle.id} rejected ${move} in ${position.fen}: ${result.reason}`);
  }
  return result;
}

/** Returns the position after the child's `moves` and their replies. Throws on a miss. */
export function playPuzzleMoves(puzzle: MovePuzzle, moves: readonly UciMove[]): PuzzlePosition {
  return moves.reduce(
    (position, move) => playAcceptedMove(puzzle, position, move).position,
    createPuzzlePosition(puzzle),
  );
}

/** Plays `findCorrectMove` until the puzzle is solved. Throws on a miss or a loop. */
export function playRevealedMoves(
  puzzle: MovePuzzle,
  position = createPuzzlePosition(puzzle),
): PuzzlePosition {
  if (position.turns.length >= MAX_TURN_COUNT) {
    throw new Error(`${puzzle.id} is unsolved after ${MAX_TURN_COUNT} turns, in ${position.fen}`);
  }
  const result = playAcceptedMove(puzzle, position, findCorrectMove(puzzle, position));
  return result.status === 'solved' ? result.position : playRevealedMoves(puzzle, result.position);
}
