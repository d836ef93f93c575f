import { drawImage } from '../../../../dev/scoresheets/drawImage';
import { estimatePerspective } from './estimatePerspective';

test('measures the slope of both line families', () => {
  const grid = drawImage(200, 200, (x, y) =>
    (y + 0.1 * x) % 50 < 2 || (x + 0.2 * y) % 50 < 2 ? 200 : 0,
  );

  const { horizontal, vertical } = estimatePerspective(grid);

  expect(horizontal.slope).toBeCloseTo(-0.1, 1);
  expect(vertical.slope).toBeCloseTo(-0.2, 1);
});

test('assumes no tilt in an image without lines', () => {
  const { horizontal } = estimatePerspective(drawImage(50, 50, () => 0));

  expect(horizontal).toEqual({ slope: 0, convergence: 0 });
});
