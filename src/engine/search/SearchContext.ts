import * as encoding from '../encoding';
import type { EncodedMove } from '../encoding';
import type { SearchRequest } from '../Engine';
import { Evaluator } from '../evaluation/Evaluator';
import type { Position } from '../Position';
import { parseFen } from '../positionFen';
import * as scores from '../scores';
import { MovePicker } from './MovePicker';
import { SearchFrame } from './SearchFrame';
import type { TranspositionTable } from './TranspositionTable';

const { NO_PIECE, NO_SQUARE, MOVE_SQUARES_MASK, getPromotionType } = encoding;
const { DRAW_SCORE_CP, MATE_SCORE_CP, MAX_PLY } = scores;

/** The state that all the nodes of one search share. */
export class SearchContext {
  readonly position: Position;
  readonly evaluator: Evaluator;
  readonly table: TranspositionTable;
  /** Indexed by ply. */
  readonly frames: SearchFrame[];
  readonly usesQuiescence: boolean;
  readonly maxNodes: number;
  /** The number of moves made, null moves included. */
  nodeCount = 0;
  /** The `nodeCount` at which the running quiescence search must return. */
  quiescenceNodeLimit = 0;
  private readonly isPawnRace: boolean;

  constructor(request: SearchRequest, table: TranspositionTable) {
    const position = parseFen(request.fen);
    const historyScoresBySide = position.board.sides.map(
      () => new Int32Array(MOVE_SQUARES_MASK + 1),
    );
    this.position = position;
    this.evaluator = new Evaluator(position, request);
    this.table = table;
    this.frames = Array.from(
      { length: MAX_PLY + 1 },
      (_, ply) => new SearchFrame(ply, new MovePicker(position, historyScoresBySide[ply % 2])),
    );
    this.usesQuiescence = request.usesQuiescence ?? true;
    this.maxNodes = request.maxNodes ?? Infinity;
    this.isPawnRace = position.board.isPawnRace();
  }

  /** Such a move is scored like a mate. */
  isWinningPromotion(move: EncodedMove): boolean {
    return this.isPawnRace && getPromotionType(move) !== NO_PIECE;
  }

  /** Scores the side to move when it has no legal move. Without a king, its material decides. */
  evaluateFinalPosition(ply: number): number {
    const { position } = this;
    if (position.board.sides[position.sideToMove].kingSquare === NO_SQUARE) {
      return this.evaluator.evaluatePosition();
    }
    return position.isInCheck() ? ply - MATE_SCORE_CP : DRAW_SCORE_CP;
  }
}
