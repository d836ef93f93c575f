import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ParentScreenLayout } from '../../components/layout/ParentScreenLayout';
import { ActiveProfileCard } from '../../components/parent/ActiveProfileCard';
import { LANDS } from '../../curriculum/lands';
import { useAdventureProgress } from '../../hooks/useAdventureProgress';
import { getCurrentNode } from '../../progress/path';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { profileActivated, selectActiveProfile, selectProfiles } from '../../store/profilesSlice';
import { selectUnreadProfileIds } from '../../store/reportsSlice';
import type { ScreenProps } from '../../types/navigation';
import { ListCard } from '../../ui/components/ListCard';
import { ListRow } from '../../ui/components/ListRow';
import { HubMenu } from './HubMenu';
import { ReportPreviewCard } from './ReportPreviewCard';

export function ParentHubScreen({ navigation }: ScreenProps<'ParentHub'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const profile = useAppSelector(selectActiveProfile);
  const { completedNodes } = useAdventureProgress();
  const unreadProfileIds = useAppSelector(selectUnreadProfileIds);
  const unreadSiblings = useAppSelector(selectProfiles).filter(
    ({ id }) => id !== profile.id && unreadProfileIds.includes(id),
  );
  const { land, index: step } = getCurrentNode(profile, completedNodes);

  function openReport(profileId: string): void {
    dispatch(profileActivated(profileId));
    navigation.navigate('WeeklyReport');
  }

  return (
    <ParentScreenLayout title={t('parent.hub.title')} onBack={() => navigation.goBack()}>
      <ActiveProfileCard description={t('parent.hub.pathStep', { land: LANDS[land].name, step })} />
      <ReportPreviewCard
        key={profile.id}
        isUnread={unreadProfileIds.includes(profile.id)}
        onOpen={() => openReport(profile.id)}
      />
      {unreadSiblings.map(({ id, nickname }) => (
        <ListCard key={id}>
          <ListRow
            glyph='chart'
            tone='yellow'
            title={t('parent.hub.siblingReport', { nickname })}
            description={t('parent.hub.siblingReportSummary', { nickname })}
            onPress={() => openReport(id)}
          />
        </ListCard>
      ))}
      <HubMenu />
    </ParentScreenLayout>
  );
}
