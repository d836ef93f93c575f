import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CoachCharacter } from '../../components/coach/CoachCharacter';
import { Chip } from '../../components/parent/Chip';
import { DeleteDialog } from '../../components/parent/DeleteDialog';
import { FlatButton } from '../../components/parent/FlatButton';
import { ItemActions } from '../../components/parent/ItemActions';
import { MediaRow } from '../../components/parent/MediaRow';
import { ProfileAvatar } from '../../components/parent/ProfileAvatar';
import { TitleRow } from '../../components/parent/TitleRow';
import { selectAdventureProgress, selectOutfit } from '../../store/adventureSlice';
import { selectGameEntries } from '../../store/historySlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { profileActivated } from '../../store/profilesSlice';
import { deleteProfile } from '../../store/profileThunks';
import type { ChildProfile } from '../../types/profile';
import { Card } from '../../ui/components/Card';
import { Text } from '../../ui/components/Text';
import { RADIUS } from '../../ui/tokens';
import { useAvatarBackdropColor } from '../../ui/useAvatarBackdropColor';

interface ProfileCardProps {
  profile: ChildProfile;
  isActive: boolean;
  onEdit: () => void;
}

const PORTRAIT_WIDTH = 120;
const PORTRAIT_HEIGHT = 144;
const DIALOG_AVATAR_SIZE = 84;

export function ProfileCard({ profile, isActive, onEdit }: ProfileCardProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { id, nickname, avatarColor, levelMode, level } = profile;
  const backgroundColor = useAvatarBackdropColor(avatarColor);
  const { hat, cape } = useAppSelector((state) => selectOutfit(state, id));
  const { ownedRewards } = useAppSelector((state) => selectAdventureProgress(state, id));
  const gameCount = useAppSelector((state) => selectGameEntries(state, id).length);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <Card>
      <MediaRow
        image={
          <View style={[styles.portrait, { backgroundColor }]}>
            <CoachCharacter
              avatarColor={avatarColor}
              outfit={{ hat, cape }}
              maxHeight={PORTRAIT_HEIGHT}
              maxWidth={PORTRAIT_WIDTH}
            />
          </View>
        }
      >
        <TitleRow title={nickname} variant='heading'>
          {isActive ? (
            <Chip tone='success' label={t('parent.profiles.active')} />
          ) : (
            <FlatButton
              tone='teal'
              label={t('parent.profiles.switch')}
              accessibilityLabel={t('parent.profiles.switchTo', { nickname })}
              onPress={() => dispatch(profileActivated(id))}
            />
          )}
        </TitleRow>
        <View>
          <Text variant='caption' color='textSecondary'>
            {t(`parent.levelSummary.${levelMode}`, { level })}
          </Text>
          <Text variant='caption' color='textSecondary'>
            {t('parent.profiles.totals', {
              games: t('parent.gameCount', { count: gameCount }),
              count: ownedRewards.length,
            })}
          </Text>
        </View>
        <ItemActions
          primaryAction={{
            glyph: 'edit',
            label: t('parent.profiles.edit'),
            accessibilityLabel: t('parent.profiles.editLabel', { nickname }),
            onPress: onEdit,
          }}
          deleteLabel={t('parent.profiles.deleteLabel', { nickname })}
          onDelete={() => setIsDialogOpen(true)}
        />
      </MediaRow>
      {isDialogOpen && (
        <DeleteDialog
          title={t('parent.profiles.delete.title', { nickname })}
          message={t('parent.profiles.delete.message', { nickname })}
          confirmLabel={t('parent.profiles.delete.confirm')}
          cancelLabel={t('parent.profiles.delete.cancel')}
          onDelete={() => dispatch(deleteProfile(id))}
          onCancel={() => setIsDialogOpen(false)}
        >
          <ProfileAvatar avatarColor={avatarColor} size={DIALOG_AVATAR_SIZE} />
        </DeleteDialog>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  portrait: {
    width: PORTRAIT_WIDTH,
    height: PORTRAIT_HEIGHT,
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
});
