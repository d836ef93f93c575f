import type { Span } from '../image/GrayImage';
import type { MoveToken } from '../recognition/findMoveTokens';
import { createRange } from '../statistics';
import type { Table } from './flattenTable';

export interface Cell extends Span {
  row: number;
}

/** A row this close to a legible move may hold an illegible one. */
const ROW_MARGIN = 2;

/** For a last block in which no move of Black's was legible. */
function estimateBlackColumn(white: Span, columns: Span[]): Span {
  const width = Math.max(...columns.map(({ left, right }) => right - left));
  return { left: white.right, right: white.left + 2 * width };
}

/**
 * Pairs adjacent columns into blocks and lists their cells in playing order. White's cells have
 * even indexes. Header and footer cells may be among them: the search skips those.
 */
export function listCells(table: Table, columns: Span[], tokens: MoveToken[]): Cell[] {
  return createRange(0, Math.ceil(columns.length / 2)).flatMap((blockIndex) => {
    const white = columns[2 * blockIndex];
    const black = columns.at(2 * blockIndex + 1) ?? estimateBlackColumn(white, columns);
    const blockTokens = tokens.filter(
      ({ left, right }) => right > white.left && left < black.right,
    );
    return createRange(0, table.rowCount)
      .filter((row) => blockTokens.some((token) => Math.abs(token.row - row) <= ROW_MARGIN))
      .flatMap((row) => [
        { ...white, row },
        { ...black, row },
      ]);
  });
}
