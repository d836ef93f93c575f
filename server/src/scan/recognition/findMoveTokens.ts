import { ROW_HEIGHT, type Table } from '../grid/flattenTable';
import type { Span } from '../image/GrayImage';
import { calculateMean } from '../statistics';
import { cropText, INPUT_SCALE } from './cropText';
import { decodeCharacters, type Frame, FRAME_WIDTH, joinCharacters } from './frames';
import type { Recognizer } from './loadRecognizer';

/** Handwriting in a table row that has the form of a move. */
export interface MoveToken extends Span {
  row: number;
  text: string;
}

/** Long algebraic notation, short algebraic notation, or castling. */
export const MOVE_PATTERN =
  /[KQRBN]?[a-h][1-8][-x][a-h][1-8]|([KQRBN][a-h1-8]?x?|[a-h]x)?[a-h][1-8]|O-O(-O)?/;

const TABLE_PIXELS_PER_FRAME = FRAME_WIDTH * INPUT_SCALE;
const MIN_MEAN_PROBABILITY = 0.55;
const MAX_CHARACTER_PITCH = 1.2 * ROW_HEIGHT;

export function extractMoveTokens(frames: Frame[], row: number): MoveToken[] {
  const characters = decodeCharacters(frames);
  const matches = joinCharacters(characters).matchAll(new RegExp(MOVE_PATTERN, 'g'));
  return [...matches].flatMap((match) => {
    const matched = characters.slice(match.index, match.index + match[0].length);
    const left = matched[0].frameIndex * TABLE_PIXELS_PER_FRAME;
    const right = matched[matched.length - 1].frameIndex * TABLE_PIXELS_PER_FRAME;
    const isLegible =
      calculateMean(matched.map(({ probability }) => probability)) >= MIN_MEAN_PROBABILITY;
    const isCompact = right - left <= MAX_CHARACTER_PITCH * (matched.length - 1);
    return isLegible && isCompact ? [{ row, left, right, text: match[0] }] : [];
  });
}

/** Reads each of `rows` across the whole table, before its columns are known. */
export async function findMoveTokens(
  recognize: Recognizer,
  table: Table,
  rows: number[],
): Promise<MoveToken[]> {
  const tokens: MoveToken[] = [];
  for (const row of rows) {
    const frames = await recognize(cropText(table.ink, { row, left: 0, right: table.ink.width }));
    tokens.push(...extractMoveTokens(frames, row));
  }
  return tokens;
}
