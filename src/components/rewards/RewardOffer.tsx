import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { getReward } from '../../curriculum/rewards';
import type { Narration } from '../../hooks/useNarration';
import { useOwnedRewards } from '../../hooks/useOwnedRewards';
import type { RewardId } from '../../types/adventure';
import { useAnimation } from '../../ui/animations';
import { IconButton } from '../../ui/components/IconButton';
import { Text } from '../../ui/components/Text';
import { useColors } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { RewardArt } from './RewardArt';

interface RewardOfferProps {
  rewardId: RewardId;
  narration: Narration;
  artHeight: number;
}

const ART_ASPECT_RATIO = 1.5;
const BUTTON_SIZE = 72;

/** Shows a new reward with a button that equips it, and marks it as presented. */
export function RewardOffer({ rewardId, narration, artHeight }: RewardOfferProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const scaleIn = useAnimation('scaleIn');
  const { findOwnedReward, markPresented, toggleEquipped } = useOwnedRewards(narration);
  useEffect(() => markPresented(rewardId), [markPresented, rewardId]);

  const reward = getReward(rewardId);
  const isEquipped = findOwnedReward(rewardId)?.equipped;
  const label = t(`adventure.result.${isEquipped ? 'equipped' : 'equip'}.${reward.kind}`);
  return (
    <View style={[styles.panel, { backgroundColor: colors.tilePurple }]}>
      <Animated.View
        accessible
        role='img'
        aria-label={t('adventure.result.newReward', { name: reward.name })}
        style={[styles.centered, scaleIn]}
      >
        <View
          style={[
            styles.halo,
            { width: artHeight, height: artHeight, backgroundColor: colors.pieceWhite },
          ]}
        />
        <RewardArt reward={reward} width={artHeight * ART_ASPECT_RATIO} height={artHeight} />
      </Animated.View>
      <View style={[styles.centered, styles.action]}>
        <IconButton
          glyph='check'
          label={label}
          tone={isEquipped ? 'primary' : 'accent'}
          size={BUTTON_SIZE}
          onPress={() => toggleEquipped(rewardId)}
        />
        <Text aria-hidden variant='label' maxFontSizeMultiplier={1}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  centered: { alignItems: 'center', justifyContent: 'center' },
  halo: { position: 'absolute', borderRadius: RADIUS.pill, opacity: 0.45 },
  action: { minWidth: 100 },
});
