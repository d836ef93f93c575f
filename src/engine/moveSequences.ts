import type { UciMove } from '../types/chess';
import type { EncodedMove } from './encoding';
import { parseLegalMove } from './legalMoves';
import type { Position } from './Position';
import { parseFen } from './positionFen';

/** Calls `inspect` on the position after `moves`, and then restores `position`. */
export function inspectAfterMoves<Result>(
  position: Position,
  moves: EncodedMove[],
  inspect: (position: Position) => Result,
): Result {
  moves.forEach((move) => position.makeMove(move));
  const result = inspect(position);
  moves.forEach(() => position.unmakeMove());
  return result;
}

/** Throws a RangeError when one of `moves` is illegal. */
export function createPositionAfterMoves(fen: string, moves: readonly UciMove[]): Position {
  const enginePosition = parseFen(fen);
  for (const move of moves) {
    enginePosition.makeMove(parseLegalMove(enginePosition, move));
  }
  return enginePosition;
}
