import type { Span } from '../image/GrayImage';
import type { MoveToken } from '../recognition/findMoveTokens';
import { createRange, findMaximum } from '../statistics';
import { findVerticalRules } from './findVerticalRules';
import { ROW_HEIGHT, type Table } from './flattenTable';

/** Rules are sought in at least this many rows, so that tall letters are not taken for them. */
const MIN_RULE_ROW_COUNT = 10;
/** A column either starts with the game, in its first rows, or has moves in several rows. */
const STARTING_ROW_COUNT = 2;
const MIN_OCCUPIED_ROW_COUNT = 4;
const MIN_COLUMN_WIDTH = ROW_HEIGHT;
const MAX_COLUMN_WIDTH = 8 * ROW_HEIGHT;
/** A span of ordinary width is two columns only when this share of its rows holds two moves. */
const MIN_DIVIDED_ROW_RATIO = 0.35;
const TEXT_MARGIN = 1.5 * ROW_HEIGHT;

function selectTokens(tokens: MoveToken[], { left, right }: Span): MoveToken[] {
  return tokens.filter((token) => {
    const center = (token.left + token.right) / 2;
    return center >= left && center < right;
  });
}

function listOccupiedRows(tokens: MoveToken[]): number[] {
  return [...new Set(tokens.map(({ row }) => row))].sort((first, second) => first - second);
}

/** Counts the rows with a move on both sides of `x`, less the moves that `x` would cut. */
function countDividedRows(tokens: MoveToken[], x: number): number {
  const leftRows = listOccupiedRows(tokens.filter(({ right }) => right < x));
  const rightRows = listOccupiedRows(tokens.filter(({ left }) => left > x));
  const cutTokens = tokens.filter(({ left, right }) => left <= x && x <= right);
  return leftRows.filter((row) => rightRows.includes(row)).length - cutTokens.length;
}

/** Returns the x that divides the most rows, in the middle of the widest such gap. */
function findDivider(tokens: MoveToken[]): number {
  const edges = tokens
    .flatMap(({ left, right }) => [left, right])
    .sort((first, second) => first - second);
  const gaps = edges
    .slice(1)
    .map((right, index) => ({ center: (edges[index] + right) / 2, width: right - edges[index] }))
    .sort((first, second) => second.width - first.width);
  return findMaximum(gaps, ({ center }) => countDividedRows(tokens, center)).center;
}

function isMoveColumn(span: Span, tokens: MoveToken[], firstRow: number): boolean {
  const rows = listOccupiedRows(selectTokens(tokens, span));
  const startsWithGame = rows.some((row) => row >= firstRow && row < firstRow + STARTING_ROW_COUNT);
  return (
    span.right - span.left >= MIN_COLUMN_WIDTH &&
    (startsWithGame || rows.length >= MIN_OCCUPIED_ROW_COUNT)
  );
}

/** Divides the space between two rules, recursively, wherever moves stand side by side. */
function divideRuledSpan(ruledSpan: Span, allTokens: MoveToken[], firstRow: number): Span[] {
  const minRatio = ruledSpan.right - ruledSpan.left > MAX_COLUMN_WIDTH ? 0 : MIN_DIVIDED_ROW_RATIO;

  function divideSpan({ left, right }: Span): Span[] {
    const tokens = selectTokens(allTokens, { left, right });
    const divider = findDivider(tokens);
    const halves = [
      { left, right: divider },
      { left: divider, right },
    ];
    const isDivided =
      countDividedRows(tokens, divider) > minRatio * listOccupiedRows(tokens).length &&
      halves.every((half) => isMoveColumn(half, tokens, firstRow));
    if (isDivided) {
      return halves.flatMap(divideSpan);
    }
    const textLeft = Math.min(...tokens.map((token) => token.left)) - TEXT_MARGIN;
    const textRight = Math.max(...tokens.map((token) => token.right)) + TEXT_MARGIN;
    return [{ left: Math.max(left, textLeft), right: Math.min(right, textRight) }];
  }

  return isMoveColumn(ruledSpan, allTokens, firstRow) ? divideSpan(ruledSpan) : [];
}

/**
 * Returns the columns that hold moves, from left to right. They come from where moves are written,
 * so columns of move numbers or clock times drop out, and a form needs no vertical rules.
 */
export function findColumns(table: Table, tokens: MoveToken[]): Span[] {
  // A lone token is a name or a date that resembles a move.
  const occupiedRows = listOccupiedRows(tokens);
  const gameRows = occupiedRows.filter((row) => occupiedRows.includes(row + 1));
  if (gameRows.length === 0) {
    return [];
  }
  const [firstRow] = gameRows;
  const endRow = Math.min(table.rowCount, firstRow + Math.max(gameRows.length, MIN_RULE_ROW_COUNT));
  const edges = [0, ...findVerticalRules(table, createRange(firstRow, endRow)), table.ink.width];
  return edges
    .slice(1)
    .flatMap((right, index) => divideRuledSpan({ left: edges[index], right }, tokens, firstRow));
}
