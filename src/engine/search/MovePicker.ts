import * as encoding from '../encoding';
import type { EncodedMove } from '../encoding';
import * as moveGeneration from '../moveGeneration';
import { MoveList } from '../MoveList';
import type { Position } from '../Position';
import * as staticExchange from '../staticExchange';
import * as movePredicates from './movePredicates';

const { NO_MOVE, MOVE_SQUARES_MASK, getMovedType } = encoding;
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

/** Later quiet moves so rarely cause a cutoff that sorting them costs more than it saves. */
const SORTED_QUIET_MOVE_COUNT = 5;

/**
 * Hands out the pseudo-legal moves of one ply, the most promising first. Most nodes end after a
 * move or two, so each group of moves is generated only when the previous one has run out.
 */
export class MovePicker {
  /** When set before the quiet moves are generated, those that give no check are left out. */
  skipsQuietMoves = false;
  private readonly position: Position;
  private readonly historyScores: Int32Array;
  private readonly list = new MoveList();
  private readonly scores: number[] = [];
  private readonly losingMoves = new MoveList();
  private stage: number = HASH_MOVE_STAGE;
  private nextIndex = 0;
  private hashMove: EncodedMove = NO_MOVE;
  /** Killer moves: the last two quiet moves that caused a cutoff at this ply. */
  private firstKiller: EncodedMove = NO_MOVE;
  private secondKiller: EncodedMove = NO_MOVE;

  /** `historyScores` is indexed by `move & MOVE_SQUARES_MASK` and shared between plies. */
  constructor(position: Position, historyScores: Int32Array) {
    this.position = position;
    this.historyScores = historyScores;
  }

  /** Prepares `pickMove`. `hashMove` is the transposition table's best move, or NO_MOVE. */
  startAllMoves(hashMove: EncodedMove): void {
    this.hashMove = isPseudoLegal(this.position, hashMove) ? hashMove : NO_MOVE;
    this.skipsQuietMoves = false;
    this.stage = HASH_MOVE_STAGE;
  }

  /** Prepares `pickWinningTacticalMove` alone. */
  startTacticalMoves(): void {
    this.hashMove = NO_MOVE;
    this.generateTacticalMoves();
  }

  /** Returns NO_MOVE after the last move. */
  pickMove(): EncodedMove {
    let move: EncodedMove = NO_MOVE;
    while (move === NO_MOVE && this.stage < LOSING_TACTICAL_STAGE) {
      const { stage } = this;
      move = this.runStage(stage);
      if (move === NO_MOVE || (stage !== WINNING_TACTICAL_STAGE && stage !== QUIET_STAGE)) {
        this.stage = stage + 1;
      }
    }
    return move === NO_MOVE ? this.pickLosingTacticalMove() : move;
  }

  /** Returns the next capture or promotion that loses no material, or NO_MOVE. */
  pickWinningTacticalMove(): EncodedMove {
    while (this.nextIndex < this.list.count) {
      const move = this.takeBestMove();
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

  private runStage(stage: number): EncodedMove {
    switch (stage) {
      case HASH_MOVE_STAGE:
        return this.hashMove;
      case GENERATE_TACTICAL_STAGE:
        this.generateTacticalMoves();
        return NO_MOVE;
      case WINNING_TACTICAL_STAGE:
        return this.pickWinningTacticalMove();
      case FIRST_KILLER_STAGE:
        return this.isUsableKiller(this.firstKiller) ? this.firstKiller : NO_MOVE;
      case SECOND_KILLER_STAGE:
        return this.isUsableKiller(this.secondKiller) ? this.secondKiller : NO_MOVE;
      case GENERATE_QUIET_STAGE:
        this.generateQuietMoves();
        return NO_MOVE;
      default:
        return this.pickQuietMove();
    }
  }

  private isUsableKiller(move: EncodedMove): boolean {
    return move !== this.hashMove && isPseudoLegal(this.position, move);
  }

  /** Orders by the most valuable victim, then by the least valuable attacker. */
  private generateTacticalMoves(): void {
    const { list, scores } = this;
    list.count = 0;
    this.losingMoves.count = 0;
    this.nextIndex = 0;
    addTacticalMoves(this.position, list);
    for (let index = 0; index < list.count; index += 1) {
      const move = list.moves[index];
      scores[index] = getMaterialGain(move) - getMovedType(move);
    }
  }

  /** Orders by how often each move has caused a cutoff elsewhere in the search. */
  private generateQuietMoves(): void {
    const { list, scores, position, historyScores, skipsQuietMoves } = this;
    const { hashMove, firstKiller, secondKiller } = this;
    const { moves } = list;
    list.count = 0;
    addQuietMoves(position, list);
    let keptCount = 0;
    for (let index = 0; index < list.count; index += 1) {
      const move = moves[index];
      const wasPicked =
        move === hashMove ||
        ((move === firstKiller || move === secondKiller) && this.isUsableKiller(move));
      if (!wasPicked && (!skipsQuietMoves || isQuietCheck(position, move))) {
        moves[keptCount] = move;
        scores[keptCount] = historyScores[move & MOVE_SQUARES_MASK];
        keptCount += 1;
      }
    }
    list.count = keptCount;
    this.nextIndex = 0;
  }

  private pickQuietMove(): EncodedMove {
    const { list, nextIndex } = this;
    if (nextIndex >= list.count) {
      return NO_MOVE;
    }
    if (nextIndex < SORTED_QUIET_MOVE_COUNT) {
      return this.takeBestMove();
    }
    this.nextIndex += 1;
    return list.moves[nextIndex];
  }

  private pickLosingTacticalMove(): EncodedMove {
    const { losingMoves } = this;
    if (losingMoves.count === 0) {
      return NO_MOVE;
    }
    losingMoves.count -= 1;
    return losingMoves.moves[losingMoves.count];
  }

  /** One step of a selection sort. */
  private takeBestMove(): EncodedMove {
    const { scores, nextIndex } = this;
    const { moves, count } = this.list;
    let bestIndex = nextIndex;
    let bestScore = scores[nextIndex];
    for (let index = nextIndex + 1; index < count; index += 1) {
      if (scores[index] > bestScore) {
        bestIndex = index;
        bestScore = scores[index];
      }
    }
    const move = moves[bestIndex];
    if (bestIndex !== nextIndex) {
      moves[bestIndex] = moves[nextIndex];
      scores[bestIndex] = scores[nextIndex];
    }
    this.nextIndex = nextIndex + 1;
    return move;
  }
}
