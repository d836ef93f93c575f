import { DOUBTFUL_CONFIDENCE, type MoveDetail, type ScanResponse } from '../../../contract/scan';
import { RequestError } from '../RequestError';
import { findColumns } from './grid/findColumns';
import { findTables } from './grid/findTables';
import { findUprightTable } from './grid/findUprightTable';
import { ROW_HEIGHT, type Table } from './grid/flattenTable';
import { type Cell, listCells } from './grid/listCells';
import { selectGameTokens } from './grid/selectGameTokens';
import { decodePhoto } from './image/decodePhoto';
import type { GrayImage } from './image/GrayImage';
import { parseSanMoves } from './parseSanMoves';
import type { Recognizer } from './recognition/loadRecognizer';
import { readCells } from './recognition/readCells';
import { decodeGame } from './search/decodeGame';
import { describeMoves } from './search/describeMoves';
import { scoreCells } from './search/scoreCells';
import { clampValue, sumValues } from './statistics';

export interface ScanRequest {
  jpeg: Uint8Array;
  confirmedMoves: string[];
}

/** The beam narrows on a long game, which bounds the time of a search. */
const HYPOTHESIS_BUDGET = 7000;
const MAX_BEAM_WIDTH = 100;

function throwNoScoresheet(reason: string): never {
  throw new RequestError('noScoresheet', `photo has ${reason}`);
}

function getCellRectangle(photo: GrayImage, table: Table, cell: Cell): MoveDetail['rectangle'] {
  const corners = [cell.left, cell.right].flatMap((x) =>
    [cell.row, cell.row + 1].map((row) => table.mapToPhoto(x, row * ROW_HEIGHT)),
  );
  const xs = corners.map(({ x }) => clampValue(x / photo.width, 0, 1));
  const ys = corners.map(({ y }) => clampValue(y / photo.height, 0, 1));
  const x = Math.min(...xs);
  const y = Math.min(...ys);
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}

/** Runs every stage on one photo. docs/scanning.md describes them. */
export async function readScoresheet(
  recognize: Recognizer,
  request: ScanRequest,
): Promise<ScanResponse> {
  const confirmedMoves = parseSanMoves(request.confirmedMoves);
  const photo = await decodePhoto(request.jpeg);
  const { table, tokens: allTokens } =
    (await findUprightTable(recognize, findTables(photo))) ?? throwNoScoresheet('no ruled rows');
  const tokens = selectGameTokens(allTokens);
  const cells = listCells(table, findColumns(table, tokens), tokens);
  if (cells.length === 0) {
    throwNoScoresheet('no column of moves');
  }

  const scoredCells = scoreCells(await readCells(recognize, table, cells));
  const beamWidth = Math.min(MAX_BEAM_WIDTH, HYPOTHESIS_BUDGET / cells.length);
  const game = decodeGame(scoredCells, confirmedMoves, beamWidth);
  const moves = describeMoves(game, scoredCells, confirmedMoves);
  if (moves.every(({ confidence }) => confidence < DOUBTFUL_CONFIDENCE)) {
    throwNoScoresheet('no legible game');
  }

  // Writing that resembles moves but is not in the game, such as a lost block, counts as wrong.
  const expectedMoveCount = Math.max(moves.length, tokens.length);
  return {
    moves: moves.map(({ text }) => text),
    confidence: sumValues(moves.map(({ confidence }) => confidence)) / expectedMoveCount,
    moveDetails: moves.map(({ confidence, alternatives, cellIndex }) => ({
      confidence,
      alternatives,
      rectangle: cellIndex === null ? undefined : getCellRectangle(photo, table, cells[cellIndex]),
    })),
    rotationDegrees: table.rotationDegrees,
  };
}
