import { drawImage } from '../../../../dev/scoresheets/drawImage';
import { findColumns } from './findColumns';
import { ROW_HEIGHT, type Table } from './flattenTable';
import { listCells } from './listCells';
import { selectGameTokens } from './selectGameTokens';

const ROW_COUNT = 4;

function createTable(ruleXs: number[]): Table {
  const ink = drawImage(1000, ROW_COUNT * ROW_HEIGHT, (x) => (ruleXs.includes(x + 1) ? 200 : 0));
  return { ink, rowCount: ROW_COUNT, rotationDegrees: 0, mapToPhoto: (x, y) => ({ x, y }) };
}

function createTokens(left: number, texts: string) {
  return texts.split(' ').map((text, row) => ({ text, row, left, right: left + 60 }));
}

const OPENING_TOKENS = [
  ...createTokens(240, 'e4 Nf3 Bc4 Nc3'),
  ...createTokens(440, 'e6 Nc6 Be7 Nf6'),
];

test('bounds columns by vertical rules', () => {
  const columns = findColumns(createTable([200, 360, 400, 560]), OPENING_TOKENS);

  expect(columns).toEqual([
    { left: 200, right: 360 },
    { left: 400, right: 560 },
  ]);
});

test('separates a second block of one row on a form without vertical rules', () => {
  const tokens = [...OPENING_TOKENS, ...createTokens(680, 'Qe2'), ...createTokens(880, 'O-O')];

  expect(findColumns(createTable([]), tokens)).toHaveLength(4);
});

test('omits a column of the facing page', () => {
  const tokens = [...createTokens(40, 'Kg2 Rd5 Kf3 Ra4'), ...OPENING_TOKENS];

  expect(findColumns(createTable([]), tokens)).toHaveLength(2);
});

test('omits move numbers that were misread as squares', () => {
  const tokens = [...createTokens(40, 'a1 a2 a3 a4'), ...OPENING_TOKENS];

  expect(selectGameTokens(tokens)).toEqual(OPENING_TOKENS);
});

test('lists the cells of each row in the order White, Black', () => {
  const [white, black] = [
    { left: 200, right: 400 },
    { left: 400, right: 600 },
  ];

  const cells = listCells(createTable([]), [white, black], OPENING_TOKENS);

  expect(cells.slice(0, 3)).toEqual([
    { ...white, row: 0 },
    { ...black, row: 0 },
    { ...white, row: 1 },
  ]);
});
