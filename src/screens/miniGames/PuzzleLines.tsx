import { use, type ReactElement } from 'react';
import { Line, Path } from 'react-native-svg';
import { BoardGeometryContext, getSquareCenter } from '../../components/board/boardGeometry';
import type { SquarePair } from '../../types/chess';
import { useColors } from '../../ui/theme';

// Lengths are in hundredths of a square, along an axis that starts at the center of `from`.
const UNITS_PER_SQUARE = 100;
const RAY_PATH = 'M52 -6H84V-17L112 0L84 17V6H52Z';
const FIRST_DOT_OFFSET = 67;
const LAST_DOT_OVERSHOOT = 40;
const DOT_SPACING = 33;

function useAxis({ from, to }: SquarePair): { transform: string; length: number } {
  const geometry = use(BoardGeometryContext);
  const start = getSquareCenter(from, geometry);
  const end = getSquareCenter(to, geometry);
  const scale = geometry.squareSize / UNITS_PER_SQUARE;
  const angleDegrees = (Math.atan2(end.y - start.y, end.x - start.x) * 180) / Math.PI;
  return {
    transform: `translate(${start.x} ${start.y}) rotate(${angleDegrees}) scale(${scale})`,
    length: Math.hypot(end.x - start.x, end.y - start.y) / scale,
  };
}

export function FenceLine(squares: SquarePair): ReactElement {
  const colors = useColors();
  const { transform, length } = useAxis(squares);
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
  const { transform } = useAxis(squares);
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
