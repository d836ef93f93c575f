import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ParentScreenLayout } from '../../components/layout/ParentScreenLayout';
import { LevelModeControl } from '../../components/parent/LevelModeControl';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { profileChanged, selectActiveProfile } from '../../store/profilesSlice';
import type { ScreenProps } from '../../types/navigation';
import { MAX_LEVEL, MIN_LEVEL } from '../../types/profile';
import { Card } from '../../ui/components/Card';
import { Text } from '../../ui/components/Text';
import { SPACING } from '../../ui/tokens';
import { OpponentOption } from './OpponentOption';

const LEVELS = Array.from({ length: MAX_LEVEL - MIN_LEVEL + 1 }, (_, index) => MIN_LEVEL + index);

export function LevelScreen({ navigation }: ScreenProps<'Level'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const profile = useAppSelector(selectActiveProfile);
  const { id: profileId, nickname } = profile;
  return (
    <ParentScreenLayout title={t('parent.level.title')} onBack={() => navigation.goBack()}>
      <Card>
        <LevelModeControl
          value={profile.levelMode}
          onChange={(levelMode) => dispatch(profileChanged({ profileId, changes: { levelMode } }))}
        />
        <Text variant='caption' color='textSecondary'>
          {t(`parent.level.help.${profile.levelMode}`, { nickname })}
        </Text>
      </Card>
      <View role='radiogroup' aria-label={t('parent.level.opponent')} style={styles.options}>
        {LEVELS.map((level) => (
          <OpponentOption
            key={level}
            level={level}
            isSelected={level === profile.level}
            onPress={() => dispatch(profileChanged({ profileId, changes: { level } }))}
          />
        ))}
      </View>
    </ParentScreenLayout>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.sm },
});
