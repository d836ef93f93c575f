import type { Table } from '../grid/flattenTable';
import type { Cell } from '../grid/listCells';
import { cropText, PLAIN_VIEW, type TextView } from './cropText';
import type { Frame } from './frames';
import type { Recognizer } from './loadRecognizer';

/** The recognizer's frames for each view of one cell. */
export type CellReading = Frame[][];

const VIEWS: TextView[] = [PLAIN_VIEW];

export async function readCells(
  recognize: Recognizer,
  table: Table,
  cells: Cell[],
): Promise<CellReading[]> {
  const readings: CellReading[] = [];
  for (const cell of cells) {
    const images = VIEWS.map((view) => cropText(table.ink, cell.row, cell, view));
    readings.push(await Promise.all(images.map(recognize)));
  }
  return readings;
}
