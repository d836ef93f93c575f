import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ReviewArt from '../../assets/art/icons/own-mistakes-practice.svg';
import SleepArt from '../../assets/art/icons/sleep.svg';
import { SLEEPING_PIECE_ART } from '../../assets/art/sleepingPieceArt';
import { CoachMessageLayout } from '../../components/layout/CoachMessageLayout';
import { StarArc } from '../../components/rewards/StarArc';
import { useNarration } from '../../hooks/useNarration';
import { MAX_STARS } from '../../progress/stars';
import { Card } from '../../ui/components/Card';
import { IconButton } from '../../ui/components/IconButton';
import { SPACING } from '../../ui/tokens';

interface NoPuzzlesDueViewProps {
  /** True when no puzzle is scheduled for a later day either. */
  isComplete: boolean;
  onLeave: () => void;
}

const ART_SIZE = 88;
const PIECE_WIDTH = 75;
const SLEEPING_ARTS = [SLEEPING_PIECE_ART.w.p, SLEEPING_PIECE_ART.w.b, SLEEPING_PIECE_ART.w.n];

function SleepingPieces(): ReactElement {
  return (
    <View aria-hidden style={styles.sleepingPieces}>
      {SLEEPING_ARTS.map((Art, index) => (
        <Art key={index} width={PIECE_WIDTH} height={ART_SIZE} />
      ))}
      <SleepArt width={ART_SIZE / 2} height={ART_SIZE / 2} />
    </View>
  );
}

export function NoPuzzlesDueView({ isComplete, onLeave }: NoPuzzlesDueViewProps): ReactElement {
  const { t } = useTranslation();
  const narration = useNarration({ lines: [isComplete ? 'review.complete' : 'review.nothingDue'] });
  return (
    <CoachMessageLayout
      narration={narration}
      pose={isComplete ? 'cheering' : undefined}
      onBack={onLeave}
    >
      <Card tone={isComplete ? 'yellow' : 'purple'} faceStyle={styles.picture}>
        {isComplete ? (
          <>
            <ReviewArt width={ART_SIZE} height={ART_SIZE} />
            <StarArc isAnimated starCount={MAX_STARS} width={ART_SIZE * 2} />
          </>
        ) : (
          <SleepingPieces />
        )}
      </Card>
      <IconButton glyph='next' tone='primary' label={t('common.continue')} onPress={onLeave} />
    </CoachMessageLayout>
  );
}

const styles = StyleSheet.create({
  picture: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.sm,
  },
  sleepingPieces: { flexDirection: 'row' },
});
