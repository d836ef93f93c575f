import type { ReactElement } from 'react';
import type { ReportExample } from '../../types/report';
import { BoardThumbnail } from '../board/BoardThumbnail';

interface ReportBoardProps {
  example: ReportExample;
  size: number;
}

export function ReportBoard({ example, size }: ReportBoardProps): ReactElement {
  const { positionFen, childColor, arrows, childSquare, opponentSquare } = example;
  const highlightedSquares = [childSquare, opponentSquare].filter((square) => square !== null);
  return (
    <BoardThumbnail
      fen={positionFen}
      size={size}
      orientation={childColor}
      marks={{ arrows, highlightedSquares }}
    />
  );
}
