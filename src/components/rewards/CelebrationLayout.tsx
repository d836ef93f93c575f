import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import type { Narration } from '../../hooks/useNarration';
import { useSafeAreaSize } from '../../hooks/useSafeAreaSize';
import type { StarCount } from '../../types/adventure';
import { MeasuredView } from '../../ui/components/MeasuredView';
import { CENTERED_COLUMN, SPACING } from '../../ui/tokens';
import { SpeakingCoach } from '../coach/SpeakingCoach';
import { ChildScreenLayout } from '../layout/ChildScreenLayout';
import { Scenery } from '../layout/Scenery';
import { Confetti } from './Confetti';
import { StarArc } from './StarArc';

interface CelebrationLayoutProps {
  narration: Narration;
  scenery: number;
  /** Shown above the coach. */
  starCount?: StarCount;
  onBack: () => void;
  /** Below the coach in portrait, and beside him in landscape. */
  children: ReactNode;
}

/** Fractions of the area that the stars and the coach share. */
const STAR_ARC_WIDTH_FRACTION = 0.7;
const COACH_HEIGHT_FRACTION = 0.7;
const MAX_PANEL_WIDTH = 420;

/** A cheering coach under confetti, with a panel of details and buttons. */
export function CelebrationLayout({
  narration,
  scenery,
  starCount,
  onBack,
  children,
}: CelebrationLayoutProps): ReactElement {
  const { isLandscape } = useSafeAreaSize();
  const isScreenActive = useIsScreenActive();
  return (
    <ChildScreenLayout
      narration={narration}
      onBack={onBack}
      background={
        <>
          <Scenery source={scenery} />
          {isScreenActive && <Confetti />}
        </>
      }
    >
      <View style={[styles.content, isLandscape && styles.landscapeContent]}>
        <MeasuredView style={styles.coachArea}>
          {({ width, height }) => (
            <>
              {starCount !== undefined && (
                <View style={styles.stars}>
                  <StarArc
                    isAnimated
                    starCount={starCount}
                    width={Math.min(width, height) * STAR_ARC_WIDTH_FRACTION}
                  />
                </View>
              )}
              <SpeakingCoach
                narration={narration}
                pose='cheering'
                maxHeight={height * COACH_HEIGHT_FRACTION}
                maxWidth={width}
              />
            </>
          )}
        </MeasuredView>
        <View style={styles.panel}>{children}</View>
      </View>
    </ChildScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.screenMargin,
    paddingBottom: SPACING.lg,
  },
  landscapeContent: {
    flexDirection: 'row',
    gap: SPACING.xxl,
    paddingHorizontal: 56,
    paddingVertical: 56,
  },
  // The middle star rises between the header's buttons.
  coachArea: { marginTop: -48 },
  stars: { flex: 1, justifyContent: 'center' },
  panel: { ...CENTERED_COLUMN, maxWidth: MAX_PANEL_WIDTH, gap: SPACING.lg },
});
