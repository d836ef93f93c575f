import { STANDARD_START_FEN } from '../../../chess/fen';
import { applyMove } from '../../../chess/rules';
import { i18n } from '../../../i18n';
import { describeMove, describeMoveError } from './describeMove';

const FEN = 'r3k3/1P6/8/3pP3/8/8/8/1N2K2R w K d6 0 1';

test.each([
  ['b1d2', 'Knight from b1 to d2'],
  ['e1g1', 'King castles from e1 to g1'],
  ['e5d6', 'Pawn from e5 to d6, taking the pawn beside it'],
  ['b7a8q', 'Pawn from b7 takes the rook on a8 and becomes a queen'],
])('describes %s as "%s"', (move, expectedText) => {
  expect(describeMove(i18n.t, applyMove(FEN, move))).toBe(expectedText);
});

test.each([
  ['Nd7', 'No white knight can reach d7.'],
  ['Nxf3', 'No white knight can take on f3.'],
  ['Nbf3', 'That move to f3 can’t be played.'],
  ['0-0', 'The white king can’t castle that way.'],
  ['1-0', 'That isn’t a chess move.'],
])('explains %s with "%s"', (moveText, expectedText) => {
  expect(describeMoveError(i18n.t, STANDARD_START_FEN, moveText)).toBe(expectedText);
});
