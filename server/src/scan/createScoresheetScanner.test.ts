import sharp from 'sharp';
import { distortPhoto } from '../../../dev/scoresheets/distortions';
import { drawScoresheet, getCellBox, PAGE_SIZE } from '../../../dev/scoresheets/drawScoresheet';
import { SHORT_GAME } from '../../../dev/scoresheets/sampleGames';
import { RequestError } from '../RequestError';
import { createScoresheetScanner } from './createScoresheetScanner';
import type { ScanResponse } from '../../../contract/scan';
import type { ScoresheetScanner } from './ScoresheetScanner';

let scanner: ScoresheetScanner;

function createBlankPhoto() {
  return sharp({ create: { width: 400, height: 60, channels: 3, background: 'gray' } })
    .jpeg()
    .toBuffer();
}

beforeAll(async () => {
  scanner = await createScoresheetScanner(1);
});

afterAll(() => scanner.close());

describe('a generated sheet', () => {
  let response: ScanResponse;

  beforeAll(async () => {
    response = await scanner.scanScoresheet(await drawScoresheet(SHORT_GAME), []);
  });

  test('is read move for move', () => {
    expect(response.moves).toEqual(SHORT_GAME);
  });

  test('has the rectangle of each move at its cell', () => {
    const expectedBox = getCellBox(7);

    const rectangle = response.moveDetails?.[7].rectangle;

    expect(rectangle?.x).toBeCloseTo(expectedBox.x / PAGE_SIZE.width);
    expect(rectangle?.y).toBeCloseTo(expectedBox.y / PAGE_SIZE.height);
  });
});

test('reads pencil on an underlined form that lies on its side', async () => {
  const sheet = await drawScoresheet(SHORT_GAME, { ruling: 'underlined', pen: 'pencil' });

  const response = await scanner.scanScoresheet(await distortPhoto(sheet, 'quarterTurn'), []);

  expect(response).toMatchObject({ moves: SHORT_GAME, rotationDegrees: 270 });
});

test('rejects a photo without a sheet', async () => {
  const scan = scanner.scanScoresheet(await createBlankPhoto(), []);

  await expect(scan).rejects.toBeInstanceOf(RequestError);
  await expect(scan).rejects.toMatchObject({ code: 'noScoresheet' });
});

test('rejects a form without moves', async () => {
  const scan = scanner.scanScoresheet(await drawScoresheet([]), []);

  await expect(scan).rejects.toMatchObject({ code: 'noScoresheet' });
});

test('rejects illegal confirmed moves', async () => {
  const scan = scanner.scanScoresheet(await createBlankPhoto(), ['e4', 'e4']);

  await expect(scan).rejects.toMatchObject({ code: 'invalidRequest' });
});

test('rejects the request that exceeds the queue', async () => {
  const photo = await createBlankPhoto();

  const errors = await Promise.all(
    Array.from({ length: 4 }, () =>
      scanner.scanScoresheet(photo, []).catch((error: unknown) => error),
    ),
  );

  expect(errors).toContainEqual(expect.objectContaining({ code: 'busy' }));
});
