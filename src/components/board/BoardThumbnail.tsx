import { SQUARES } from 'chess.js';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { PIECE_THUMBNAILS } from '../../assets/art/pieceThumbnails';
import { parsePlacement } from '../../chess/fen';
import { BOARD_DIMENSION } from '../../chess/squares';
import type { BoardMarks } from '../../types/board';
import type { Color } from '../../types/chess';
import type { ColorName } from '../../ui/colors';
import { useColors } from '../../ui/theme';
import { RADIUS } from '../../ui/tokens';
import { ArrowShape } from './ArrowShape';
import { getSquareOrigin, type BoardGeometry } from './boardGeometry';
import { getSquareColor } from './getSquareColor';

interface BoardThumbnailProps {
  fen: string;
  /** Includes the frame. */
  size: number;
  orientation?: Color;
  marks?: Pick<BoardMarks, 'arrows' | 'lastMove' | 'highlightedSquares'>;
}

const FRAME_WIDTH = 4;

/** Merges the squares of each color into one SVG path. */
function traceSquares(geometry: BoardGeometry, marks: BoardMarks): Map<ColorName, string> {
  const size = geometry.squareSize;
  const pathDataByColor = new Map<ColorName, string>();
  for (const square of SQUARES) {
    const colorName = getSquareColor(square, marks);
    const { x, y } = getSquareOrigin(square, geometry);
    pathDataByColor.set(
      colorName,
      `${pathDataByColor.get(colorName) ?? ''}M${x} ${y}h${size}v${size}h${-size}Z`,
    );
  }
  return pathDataByColor;
}

/** A static, decorative picture of a position, light enough for lists. */
export function BoardThumbnail({
  fen,
  size,
  orientation = 'w',
  marks = {},
}: BoardThumbnailProps): ReactElement {
  const colors = useColors();
  const innerSize = Math.max(size - 2 * FRAME_WIDTH, BOARD_DIMENSION);
  const squareSize = innerSize / BOARD_DIMENSION;
  const geometry = { squareSize, orientation };
  return (
    <View
      aria-hidden
      style={[styles.frame, { width: size, height: size, backgroundColor: colors.boardFrame }]}
    >
      <View style={styles.board}>
        <Svg width={innerSize} height={innerSize}>
          {[...traceSquares(geometry, marks)].map(([colorName, pathData]) => (
            <Path key={colorName} d={pathData} fill={colors[colorName]} />
          ))}
        </Svg>
        {[...parsePlacement(fen)].map(([square, { color, type }]) => {
          const { x, y } = getSquareOrigin(square, geometry);
          return (
            <Image
              key={square}
              source={PIECE_THUMBNAILS[color][type]}
              fadeDuration={0}
              style={[styles.layer, { left: x, top: y, width: squareSize, height: squareSize }]}
            />
          );
        })}
        {marks.arrows && (
          <View style={styles.layer}>
            <Svg width={innerSize} height={innerSize}>
              {marks.arrows.map((arrow) => (
                <ArrowShape
                  key={`${arrow.kind}-${arrow.from}-${arrow.to}`}
                  arrow={arrow}
                  geometry={geometry}
                />
              ))}
            </Svg>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { padding: FRAME_WIDTH, borderRadius: RADIUS.small, pointerEvents: 'none' },
  board: { borderRadius: RADIUS.small - FRAME_WIDTH, overflow: 'hidden' },
  layer: { position: 'absolute' },
});
