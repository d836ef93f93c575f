import { hasBareKing } from '../../chess/kingRegion';
import { getPositionStatus } from '../../chess/rules';
import { LESSONS } from '../../curriculum/lessons';
import { calculateLessonStars } from '../../progress/stars';
import type { LessonId, StarCount } from '../../types/adventure';
import type { DisplayedPosition } from '../../types/board';
import { getDisplayedPosition } from '../getDisplayedPosition';
import { completeStep, handleAnswer, recordMiss } from './lessonAnswers';
import {
  getCurrentStep,
  type LessonEvent,
  type LessonProgress,
  type LessonState,
} from './lessonState';

function isLastStep({ lessonId, stepIndex }: LessonProgress): boolean {
  return stepIndex === LESSONS[lessonId].steps.length - 1;
}

function askPrompt(state: LessonProgress): LessonState {
  return {
    ...state,
    phase: 'awaitingAnswer',
    lineIds: [`lesson.${getCurrentStep(state).id}.prompt`],
  };
}

function startStep(
  {
    lessonId,
    hintCount,
    revealCount,
  }: Pick<LessonProgress, 'lessonId' | 'hintCount' | 'revealCount'>,
  stepIndex: number,
): LessonState {
  const { fen, introMove } = LESSONS[lessonId].steps[stepIndex];
  const progress: LessonProgress = {
    lessonId,
    stepIndex,
    position: { fen, lastMove: null },
    foundSquares: [],
    movesSinceStarCount: 0,
    missCount: 0,
    hintCount,
    revealCount,
    lineIds: ['lesson.watch'],
  };
  return introMove ? { ...progress, phase: 'playingIntro', introMove } : askPrompt(progress);
}

function rewindMistake(state: LessonProgress, position: DisplayedPosition): LessonState {
  const { fen } = state.position;
  const isStalemate = hasBareKing(fen, 'b') && getPositionStatus(fen) === 'stalemate';
  return recordMiss({ ...state, position }, isStalemate ? ['lesson.stalemate'] : []);
}

function advancePhase(state: LessonState): LessonState {
  switch (state.phase) {
    case 'playingIntro':
      return askPrompt({
        ...state,
        position: getDisplayedPosition(state.position.fen, state.introMove),
      });
    case 'playingMistake':
      return state.refutation
        ? {
            ...state,
            position: getDisplayedPosition(state.position.fen, state.refutation),
            refutation: null,
          }
        : rewindMistake(state, state.positionBefore);
    case 'playingFollowUp': {
      const [move, ...pendingMoves] = state.pendingMoves;
      return completeStep(
        { ...state, position: getDisplayedPosition(state.position.fen, move) },
        pendingMoves,
      );
    }
    case 'praising':
      return isLastStep(state)
        ? { ...state, phase: 'finished' }
        : startStep(state, state.stepIndex + 1);
    default:
      return state;
  }
}

export function createLessonState(lessonId: LessonId): LessonState {
  return startStep({ lessonId, hintCount: 0, revealCount: 0 }, 0);
}

export function reduceLesson(state: LessonState, event: LessonEvent): LessonState {
  if (event.type === 'phaseEnded') {
    return advancePhase(state);
  }
  return state.phase === 'awaitingAnswer' ? handleAnswer(state, event) : state;
}

/** Returns null until the last step is answered, which is before its praise ends. */
export function getEarnedStars(state: LessonState): StarCount | null {
  const isAnswered = state.phase === 'praising' || state.phase === 'finished';
  return isAnswered && isLastStep(state)
    ? calculateLessonStars(state.hintCount, state.revealCount)
    : null;
}
