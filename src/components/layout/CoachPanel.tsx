import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Narration } from '../../hooks/useNarration';
import type { CoachPose } from '../../types/coach';
import type { BigIdeaId } from '../../types/curriculum';
import type { Tone } from '../../ui/theme';
import { CENTERED_COLUMN, SPACING } from '../../ui/tokens';
import { AutoSizedCoach } from '../coach/AutoSizedCoach';
import { BigIdeaBadge } from '../coach/BigIdeaBadge';
import { SpeakingCoach } from '../coach/SpeakingCoach';
import { SpeechBubble } from '../coach/SpeechBubble';

export interface CoachPanelProps {
  narration: Narration;
  pose?: CoachPose;
  bigIdeaId?: BigIdeaId;
  /** A child-sized button, shown instead of the Big Idea badge. Give it `flexGrow`. */
  primaryControl?: ReactNode;
  /** Follows `primaryControl`. A small phone has no room for it, so it must not be essential. */
  secondaryControl?: ReactNode;
}

interface CoachRowProps extends CoachPanelProps {
  width: number;
  height: number;
}

/** Below this height the badge or controls stand beside the bubble instead of under it. */
const MIN_STACKED_HEIGHT = 200;
const COACH_WIDTH_FRACTION = 0.42;
const COMPACT_COACH_WIDTH_FRACTION = 0.28;
const MAX_LARGE_CAPTION_LENGTH = 52;

function getBubbleTone(pose: CoachPose | undefined): Tone {
  return pose === 'stop' ? 'pink' : 'surface';
}

function PanelAccessory({
  narration,
  bigIdeaId,
  primaryControl,
  secondaryControl,
  isCompact,
}: CoachPanelProps & { isCompact: boolean }): ReactNode {
  if (primaryControl) {
    return (
      <View style={styles.controlRow}>
        {primaryControl}
        {!isCompact && secondaryControl}
      </View>
    );
  }
  return (
    bigIdeaId && (
      <BigIdeaBadge bigIdeaId={bigIdeaId} narration={narration} isTitleVisible={!isCompact} />
    )
  );
}

/** The coach, his caption and the accessory, below the board in portrait. */
export function CoachRow({ width, height, ...panelProps }: CoachRowProps): ReactElement {
  const { narration, pose } = panelProps;
  const isCompact = height < MIN_STACKED_HEIGHT;
  const hasLargeCaption = !isCompact && narration.caption.length <= MAX_LARGE_CAPTION_LENGTH;
  const maxHeight = height - SPACING.sm;
  return (
    <View style={[styles.row, isCompact && styles.compactRow, { height }]}>
      <SpeakingCoach
        narration={narration}
        pose={pose}
        maxHeight={height - SPACING.lg}
        maxWidth={width * (isCompact ? COMPACT_COACH_WIDTH_FRACTION : COACH_WIDTH_FRACTION)}
      />
      <View style={[styles.details, isCompact && styles.compactDetails, { maxHeight }]}>
        <SpeechBubble
          text={narration.caption}
          tone={getBubbleTone(pose)}
          textVariant={hasLargeCaption ? 'title' : 'label'}
          style={isCompact ? [styles.compactBubble, { maxHeight }] : styles.bubble}
        />
        <PanelAccessory {...panelProps} isCompact={isCompact} />
      </View>
    </View>
  );
}

/** The same parts, beside the board in landscape. */
export function CoachColumn(panelProps: CoachPanelProps): ReactElement {
  const { narration, pose } = panelProps;
  return (
    <View style={styles.column}>
      <SpeechBubble
        text={narration.caption}
        tone={getBubbleTone(pose)}
        tail='bottom'
        textVariant='heading'
        style={styles.columnBubble}
      />
      <AutoSizedCoach narration={narration} pose={pose} />
      <View style={styles.columnAccessory}>
        <PanelAccessory {...panelProps} isCompact={false} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    ...CENTERED_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.md,
  },
  compactRow: { paddingRight: SPACING.sm },
  details: { flex: 1, gap: SPACING.sm },
  compactDetails: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
  },
  bubble: { flexShrink: 1, minHeight: 112 },
  compactBubble: { flex: 1, minHeight: 96 },
  controlRow: { flexDirection: 'row', gap: SPACING.sm },
  column: { flex: 1, gap: SPACING.lg, paddingTop: SPACING.xxl },
  columnBubble: { minHeight: 132 },
  columnAccessory: { minHeight: 70 },
});
