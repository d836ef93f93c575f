import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ParentScreenLayout } from '../../components/layout/ParentScreenLayout';
import { useAppSelector } from '../../store/hooks';
import { selectActiveProfile, selectProfiles } from '../../store/profilesSlice';
import type { ScreenProps } from '../../types/navigation';
import { Button } from '../../ui/components/Button';
import { Text } from '../../ui/components/Text';
import { ProfileCard } from './ProfileCard';

export function ProfilesScreen({ navigation }: ScreenProps<'Profiles'>): ReactElement {
  const { t } = useTranslation();
  const profiles = useAppSelector(selectProfiles);
  const activeProfile = useAppSelector(selectActiveProfile);
  return (
    <ParentScreenLayout title={t('parent.profiles.title')} onBack={() => navigation.goBack()}>
      {profiles.map((profile) => (
        <ProfileCard
          key={profile.id}
          profile={profile}
          isActive={profile.id === activeProfile.id}
          onEdit={() => navigation.navigate('ProfileEditor', { profileId: profile.id })}
        />
      ))}
      <Button
        glyph='plus'
        label={t('parent.profiles.add')}
        onPress={() => navigation.navigate('ProfileEditor', {})}
      />
      <Text variant='caption' color='textSecondary' align='center'>
        {t('parent.profiles.storageNote')}
      </Text>
    </ParentScreenLayout>
  );
}
