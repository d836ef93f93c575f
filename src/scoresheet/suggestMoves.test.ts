import { STANDARD_START_FEN } from '../chess/fen';
import { suggestMoves } from './suggestMoves';

function suggestSan(fen: string, text: string, alternatives: string[] = []) {
  return suggestMoves(fen, { text, detail: { confidence: 0, alternatives } }).map(({ san }) => san);
}

test('suggests the legal move that is spelled most like the cell', () => {
  expect(suggestSan(STANDARD_START_FEN, 'Nf8')[0]).toBe('Nf3');
});

test("ranks the recognizer's legal alternatives above similar spellings", () => {
  expect(suggestSan(STANDARD_START_FEN, 'Nf8', ['Qh5', 'h3', 'Nc3'])).toEqual(['h3', 'Nc3', 'Nf3']);
});

test('suggests both meanings of an ambiguous move first', () => {
  const suggestions = suggestSan('4k3/8/8/8/8/5N2/8/1N2K3 w - - 0 1', 'Nd2', ['Kd2']);

  expect(suggestions).toEqual(['Nfd2', 'Nbd2', 'Kd2']);
});
