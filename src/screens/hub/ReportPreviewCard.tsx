import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ProfileCoach } from '../../components/coach/ProfileCoach';
import { Chip } from '../../components/parent/Chip';
import { MediaRow } from '../../components/parent/MediaRow';
import { ReportBoard } from '../../components/parent/ReportBoard';
import { SkeletonCard } from '../../components/parent/SkeletonCard';
import { TitleRow } from '../../components/parent/TitleRow';
import { useCardLayout } from '../../components/parent/useCardLayout';
import { getBigIdea } from '../../curriculum/bigIdeas';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useReportSource } from '../../hooks/useReportSource';
import { useAppDispatch } from '../../store/hooks';
import { loadWeeklyReport } from '../../store/reportThunks';
import { Button } from '../../ui/components/Button';
import { Card } from '../../ui/components/Card';
import { Text } from '../../ui/components/Text';
import { SPACING } from '../../ui/tokens';

interface ReportPreviewCardProps {
  isUnread: boolean;
  onOpen: () => void;
}

const IMAGE_WIDTH_RATIO = 0.4;
const MAX_IMAGE_SIZE = 150;

export function ReportPreviewCard({ isUnread, onOpen }: ReportPreviewCardProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const imageSize = Math.min(useCardLayout().contentWidth * IMAGE_WIDTH_RATIO, MAX_IMAGE_SIZE);
  const { source, defaultWeekStart } = useReportSource();
  const result = useAsyncValue(
    useCallback(
      () => dispatch(loadWeeklyReport(source, defaultWeekStart)),
      [defaultWeekStart, dispatch, source],
    ),
  );

  if (result.status === 'loading') {
    return <SkeletonCard imageSize={imageSize} />;
  }
  const hasFailed = result.status === 'failed';
  const report = hasFailed ? null : result.value;
  return (
    <Card tone='yellow'>
      <MediaRow
        imageSide='right'
        image={
          report ? (
            <ReportBoard example={report} size={imageSize} />
          ) : (
            <ProfileCoach
              pose={hasFailed ? 'thinking' : 'encouraging'}
              maxHeight={imageSize}
              maxWidth={imageSize}
            />
          )
        }
      >
        <TitleRow title={t('parent.hub.report')} variant='caption'>
          {isUnread && <Chip tone='surface' label={t('parent.hub.newReport')} />}
        </TitleRow>
        {report ? (
          <Text variant='heading'>{getBigIdea(report.focusBigIdeaId).title}</Text>
        ) : (
          <Text variant='button'>
            {t(hasFailed ? 'parent.report.failure.title' : 'parent.report.empty.title')}
          </Text>
        )}
        <Button
          label={t(hasFailed ? 'common.retry' : 'parent.hub.openReport')}
          onPress={hasFailed ? result.retry : onOpen}
          style={styles.button}
        />
      </MediaRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: SPACING.xs },
});
