import * as encoding from '../encoding';
import type { EncodedMove } from '../encoding';
import { MoveList } from '../MoveList';

const { NO_MOVE } = encoding;

/** A move list that is consumed one move at a time. Taking from an empty one gives NO_MOVE. */
export class MoveQueue extends MoveList {
  /** Parallel to `moves`; only `takeBestMove` needs them. */
  readonly scores: number[] = [];
  takenCount = 0;

  clearMoves(): void {
    this.count = 0;
    this.takenCount = 0;
  }

  takeNextMove(): EncodedMove {
    const { takenCount } = this;
    if (takenCount === this.count) {
      return NO_MOVE;
    }
    this.takenCount = takenCount + 1;
    return this.moves[takenCount];
  }

  /** Does one step of a selection sort, since a cutoff usually makes the rest unnecessary. */
  takeBestMove(): EncodedMove {
    const { moves, scores, count, takenCount } = this;
    if (takenCount === count) {
      return NO_MOVE;
    }
    let bestIndex = takenCount;
    let bestScore = scores[takenCount];
    for (let index = takenCount + 1; index < count; index += 1) {
      if (scores[index] > bestScore) {
        bestIndex = index;
        bestScore = scores[index];
      }
    }
    const move = moves[bestIndex];
    if (bestIndex !== takenCount) {
      moves[bestIndex] = moves[takenCount];
      scores[bestIndex] = scores[takenCount];
    }
    this.takenCount = takenCount + 1;
    return move;
  }
}
