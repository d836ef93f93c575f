import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/parent/Chip';
import { TitleRow } from '../../components/parent/TitleRow';
import { useCardLayout } from '../../components/parent/useCardLayout';
import { calculateSolvedPercentage, calculateTrendChange } from '../../progress/report/trend';
import type { WeekCounts } from '../../types/report';
import { Card } from '../../ui/components/Card';
import { Text } from '../../ui/components/Text';
import { useColors } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';

interface TrendCardProps {
  /** Oldest first; the last week is the reported one. */
  trend: readonly WeekCounts[];
  nickname: string;
}

interface TrendBarProps {
  counts: WeekCounts;
  isReportedWeek: boolean;
}

/** The height at 0%; each percent adds one point. */
const MIN_BAR_HEIGHT = 4;
/** Keeps "100%" on one line in a quarter of the narrowest card. */
const MAX_VALUE_FONT_SCALE = 1.6;

function TrendBar({ counts, isReportedWeek }: TrendBarProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { isStacked } = useCardLayout();
  const percentage = calculateSolvedPercentage(counts);
  const value =
    percentage === null ? t('parent.report.trend.noStops') : t('parent.percentage', { percentage });
  // Every date has the same number of lines, which keeps the bars on one baseline.
  const date = format(parseISO(counts.weekStart), isStacked ? "d'\n'MMM" : 'd MMM');
  const barColor = isReportedWeek ? colors.chartPrimary : colors.chartSecondary;
  return (
    <View
      accessible
      aria-label={t('parent.report.trend.week', { date, value })}
      style={styles.column}
    >
      <Text
        variant={isReportedWeek ? 'label' : 'caption'}
        color={isReportedWeek ? 'textPrimary' : 'textSecondary'}
        align='center'
        maxFontSizeMultiplier={MAX_VALUE_FONT_SCALE}
      >
        {value}
      </Text>
      <View
        style={[
          styles.bar,
          {
            height: MIN_BAR_HEIGHT + (percentage ?? 0),
            backgroundColor: percentage === null ? colors.divider : barColor,
          },
        ]}
      />
      <Text variant='caption' color='textSecondary' align='center'>
        {date}
      </Text>
    </View>
  );
}

export function TrendCard({ trend, nickname }: TrendCardProps): ReactElement {
  const { t } = useTranslation();
  const change = calculateTrendChange(trend);
  return (
    <Card>
      <TitleRow title={t('parent.report.trend.title')} variant='label'>
        {change && (
          <Chip
            tone={change.direction === 'up' ? 'success' : 'inset'}
            label={t(`parent.report.trend.${change.direction}`, {
              percentage: change.previousPercentage,
            })}
          />
        )}
      </TitleRow>
      <View style={styles.chart}>
        {trend.map((counts) => (
          <TrendBar
            key={counts.weekStart}
            counts={counts}
            isReportedWeek={counts === trend.at(-1)}
          />
        ))}
      </View>
      <Text variant='caption' color='textSecondary'>
        {t('parent.report.trend.help', { nickname })}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, gap: SPACING.xs },
  bar: {
    width: '62%',
    alignSelf: 'center',
    borderRadius: 3,
    borderTopLeftRadius: RADIUS.small,
    borderTopRightRadius: RADIUS.small,
  },
});
