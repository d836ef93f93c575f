import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useDiagnostics } from '../../hooks/useDiagnostics';
import { Notice } from '../../ui/components/Notice';
import { CENTERED_COLUMN, SPACING } from '../../ui/tokens';

export function WriteFailureBanner(): ReactElement {
  const { t } = useTranslation();
  const reportEvent = useDiagnostics();
  useEffect(() => reportEvent('storageWriteFailed'), [reportEvent]);
  return (
    <SafeAreaView edges={['bottom']} style={styles.banner}>
      <Notice title={t('common.writeFailure.title')} message={t('common.writeFailure.message')} />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    bottom: 0,
    ...CENTERED_COLUMN,
    padding: SPACING.sm,
    pointerEvents: 'none',
  },
});
