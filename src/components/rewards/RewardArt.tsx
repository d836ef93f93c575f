import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CAPE_ART, FRIEND_ART, HAT_ART } from '../../assets/art/outfitArt';
import type { Reward } from '../../types/adventure';
import type { RewardKind } from '../../types/coach';
import type { SvgAsset } from '../../types/svgAsset';

interface RewardArtProps {
  reward: Reward;
  width: number;
  height: number;
}

/** Hats and capes are drawn in the coach's view box, so a thumbnail crops to them. */
const THUMBNAIL_VIEW_BOXES: Record<RewardKind, string> = {
  hat: '52 0 176 104',
  cape: '0 120 280 180',
  friend: '0 0 100 100',
};

function listLayers({ kind, imageKey }: Reward): SvgAsset[] {
  switch (kind) {
    case 'hat':
      return [HAT_ART[imageKey]];
    case 'cape':
      return [CAPE_ART[imageKey].Back, CAPE_ART[imageKey].Front];
    case 'friend':
      return [FRIEND_ART[imageKey]];
  }
}

export function RewardArt({ reward, width, height }: RewardArtProps): ReactElement {
  return (
    <View aria-hidden style={{ width, height }}>
      {listLayers(reward).map((Layer, index) => (
        <Layer
          key={index}
          width={width}
          height={height}
          viewBox={THUMBNAIL_VIEW_BOXES[reward.kind]}
          style={styles.layer}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute' },
});
