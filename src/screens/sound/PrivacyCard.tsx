import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Glyph } from '../../ui/components/Glyph';
import { ListCard } from '../../ui/components/ListCard';
import { Text } from '../../ui/components/Text';
import { SPACING } from '../../ui/tokens';
import { SwitchRow } from './SwitchRow';

const PARAGRAPH_KEYS = ['summary', 'server', 'diagnostics'] as const;

export function PrivacyCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListCard>
      <View style={styles.statement}>
        <View style={styles.heading}>
          <Glyph name='privacy' size={26} color='primary' />
          <Text role='heading' variant='title'>
            {t('parent.sound.privacy.title')}
          </Text>
        </View>
        {PARAGRAPH_KEYS.map((paragraphKey) => (
          <Text key={paragraphKey} variant='caption' color='textSecondary'>
            {t(`parent.sound.privacy.${paragraphKey}`)}
          </Text>
        ))}
      </View>
      <SwitchRow settingName='diagnosticsEnabled' glyph='chart' tone='green' />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  statement: { gap: SPACING.sm, padding: SPACING.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
