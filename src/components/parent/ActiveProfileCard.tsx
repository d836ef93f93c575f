import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { profileActivated, selectActiveProfile, selectProfiles } from '../../store/profilesSlice';
import { Card } from '../../ui/components/Card';
import { Text } from '../../ui/components/Text';
import { SPACING } from '../../ui/tokens';
import { FlatButton } from './FlatButton';
import { OptionSheet } from './OptionSheet';
import { ProfileAvatar } from './ProfileAvatar';
import { useCardLayout } from './useCardLayout';

interface ActiveProfileCardProps {
  description: string;
}

/** Names the child that the screen is about, and switches to a sibling. */
export function ActiveProfileCard({ description }: ActiveProfileCardProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isStacked } = useCardLayout();
  const profiles = useAppSelector(selectProfiles);
  const activeProfile = useAppSelector(selectActiveProfile);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Card faceStyle={[styles.face, !isStacked && styles.row]}>
      <View style={[styles.row, !isStacked && styles.fill]}>
        <ProfileAvatar avatarColor={activeProfile.avatarColor} />
        <View style={styles.fill}>
          <Text variant='title'>{activeProfile.nickname}</Text>
          <Text variant='caption' color='textSecondary'>
            {description}
          </Text>
        </View>
      </View>
      {profiles.length > 1 && (
        <FlatButton
          label={t('parent.profiles.switch')}
          accessibilityLabel={t('parent.profiles.switchChild')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <OptionSheet
          title={t('parent.profiles.switchChild')}
          options={profiles.map(({ id, nickname, avatarColor }) => ({
            value: id,
            label: nickname,
            image: <ProfileAvatar avatarColor={avatarColor} />,
          }))}
          value={activeProfile.id}
          onChange={(profileId) => dispatch(profileActivated(profileId))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  face: { padding: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  fill: { flex: 1 },
});
