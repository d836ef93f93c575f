import { createPositionAfterMoves } from '../../src/engine/moveSequences';
import type { Position } from '../../src/engine/Position';
import { formatFen } from '../../src/engine/positionFen';
import type { UciMove } from '../../src/types/chess';
import type { MovePuzzle } from '../../src/types/puzzle';
import type { PuzzleDraft } from './PuzzleGroup';

type AnswerFields = Pick<MovePuzzle, 'fen' | 'solution' | 'acceptedMoves' | 'variations'>;

/** A position in which the child is to move. */
export interface DecisionPoint {
  fen: string;
  /** The moves of both sides from the start of the puzzle. */
  previousMoves: UciMove[];
  acceptedMoves: UciMove[];
}

/** The first of `lines` becomes the solution. */
export function createAnswerFields(position: Position, lines: readonly UciMove[][]): AnswerFields {
  const hasReplies = lines.some((line) => line.length > 1);
  return {
    fen: formatFen(position),
    solution: lines[0],
    acceptedMoves: [...new Set(lines.map(([move]) => move))],
    variations: hasReplies ? lines.map((line) => line.join(' ')) : undefined,
  };
}

/** Returns the starting position first. */
export function listDecisionPoints(puzzle: PuzzleDraft): DecisionPoint[] {
  const variations = puzzle.type === 'checkStop' ? [] : (puzzle.variations ?? puzzle.acceptedMoves);
  const pointsByFen = new Map<string, DecisionPoint>();
  for (const line of variations.map((variation) => variation.split(' '))) {
    for (let ply = 0; ply < line.length; ply += 2) {
      const previousMoves = line.slice(0, ply);
      const fen = formatFen(createPositionAfterMoves(puzzle.fen, previousMoves));
      const acceptedMoves = new Set(pointsByFen.get(fen)?.acceptedMoves).add(line[ply]);
      pointsByFen.set(fen, { fen, previousMoves, acceptedMoves: [...acceptedMoves] });
    }
  }
  return [...pointsByFen.values()];
}
