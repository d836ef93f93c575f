import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PlayGameButton } from '../../components/parent/PlayGameButton';
import { SkeletonCard } from '../../components/parent/SkeletonCard';
import { StatusCard } from '../../components/parent/StatusCard';
import { calculateWeekCounts } from '../../progress/report/buildWeeklyReport';
import type { ReportSource } from '../../store/reportThunks';
import type { WeekStart } from '../../types/report';
import { Button } from '../../ui/components/Button';
import { CountsRow } from './CountsRow';
import { ExampleCard } from './ExampleCard';
import { FocusCard } from './FocusCard';
import { TrendCard } from './TrendCard';
import { useWeeklyReport } from './useWeeklyReport';

interface ReportContentProps {
  source: ReportSource;
  weekStart: WeekStart;
}

const SKELETON_IMAGE_SIZES = [60, 190, 120];

export function ReportContent({ source, weekStart }: ReportContentProps): ReactElement {
  const { t } = useTranslation();
  const result = useWeeklyReport(source, weekStart);
  const { nickname } = source.profile;

  if (result.status === 'loading') {
    return (
      <>
        {SKELETON_IMAGE_SIZES.map((imageSize) => (
          <SkeletonCard key={imageSize} imageSize={imageSize} />
        ))}
      </>
    );
  }
  if (result.status === 'failed') {
    return (
      <>
        <StatusCard
          pose='thinking'
          title={t('parent.report.failure.title')}
          message={t('parent.report.failure.message')}
        />
        <Button glyph='retry' label={t('common.retry')} onPress={result.retry} />
      </>
    );
  }
  const { report, trend } = result.value;
  if (!report) {
    return (
      <>
        <StatusCard
          pose='idle'
          title={t('parent.report.empty.title')}
          message={t('parent.report.empty.message', { nickname })}
        />
        <CountsRow counts={calculateWeekCounts(weekStart, [])} />
        <PlayGameButton />
      </>
    );
  }
  return (
    <>
      <FocusCard bigIdeaId={report.focusBigIdeaId} />
      <ExampleCard example={report} nickname={nickname} />
      <CountsRow counts={report} />
      <TrendCard trend={trend} nickname={nickname} />
    </>
  );
}
