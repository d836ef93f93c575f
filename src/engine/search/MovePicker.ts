import * as encoding from '../encoding';
import type { EncodedMove } from '../encoding';
import * as legalMoves from '../legalMoves';
import * as moveGeneration from '../moveGeneration';
import type { Position } from '../Position';
import * as staticExchange from '../staticExchange';
import * as movePredicates from './movePredicates';
import { MoveQueue } from './MoveQueue';

const { NO_MOVE, MOVE_SQUARES_MASK, getMovedType } = encoding;
const { isMoveLegal } = legalMoves;
const { addQuietMoves, addTacticalMoves } = moveGeneration;
const { isQuietCheck, isPseudoLegal } = movePredicates;
const { getMaterialGain, isLosingExchange } = staticExchange;

const HASH_MOVE_STAGE = 0;
const GENERATE_TACTICAL_STAGE = 1;
const WINNING_TACTICAL_STAGE = 2;
const FIRST_KILLER_STAGE = 3;
const SECOND_KILLER_STAGE = 4;
const GENERATE_QUIET_STAGE = 5;
const QUIET_STAGE = 6;
const LOSING_TACTICAL_STAGE = 7;
const FINISHED_STAGE = 8;

/** Later quiet moves so rarely cause a cutoff that sorting them costs more than it saves. */
const SORTED_QUIET_MOVE_COUNT = 5;

/**
 * Hands out the moves of one ply, the most promising first. Most nodes end after a
 * move or two, so each group of moves is generated only when the previous one has run out.
 */
export class MovePicker {
  /** When true, quiet moves that give no check are left out, except for the hash move. */
  skipsQuietMoves = false;
  private readonly position: Position;
  private readonly historyScores: Int32Array;
  private readonly queue = new MoveQueue();
  private readonly losingMoves = new MoveQueue();
  private stage: number = HASH_MOVE_STAGE;
  private hashMove: EncodedMove = NO_MOVE;
  /** Killer moves: the last two quiet moves that caused a cutoff at this ply. */
  private firstKiller: EncodedMove = NO_MOVE;
  private secondKiller: EncodedMove = NO_MOVE;

  /** `historyScores` is indexed by `move & MOVE_SQUARES_MASK` and shared between plies. */
  constructor(position: Position, historyScores: Int32Array) {
    this.position = position;
    this.historyScores = historyScores;
  }

  /** Prepares `pickLegalMove`. `hashMove` is the transposition table's best move, or NO_MOVE. */
  startAllMoves(hashMove: EncodedMove, skipsQuietMoves: boolean): void {
    this.hashMove = isPseudoLegal(this.position, hashMove) ? hashMove : NO_MOVE;
    this.skipsQuietMoves = skipsQuietMoves;
    this.stage = HASH_MOVE_STAGE;
  }

  /** Prepares `pickWinningTacticalMove` alone. */
  startTacticalMoves(): void {
    this.hashMove = NO_MOVE;
    this.generateTacticalMoves();
  }

  /** Returns NO_MOVE after the last move. */
  pickLegalMove(): EncodedMove {
    while (this.stage !== FINISHED_STAGE) {
      const move = this.runStage();
      if (move !== NO_MOVE && isMoveLegal(this.position, move)) {
        return move;
      }
    }
    return NO_MOVE;
  }

  /** Returns the next pseudo-legal capture or promotion that loses no material, or NO_MOVE. */
  pickWinningTacticalMove(): EncodedMove {
    const { queue } = this;
    while (queue.takenCount < queue.count) {
      const move = queue.takeBestMove();
      if (move !== this.hashMove) {
        if (!isLosingExchange(this.position, move)) {
          return move;
        }
        this.losingMoves.addMove(move);
      }
    }
    return NO_MOVE;
  }

  recordQuietCutoff(move: EncodedMove, depth: number): void {
    this.historyScores[move & MOVE_SQUARES_MASK] += depth * depth;
    if (move !== this.firstKiller) {
      this.secondKiller = this.firstKiller;
      this.firstKiller = move;
    }
  }

  /** Returns a pseudo-legal move, or NO_MOVE when the stage has none. */
  private runStage(): EncodedMove {
    // The stages that run most often come first, since the cases are compared in order.
    switch (this.stage) {
      case QUIET_STAGE:
        return this.pickQuietMove() || this.finishStage(NO_MOVE);
      case WINNING_TACTICAL_STAGE:
        return this.pickWinningTacticalMove() || this.finishStage(NO_MOVE);
      case LOSING_TACTICAL_STAGE:
        return this.losingMoves.takeNextMove() || this.finishStage(NO_MOVE);
      case HASH_MOVE_STAGE:
        return this.finishStage(this.hashMove);
      case GENERATE_TACTICAL_STAGE:
        this.generateTacticalMoves();
        return this.finishStage(NO_MOVE);
      case GENERATE_QUIET_STAGE:
        this.generateQuietMoves();
        return this.finishStage(NO_MOVE);
      case FIRST_KILLER_STAGE:
        return this.finishStage(this.isUsableKiller(this.firstKiller) ? this.firstKiller : NO_MOVE);
      case SECOND_KILLER_STAGE:
        return this.finishStage(
          this.isUsableKiller(this.secondKiller) ? this.secondKiller : NO_MOVE,
        );
      default:
        return NO_MOVE;
    }
  }

  private finishStage(lastMove: EncodedMove): EncodedMove {
    this.stage += 1;
    return lastMove;
  }

  private isUsableKiller(move: EncodedMove): boolean {
    return move !== this.hashMove && !this.skipsQuietMoves && isPseudoLegal(this.position, move);
  }

  /** Orders by the most valuable victim, then by the least valuable attacker. */
  private generateTacticalMoves(): void {
    const { queue } = this;
    queue.clearMoves();
    this.losingMoves.clearMoves();
    addTacticalMoves(this.position, queue);
    const { moves, scores, count } = queue;
    for (let index = 0; index < count; index += 1) {
      const move = moves[index];
      scores[index] = getMaterialGain(move) - getMovedType(move);
    }
  }

  /** Orders by how often each move has caused a cutoff elsewhere in the search. */
  private generateQuietMoves(): void {
    const { queue, position, historyScores, skipsQuietMoves } = this;
    const { hashMove, firstKiller, secondKiller } = this;
    queue.clearMoves();
    addQuietMoves(position, queue);
    const { moves, scores, count } = queue;
    let keptCount = 0;
    for (let index = 0; index < count; index += 1) {
      const move = moves[index];
      const isKiller = move === firstKiller || move === secondKiller;
      const wasPicked = move === hashMove || (isKiller && this.isUsableKiller(move));
      if (!wasPicked && (!skipsQuietMoves || isQuietCheck(position, move))) {
        moves[keptCount] = move;
        scores[keptCount] = historyScores[move & MOVE_SQUARES_MASK];
        keptCount += 1;
      }
    }
    queue.count = keptCount;
  }

  private pickQuietMove(): EncodedMove {
    const { queue } = this;
    return queue.takenCount < SORTED_QUIET_MOVE_COUNT ? queue.takeBestMove() : queue.takeNextMove();
  }
}
