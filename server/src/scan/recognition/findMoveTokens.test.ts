import { createCellFrames } from '../../../../dev/scoresheets/createFrames';
import { extractMoveTokens } from './findMoveTokens';

test.each([
  ['two moves after a move number', '12Nf3exd5', 2],
  ['one move in long notation', 'e2-e4', 1],
  ['no move in a result', '1-O', 0],
  ['no move in characters that are far apart', 'e________4', 0],
  ['no move in unclear characters', '[ace][147]', 0],
])('finds %s', (_, text, expectedCount) => {
  expect(extractMoveTokens(createCellFrames(text), 0)).toHaveLength(expectedCount);
});
