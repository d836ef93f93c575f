import { drawImage } from '../../../../dev/scoresheets/drawImage';
import { findRows } from './findRows';

const PITCH = 24;

function drawRuling(getSag: (x: number) => number) {
  return drawImage(300, 300, (x, y) => ((y + PITCH - getSag(x)) % PITCH < 2 ? 200 : 0));
}

test('measures the distance between ruling lines', () => {
  const mesh = findRows(drawRuling(() => 0));

  expect(mesh?.pitch).toBe(PITCH);
});

test('follows lines that bend at a crease', () => {
  const lineYs = findRows(drawRuling((x) => (x < 195 ? 0 : (x - 195) / 10)))?.lineYs ?? [];

  const sag = lineYs[9][5] - lineYs[0][5];

  expect(Math.abs(sag - 9)).toBeLessThanOrEqual(1);
});

test('returns null for an image with only two lines', () => {
  const image = drawImage(300, 300, (_, y) => (y === 100 || y === 130 ? 200 : 0));

  expect(findRows(image)).toBeNull();
});
