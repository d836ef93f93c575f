import { isPromotionMove } from '../../src/chess/rules';
import { formatUciMove } from '../../src/chess/uci';
import { getLessonMarks } from '../../src/coaching/lesson/lessonMarks';
import { createLessonState, reduceLesson } from '../../src/coaching/lesson/lessonReducer';
import {
  getCurrentStep,
  type LessonEvent,
  type LessonState,
} from '../../src/coaching/lesson/lessonState';
import { REVEAL_MISS_COUNT } from '../../src/coaching/missCounts';
import type { LessonStepId } from '../../src/curriculum/lessons';
import type { LessonId } from '../../src/types/adventure';

const MAX_EVENT_COUNT = 100;

/** Returns what the reveal would ask the child to do in `state`. */
function getCorrectEvent(state: LessonState): LessonEvent {
  const { pointerSquare: to, defaultSquare: from } = getLessonMarks({
    ...state,
    missCount: REVEAL_MISS_COUNT,
  });
  if (!to) {
    return { type: 'phaseEnded' };
  }
  if (!from) {
    return { type: 'squareTapped', square: to };
  }
  const isPromotion = isPromotionMove(state.position.fen, { from, to });
  return {
    type: 'movePlayed',
    move: formatUciMove({ from, to, promotion: isPromotion ? 'q' : undefined }),
  };
}

/** Answers without a miss until the lesson finishes, or until `untilStepId` awaits its answer. */
export function solveLesson(lessonId: LessonId, untilStepId?: LessonStepId): LessonState {
  return continueLesson(createLessonState(lessonId), untilStepId);
}

/** Returns the taps and moves that answer one step. */
export function listStepAnswers(lessonId: LessonId, stepId: LessonStepId): LessonEvent[] {
  const events: LessonEvent[] = [];
  let state = solveLesson(lessonId, stepId);
  while (state.phase === 'awaitingAnswer') {
    const event = getCorrectEvent(state);
    events.push(event);
    state = reduceLesson(state, event);
  }
  return events;
}

export function continueLesson(initialState: LessonState, untilStepId?: LessonStepId): LessonState {
  let state = initialState;
  for (let eventCount = 0; eventCount < MAX_EVENT_COUNT; eventCount += 1) {
    if (
      state.phase === 'finished' ||
      (state.phase === 'awaitingAnswer' && getCurrentStep(state).id === untilStepId)
    ) {
      return state;
    }
    state = reduceLesson(state, getCorrectEvent(state));
  }
  throw new Error(`step ${getCurrentStep(state).id} is unsolved after ${MAX_EVENT_COUNT} events`);
}
