import { getKingRegion, hasBareKing } from './kingRegion';

test('confines the king between the lines of two rooks', () => {
  const region = getKingRegion('7k/8/R7/8/8/8/8/K4R2 w - - 0 1', 'b');

  expect(region.sort()).toEqual(['g7', 'g8', 'h7', 'h8']);
});

test('excludes the squares behind a checked king', () => {
  const region = getKingRegion('R3k3/1R6/8/8/8/8/8/K7 b - - 0 1', 'b');

  expect(region).toEqual(['e8']);
});

test('does not treat a single pawn as a bare king', () => {
  expect(hasBareKing('8/p7/8/8/8/8/P7/8 w - - 0 1', 'b')).toBe(false);
});
