import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SpeakingCoach } from '../../components/coach/SpeakingCoach';
import { SpeechBubble } from '../../components/coach/SpeechBubble';
import { ChildScreenLayout } from '../../components/layout/ChildScreenLayout';
import { MeadowScenery } from '../../components/layout/MeadowScenery';
import { useNarration, type Narration } from '../../hooks/useNarration';
import { Card } from '../../ui/components/Card';
import { Glyph } from '../../ui/components/Glyph';
import { IconButton } from '../../ui/components/IconButton';
import { MeasuredView } from '../../ui/components/MeasuredView';
import { ProgressBar } from '../../ui/components/ProgressBar';
import { SIZE, SPACING } from '../../ui/tokens';

interface ThinkingCoachLayoutProps {
  narration: Narration;
  onBack: () => void;
  children: ReactNode;
}

interface ReplayIntroProps {
  fraction: number;
  onSpeechEnd: () => void;
  onBack: () => void;
}

interface ReplayLoadFailureProps {
  onRetry: () => void;
  onBack: () => void;
}

function ThinkingCoachLayout({
  narration,
  onBack,
  children,
}: ThinkingCoachLayoutProps): ReactElement {
  return (
    <ChildScreenLayout narration={narration} background={<MeadowScenery />} onBack={onBack}>
      <View style={styles.content}>
        <SpeechBubble text={narration.caption} tail='bottom' style={styles.bubble} />
        <MeasuredView>
          {({ width, height }) => (
            <SpeakingCoach
              narration={narration}
              pose='thinking'
              maxHeight={height}
              maxWidth={width}
            />
          )}
        </MeasuredView>
        {children}
      </View>
    </ChildScreenLayout>
  );
}

/** Shown while the game is analyzed, and at least until its opening line ends. */
export function ReplayIntro({ fraction, onSpeechEnd, onBack }: ReplayIntroProps): ReactElement {
  const { t } = useTranslation();
  const narration = useNarration({
    lines: ['replay.preparing'],
    promptLines: ['replay.stillPreparing'],
    onEnd: onSpeechEnd,
  });
  return (
    <ThinkingCoachLayout narration={narration} onBack={onBack}>
      <Card faceStyle={styles.progressCard}>
        <Glyph name='replay' size={28} color='primary' />
        <View style={styles.progressBar}>
          <ProgressBar label={t('replay.preparing')} fraction={fraction} />
        </View>
      </Card>
    </ThinkingCoachLayout>
  );
}

export function ReplayLoadFailure({ onRetry, onBack }: ReplayLoadFailureProps): ReactElement {
  const { t } = useTranslation();
  const narration = useNarration({ lines: ['replay.loadFailed'] });
  return (
    <ThinkingCoachLayout narration={narration} onBack={onBack}>
      <IconButton glyph='retry' tone='primary' label={t('common.retry')} onPress={onRetry} />
    </ThinkingCoachLayout>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    width: '100%',
    maxWidth: SIZE.maxContentWidth,
    maxHeight: 700,
    alignSelf: 'center',
    gap: SPACING.lg,
    padding: SPACING.xl,
  },
  bubble: { minHeight: 88 },
  progressCard: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  progressBar: { flex: 1 },
});
