import { LESSONS, type LessonStepId } from '../../curriculum/lessons';
import type { SpeechLineId } from '../../curriculum/speechLines';
import type { LessonId } from '../../types/adventure';
import type { DisplayedPosition } from '../../types/board';
import type { Square, UciMove } from '../../types/chess';
import type { CollectTask, LessonStep } from '../../types/lesson';

export interface LessonProgress {
  lessonId: LessonId;
  stepIndex: number;
  position: DisplayedPosition;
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
    | { phase: 'playingMistake'; refutation: UciMove | null; positionBefore: DisplayedPosition }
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

export function listRemainingSquares(state: LessonProgress, squares: readonly Square[]): Square[] {
  return squares.filter((square) => !state.foundSquares.includes(square));
}

/** Returns the current square of the piece that collects the stars. */
export function getCollectorSquare(state: LessonProgress, task: CollectTask): Square {
  return state.position.lastMove?.to ?? task.pieceSquare;
}
