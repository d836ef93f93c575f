import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { ParentScreenLayout } from '../../components/layout/ParentScreenLayout';
import { useBackOverride } from '../../hooks/useBackOverride';
import { Button } from '../../ui/components/Button';
import { Card } from '../../ui/components/Card';
import { Glyph } from '../../ui/components/Glyph';
import { Notice } from '../../ui/components/Notice';
import { ProgressBar } from '../../ui/components/ProgressBar';
import { Text } from '../../ui/components/Text';
import { useColors } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import type { UploadState } from './useScanScoresheet';

interface UploadViewProps {
  state: UploadState;
  onRetry: (uri: string) => void;
  onRestart: () => void;
}

const PROGRESS_FRACTIONS = { preparing: 1 / 3, reading: 2 / 3 };

/** Shows the photo while it is being read, and after a failure. */
export function UploadView({ state, onRetry, onRestart }: UploadViewProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { uri } = state;
  const canRetry = state.phase === 'failed' && state.reason === 'unavailable';
  useBackOverride(onRestart);

  return (
    <ParentScreenLayout
      title={t('scan.title')}
      onBack={onRestart}
      footer={
        state.phase === 'failed' && (
          <>
            {canRetry && uri && (
              <Button glyph='retry' label={t('common.retry')} onPress={() => onRetry(uri)} />
            )}
            <Button
              glyph='camera'
              tone={canRetry ? 'surface' : 'primary'}
              label={t('scan.newPhoto')}
              onPress={onRestart}
            />
          </>
        )
      }
    >
      <View style={[styles.photoFrame, { backgroundColor: colors.surfaceInset }]}>
        <Glyph name='photoLibrary' size={64} color='border' />
        {uri && (
          <Image
            accessible
            aria-label={t('scan.progress.photo')}
            source={{ uri }}
            resizeMode='contain'
            resizeMethod='resize'
            style={styles.photo}
          />
        )}
      </View>
      {state.phase === 'failed' ? (
        <Notice
          glyph={canRetry ? 'offline' : 'warning'}
          title={t(`scan.errors.${state.reason}.title`)}
          message={t(`scan.errors.${state.reason}.message`)}
        />
      ) : (
        <Card>
          <View style={styles.status}>
            <Text variant='title' style={styles.statusText}>
              {t(`scan.progress.${state.phase}`)}
            </Text>
            <ActivityIndicator aria-hidden color={colors.primary} />
          </View>
          <ProgressBar
            label={t(`scan.progress.${state.phase}`)}
            fraction={PROGRESS_FRACTIONS[state.phase]}
          />
          <Text variant='caption' color='textSecondary'>
            {t('scan.progress.privacy')}
          </Text>
        </Card>
      )}
    </ParentScreenLayout>
  );
}

const styles = StyleSheet.create({
  photoFrame: {
    flexGrow: 1,
    minHeight: 160,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
  },
  photo: { position: 'absolute', inset: SPACING.md },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  statusText: { flex: 1 },
});
