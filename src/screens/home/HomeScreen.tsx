import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ClosetArt from '../../assets/art/icons/home-closet.svg';
import MiniGamesArt from '../../assets/art/icons/home-mini-games.svg';
import PathArt from '../../assets/art/icons/home-path.svg';
import PlayArt from '../../assets/art/icons/home-play.svg';
import { AutoSizedCoach } from '../../components/coach/AutoSizedCoach';
import { ParentAreaButton } from '../../components/gate/ParentAreaButton';
import { ChildScreenLayout } from '../../components/layout/ChildScreenLayout';
import { MeadowScenery } from '../../components/layout/MeadowScenery';
import { useSafeAreaSize } from '../../hooks/useSafeAreaSize';
import type { ScreenProps } from '../../types/navigation';
import type { SvgAsset } from '../../types/svgAsset';
import { IconButton } from '../../ui/components/IconButton';
import { Tile } from '../../ui/components/Tile';
import type { Tone } from '../../ui/theme';
import { CENTERED_COLUMN, SPACING } from '../../ui/tokens';
import { useHome } from './useHome';

function renderTile(label: string, tone: Tone, Art: SvgAsset, onPress: () => void): ReactElement {
  return (
    <Tile
      label={label}
      tone={tone}
      onPress={onPress}
      renderArt={(size) => <Art width={size} height={size} />}
    />
  );
}

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const { t } = useTranslation();
  const { isLandscape } = useSafeAreaSize();
  const { narration, hasSiblings, playRouteName } = useHome();
  return (
    <ChildScreenLayout
      narration={narration}
      background={<MeadowScenery />}
      headerLeft={<ParentAreaButton />}
      headerCenter={
        hasSiblings && (
          <IconButton
            glyph='profiles'
            label={t('home.switchProfile')}
            onPress={() => navigation.navigate('ProfilePicker')}
            style={styles.profileButton}
          />
        )
      }
    >
      <View style={[styles.content, isLandscape && styles.landscapeContent]}>
        <AutoSizedCoach
          narration={narration}
          style={isLandscape ? styles.landscapeCoach : styles.coach}
        />
        <View style={[styles.menu, isLandscape && styles.landscapeMenu]}>
          <View style={styles.row}>
            {renderTile(t('home.path'), 'blue', PathArt, () =>
              navigation.navigate('AdventurePath'),
            )}
            {renderTile(t('home.play'), 'yellow', PlayArt, () =>
              navigation.navigate(playRouteName, { nodeId: null }),
            )}
          </View>
          <View style={styles.row}>
            {renderTile(t('home.miniGames'), 'purple', MiniGamesArt, () =>
              navigation.navigate('MiniGames'),
            )}
            {renderTile(t('home.closet'), 'pink', ClosetArt, () => navigation.navigate('Closet'))}
          </View>
        </View>
      </View>
    </ChildScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    gap: SPACING.lg,
    paddingHorizontal: SPACING.screenMargin,
    paddingBottom: SPACING.lg,
  },
  landscapeContent: {
    flexDirection: 'row-reverse',
    paddingLeft: 56,
    paddingTop: SPACING.xxl,
    paddingBottom: 96,
  },
  profileButton: { alignSelf: 'flex-end', marginRight: SPACING.sm },
  coach: { marginTop: -SPACING.xl },
  landscapeCoach: { marginBottom: SPACING.xl },
  menu: {
    flex: 1,
    ...CENTERED_COLUMN,
    gap: SPACING.tileGap,
  },
  landscapeMenu: { flex: 1.4, alignSelf: 'stretch' },
  row: { flex: 1, flexDirection: 'row', gap: SPACING.tileGap },
});
