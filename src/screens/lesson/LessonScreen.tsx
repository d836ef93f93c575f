import type { ReactElement } from 'react';
import { getCurrentStep, type LessonState } from '../../coaching/lesson/lessonState';
import { PlayableBoard } from '../../components/board/PlayableBoard';
import { ActivityLayout } from '../../components/layout/ActivityLayout';
import { LESSONS } from '../../curriculum/lessons';
import { getPathNode } from '../../curriculum/path';
import type { Square } from '../../types/chess';
import type { CoachPose } from '../../types/coach';
import type { ScreenProps } from '../../types/navigation';
import { StepDots } from '../../ui/components/StepDots';
import { DURATION_MS } from '../../ui/tokens';
import { useLesson } from './useLesson';

const PHASE_POSES: Partial<Record<LessonState['phase'], CoachPose>> = {
  playingMistake: 'thinking',
  playingFollowUp: 'thinking',
  praising: 'encouraging',
  finished: 'cheering',
};

export function LessonScreen({ navigation, route }: ScreenProps<'Lesson'>): ReactElement {
  const { state, marks, narration, sendEvent } = useLesson({ navigation, route });
  const step = getCurrentStep(state);
  const answerMode = step.kind === 'tap' ? 'tap' : 'move';
  const tapSquare = (square: Square): void => sendEvent({ type: 'squareTapped', square });
  return (
    <ActivityLayout
      narration={narration}
      pose={PHASE_POSES[state.phase]}
      bigIdeaId={getPathNode(route.params.nodeId).bigIdeaId}
      onBack={() => navigation.goBack()}
      headerCenter={
        <StepDots stepCount={LESSONS[state.lessonId].steps.length} currentIndex={state.stepIndex} />
      }
      renderBoard={(boardSize) => (
        <PlayableBoard
          key={step.id}
          fen={state.position.fen}
          size={boardSize}
          marks={marks}
          defaultSquare={marks.defaultSquare}
          slideDurationMs={DURATION_MS.slowSlide}
          inputMode={state.phase === 'awaitingAnswer' ? answerMode : 'none'}
          onMove={(move) => sendEvent({ type: 'movePlayed', move })}
          onIllegalMove={(reasonLineId) =>
            sendEvent({ type: 'illegalMoveAttempted', reasonLineId })
          }
          onSquareTap={tapSquare}
          onTargetTap={tapSquare}
          onSpeak={narration.playLines}
        />
      )}
    />
  );
}
