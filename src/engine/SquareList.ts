import { BOARD_WIDTH, SQUARE_CODE_COUNT } from './encoding';

/** An unordered set of squares with constant-time updates. The first `count` entries are valid. */
export class SquareList {
  readonly squares = new Uint8Array(BOARD_WIDTH * BOARD_WIDTH);
  count = 0;
  private readonly indexBySquare = new Uint8Array(SQUARE_CODE_COUNT);

  addSquare(square: number): void {
    this.squares[this.count] = square;
    this.indexBySquare[square] = this.count;
    this.count += 1;
  }

  removeSquare(square: number): void {
    this.count -= 1;
    this.replaceSquare(square, this.squares[this.count]);
  }

  replaceSquare(oldSquare: number, newSquare: number): void {
    const index = this.indexBySquare[oldSquare];
    this.squares[index] = newSquare;
    this.indexBySquare[newSquare] = index;
  }
}
