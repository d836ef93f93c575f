import type { SafeAreaSize } from '../../hooks/useSafeAreaSize';

interface ActivityMetrics {
  boardSize: number;
  /** The height of the area between the header and the board. */
  bannerHeight: number;
  /** The height of the area below the board; in landscape it is only a margin. */
  panelHeight: number;
}

export const BOARD_FRAME_WIDTH = 8;
export const BANNER_HEIGHT = 60;
const MIN_PANEL_HEIGHT = 124;
const PREFERRED_PANEL_HEIGHT = 224;
const MAX_PANEL_HEIGHT = 260;
const LANDSCAPE_MARGIN = 20;
const MAX_LANDSCAPE_BOARD_FRACTION = 0.58;

/** Shares out the area below the header. The board comes first, and is full width on a phone. */
export function calculateActivityMetrics(
  { width, height, isLandscape }: SafeAreaSize,
  hasBanner: boolean,
): ActivityMetrics {
  const innerHeight = height - 2 * BOARD_FRAME_WIDTH;
  if (isLandscape) {
    const boardSize = Math.min(
      innerHeight - BANNER_HEIGHT - LANDSCAPE_MARGIN,
      width * MAX_LANDSCAPE_BOARD_FRACTION,
    );
    return {
      boardSize,
      bannerHeight: innerHeight - boardSize - LANDSCAPE_MARGIN,
      panelHeight: LANDSCAPE_MARGIN,
    };
  }
  const minBannerHeight = hasBanner ? BANNER_HEIGHT : 0;
  const boardSize = Math.min(width, innerHeight - minBannerHeight - MIN_PANEL_HEIGHT);
  const freeHeight = innerHeight - boardSize;
  const panelHeight = Math.min(
    freeHeight - minBannerHeight,
    Math.max(PREFERRED_PANEL_HEIGHT, freeHeight - BANNER_HEIGHT),
    MAX_PANEL_HEIGHT,
  );
  return { boardSize, bannerHeight: freeHeight - panelHeight, panelHeight };
}
