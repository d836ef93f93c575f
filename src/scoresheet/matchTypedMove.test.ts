import { STANDARD_START_FEN } from '../chess/fen';
import { matchTypedMove } from './matchTypedMove';

test.each([' nf3 ', 'NF3', '♘f3', 'g1–f3', '1. Nf3!'])('reads "%s" as Nf3', (text) => {
  expect(matchTypedMove(STANDARD_START_FEN, text)).toMatchObject([{ san: 'Nf3' }]);
});

test.each(['', 'Nf4', 'e4 e5', 'knight to f3'])('matches no move for "%s"', (text) => {
  expect(matchTypedMove(STANDARD_START_FEN, text)).toEqual([]);
});
