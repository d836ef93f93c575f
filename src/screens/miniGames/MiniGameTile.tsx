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
  /** The size of one grid cell. */
  cellSize: { width: number; height: number };
  /** A wide tile spans two cells and has its name beside the picture. */
  isWide: boolean;
  hasPointer: boolean;
  onPress: () => void;
}

/** The tile's edge and padding, and for a narrow tile also its name. */
const WIDE_INSET = 22;
const NARROW_INSET = 44;
const MAX_ART_WIDTH_RATIO = 0.7;
const STAR_RATIO = 0.27;
const POINTER_SIZE = 60;

export function MiniGameTile({
  entry,
  cellSize,
  isWide,
  hasPointer,
  onPress,
}: MiniGameTileProps): ReactElement {
  const { t } = useTranslation();
  const pulse = useAnimation('pulse');
  const name = t(`miniGames.names.${entry.type}`);
  const Art = entry.type === 'review' ? ReviewArt : MINI_GAME_ART[entry.type];
  const artSize = isWide
    ? Math.min(cellSize.height - WIDE_INSET, cellSize.width)
    : Math.min(cellSize.height - NARROW_INSET, cellSize.width * MAX_ART_WIDTH_RATIO);
  const nameText = (
    <Text
      variant={isWide ? 'heading' : 'button'}
      align='center'
      numberOfLines={1}
      maxFontSizeMultiplier={1.1}
    >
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
      style={{
        height: cellSize.height,
        width: isWide ? 2 * cellSize.width + SPACING.tileGap : cellSize.width,
      }}
    >
      <View style={[styles.row, isWide && styles.wideRow]}>
        <Art width={artSize} height={artSize} />
        <View style={styles.status}>
          {entry.type === 'review' ? (
            <ReviewStatus dueCount={entry.dueCount} isComplete={entry.isComplete} />
          ) : (
            <StarRow
              starCount={entry.bestStars}
              starSize={artSize * STAR_RATIO}
              direction={isWide ? 'row' : 'column'}
            />
          )}
          {isWide && nameText}
        </View>
      </View>
      {!isWide && nameText}
      {hasPointer && (
        <Animated.View style={[styles.pointer, pulse]}>
          <PointingHand width={POINTER_SIZE} height={POINTER_SIZE} />
        </Animated.View>
      )}
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  wideRow: { gap: SPACING.xl },
  status: { alignItems: 'center', gap: SPACING.sm },
  pointer: { position: 'absolute', right: 0, bottom: -SPACING.sm },
});
