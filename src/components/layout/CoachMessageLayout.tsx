import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Narration } from '../../hooks/useNarration';
import type { CoachPose } from '../../types/coach';
import { SPACING } from '../../ui/tokens';
import { AutoSizedCoach } from '../coach/AutoSizedCoach';
import { SpeechBubble } from '../coach/SpeechBubble';
import { ChildScreenLayout } from './ChildScreenLayout';
import { MeadowScenery } from './MeadowScenery';

interface CoachMessageLayoutProps {
  narration: Narration;
  pose?: CoachPose;
  onBack: () => void;
  /** Drawn below the coach. */
  children: ReactNode;
}

/** A child screen without a board: the coach stands in the meadow, below his caption. */
export function CoachMessageLayout({
  narration,
  pose,
  onBack,
  children,
}: CoachMessageLayoutProps): ReactElement {
  return (
    <ChildScreenLayout narration={narration} background={<MeadowScenery />} onBack={onBack}>
      <View style={styles.content}>
        <SpeechBubble text={narration.caption} tail='bottom' style={styles.bubble} />
        <AutoSizedCoach narration={narration} pose={pose} />
        {children}
      </View>
    </ChildScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    width: '100%',
    maxWidth: 460,
    maxHeight: 700,
    alignSelf: 'center',
    gap: SPACING.md,
    padding: SPACING.screenMargin,
  },
  bubble: { minHeight: 88 },
});
