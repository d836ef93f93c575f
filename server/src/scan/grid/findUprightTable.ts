import { findMoveTokens, type MoveToken } from '../recognition/findMoveTokens';
import type { Recognizer } from '../recognition/loadRecognizer';
import { createRange, findMaximum } from '../statistics';
import { rotateTableHalfTurn, type Table } from './flattenTable';

interface TableReading {
  table: Table;
  tokens: MoveToken[];
}

const ROW_SAMPLE_INTERVAL = 4;
/** With a smaller lead in the sampled rows, both orientations are read in full. */
const DECISIVE_TOKEN_LEAD = 4;
/** A table with this many moves makes it unnecessary to try the other axis. */
const SUFFICIENT_TOKEN_COUNT = 10;

function countTokens({ tokens }: TableReading): number {
  return tokens.length;
}

async function readBothOrientations(recognize: Recognizer, table: Table): Promise<TableReading> {
  const rows = createRange(0, table.rowCount);
  const sampledRows = rows.filter((row) => row % ROW_SAMPLE_INTERVAL === 0);
  const otherRows = rows.filter((row) => row % ROW_SAMPLE_INTERVAL !== 0);

  const readings: TableReading[] = [];
  for (const candidate of [table, rotateTableHalfTurn(table)]) {
    readings.push({
      table: candidate,
      tokens: await findMoveTokens(recognize, candidate, sampledRows),
    });
  }
  const bestSampleCount = Math.max(...readings.map(countTokens));
  for (const reading of readings) {
    if (bestSampleCount - countTokens(reading) < DECISIVE_TOKEN_LEAD) {
      reading.tokens.push(...(await findMoveTokens(recognize, reading.table, otherRows)));
    }
  }
  return findMaximum(readings, countTokens);
}

/** Returns the table and orientation in which the most moves are legible, or null without tables. */
export async function findUprightTable(
  recognize: Recognizer,
  tables: Iterable<Table>,
): Promise<TableReading | null> {
  const readings: TableReading[] = [];
  for (const table of tables) {
    const reading = await readBothOrientations(recognize, table);
    if (countTokens(reading) >= SUFFICIENT_TOKEN_COUNT) {
      return reading;
    }
    readings.push(reading);
  }
  return readings.length === 0 ? null : findMaximum(readings, countTokens);
}
