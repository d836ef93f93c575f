import type { EncodedMove } from './encoding';

/** A reusable buffer that grows as needed. The first `count` entries are valid. */
export class MoveList {
  readonly moves: EncodedMove[] = [];
  count = 0;

  addMove(move: EncodedMove): void {
    this.moves[this.count] = move;
    this.count += 1;
  }
}
