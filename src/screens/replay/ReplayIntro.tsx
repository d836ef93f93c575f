import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CoachMessageLayout } from '../../components/layout/CoachMessageLayout';
import { useNarration } from '../../hooks/useNarration';
import { Card } from '../../ui/components/Card';
import { Glyph } from '../../ui/components/Glyph';
import { ProgressBar } from '../../ui/components/ProgressBar';
import { SPACING } from '../../ui/tokens';

interface ReplayIntroProps {
  fraction: number;
  onSpeechEnd: () => void;
  onBack: () => void;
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
    <CoachMessageLayout narration={narration} pose='thinking' onBack={onBack}>
      <Card faceStyle={styles.progressCard}>
        <Glyph name='replay' size={28} color='primary' />
        <View style={styles.progressBar}>
          <ProgressBar label={t('replay.preparing')} fraction={fraction} />
        </View>
      </Card>
    </CoachMessageLayout>
  );
}

const styles = StyleSheet.create({
  progressCard: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  progressBar: { flex: 1 },
});
