import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ParentScreenLayout } from '../../components/layout/ParentScreenLayout';
import { useReportSource } from '../../hooks/useReportSource';
import type { ScreenProps } from '../../types/navigation';
import { formatWeekRange } from './formatWeekRange';
import { ReportContent } from './ReportContent';
import { WeekSelector } from './WeekSelector';

export function WeeklyReportScreen({ navigation }: ScreenProps<'WeeklyReport'>): ReactElement {
  const { t } = useTranslation();
  const { source, currentWeekStart, defaultWeekStart } = useReportSource();
  const [weekStart, setWeekStart] = useState(defaultWeekStart);
  const title = t('parent.report.title', {
    nickname: source.profile.nickname,
    dates: formatWeekRange(weekStart, currentWeekStart),
  });
  return (
    <ParentScreenLayout title={title} onBack={() => navigation.goBack()}>
      <WeekSelector
        source={source}
        currentWeekStart={currentWeekStart}
        value={weekStart}
        onChange={setWeekStart}
      />
      <ReportContent key={weekStart} source={source} weekStart={weekStart} />
    </ParentScreenLayout>
  );
}
