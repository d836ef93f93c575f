import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ReviewArt from '../../assets/art/icons/own-mistakes-practice.svg';
import SleepArt from '../../assets/art/icons/sleep.svg';
import { SLEEPING_PIECE_ART } from '../../assets/art/sleepingPieceArt';
import { SpeakingCoach } from '../../components/coach/SpeakingCoach';
import { SpeechBubble } from '../../components/coach/SpeechBubble';
import { ChildScreenLayout } from '../../components/layout/ChildScreenLayout';
import { MeadowScenery } from '../../components/layout/MeadowScenery';
import { StarArc } from '../../components/rewards/StarArc';
import { useNarration } from '../../hooks/useNarration';
import { MAX_STARS } from '../../progress/stars';
import { Card } from '../../ui/components/Card';
import { IconButton } from '../../ui/components/IconButton';
import { MeasuredView } from '../../ui/components/MeasuredView';
import { SPACING } from '../../ui/tokens';

interface NoPuzzlesDueViewProps {
  /** True when no puzzle is scheduled for a later day either. */
  isComplete: boolean;
  onLeave: () => void;
}

const ART_SIZE = 88;
const SLEEPING_ARTS = [SLEEPING_PIECE_ART.w.p, SLEEPING_PIECE_ART.w.b, SLEEPING_PIECE_ART.w.n];

function SleepingPieces(): ReactElement {
  return (
    <View aria-hidden style={styles.sleepingPieces}>
      {SLEEPING_ARTS.map((Art, index) => (
        <Art key={index} width={ART_SIZE * 0.85} height={ART_SIZE} />
      ))}
      <SleepArt width={ART_SIZE / 2} height={ART_SIZE / 2} />
    </View>
  );
}

export function NoPuzzlesDueView({ isComplete, onLeave }: NoPuzzlesDueViewProps): ReactElement {
  const { t } = useTranslation();
  const narration = useNarration({ lines: [isComplete ? 'review.complete' : 'review.nothingDue'] });
  return (
    <ChildScreenLayout narration={narration} background={<MeadowScenery />} onBack={onLeave}>
      <View style={styles.content}>
        <SpeechBubble text={narration.caption} tail='bottom' style={styles.bubble} />
        <MeasuredView>
          {({ width, height }) => (
            <SpeakingCoach
              narration={narration}
              pose={isComplete ? 'cheering' : undefined}
              maxHeight={height}
              maxWidth={width}
            />
          )}
        </MeasuredView>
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
      </View>
    </ChildScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    width: '100%',
    maxWidth: 460,
    alignSelf: 'center',
    gap: SPACING.md,
    padding: SPACING.screenMargin,
  },
  bubble: { minHeight: 88 },
  picture: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.sm,
  },
  sleepingPieces: { flexDirection: 'row' },
});
