import type { EncodedMove } from '../../engine/encoding';
import type { Position } from '../../engine/Position';
import type { MoveRisk } from '../../types/game';

/** What the searches found out about a move. Scores are from the child's side. */
export interface MoveAnalysis {
  positionBefore: Position;
  positionAfter: Position;
  move: EncodedMove;
  /** The best play from `positionBefore`; never empty. */
  bestVariation: EncodedMove[];
  /** The best play from `positionAfter`; empty when the opponent has no move. */
  replyVariation: EncodedMove[];
  bestScoreCp: number;
  moveScoreCp: number;
  scoreDropCp: number;
}

/** The part of a stop that shows the child why a move is risky. */
export type VisibleCause = Pick<MoveRisk, 'kind' | 'answerSquares' | 'attacks'>;
