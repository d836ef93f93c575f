import * as encoding from '../encoding';
import type { EncodedMove } from '../encoding';
import type { Position } from '../Position';
import * as scores from '../scores';

const { NO_MOVE } = encoding;
const { MIN_MATE_SCORE_CP } = scores;

/** The true score is at least, at most or exactly the stored one. */
export const LOWER_BOUND = 0b01;
export const UPPER_BOUND = 0b10;
export const EXACT_BOUND = LOWER_BOUND | UPPER_BOUND;

/** A power of two, so that a mask turns a hash into an index. */
const ENTRY_COUNT = 1 << 16;
const MISSING_DEPTH = 0;

interface TableEntry {
  bestMove: EncodedMove;
  score: number;
  depth: number;
  bound: number;
}

/** Mate scores count plies from the root in a search, but from the stored position in the table. */
function shiftMateScore(score: number, plies: number): number {
  if (score >= MIN_MATE_SCORE_CP) {
    return score + plies;
  }
  return score <= -MIN_MATE_SCORE_CP ? score - plies : score;
}

/** Remembers search results by position. A new entry replaces the one at its index. */
export class TranspositionTable {
  private readonly verificationHashes = new Int32Array(ENTRY_COUNT);
  private readonly bestMoves = new Int32Array(ENTRY_COUNT);
  private readonly scores = new Int32Array(ENTRY_COUNT);
  private readonly depths = new Uint8Array(ENTRY_COUNT);
  private readonly bounds = new Uint8Array(ENTRY_COUNT);
  private readonly foundEntry: TableEntry = { bestMove: NO_MOVE, score: 0, depth: 0, bound: 0 };

  clearEntries(): void {
    this.depths.fill(MISSING_DEPTH);
  }

  /** The returned object is reused by the next call. */
  findEntry(position: Position, ply: number): TableEntry | null {
    const { indexHash, verificationHash } = position.board;
    const stateHash = position.getStateHash();
    const index = (indexHash ^ stateHash) & (ENTRY_COUNT - 1);
    if (
      this.verificationHashes[index] !== (verificationHash ^ stateHash) ||
      this.depths[index] === MISSING_DEPTH
    ) {
      return null;
    }
    const entry = this.foundEntry;
    entry.bestMove = this.bestMoves[index];
    entry.score = shiftMateScore(this.scores[index], -ply);
    entry.depth = this.depths[index];
    entry.bound = this.bounds[index];
    return entry;
  }

  /** `entry.depth` must be at least 1. */
  storeEntry(position: Position, ply: number, entry: TableEntry): void {
    const { indexHash, verificationHash } = position.board;
    const stateHash = position.getStateHash();
    const index = (indexHash ^ stateHash) & (ENTRY_COUNT - 1);
    this.verificationHashes[index] = verificationHash ^ stateHash;
    this.bestMoves[index] = entry.bestMove;
    this.scores[index] = shiftMateScore(entry.score, ply);
    this.depths[index] = entry.depth;
    this.bounds[index] = entry.bound;
  }
}
