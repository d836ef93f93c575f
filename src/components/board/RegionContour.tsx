import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Path } from 'react-native-svg';
import type { Square } from '../../types/chess';
import { useColors } from '../../ui/theme';
import { BoardCanvas } from './BoardCanvas';
import {
  BoardGeometryContext,
  findSquareAtPoint,
  getSquareCenter,
  type BoardGeometry,
} from './boardGeometry';
import { SquareOverlay } from './SquareOverlay';

interface RegionContourProps {
  squares: readonly Square[];
}

const SIDE_DIRECTIONS = [
  { x: 0, y: -1 },
  { x: 1, y: 0 },
  { x: 0, y: 1 },
  { x: -1, y: 0 },
];

/** Returns SVG path data for each side of `square` whose neighbor is outside `region`. */
function traceOuterSides(
  square: Square,
  region: readonly Square[],
  geometry: BoardGeometry,
): string[] {
  const size = geometry.squareSize;
  const center = getSquareCenter(square, geometry);
  return SIDE_DIRECTIONS.filter(({ x, y }) => {
    const neighbor = findSquareAtPoint(
      { x: center.x + x * size, y: center.y + y * size },
      geometry,
    );
    return !neighbor || !region.includes(neighbor);
  }).map(
    ({ x, y }) =>
      `M${center.x + ((x - y) * size) / 2} ${center.y + ((y - x) * size) / 2}l${y * size} ${x * size}`,
  );
}

export function RegionContour({ squares }: RegionContourProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const geometry = use(BoardGeometryContext);
  const pathData = squares.flatMap((square) => traceOuterSides(square, squares, geometry)).join('');
  return (
    <>
      <BoardCanvas>
        <Path
          d={pathData}
          stroke={colors.boardRegionContour}
          strokeWidth={7}
          strokeLinecap='round'
        />
        <Path
          d={pathData}
          stroke={colors.boardThreatArrow}
          strokeWidth={3.5}
          strokeLinecap='round'
        />
      </BoardCanvas>
      <SquareOverlay square={squares[0]} label={t('board.region', { count: squares.length })} />
    </>
  );
}
