import { isLightSquare } from '../../chess/squares';
import type { BoardMarks } from '../../types/board';
import type { Square } from '../../types/chess';
import type { ColorName } from '../../ui/colors';

export function getSquareColor(square: Square, marks: BoardMarks): ColorName {
  const isLight = isLightSquare(square);
  if (marks.highlightedSquares?.includes(square)) {
    return 'boardSelected';
  }
  if (marks.isDimmed) {
    return isLight ? 'boardLightDimmed' : 'boardDarkDimmed';
  }
  if (marks.checkSquare === square) {
    return 'boardRegionDark';
  }
  if (marks.regionSquares?.includes(square)) {
    return isLight ? 'boardRegionLight' : 'boardRegionDark';
  }
  if (marks.lastMove?.from === square || marks.lastMove?.to === square) {
    return isLight ? 'boardLastMoveLight' : 'boardLastMoveDark';
  }
  return isLight ? 'boardLight' : 'boardDark';
}
