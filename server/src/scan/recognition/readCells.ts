import { ROW_HEIGHT, type Table } from '../grid/flattenTable';
import type { Cell } from '../grid/listCells';
import type { GrayImage } from '../image/GrayImage';
import { clampValue, sumValues } from '../statistics';
import { cropText, type TextView } from './cropText';
import { MOVE_PATTERN } from './findMoveTokens';
import { decodeCharacters, type Frame, joinCharacters } from './frames';
import type { Recognizer } from './loadRecognizer';

/** The recognizer's frames for one cell, in one or two views. */
export type CellReading = Frame[][];

/** A crop that is moved further reads the adjacent row. */
const MAX_OFFSET_Y = 12;

/** From large handwriting that straddles the line above, to small handwriting. */
const VIEWS: TextView[] = [
  { zoomX: 0.8, zoomY: 0.85, offsetY: -MAX_OFFSET_Y },
  { zoomX: 0.8, zoomY: 0.92, offsetY: 2 },
  { zoomX: 1.05, zoomY: 1, offsetY: 0 },
  { zoomX: 1.25, zoomY: 1.22, offsetY: 0 },
  { zoomX: 1.5, zoomY: 1.5, offsetY: 0 },
];
/** A cell that is less legible than this is also read in the second-best view. */
const CLEAR_LEGIBILITY = 0.7;
const SAMPLE_CELL_COUNT = 14;
/** In table pixels: handwriting often crosses the side of its cell. */
const OVERFLOW_WIDTH = 10;
const RULE_CLEARANCE = 6;

/** Returns how far the center of a cell's ink lies below the center of its row. */
function measureTextOffset({ width, pixels }: GrayImage, { row, left, right }: Cell): number {
  const startX = Math.round(left) + RULE_CLEARANCE;
  const endX = Math.min(width, right - RULE_CLEARANCE);
  let mass = 1;
  let moment = 0;
  for (let y = RULE_CLEARANCE; y < ROW_HEIGHT - RULE_CLEARANCE; y++) {
    const lineStart = (row * ROW_HEIGHT + y) * width;
    let lineMass = 0;
    for (let x = startX; x < endX; x++) {
      lineMass += pixels[lineStart + x] * pixels[lineStart + x];
    }
    mass += lineMass;
    moment += lineMass * (y - ROW_HEIGHT / 2);
  }
  return moment / mass;
}

/** Returns the recognizer's confidence in its reading, or 0 when that is not a move. */
function measureLegibility(frames: Frame[]): number {
  const characters = decodeCharacters(frames);
  return MOVE_PATTERN.test(joinCharacters(characters))
    ? characters.reduce((product, { probability }) => product * probability, 1)
    : 0;
}

/** Reads every cell in the view in which a sample of this handwriting is most legible. */
export async function readCells(
  recognize: Recognizer,
  { ink }: Table,
  cells: Cell[],
): Promise<CellReading[]> {
  const readCell = (cell: Cell, view: TextView): Promise<Frame[]> => {
    const offsetY = clampValue(
      view.offsetY + measureTextOffset(ink, cell),
      -MAX_OFFSET_Y,
      MAX_OFFSET_Y,
    );
    const widened = {
      ...cell,
      left: cell.left - OVERFLOW_WIDTH,
      right: cell.right + OVERFLOW_WIDTH,
    };
    return recognize(cropText(ink, widened, { ...view, offsetY }));
  };

  const sampleInterval = Math.ceil(cells.length / SAMPLE_CELL_COUNT);
  const sample = cells.filter((_, index) => index % sampleInterval === 0);
  const trials = await Promise.all(
    VIEWS.map(async (view) => {
      const readings = await Promise.all(sample.map((cell) => readCell(cell, view)));
      return { view, legibility: sumValues(readings.map(measureLegibility)) };
    }),
  );
  const [best, secondBest] = trials.sort((first, second) => second.legibility - first.legibility);
  return Promise.all(
    cells.map(async (cell) => {
      const frames = await readCell(cell, best.view);
      return measureLegibility(frames) >= CLEAR_LEGIBILITY
        ? [frames]
        : [frames, await readCell(cell, secondBest.view)];
    }),
  );
}
