import { convertToUci } from '../../../src/engine/notation';
import { parseFen } from '../../../src/engine/positionFen';
import { listCombinations, type TacticMotif } from './combinations';

function listFirstMoves(fen: string, motif: TacticMotif) {
  return listCombinations(parseFen(fen), motif, 200).map(({ move }) => convertToUci(move));
}

test.each([
  ['fork', '2r3k1/8/8/3N4/8/8/7P/6K1 w - - 0 1', 'd5e7'],
  ['pin', '6k1/8/8/3r4/8/8/2B4P/6K1 w - - 0 1', 'c2b3'],
  ['skewer', '6r1/8/8/3k4/8/8/2B4P/7K w - - 0 1', 'c2b3'],
  ['discoveredAttack', '3r4/6k1/8/8/8/8/3B3P/3R3K w - - 0 1', 'd2c3'],
] as const)('finds a %s', (motif, fen, expectedMove) => {
  expect(listFirstMoves(fen, motif)).toContain(expectedMove);
});

test('rejects a fork whose piece can be captured', () => {
  expect(listFirstMoves('2r2bk1/8/8/3N4/8/8/7P/6K1 w - - 0 1', 'fork')).toEqual([]);
});
