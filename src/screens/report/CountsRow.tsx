import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { WeekCounts } from '../../types/report';
import { Card } from '../../ui/components/Card';
import { Text } from '../../ui/components/Text';
import { SPACING } from '../../ui/tokens';

interface CountsRowProps {
  counts: WeekCounts;
}

const COUNT_FIELDS = ['gamesCount', 'stopsCount', 'stopsSolved'] as const;

export function CountsRow({ counts }: CountsRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {COUNT_FIELDS.map((field) => {
        const count = counts[field];
        const name = t(`parent.report.counts.${field}`, { count });
        return (
          <Card key={field} style={styles.card} faceStyle={styles.face}>
            <View accessible aria-label={t('parent.report.countLabel', { name, value: count })}>
              <Text variant='display' align='center'>
                {count}
              </Text>
              <Text variant='caption' color='textSecondary' align='center'>
                {name}
              </Text>
            </View>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  card: { flexGrow: 1, minWidth: '28%' },
  face: { padding: SPACING.md },
});
