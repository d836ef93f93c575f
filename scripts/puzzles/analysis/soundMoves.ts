import { assessMoveRisk } from '../../../src/coaching/assessMoveRisk';
import { measureMoveLoss } from '../../../src/coaching/measureMoveLoss';
import { inspectAfterMoves } from '../../../src/coaching/risk/variations';
import { WHITE, type EncodedMove } from '../../../src/engine/encoding';
import { convertToUci } from '../../../src/engine/notation';
import type { Position } from '../../../src/engine/Position';
import { formatFen } from '../../../src/engine/positionFen';
import { cachedEngine } from '../cachedEngine';
import { findCorrectedVerdict } from '../corrections';
import { gainsAtLeast, PAWN_CP, SHALLOW_DEPTH } from './materialSearch';

/** Sorts by the piece-square tables alone, which puts the most natural-looking move first. */
export function sortByActivity(position: Position, moves: readonly EncodedMove[]): EncodedMove[] {
  const sign = position.sideToMove === WHITE ? 1 : -1;
  const getScore = (move: EncodedMove): number =>
    sign * inspectAfterMoves(position, [move], ({ board }) => board.middlegameScore);
  return [...moves].sort((first, second) => getScore(second) - getScore(first));
}

/** Returns the `moves` within `maxDropCp` of the best move that the coach would not stop, best first. */
export async function listSoundMoves(
  position: Position,
  moves: readonly EncodedMove[],
  maxDropCp: number,
): Promise<EncodedMove[]> {
  const fen = formatFen(position);
  const soundMoves: { move: EncodedMove; scoreDropCp: number }[] = [];
  for (const move of moves) {
    const uciMove = convertToUci(move);
    const correctedVerdict = findCorrectedVerdict(fen, uciMove);
    // The material search rejects a lost piece far more cheaply than the engine does.
    if (correctedVerdict ?? gainsAtLeast(position, move, -PAWN_CP, SHALLOW_DEPTH)) {
      const { scoreDropCp } = await measureMoveLoss(cachedEngine, fen, uciMove);
      const isCloseToBest = correctedVerdict ?? scoreDropCp <= maxDropCp;
      if (isCloseToBest && !(await assessMoveRisk(cachedEngine, fen, uciMove))) {
        soundMoves.push({ move, scoreDropCp });
      }
    }
  }
  return soundMoves
    .sort((first, second) => first.scoreDropCp - second.scoreDropCp)
    .map(({ move }) => move);
}
