import { getSideToMove, parsePlacement } from '../chess/fen';
import type { Square } from '../types/chess';
import type { AnswerResult, PuzzlePosition, TapPuzzle } from '../types/puzzle';
import { createMiss } from './answers/answerResults';

export function listUnfoundSquares(puzzle: TapPuzzle, position: PuzzlePosition): Square[] {
  return puzzle.answerSquares.filter((square) => !position.foundSquares.includes(square));
}

/**
 * Judges a tap in Check stop, and the tap that opens a Rescue, which solves nothing by itself.
 * Returns null for a tap to ignore: an empty square, or a piece that was already found.
 */
export function checkPuzzleTap(
  puzzle: TapPuzzle,
  position: PuzzlePosition,
  square: Square,
): AnswerResult | null {
  const piece = parsePlacement(position.fen).get(square);
  if (!piece || position.foundSquares.includes(square)) {
    return null;
  }
  if (piece.color !== getSideToMove(position.fen)) {
    const isAttacker = puzzle.attacks.some(({ from }) => from === square);
    return createMiss(isAttacker ? 'attackerTapped' : 'opponentPiece');
  }
  if (!puzzle.answerSquares.includes(square)) {
    return createMiss('safePiece');
  }
  const nextPosition = { ...position, foundSquares: [...position.foundSquares, square] };
  const isSolved =
    puzzle.type === 'checkStop' && listUnfoundSquares(puzzle, nextPosition).length === 0;
  return { status: isSolved ? 'solved' : 'correct', reply: null, position: nextPosition };
}
