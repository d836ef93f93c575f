import type { RotationDegrees } from '../../../../contract/scan';
import { findMoveTokens, type MoveToken } from '../recognition/findMoveTokens';
import type { Recognizer } from '../recognition/loadRecognizer';
import { createRange, findMaximum } from '../statistics';
import { findTable, type PreparedPhoto } from './findTable';
import type { Table } from './flattenTable';

export interface UprightTable {
  table: Table;
  rotationDegrees: RotationDegrees;
  tokens: MoveToken[];
}

const PORTRAIT_ROTATIONS: RotationDegrees[] = [0, 180, 90, 270];
const LANDSCAPE_ROTATIONS: RotationDegrees[] = [90, 270, 0, 180];
const ROW_SAMPLE_INTERVAL = 3;
/** Text that is not upright does not yield this many tokens in the sampled rows. */
const DECISIVE_TOKEN_COUNT = 7;

function listRows(table: Table, { isSampled }: { isSampled: boolean }): number[] {
  return createRange(0, table.rowCount).filter(
    (row) => (row % ROW_SAMPLE_INTERVAL === 0) === isSampled,
  );
}

/** Chooses the rotation in which a sample of rows holds the most moves. Null without a table. */
export async function findUprightTable(
  recognize: Recognizer,
  photo: PreparedPhoto,
): Promise<UprightTable | null> {
  const rotations = photo.ink.width > photo.ink.height ? LANDSCAPE_ROTATIONS : PORTRAIT_ROTATIONS;
  const candidates: UprightTable[] = [];
  for (const rotationDegrees of rotations) {
    const table = findTable(photo, rotationDegrees);
    if (table) {
      const tokens = await findMoveTokens(recognize, table, listRows(table, { isSampled: true }));
      candidates.push({ table, rotationDegrees, tokens });
      if (tokens.length >= DECISIVE_TOKEN_COUNT) {
        break;
      }
    }
  }
  if (candidates.length === 0) {
    return null;
  }

  const best = findMaximum(candidates, ({ tokens }) => tokens.length);
  const otherRows = listRows(best.table, { isSampled: false });
  const otherTokens = await findMoveTokens(recognize, best.table, otherRows);
  return { ...best, tokens: [...best.tokens, ...otherTokens] };
}
