import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import ReviewArt from '../../assets/art/icons/own-mistakes-practice.svg';
import PointingHand from '../../assets/art/icons/pointing-hand.svg';
import { MINI_GAME_ART } from '../../assets/art/miniGameArt';
import { getMiniGame } from '../../games/registry';
import { useAnimation } from '../../ui/animations';
import { RaisedPressable } from '../../ui/components/RaisedPressable';
import { StarRow } from '../../ui/components/StarRow';
import { Text } from '../../ui/components/Text';
import { SPACING } from '../../ui/tokens';
import { ReviewStatus } from './ReviewStatus';
import type { MenuEntry } from './useMiniGameMenu';

interface MiniGameTileProps {
  entry: MenuEntry;
  cellSize: { width: number; height: number };
  /** A wide tile spans two cells. */
  isWide: boolean;
  hasPointer: boolean;
  onPress: () => void;
}

/** The stars and the name stand beside the picture, below it, or one of each. */
type TileShape = 'wide' | 'tall' | 'compact';

const MIN_TALL_HEIGHT = 260;
/** The height that the picture leaves for the rest of the tile, and its largest share of the width. */
const ART_LIMITS: Record<TileShape, { reservedHeight: number; widthRatio: number }> = {
  wide: { reservedHeight: 22, widthRatio: 0.48 },
  tall: { reservedHeight: 112, widthRatio: 0.86 },
  compact: { reservedHeight: 44, widthRatio: 0.7 },
};
const STAR_RATIO = 0.27;
const MAX_STAR_SIZE = 40;
const POINTER_SIZE = 60;

function chooseShape(isWide: boolean, height: number): TileShape {
  if (isWide) {
    return 'wide';
  }
  return height >= MIN_TALL_HEIGHT ? 'tall' : 'compact';
}

export function MiniGameTile({
  entry,
  cellSize,
  isWide,
  hasPointer,
  onPress,
}: MiniGameTileProps): ReactElement {
  const { t } = useTranslation();
  const pulse = useAnimation('pulse');
  const { height } = cellSize;
  const width = isWide ? 2 * cellSize.width + SPACING.tileGap : cellSize.width;
  const shape = chooseShape(isWide, height);
  const isCompact = shape === 'compact';
  const { reservedHeight, widthRatio } = ART_LIMITS[shape];
  const artSize = Math.min(height - reservedHeight, width * widthRatio);
  const Art = entry.type === 'review' ? ReviewArt : MINI_GAME_ART[entry.type];
  const name = t(`miniGames.names.${entry.type}`);
  const nameText = (
    <Text variant={isCompact ? 'button' : 'heading'} numberOfLines={1} maxFontSizeMultiplier={1.1}>
      {name}
    </Text>
  );
  return (
    <RaisedPressable
      label={name}
      accessibilityHint={
        entry.type === 'review'
          ? t('miniGames.dueCount', { count: entry.dueCount })
          : t('common.stars', { count: entry.bestStars })
      }
      tone={getMiniGame(entry.type).tileTone}
      onPress={onPress}
      style={{ width, height }}
    >
      <View style={styles[shape]}>
        <Art width={artSize} height={artSize} />
        <View style={styles.details}>
          {entry.type === 'review' ? (
            <ReviewStatus dueCount={entry.dueCount} isComplete={entry.isComplete} />
          ) : (
            <StarRow
              starCount={entry.bestStars}
              starSize={Math.min(artSize * STAR_RATIO, MAX_STAR_SIZE)}
              direction={isCompact ? 'column' : 'row'}
            />
          )}
          {!isCompact && nameText}
        </View>
      </View>
      {isCompact && nameText}
      {hasPointer && (
        <Animated.View style={[styles.pointer, pulse]}>
          <PointingHand width={POINTER_SIZE} height={POINTER_SIZE} />
        </Animated.View>
      )}
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  wide: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  tall: { alignItems: 'center', gap: SPACING.xs },
  compact: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  details: { alignItems: 'center', gap: SPACING.xs },
  pointer: { position: 'absolute', right: 0, bottom: -SPACING.sm },
});
