import type { ReactElement } from 'react';
import { G, Line, Path } from 'react-native-svg';
import type { BoardArrow } from '../../types/board';
import type { ColorName } from '../../ui/colors';
import { useColors } from '../../ui/theme';
import { getAxis, type BoardGeometry } from './boardGeometry';

interface ArrowShapeProps {
  arrow: BoardArrow;
  geometry: BoardGeometry;
  /** The color of a `path` arrow. */
  dotColor?: ColorName;
}

// Lengths are in hundredths of a square, along an arrow that points right.
const TAIL_INSET = 26;
const TIP_INSET = 26;
const MIN_TIP_DISTANCE = 110;
const SHAFT_HALF_WIDTH = 10;
const HEAD_HALF_WIDTH = 28;
const HEAD_LENGTH = 40;
const DOT_DIAMETER = 14;
const DOT_SPACING = 28;
const DOT_INSET = 46;

export function ArrowShape({
  arrow,
  geometry,
  dotColor = 'boardMoveIndicator',
}: ArrowShapeProps): ReactElement {
  const colors = useColors();
  const { transform, length } = getAxis(arrow, geometry);
  const tipX = Math.max(length - TIP_INSET, MIN_TIP_DISTANCE);
  const headX = tipX - HEAD_LENGTH;
  return (
    <G transform={transform}>
      {arrow.kind === 'path' ? (
        <Line
          x1={DOT_INSET}
          x2={length - DOT_INSET}
          stroke={colors[dotColor]}
          strokeWidth={DOT_DIAMETER}
          strokeLinecap='round'
          strokeDasharray={[0.1, DOT_SPACING]}
        />
      ) : (
        <Path
          d={`M${TAIL_INSET} ${-SHAFT_HALF_WIDTH}H${headX}V${-HEAD_HALF_WIDTH}L${tipX} 0L${headX} ${HEAD_HALF_WIDTH}V${SHAFT_HALF_WIDTH}H${TAIL_INSET}Z`}
          fill={arrow.kind === 'threat' ? colors.boardThreatArrow : colors.boardSuggestionArrow}
          stroke={colors.boardThreatArrowContour}
          strokeWidth={5}
          strokeLinejoin='round'
        />
      )}
    </G>
  );
}
