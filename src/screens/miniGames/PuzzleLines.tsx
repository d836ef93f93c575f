import { use, type ReactElement } from 'react';
import { Line, Path } from 'react-native-svg';
import { BoardGeometryContext, getAxis } from '../../components/board/boardGeometry';
import type { SquarePair } from '../../types/chess';
import { useColors } from '../../ui/theme';

// Lengths are in hundredths of a square, along an axis that starts at the center of `from`.
const RAY_PATH = 'M52 -6H84V-17L112 0L84 17V6H52Z';
const FIRST_DOT_OFFSET = 67;
const LAST_DOT_OVERSHOOT = 40;
const DOT_SPACING = 33;

export function DottedLine(squares: SquarePair): ReactElement {
  const colors = useColors();
  const { transform, length } = getAxis(squares, use(BoardGeometryContext));
  return (
    <Line
      transform={transform}
      x1={FIRST_DOT_OFFSET}
      x2={length + LAST_DOT_OVERSHOOT}
      stroke={colors.boardMoveIndicator}
      strokeWidth={15}
      strokeLinecap='round'
      strokeDasharray={[0.1, DOT_SPACING]}
    />
  );
}

export function RayArrow(squares: SquarePair): ReactElement {
  const colors = useColors();
  const { transform } = getAxis(squares, use(BoardGeometryContext));
  return (
    <Path
      transform={transform}
      d={RAY_PATH}
      fill={colors.boardThreatArrow}
      stroke={colors.boardThreatArrowContour}
      strokeWidth={4}
      strokeLinejoin='round'
    />
  );
}
