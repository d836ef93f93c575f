import { convertToSpokenText } from './pronunciation';

test.each([
  ['straightens curly apostrophes', 'Let’s check. I’m Pim!', "Let's check. I'm Pim!"],
  ['drops curly quotation marks', 'Ask “can they take it?”', 'Ask can they take it?'],
  ['turns a dash into a pause', 'Look — a free pawn!', 'Look, a free pawn!'],
  ['expands an ellipsis', 'Wait…', 'Wait...'],
  ['removes accents', 'Voilà!', 'Voila!'],
  ['joins lines with a space', 'Good\nmove!', 'Good move!'],
  ['respells a mispronounced word in any case', 'Practise castling.', 'practice cassling.'],
])('%s', (_title, text, expectedText) => {
  expect(convertToSpokenText(text)).toBe(expectedText);
});
