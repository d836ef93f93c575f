import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FlatButton } from '../../components/parent/FlatButton';
import { OptionSheet } from '../../components/parent/OptionSheet';
import { listPlayedWeeks, shiftWeek } from '../../progress/report/weeks';
import type { ReportSource } from '../../store/reportThunks';
import type { WeekStart } from '../../types/report';
import { SegmentedControl } from '../../ui/components/SegmentedControl';
import { SPACING } from '../../ui/tokens';
import { formatWeekRange } from './formatWeekRange';

interface WeekSelectorProps {
  source: ReportSource;
  currentWeekStart: WeekStart;
  value: WeekStart;
  onChange: (weekStart: WeekStart) => void;
}

export function WeekSelector({
  source,
  currentWeekStart,
  value,
  onChange,
}: WeekSelectorProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const playedWeeks = useMemo(
    () => listPlayedWeeks(source.gameEntries, source.storedReports),
    [source],
  );
  const lastWeekStart = shiftWeek(currentWeekStart, -1);
  const earlierWeeks = playedWeeks.filter(({ weekStart }) => weekStart < lastWeekStart);
  return (
    <View style={styles.row}>
      <View style={styles.recentWeeks}>
        <SegmentedControl
          label={t('parent.report.week')}
          options={[
            { value: lastWeekStart, label: t('parent.report.lastWeek') },
            { value: currentWeekStart, label: t('parent.report.thisWeek') },
          ]}
          value={value}
          onChange={onChange}
        />
      </View>
      {earlierWeeks.length > 0 && (
        <FlatButton
          glyph='history'
          tone={value < lastWeekStart ? 'primary' : 'inset'}
          accessibilityLabel={t('parent.report.earlierWeeks')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <OptionSheet
          title={t('parent.report.earlierWeeks')}
          options={earlierWeeks.map(({ weekStart, gamesCount }) => ({
            value: weekStart,
            label: formatWeekRange(weekStart, currentWeekStart),
            description: t('parent.gameCount', { count: gamesCount }),
          }))}
          value={value}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  recentWeeks: { flex: 1 },
});
