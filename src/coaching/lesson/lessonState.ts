import { applyMove } from '../../chess/rules';
import { LESSONS, type LessonStepId } from '../../curriculum/lessons';
import type { SpeechLineId } from '../../curriculum/speechLines';
import type { LessonId } from '../../types/adventure';
import type { Square, SquarePair, UciMove } from '../../types/chess';
import type { CollectTask, LessonStep } from '../../types/lesson';

export const HINT_MISS_COUNT = 1;
export const REVEAL_MISS_COUNT = 2;

export interface LessonPosition {
  fen: string;
  lastMove: SquarePair | null;
}

export interface LessonProgress {
  lessonId: LessonId;
  stepIndex: number;
  position: LessonPosition;
  /** The answers tapped or the stars collected in this step. */
  foundSquares: readonly Square[];
  movesSinceStarCount: number;
  /** In this step. `hintCount` and `revealCount` cover the whole lesson. */
  missCount: number;
  hintCount: number;
  revealCount: number;
  /** The lines that the coach speaks next, or spoke last. */
  lineIds: readonly SpeechLineId[];
}

export type LessonState = LessonProgress &
  (
    | { phase: 'playingIntro'; introMove: UciMove }
    | { phase: 'awaitingAnswer' }
    | { phase: 'playingMistake'; refutation: UciMove | null; positionBefore: LessonPosition }
    | { phase: 'playingFollowUp'; pendingMoves: readonly UciMove[] }
    | { phase: 'praising' }
    | { phase: 'finished' }
  );

export type LessonEvent =
  | { type: 'squareTapped'; square: Square }
  /** `move` must be legal. */
  | { type: 'movePlayed'; move: UciMove }
  | { type: 'illegalMoveAttempted'; reasonLineId: SpeechLineId }
  /** The animation or the speech of a phase without input has ended. */
  | { type: 'phaseEnded' };

export function getCurrentStep({ lessonId, stepIndex }: LessonProgress): LessonStep<LessonStepId> {
  return LESSONS[lessonId].steps[stepIndex];
}

export function applyLessonMove({ fen }: LessonPosition, move: UciMove): LessonPosition {
  const { from, to, fenAfter } = applyMove(fen, move);
  return { fen: fenAfter, lastMove: { from, to } };
}

export function listRemainingSquares(state: LessonProgress, squares: readonly Square[]): Square[] {
  return squares.filter((square) => !state.foundSquares.includes(square));
}

/** Returns the current square of the piece that collects the stars. */
export function getCollectorSquare(state: LessonProgress, task: CollectTask): Square {
  return state.position.lastMove?.to ?? task.pieceSquare;
}
