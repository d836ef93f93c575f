import type { BoardMarks } from './board';
import type { Square, SquarePair, UciMove } from './chess';

export const STEP_LINE_ROLES = ['prompt', 'hint', 'praise'] as const;
export type StepLineRole = (typeof STEP_LINE_ROLES)[number];

/** The child taps each of `answerSquares`, in any order. */
export interface TapTask {
  kind: 'tap';
  answerSquares: readonly Square[];
  /** Highlighted after the first miss. */
  hintSquares: readonly Square[];
}

/** The child plays one of `acceptedMoves`. */
export interface MoveTask {
  kind: 'move';
  /** Every move that answers the prompt. The hint and the reveal use the first. */
  acceptedMoves: readonly UciMove[];
  /** Set when the prompt names the destination, so that a tap on it alone is no answer. */
  requiresPieceSelection?: boolean;
  /** Played automatically after the answer. */
  followUpMoves?: readonly UciMove[];
}

/** The child moves one piece by any route onto each of `starSquares`; the opponent never moves. */
export interface CollectTask {
  kind: 'collect';
  pieceSquare: Square;
  starSquares: readonly Square[];
}

/** The child always plays White. */
export type LessonStep<StepId extends string = string> = (TapTask | MoveTask | CollectTask) &
  Record<StepLineRole, string> & {
    /** Unique among all lessons; it names the step's recordings. */
    id: StepId;
    fen: string;
    /** Played automatically from `fen` before the prompt. */
    introMove?: UciMove;
    /** Shown with the prompt, until the child moves. */
    promptMarks?: BoardMarks;
    /** The pieces whose material value is shown with the prompt. */
    valueSquares?: readonly Square[];
    /** Drawn as threat arrows once the step is answered. */
    answerAttacks?: readonly SquarePair[];
    /** Shades the squares that the black king can reach, in every position of the step. */
    showsKingRegion?: boolean;
  };

export interface Lesson<StepId extends string = string> {
  steps: readonly LessonStep<StepId>[];
  /** Spoken on the result screen. */
  summary: string;
}
