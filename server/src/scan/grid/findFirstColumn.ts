import type { MoveToken } from '../recognition/findMoveTokens';
import { calculateMean } from '../statistics';

const OPENING_MOVE_COUNT = 6;
const MAX_WHITE_OPENING_RANK = 4;
const MIN_BLACK_OPENING_RANK = 5;
const MIN_TOKEN_RATIO = 0.3;

/** In an opening, White moves to about the third rank and Black to about the sixth. */
function measureOpeningRank(tokens: MoveToken[]): number {
  const ranks = [...tokens]
    .sort((first, second) => first.row - second.row)
    .map(({ text }) => Number(text.at(-1)))
    .filter(Number.isInteger);
  return calculateMean(ranks.slice(0, OPENING_MOVE_COUNT));
}

/**
 * Returns the index of White's first column, given the tokens of each column. It passes over sparse
 * columns, and over one column of a facing page when the two after it hold an opening.
 */
export function findFirstColumn(tokensByColumn: MoveToken[][]): number {
  const minTokenCount = MIN_TOKEN_RATIO * Math.max(...tokensByColumn.map(({ length }) => length));
  const index = tokensByColumn.findIndex(({ length }) => length >= minTokenCount);
  const nextColumns = tokensByColumn
    .slice(index + 1, index + 3)
    .filter(({ length }) => length >= minTokenCount);
  const startsWithFacingPage =
    nextColumns.length === 2 &&
    measureOpeningRank(nextColumns[0]) <= MAX_WHITE_OPENING_RANK &&
    measureOpeningRank(nextColumns[1]) >= MIN_BLACK_OPENING_RANK;
  return startsWithFacingPage ? index + 1 : index;
}
