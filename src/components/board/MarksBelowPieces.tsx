import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { Circle, Svg } from 'react-native-svg';
import FilledStar from '../../assets/art/icons/star-filled.svg';
import type { BoardMarks } from '../../types/board';
import { useAnimation } from '../../ui/animations';
import { useColors } from '../../ui/theme';
import { BoardGeometryContext } from './boardGeometry';
import { RegionContour } from './RegionContour';
import { SquareOverlay } from './SquareOverlay';

interface MarksBelowPiecesProps {
  marks: BoardMarks;
}

/** Radii are in squares. */
const GLOW_CIRCLES = [
  { radius: 0.96, opacity: 0.16 },
  { radius: 0.79, opacity: 0.3 },
  { radius: 0.63, opacity: 1 },
];
const STAR_RATIO = 0.86;

export function MarksBelowPieces({ marks }: MarksBelowPiecesProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const pulse = useAnimation('pulse');
  const { squareSize } = use(BoardGeometryContext);
  const { regionSquares = [], spotlightSquares, glowSquares, starSquares } = marks;
  return (
    <>
      {regionSquares.length > 0 && !marks.isDimmed && <RegionContour squares={regionSquares} />}
      {spotlightSquares && (
        <View
          style={[StyleSheet.absoluteFill, styles.shade, { backgroundColor: colors.boardOverlay }]}
        />
      )}
      {glowSquares?.map((square) => (
        <SquareOverlay key={square} square={square} label={t('board.glow', { square })}>
          <Animated.View style={[{ width: squareSize * 2, height: squareSize * 2 }, pulse]}>
            <Svg width='100%' height='100%'>
              {GLOW_CIRCLES.map(({ radius, opacity }) => (
                <Circle
                  key={radius}
                  cx={squareSize}
                  cy={squareSize}
                  r={radius * squareSize}
                  fill={colors.boardHighlight}
                  opacity={opacity}
                />
              ))}
            </Svg>
          </Animated.View>
        </SquareOverlay>
      ))}
      {starSquares?.map((square) => (
        <SquareOverlay key={square} square={square} label={t('board.star', { square })}>
          <Animated.View style={pulse}>
            <FilledStar width={squareSize * STAR_RATIO} height={squareSize * STAR_RATIO} />
          </Animated.View>
        </SquareOverlay>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  shade: { pointerEvents: 'none' },
});
