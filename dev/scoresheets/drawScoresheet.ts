import sharp from 'sharp';
import { createSeededRandom } from '../../src/random/random';
import { drawHandwriting, drawPrint, HANDWRITING_FONTS } from './drawText';

export interface ScoresheetForm {
  rowCount: number;
  blockCount: number;
  ruling: 'boxed' | 'underlined';
  handwriting: keyof typeof HANDWRITING_FONTS;
  pen: keyof typeof PEN_COLORS;
}

interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

const PEN_COLORS = { ballpoint: '#1d2f8f', pencil: '#a2a2a2' };
const DEFAULT_FORM: ScoresheetForm = {
  rowCount: 20,
  blockCount: 2,
  ruling: 'boxed',
  handwriting: 'upright',
  pen: 'ballpoint',
};

export const PAGE_SIZE = { width: 1480, height: 2100 };
const TABLE: Box = { x: 80, y: 400, width: 1320, height: 1540 };
const MAX_BLOCK_WIDTH = 760;
const NUMBER_WIDTH = 60;
const LABEL_FONT_SIZE = 24;
const FIELDS = [
  { label: 'Event', text: 'Spring Open, round 3', y: 170 },
  { label: 'Players', text: 'Abbie and Gabe', y: 260 },
  { label: 'Signature', text: 'Abbie', y: 2040 },
];

/** Returns the page coordinates of a cell. Cells are numbered from 0 in playing order. */
export function getCellBox(cellIndex: number, { rowCount, blockCount } = DEFAULT_FORM): Box {
  const moveIndex = Math.floor(cellIndex / 2);
  const blockWidth = Math.min(MAX_BLOCK_WIDTH, TABLE.width / blockCount);
  const width = (blockWidth - NUMBER_WIDTH) / 2;
  const height = TABLE.height / rowCount;
  return {
    x:
      TABLE.x +
      Math.floor(moveIndex / rowCount) * blockWidth +
      NUMBER_WIDTH +
      (cellIndex % 2) * width,
    y: TABLE.y + (moveIndex % rowCount) * height,
    width,
    height,
  };
}

function drawBox(
  { x, y, width, height }: Box,
  label: string,
  ruling: ScoresheetForm['ruling'] | 'none',
): string {
  const outlines = {
    boxed: `M${x} ${y}h${width}v${height}h${-width}z`,
    underlined: `M${x} ${y + height}h${0.9 * width}`,
    none: '',
  };
  const text = drawPrint(label, { x: x + 12, y: y + 0.75 * height, fontSize: LABEL_FONT_SIZE });
  return `<path d="${outlines[ruling]}" fill="none" stroke="#333" stroke-width="2"/>${text}`;
}

function drawEmptyCell(cellIndex: number, form: ScoresheetForm): string {
  const box = getCellBox(cellIndex, form);
  const isWhite = cellIndex % 2 === 0;
  const labelRuling = form.ruling === 'boxed' ? 'boxed' : 'none';
  const numberBox = { ...box, x: box.x - NUMBER_WIDTH, width: NUMBER_WIDTH };
  const headingBox = { ...box, y: box.y - box.height };
  return [
    drawBox(box, '', form.ruling),
    isWhite ? drawBox(numberBox, String(cellIndex / 2 + 1), labelRuling) : '',
    box.y === TABLE.y ? drawBox(headingBox, isWhite ? 'White' : 'Black', labelRuling) : '',
  ].join('');
}

/** Returns a JPEG of a form with `cellTexts` written in playing order. */
export function drawScoresheet(
  cellTexts: readonly string[],
  overrides: Partial<ScoresheetForm> = {},
): Promise<Buffer> {
  const form = { ...DEFAULT_FORM, ...overrides };
  const font = HANDWRITING_FONTS[form.handwriting];
  const random = createSeededRandom(form.rowCount);

  const print = [
    ...FIELDS.map(({ label, y }) =>
      drawBox({ ...TABLE, y: y - 50, height: 60 }, label, form.ruling),
    ),
    ...Array.from({ length: 2 * form.rowCount * form.blockCount }, (_, index) =>
      drawEmptyCell(index, form),
    ),
  ];
  const handwriting = [
    ...FIELDS.map(({ text, y }) =>
      drawHandwriting(text, { x: 260, y, fontSize: 50 }, font, random),
    ),
    ...cellTexts.map((text, index) => {
      const { x, y, width, height } = getCellBox(index, form);
      const fontSize = Math.min(0.9 * height, 0.28 * width);
      const indent = (0.05 + 0.1 * random()) * width;
      return drawHandwriting(text, { x: x + indent, y: y + 0.82 * height, fontSize }, font, random);
    }),
  ];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${PAGE_SIZE.width}" height="${PAGE_SIZE.height}">
    ${print.join('')}<g fill="${PEN_COLORS[form.pen]}">${handwriting.join('')}</g>
  </svg>`;
  return sharp(Buffer.from(svg)).flatten({ background: '#f4f2ec' }).jpeg().toBuffer();
}
