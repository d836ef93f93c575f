import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import type { GlyphName } from '../../assets/art/glyphArt';
import GiftArt from '../../assets/art/icons/reward.svg';
import { RewardArt } from '../../components/rewards/RewardArt';
import { StarArc } from '../../components/rewards/StarArc';
import { LANDS } from '../../curriculum/lands';
import { getReward } from '../../curriculum/rewards';
import type { NodeProgress, PathNode } from '../../types/adventure';
import { useAnimation } from '../../ui/animations';
import { IconButton } from '../../ui/components/IconButton';
import { useColors, type Tone } from '../../ui/theme';
import { EDGE_WIDTH, RADIUS, SIZE } from '../../ui/tokens';
import { getNodeCenter } from './pathLayout';

interface PathNodeButtonProps extends Pick<NodeProgress, 'state' | 'stars'> {
  node: PathNode;
  isCurrent: boolean;
  /** Pixels per unit of the land pictures. */
  scale: number;
  onPress: (node: PathNode) => void;
}

const ACTIVITY_GLYPHS: Record<PathNode['kind'], GlyphName> = {
  lesson: 'lesson',
  mini: 'puzzle',
  game: 'game',
};
const STATE_TONES: Record<NodeProgress['state'], Tone> = {
  locked: 'disabled',
  open: 'accent',
  done: 'primary',
};
const MAX_CONTROL_SCALE = 1.8;
const OUTLINE_WIDTH = 3;
const HALO_WIDTH = 11;
const STAR_ARC_RATIO = 1.35;
const REWARD_RATIO = 0.85;

export const PathNodeButton = memo(function PathNodeButton({
  node,
  state,
  stars,
  isCurrent,
  scale,
  onPress,
}: PathNodeButtonProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const pulse = useAnimation('pulse');

  const isNext = isCurrent && state === 'open';
  const controlScale = Math.min(Math.max(1, scale), MAX_CONTROL_SCALE);
  const size = (isNext ? SIZE.pathNodeCurrent : SIZE.pathNode) * controlScale;
  const rewardSize = SIZE.pathNode * REWARD_RATIO * controlScale;
  const { x, y } = getNodeCenter(node);
  const unlockedGlyph = isNext ? 'play' : ACTIVITY_GLYPHS[node.kind];
  const label = t('adventure.path.node', {
    land: LANDS[node.land].name,
    index: node.index,
    activity: t(`adventure.path.activities.${node.kind}`),
    status:
      state === 'done' ? t('common.stars', { count: stars }) : t(`adventure.path.states.${state}`),
  });

  return (
    <View
      style={[
        styles.node,
        { left: x * scale - size / 2, top: y * scale - (size + EDGE_WIDTH.card) / 2 },
      ]}
    >
      {isNext && (
        <Animated.View
          style={[styles.circle, styles.halo, { backgroundColor: colors.pieceWhite }, pulse]}
        />
      )}
      <View style={[styles.circle, styles.outline, { backgroundColor: colors.pieceWhite }]} />
      <IconButton
        glyph={state === 'locked' ? 'lock' : unlockedGlyph}
        label={label}
        tone={STATE_TONES[state]}
        size={size}
        onPress={() => onPress(node)}
      />
      {state === 'done' && (
        <View aria-hidden style={styles.stars}>
          <StarArc starCount={stars} width={size * STAR_ARC_RATIO} />
        </View>
      )}
      {node.unlockRewardId && (
        <Pressable aria-hidden tabIndex={-1} onPress={() => onPress(node)} style={styles.reward}>
          {state === 'done' ? (
            <RewardArt
              reward={getReward(node.unlockRewardId)}
              width={rewardSize}
              height={rewardSize}
            />
          ) : (
            <GiftArt width={rewardSize} height={rewardSize} />
          )}
        </Pressable>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  node: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  circle: { position: 'absolute', borderRadius: RADIUS.pill },
  halo: { inset: -HALO_WIDTH, opacity: 0.5 },
  outline: { inset: -OUTLINE_WIDTH },
  stars: { position: 'absolute', bottom: '84%', pointerEvents: 'none' },
  reward: { position: 'absolute', right: '96%' },
});
