import type { EdgeInsets, Rect } from 'react-native-safe-area-context';
import { SPACING } from '../../ui/tokens';

interface ClosetMetrics {
  isLandscape: boolean;
  /** Relative to the window. The picture is scaled and shifted so that its rug lies under the coach. */
  sceneryFrame: { left: number; top: number; width: number; height: number };
  coachHeight: number;
  coachMaxWidth: number;
  /** From the coach's feet to the bottom of the room. */
  floorHeight: number;
  sheetSize: { width: number; height?: number };
  tileSize: number;
}

// In the units of the room picture.
const PICTURE_WIDTH = 390;
const PICTURE_HEIGHT = 844;
const ROOM_HEIGHT = 420;
const FLOOR_HEIGHT = 24;
const COACH_HEIGHT = 300;

const ROOM_FRACTION = 0.48;
const MIN_FOUR_COLUMN_WIDTH = 600;

/** Splits the window between the room and the sheet of rewards. */
export function calculateClosetMetrics({ width, height }: Rect, insets: EdgeInsets): ClosetMetrics {
  const isLandscape = width > height;
  const roomWidth = isLandscape ? width * ROOM_FRACTION : width;
  const roomHeight = isLandscape ? height - insets.bottom : height * ROOM_FRACTION;
  const scale = Math.max(roomWidth / PICTURE_WIDTH, roomHeight / ROOM_HEIGHT);

  const sheetWidth = isLandscape
    ? width - roomWidth - insets.right
    : width - insets.left - insets.right;
  const columnCount = sheetWidth < MIN_FOUR_COLUMN_WIDTH ? 3 : 4;
  const tilesWidth = sheetWidth - 2 * SPACING.screenMargin - (columnCount - 1) * SPACING.tileGap;
  return {
    isLandscape,
    sceneryFrame: {
      left: (roomWidth - PICTURE_WIDTH * scale) / 2,
      top: roomHeight - ROOM_HEIGHT * scale,
      width: PICTURE_WIDTH * scale,
      height: PICTURE_HEIGHT * scale,
    },
    coachHeight: (COACH_HEIGHT / ROOM_HEIGHT) * roomHeight,
    coachMaxWidth: roomWidth,
    floorHeight: FLOOR_HEIGHT * scale,
    sheetSize: {
      width: sheetWidth,
      height: isLandscape ? undefined : height - roomHeight - insets.bottom,
    },
    tileSize: Math.floor(tilesWidth / columnCount),
  };
}
