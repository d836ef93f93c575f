import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ProfileCoach } from '../../components/coach/ProfileCoach';
import { ParentAreaButton } from '../../components/gate/ParentAreaButton';
import { CHILD_HEADER_HEIGHT, ChildScreenLayout } from '../../components/layout/ChildScreenLayout';
import { MeadowScenery } from '../../components/layout/MeadowScenery';
import { useNarration } from '../../hooks/useNarration';
import { useSafeAreaSize, type SafeAreaSize } from '../../hooks/useSafeAreaSize';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { profileActivated, selectProfiles } from '../../store/profilesSlice';
import type { ScreenProps } from '../../types/navigation';
import { AVATAR_BACKDROP_TONES } from '../../ui/avatarPalettes';
import { Text } from '../../ui/components/Text';
import { Tile } from '../../ui/components/Tile';
import { SPACING } from '../../ui/tokens';

const GRID_GAP = SPACING.lg;
const MAX_LANDSCAPE_COLUMN_COUNT = 4;
const MIN_TILE_HEIGHT = 150;
const MAX_TILE_ASPECT_RATIO = 1.15;
const MAX_TILE_WIDTH = 320;

function calculateTileSize(
  { width, height, isLandscape }: SafeAreaSize,
  tileCount: number,
): { width: number; height: number } {
  const portraitColumnCount = tileCount > 2 ? 2 : 1;
  const columnCount = isLandscape
    ? Math.min(tileCount, MAX_LANDSCAPE_COLUMN_COUNT)
    : portraitColumnCount;
  const rowCount = Math.ceil(tileCount / columnCount);
  const cellWidth = Math.min(
    Math.floor((width - GRID_GAP) / columnCount) - GRID_GAP,
    MAX_TILE_WIDTH,
  );
  const cellHeight = Math.max(
    Math.floor((height - CHILD_HEADER_HEIGHT - GRID_GAP) / rowCount) - GRID_GAP,
    MIN_TILE_HEIGHT,
  );
  return {
    width: Math.min(cellWidth, cellHeight * MAX_TILE_ASPECT_RATIO),
    height: Math.min(cellHeight, cellWidth * MAX_TILE_ASPECT_RATIO),
  };
}

export function ProfilePickerScreen({ navigation }: ScreenProps<'ProfilePicker'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const profiles = useAppSelector(selectProfiles);
  const tileSize = calculateTileSize(useSafeAreaSize(), profiles.length);
  const narration = useNarration({ lines: ['home.pickProfile'] });

  function chooseProfile(profileId: string): void {
    dispatch(profileActivated(profileId));
    navigation.popTo('Home');
  }

  return (
    <ChildScreenLayout
      narration={narration}
      background={<MeadowScenery />}
      headerLeft={<ParentAreaButton />}
      headerCenter={
        <Text role='heading' variant='heading' maxFontSizeMultiplier={1}>
          {t('home.switchProfile')}
        </Text>
      }
    >
      <ScrollView contentContainerStyle={styles.grid}>
        {profiles.map((profile, index) => (
          <View key={profile.id} style={tileSize}>
            <Tile
              label={profile.nickname}
              tone={AVATAR_BACKDROP_TONES[profile.avatarColor]}
              onPress={() => chooseProfile(profile.id)}
              renderArt={(size) => (
                <ProfileCoach
                  profile={profile}
                  pose={index % 2 === 0 ? 'talking' : 'encouraging'}
                  maxHeight={size}
                  maxWidth={tileSize.width - 2 * GRID_GAP}
                />
              )}
            />
          </View>
        ))}
      </ScrollView>
    </ChildScreenLayout>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    gap: GRID_GAP,
    padding: GRID_GAP,
  },
});
