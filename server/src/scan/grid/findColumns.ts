import type { Span } from '../image/GrayImage';
import type { MoveToken } from '../recognition/findMoveTokens';
import { createRange, findMaximum } from '../statistics';
import { listOccupiedRows } from './selectGameTokens';
import { findFirstColumn } from './findFirstColumn';
import { findVerticalRules } from './findVerticalRules';
import { ROW_HEIGHT, type Table } from './flattenTable';

/** Rules are sought in at least this many rows, so that tall letters are not taken for them. */
const MIN_RULE_ROW_COUNT = 10;
/** A column either starts with the game, in its first rows, or has moves in several rows. */
const STARTING_ROW_COUNT = 3;
const MIN_OCCUPIED_ROW_COUNT = 4;
/** Relative to the column with the most moves. */
const MIN_WIDTH_RATIO = 0.55;
const MAX_COLUMN_WIDTH = 8 * ROW_HEIGHT;
/** A span of ordinary width is two columns only when this share of its rows holds two moves. */
const MIN_DIVIDED_ROW_RATIO = 0.35;
const LEFT_TEXT_MARGIN = 1.1 * ROW_HEIGHT;
const RIGHT_TEXT_MARGIN = 1.3 * ROW_HEIGHT;

function selectTokens(tokens: MoveToken[], { left, right }: Span): MoveToken[] {
  return tokens.filter((token) => {
    const center = (token.left + token.right) / 2;
    return center >= left && center < right;
  });
}

/** Counts the rows with a move on both sides of `x`, less the moves that `x` would cut. */
function countDividedRows(tokens: MoveToken[], x: number): number {
  const leftRows = listOccupiedRows(tokens.filter(({ right }) => right < x));
  const rightRows = listOccupiedRows(tokens.filter(({ left }) => left > x));
  const cutTokens = tokens.filter(({ left, right }) => left <= x && x <= right);
  return leftRows.filter((row) => rightRows.includes(row)).length - cutTokens.length;
}

/** Lists the middle of each gap between the ends of tokens, the widest gap first. */
function listGapCenters(tokens: MoveToken[]): number[] {
  const ends = tokens
    .flatMap(({ left, right }) => [left, right])
    .sort((first, second) => first - second);
  return ends
    .slice(1)
    .map((right, index) => ({ center: (ends[index] + right) / 2, width: right - ends[index] }))
    .sort((first, second) => second.width - first.width)
    .map(({ center }) => center);
}

function splitSpan({ left, right }: Span, x: number): Span[] {
  return [
    { left, right: x },
    { left: x, right },
  ];
}

function trimSpan({ left, right }: Span, tokens: MoveToken[]): Span {
  const textLeft = Math.min(...tokens.map((token) => token.left));
  const textRight = Math.max(...tokens.map((token) => token.right));
  return {
    left: Math.max(left, textLeft - LEFT_TEXT_MARGIN),
    right: Math.min(right, textRight + RIGHT_TEXT_MARGIN),
  };
}

function isMoveColumn(span: Span, tokens: MoveToken[], firstRow: number): boolean {
  const rows = listOccupiedRows(selectTokens(tokens, span));
  return (
    rows.length >= MIN_OCCUPIED_ROW_COUNT || rows.some((row) => row < firstRow + STARTING_ROW_COUNT)
  );
}

/** Divides the space between two rules, recursively, wherever moves stand side by side. */
function divideRuledSpan(ruledSpan: Span, allTokens: MoveToken[], firstRow: number): Span[] {
  const minRatio = ruledSpan.right - ruledSpan.left > MAX_COLUMN_WIDTH ? 0 : MIN_DIVIDED_ROW_RATIO;

  function divideSpan(span: Span): Span[] {
    const tokens = selectTokens(allTokens, span);
    const minRowCount = minRatio * listOccupiedRows(tokens).length;
    const dividers = listGapCenters(tokens).filter(
      (x) =>
        countDividedRows(tokens, x) > minRowCount &&
        splitSpan(span, x).every((half) => isMoveColumn(half, tokens, firstRow)),
    );
    if (dividers.length === 0) {
      return [trimSpan(span, tokens)];
    }
    const divider = findMaximum(dividers, (x) => countDividedRows(tokens, x));
    return splitSpan(span, divider).flatMap(divideSpan);
  }

  return isMoveColumn(ruledSpan, allTokens, firstRow) ? divideSpan(ruledSpan) : [];
}

/** Lists the spans between vertical rules that are wide enough for moves. */
function listRuledSpans(table: Table, tokens: MoveToken[], rows: number[]): Span[] {
  const endRow = Math.min(table.rowCount, rows[0] + Math.max(rows.length, MIN_RULE_ROW_COUNT));
  const edges = [0, ...findVerticalRules(table, createRange(rows[0], endRow)), table.ink.width];
  const spans = edges.slice(1).map((right, index) => ({ left: edges[index], right }));
  const fullest = findMaximum(spans, (span) => selectTokens(tokens, span).length);
  const columnCount = Math.ceil(selectTokens(tokens, fullest).length / rows.length);
  const minWidth = (MIN_WIDTH_RATIO * (fullest.right - fullest.left)) / columnCount;
  return spans.filter(({ left, right }) => right - left >= minWidth);
}

/**
 * Returns the columns that hold moves, from left to right. They come from where moves are written,
 * so columns of move numbers or clock times drop out, and a form needs no vertical rules.
 */
export function findColumns(table: Table, tokens: MoveToken[]): Span[] {
  const rows = listOccupiedRows(tokens);
  if (rows.length === 0) {
    return [];
  }
  const columns = listRuledSpans(table, tokens, rows).flatMap((span) =>
    divideRuledSpan(span, tokens, rows[0]),
  );
  return columns.slice(findFirstColumn(columns.map((column) => selectTokens(tokens, column))));
}
