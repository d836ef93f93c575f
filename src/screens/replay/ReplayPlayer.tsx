import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isPassingGrade } from '../../coaching/replay/gradeTry';
import { getReplayMarks } from '../../coaching/replay/replayMarks';
import { findCurrentStop, type ReplayState } from '../../coaching/replay/replayState';
import { PlayableBoard } from '../../components/board/PlayableBoard';
import { BigIdeaBadge } from '../../components/coach/BigIdeaBadge';
import { ActivityLayout } from '../../components/layout/ActivityLayout';
import type { CoachPose } from '../../types/coach';
import { IconButton } from '../../ui/components/IconButton';
import { DURATION_MS } from '../../ui/tokens';
import { ReplayTimeline } from './ReplayTimeline';
import { ShowMeButton } from './ShowMeButton';
import { useReplay } from './useReplay';

interface ReplayPlayerProps {
  initialState: ReplayState;
  onLeave: () => void;
  onRestart: () => void;
}

/** In these phases the coach moves a piece for the child to study. */
const SLOW_PHASES: readonly ReplayState['phase'][] = ['showingMistake', 'revealing', 'finished'];

function getCoachPose(state: ReplayState): CoachPose | undefined {
  switch (state.phase) {
    case 'announcingMistake':
      return 'stop';
    case 'showingMistake':
    case 'gradingTry':
      return 'thinking';
    case 'showingTry':
      return isPassingGrade(state.grade) ? 'cheering' : 'encouraging';
    case 'finished':
      return 'cheering';
    default:
      return undefined;
  }
}

export function ReplayPlayer({
  initialState,
  onLeave,
  onRestart,
}: ReplayPlayerProps): ReactElement {
  const { t } = useTranslation();
  const { state, sendEvent, narration, postponeReveal } = useReplay(initialState);
  const stop = state.phase === 'seeking' ? undefined : findCurrentStop(state);
  const marks = useMemo(() => getReplayMarks(state), [state]);
  const isAwaitingTry = state.phase === 'awaitingTry';
  const isFinished = state.phase === 'finished';

  return (
    <ActivityLayout
      narration={narration}
      pose={getCoachPose(state)}
      onBack={onLeave}
      onTouch={postponeReveal}
      headerCenter={
        stop && (
          <BigIdeaBadge bigIdeaId={stop.bigIdeaId} narration={narration} isTitleVisible={false} />
        )
      }
      banner={<ReplayTimeline state={state} />}
      primaryControl={
        isFinished ? (
          <IconButton
            glyph='check'
            tone='primary'
            label={t('replay.done')}
            onPress={onLeave}
            style={styles.doneButton}
          />
        ) : (
          <ShowMeButton
            disabled={!isAwaitingTry}
            onPress={() => sendEvent({ type: 'revealRequested' })}
          />
        )
      }
      secondaryControl={
        isFinished ? (
          <IconButton glyph='replay' label={t('replay.watchAgain')} onPress={onRestart} />
        ) : (
          <IconButton
            glyph='fastForward'
            label={t('replay.skip')}
            onPress={() => sendEvent({ type: 'skipRequested' })}
          />
        )
      }
      renderBoard={(size) => (
        <PlayableBoard
          fen={state.position.fen}
          size={size}
          orientation={state.record.game.childColor}
          marks={marks}
          slideDurationMs={
            SLOW_PHASES.includes(state.phase) ? DURATION_MS.slowSlide : DURATION_MS.slide
          }
          inputMode={isAwaitingTry ? 'move' : 'none'}
          onMove={(move) => sendEvent({ type: 'moveTried', move })}
          onSpeak={narration.playLines}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  doneButton: { flexGrow: 1 },
});
