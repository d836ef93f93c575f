import { memo, useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { PIECE_ART } from '../../assets/art/pieceArt';
import { SLEEPING_PIECE_ART } from '../../assets/art/sleepingPieceArt';
import { THREATENED_PIECE_ART } from '../../assets/art/threatenedPieceArt';
import { DURATION_MS } from '../../ui/tokens';
import { getSquareOrigin, type BoardGeometry, type Point } from './boardGeometry';
import type { TrackedPiece } from './trackPieces';

interface BoardPieceProps extends Omit<TrackedPiece, 'id'> {
  geometry: BoardGeometry;
  isThreatened: boolean;
  isSleeping: boolean;
  isFaded: boolean;
  slideDurationMs: number;
  /** The finger's position while this piece is dragged, otherwise null. */
  dragPoint: SharedValue<Point> | null;
}

const THREATENED_SCALE = 1.12;
const DRAGGED_SCALE = 1.5;
const FADED_OPACITY = 0.45;

export const BoardPiece = memo(function BoardPiece({
  color,
  type,
  square,
  isCaptured,
  geometry,
  isThreatened,
  isSleeping,
  isFaded,
  slideDurationMs,
  dragPoint,
}: BoardPieceProps): ReactElement {
  const { squareSize } = geometry;
  const { x: originX, y: originY } = getSquareOrigin(square, geometry);
  const visibleOpacity = isFaded ? FADED_OPACITY : 1;
  const restingScale = isThreatened ? THREATENED_SCALE : 1;
  const isDragged = dragPoint !== null;
  const x = useSharedValue(originX);
  const y = useSharedValue(originY);
  const opacity = useSharedValue(visibleOpacity);

  useEffect(() => {
    if (!isDragged) {
      x.set(withTiming(originX, { duration: slideDurationMs }));
      y.set(withTiming(originY, { duration: slideDurationMs }));
    }
  }, [isDragged, originX, originY, slideDurationMs, x, y]);

  useEffect(() => {
    const fade = withTiming(isCaptured ? 0 : visibleOpacity, { duration: DURATION_MS.fade });
    // A captured piece stays until the capturing piece has nearly arrived.
    opacity.set(isCaptured ? withDelay(slideDurationMs / 2, fade) : fade);
  }, [isCaptured, opacity, slideDurationMs, visibleOpacity]);

  useAnimatedReaction(
    () => dragPoint?.get(),
    (point) => {
      if (point) {
        x.set(point.x - squareSize / 2);
        y.set(point.y - squareSize / 2);
      }
    },
  );

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    zIndex: x.get() === originX && y.get() === originY ? 0 : 1,
    transform: [
      { translateX: x.get() },
      { translateY: y.get() },
      { scale: isDragged ? DRAGGED_SCALE : restingScale },
    ],
  }));

  return (
    <Animated.View style={[styles.piece, animatedStyle]}>
      <PieceImage
        color={color}
        type={type}
        isThreatened={isThreatened}
        isSleeping={isSleeping}
        size={squareSize}
      />
    </Animated.View>
  );
});

type PieceImageProps = Pick<BoardPieceProps, 'color' | 'type' | 'isThreatened' | 'isSleeping'> & {
  size: number;
};

/** Memoized apart from `BoardPiece`, so that sliding a piece does not render its paths again. */
const PieceImage = memo(function PieceImage({
  color,
  type,
  isThreatened,
  isSleeping,
  size,
}: PieceImageProps): ReactElement {
  const restingArt = isSleeping ? SLEEPING_PIECE_ART : PIECE_ART;
  const Art = (isThreatened ? THREATENED_PIECE_ART : restingArt)[color][type];
  return <Art width={size} height={size} />;
});

const styles = StyleSheet.create({
  piece: { position: 'absolute', left: 0, top: 0 },
});
