import { calculateCellViewport } from './cellViewport';

const PHOTO = { width: 1000, height: 1000 };
const VIEWPORT = { width: 400, height: 100 };

test('offsets the photo so that the cell is at the origin', () => {
  const rectangle = { x: 0.5, y: 0.25, width: 0.2, height: 0.09 };

  expect(calculateCellViewport(rectangle, PHOTO, VIEWPORT, 0)).toEqual({
    cell: { width: 100, height: 45 },
    photo: { width: 500, height: 500, left: -250, top: -125 },
  });
});

test('fits a sideways cell by its upright size', () => {
  const rectangle = { x: 0.5, y: 0.25, width: 0.09, height: 0.2 };

  expect(calculateCellViewport(rectangle, PHOTO, VIEWPORT, 90).cell).toEqual({
    width: 45,
    height: 100,
  });
});
