import type { UciMove } from '../../types/chess';
import type { AcceptedAnswer, MovePuzzle, PuzzlePosition } from '../../types/puzzle';
import { acceptMove } from './answerResults';

/** Returns the rest of every correct line that passes through `position`, the main line first. */
export function listContinuations(puzzle: MovePuzzle, position: PuzzlePosition): UciMove[][] {
  const prefix = position.turns.map(({ move, reply }) => `${move} ${reply} `).join('');
  return [puzzle.solution.join(' '), ...(puzzle.variations ?? puzzle.acceptedMoves)]
    .filter((variation) => variation.startsWith(prefix))
    .map((variation) => variation.slice(prefix.length).split(' '));
}

/** Returns null when no correct line continues with `move`. */
export function followVariation(
  puzzle: MovePuzzle,
  position: PuzzlePosition,
  move: UciMove,
): AcceptedAnswer | null {
  const continuation = listContinuations(puzzle, position).find(([first]) => first === move);
  return continuation ? acceptMove(position, move, continuation[1] ?? null) : null;
}
