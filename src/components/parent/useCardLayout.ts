import { useWindowDimensions } from 'react-native';
import { useSafeAreaSize } from '../../hooks/useSafeAreaSize';
import { SIZE, SPACING } from '../../ui/tokens';

interface CardLayout {
  /** The width inside the padding of a `Card` on a parent screen. */
  contentWidth: number;
  /** True when the text is too large to sit beside a picture. */
  isStacked: boolean;
}

/** At a font scale of 1. */
const MIN_SIDE_BY_SIDE_WIDTH = 270;

export function useCardLayout(): CardLayout {
  const { fontScale } = useWindowDimensions();
  const columnWidth = Math.min(useSafeAreaSize().width, SIZE.maxContentWidth);
  const contentWidth = columnWidth - 2 * (SPACING.screenMargin + SPACING.lg);
  return { contentWidth, isStacked: contentWidth < MIN_SIDE_BY_SIDE_WIDTH * fontScale };
}
