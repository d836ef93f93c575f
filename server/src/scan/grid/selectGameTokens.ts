import type { MoveToken } from '../recognition/findMoveTokens';

/** The game starts at the first window of this many rows in which most hold a move. */
const WINDOW_ROW_COUNT = 4;
const MIN_OCCUPIED_ROW_COUNT = 3;
const SQUARE_NAME_LENGTH = 2;
const MIN_NUMBER_COUNT = 4;
const MAX_BARE_SQUARE_RATIO = 0.8;

export function listOccupiedRows(tokens: MoveToken[]): number[] {
  return [...new Set(tokens.map(({ row }) => row))].sort((first, second) => first - second);
}

/** A printed number can be misread as a square, such as 64 as b4, but rarely as a longer move. */
function isInNumberColumn({ left, right }: MoveToken, tokens: MoveToken[]): boolean {
  const column = tokens.filter((token) => token.left <= right && token.right >= left);
  const bareSquares = column.filter(({ text }) => text.length === SQUARE_NAME_LENGTH);
  return (
    column.length >= MIN_NUMBER_COUNT && bareSquares.length > MAX_BARE_SQUARE_RATIO * column.length
  );
}

/** Drops what only resembles moves: move numbers, and names, dates and logos above the game. */
export function selectGameTokens(allTokens: MoveToken[]): MoveToken[] {
  const tokens = allTokens.filter((token) => !isInNumberColumn(token, allTokens));
  const rows = listOccupiedRows(tokens);
  const firstRow = rows.find((start) => {
    const windowRows = rows.filter((row) => row >= start && row < start + WINDOW_ROW_COUNT);
    return windowRows.length >= MIN_OCCUPIED_ROW_COUNT;
  });
  return firstRow === undefined ? [] : tokens.filter(({ row }) => row >= firstRow);
}
