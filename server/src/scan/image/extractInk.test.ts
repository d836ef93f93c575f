import { drawImage } from '../../../../dev/scoresheets/drawImage';
import { extractInk } from './extractInk';

const WIDTH = 200;
const MIDDLE_ROW_OFFSET = 20 * WIDTH;

/** The right half is in shadow. Strokes at x = 50 and x = 150 reflect half of the light. */
const photo = drawImage(WIDTH, 40, (x) => (x < 100 ? 240 : 120) * (x % 100 === 50 ? 0.5 : 1));

test('gives a stroke the same value in light and in shadow', () => {
  const { pixels } = extractInk(photo);

  expect([pixels[MIDDLE_ROW_OFFSET + 50], pixels[MIDDLE_ROW_OFFSET + 150]]).toEqual([128, 128]);
});

test('finds no ink on shadowed paper', () => {
  const { pixels } = extractInk(photo);

  expect(pixels[MIDDLE_ROW_OFFSET + 125]).toBe(0);
});
