import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import GiftArt from '../../assets/art/icons/reward.svg';
import { REWARD_SILHOUETTES } from '../../assets/art/rewardSilhouettes';
import { RewardArt } from '../../components/rewards/RewardArt';
import { REWARD_IDS } from '../../types/adventure';
import { Glyph } from '../../ui/components/Glyph';
import { RaisedPressable } from '../../ui/components/RaisedPressable';
import { useColors, type Tone } from '../../ui/theme';
import { RADIUS } from '../../ui/tokens';
import type { ClosetItem } from './useCloset';

interface ClosetTileProps extends ClosetItem {
  size: number;
  onPress: () => void;
}

const TILE_TONES: readonly Tone[] = ['purple', 'yellow', 'blue', 'orange', 'green', 'pink', 'teal'];
const ART_WIDTH_RATIO = 0.88;
const ART_HEIGHT_RATIO = 0.72;
const BADGE_SIZE = 28;

export function ClosetTile({ reward, ownedReward, size, onPress }: ClosetTileProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const artSize = { width: size * ART_WIDTH_RATIO, height: size * ART_HEIGHT_RATIO };
  const tileProps = { radius: RADIUS.card, onPress, style: { width: size, height: size } };

  if (!ownedReward) {
    return (
      <RaisedPressable
        {...tileProps}
        label={t('adventure.closet.lockedReward', { name: reward.name })}
        tone='disabled'
      >
        <Image
          source={REWARD_SILHOUETTES[reward.id]}
          resizeMode='contain'
          tintColor={colors.border}
          style={[artSize, styles.silhouette]}
        />
        <View style={[styles.badge, { backgroundColor: colors.background }]}>
          <Glyph name='lock' size={16} color='textSecondary' />
        </View>
      </RaisedPressable>
    );
  }
  return (
    <RaisedPressable
      {...tileProps}
      label={reward.name}
      aria-selected={ownedReward.equipped}
      tone={TILE_TONES[REWARD_IDS.indexOf(reward.id) % TILE_TONES.length]}
      faceStyle={ownedReward.equipped && [styles.equippedFace, { borderColor: colors.primary }]}
    >
      <RewardArt reward={reward} {...artSize} />
      {ownedReward.equipped && (
        <View style={[styles.badge, { backgroundColor: colors.primary }]}>
          <Glyph name='check' size={16} color='onPrimary' />
        </View>
      )}
      {!ownedReward.presented && (
        <View style={styles.badge}>
          <GiftArt width={BADGE_SIZE} height={BADGE_SIZE} />
        </View>
      )}
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  silhouette: { opacity: 0.42 },
  equippedFace: { borderWidth: 3 },
  badge: {
    position: 'absolute',
    top: 6,
    left: 6,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
