import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { type LabeledSheet, readLabeledSheets } from '../../benchmarks/scan/labeledSheets';
import { findTables } from '../../server/src/scan/grid/findTables';
import { findVerticalRules } from '../../server/src/scan/grid/findVerticalRules';
import { ROW_HEIGHT, type Table } from '../../server/src/scan/grid/flattenTable';
import { decodePhoto } from '../../server/src/scan/image/decodePhoto';
import type { Span } from '../../server/src/scan/image/GrayImage';
import { createRange, findMaximum } from '../../server/src/scan/statistics';

// An HCS sheet is cropped to four equal columns. The move number is printed inside White's.
const ROWS_PER_BLOCK = 30;
const FOOTER_ROW_COUNT = 1;
const COLUMN_COUNT = 4;
const MOVE_NUMBER_WIDTH = ROW_HEIGHT;

function findHcsColumns(table: Table): Span[] {
  const rules = findVerticalRules(table, createRange(0, table.rowCount));
  const [first, second, third] = createRange(1, COLUMN_COUNT).map((index) =>
    findMaximum(rules, (x) => -Math.abs(x - (index * table.ink.width) / COLUMN_COUNT)),
  );
  return [
    { left: first - (third - second) + MOVE_NUMBER_WIDTH, right: first },
    { left: first, right: second },
    { left: second + MOVE_NUMBER_WIDTH, right: third },
    { left: third, right: third + (second - first) },
  ];
}

async function exportSheet(sheet: LabeledSheet, outputDirectory: string): Promise<void> {
  const [table] = findTables(await decodePhoto(sheet.jpeg));
  if (!table) {
    throw new Error(`no table found in ${sheet.name}`);
  }
  const columns = findHcsColumns(table);
  const firstRow = table.rowCount - FOOTER_ROW_COUNT - ROWS_PER_BLOCK;
  const cells = sheet.moves.map((text, ply) => {
    const moveIndex = Math.floor(ply / 2);
    const { left, right } = columns[2 * Math.floor(moveIndex / ROWS_PER_BLOCK) + (ply % 2)];
    return { text, row: firstRow + (moveIndex % ROWS_PER_BLOCK), left, right };
  });

  const { width, height, pixels } = table.ink;
  const basePath = path.join(outputDirectory, sheet.name);
  await sharp(pixels, { raw: { width, height, channels: 1 } }).toFile(`${basePath}.png`);
  writeFileSync(`${basePath}.json`, JSON.stringify(cells));
}

/** Writes each sheet as the server flattens it, with the position and label of every cell. */
async function exportCells(): Promise<void> {
  const [sheetDirectory, outputDirectory] = process.argv.slice(2);
  if (!outputDirectory) {
    throw new Error('usage: exportCells.ts <sheet directory> <output directory>');
  }
  mkdirSync(outputDirectory, { recursive: true });
  for (const sheet of readLabeledSheets(sheetDirectory)) {
    await exportSheet(sheet, outputDirectory);
  }
}

void exportCells();
