import { useEffect, useMemo, useReducer } from 'react';
import { getLessonMarks, type LessonMarks } from '../../coaching/lesson/lessonMarks';
import {
  createLessonState,
  getEarnedStars,
  reduceLesson,
} from '../../coaching/lesson/lessonReducer';
import {
  getCurrentStep,
  type LessonEvent,
  type LessonState,
} from '../../coaching/lesson/lessonState';
import { useServices } from '../../context/ServicesContext';
import { getPathNode } from '../../curriculum/path';
import { useFeedback } from '../../hooks/useFeedback';
import { useNarration, type Narration } from '../../hooks/useNarration';
import { useScreenTimeout } from '../../hooks/useScreenTimeout';
import { nodeCompleted } from '../../store/adventureSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectActiveProfile } from '../../store/profilesSlice';
import type { ScreenProps } from '../../types/navigation';

interface LessonViewModel {
  state: LessonState;
  marks: LessonMarks;
  narration: Narration;
  sendEvent: (event: LessonEvent) => void;
}

/** The other phases end with an answer or with their speech. */
const PHASE_DURATIONS_MS: Partial<Record<LessonState['phase'], number>> = {
  playingIntro: 1600,
  playingMistake: 1100,
  playingFollowUp: 1100,
};

function createInitialState(nodeId: string): LessonState {
  const node = getPathNode(nodeId);
  if (node.kind !== 'lesson') {
    throw new RangeError(`nodeId must name a lesson node, received ${nodeId}`);
  }
  return createLessonState(node.refId);
}

export function useLesson({ navigation, route }: ScreenProps<'Lesson'>): LessonViewModel {
  const { nodeId } = route.params;
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const playFeedback = useFeedback();
  const { id: profileId } = useAppSelector(selectActiveProfile);
  const [state, sendEvent] = useReducer(reduceLesson, nodeId, createInitialState);
  const marks = useMemo(() => getLessonMarks(state), [state]);

  const { phase, lessonId } = state;
  const isPraising = phase === 'praising';
  const endPhase = (): void => sendEvent({ type: 'phaseEnded' });
  useScreenTimeout(endPhase, PHASE_DURATIONS_MS[phase] ?? null, state);
  const narration = useNarration({
    lines: state.lineIds,
    key: state.missCount,
    promptLines:
      phase === 'awaitingAnswer' ? [`lesson.${getCurrentStep(state).id}.prompt`] : state.lineIds,
    onEnd: isPraising ? endPhase : undefined,
  });

  const foundCount = state.foundSquares.length;
  const hasSucceeded = isPraising || (phase === 'awaitingAnswer' && foundCount > 0);
  useEffect(() => {
    if (hasSucceeded) {
      playFeedback('star');
    }
  }, [foundCount, hasSucceeded, playFeedback]);

  // Saved before the last praise ends, so that leaving during it loses nothing.
  const stars = getEarnedStars(state);
  useEffect(() => {
    if (stars !== null) {
      dispatch(nodeCompleted({ profileId, nodeId, stars, completedAt: clock.now().toISOString() }));
    }
  }, [clock, dispatch, nodeId, profileId, stars]);

  useEffect(() => {
    if (phase === 'finished' && stars !== null) {
      navigation.replace('Result', {
        stars,
        praiseLineId: `lesson.${lessonId}.summary`,
        retryRoute: ['Lesson', { nodeId }],
      });
    }
  }, [lessonId, navigation, nodeId, phase, stars]);

  return { state, marks, narration, sendEvent };
}
