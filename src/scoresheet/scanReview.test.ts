import { createScanResponse } from '../../dev/testing/createScanResponse';
import {
  convertToValidatedGame,
  createScanReview,
  findIndexToReview,
  listMoveStatuses,
} from './scanReview';

function createReview(movetext: string) {
  return createScanReview(createScanResponse(movetext));
}

test('marks only the first illegal move as illegal', () => {
  const statuses = listMoveStatuses(createReview('e4 e5? Nf4 Nc9'));

  expect(statuses).toEqual(['accepted', 'doubtful', 'illegal', 'unreachable']);
});

test('treats an ambiguous move as illegal', () => {
  expect(listMoveStatuses(createReview('d4 d5 Nf3 Nf6 Nd2'))[4]).toBe('illegal');
});

test('accepts the legal moves of a response without details', () => {
  const review = createScanReview({ moves: ['e4', 'e5'], confidence: 0.82 });

  expect(listMoveStatuses(review)).toEqual(['accepted', 'accepted']);
});

test.each([
  ['the illegal move', 'e4? e5 Nf4 Nc6', 2],
  ['the first doubtful move of a legal game', 'e4 e5? Nf3? Nc6', 1],
  ['the last move of a game without doubts', 'e4 e5 Nf3 Nc6', 3],
])('reviews %s first', (_description, movetext, expectedIndex) => {
  expect(findIndexToReview(createReview(movetext))).toBe(expectedIndex);
});

test('converts a legal list to SAN with the result on the board', () => {
  const game = convertToValidatedGame(createReview('f3 e5? g4 qh4'));

  expect(game).toMatchObject({ moves: ['f3', 'e5', 'g4', 'Qh4#'], result: '0-1' });
});

test.each([
  ['an illegal move', 'e4 e4 Nf3'],
  ['301 plies', `${'Nf3 Nf6 Ng1 Ng8 '.repeat(75)}e4`],
])('converts no list with %s', (_description, movetext) => {
  expect(convertToValidatedGame(createReview(movetext))).toBeNull();
});
