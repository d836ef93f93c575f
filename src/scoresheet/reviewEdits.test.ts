import { createScanResponse } from '../../dev/testing/createScanResponse';
import {
  applyReviewEdit,
  listConfirmedMoves,
  mergeDecodedMoves,
  type ReviewEdit,
} from './reviewEdits';
import { createScanReview, listMoveStatuses, type ScanReview } from './scanReview';

const FIRST_MOVE_EDIT: ReviewEdit = { kind: 'replace', index: 0, san: 'e4' };

function createEditedReview(movetext: string, edits: ReviewEdit[]) {
  return edits.reduce(applyReviewEdit, createScanReview(createScanResponse(movetext)));
}

function formatMoves({ moves }: ScanReview) {
  return moves.map(({ text }) => text).join(' ');
}

test.each<[string, ReviewEdit, string]>([
  ['e4 e4 Nf3', { kind: 'replace', index: 1, san: 'e5' }, 'e4 e5 Nf3'],
  ['e4 Nf3 Nc6', { kind: 'insert', index: 1, san: 'e5' }, 'e4 e5 Nf3 Nc6'],
  ['e4 e4 e5', { kind: 'delete', index: 1 }, 'e4 e5'],
  ['e4 e5 1-0 won', { kind: 'truncate', index: 2 }, 'e4 e5'],
])('makes "%s" legal with %j', (movetext, edit, expectedMoves) => {
  const { moves } = createEditedReview(movetext, [edit]);

  expect(moves.map(({ legalMove }) => legalMove?.san).join(' ')).toBe(expectedMoves);
});

test('accepts a doubtful move once it is confirmed', () => {
  const review = createEditedReview('e4? e5?', [FIRST_MOVE_EDIT]);

  expect(listMoveStatuses(review)).toEqual(['accepted', 'doubtful']);
});

test('confirms the moves up to and including the edit', () => {
  const review = createEditedReview('e4 e4 Nf3', [{ kind: 'replace', index: 1, san: 'e5' }]);

  expect(listConfirmedMoves(review, 1)).toEqual(['e4', 'e5']);
});

test('confirms nothing when a deletion leaves an illegal move', () => {
  const review = createEditedReview('e4 e5 Nf3', [{ kind: 'delete', index: 1 }]);

  expect(listConfirmedMoves(review, 1)).toBeNull();
});

test('replaces every move after the only edit with the new decoding', () => {
  const review = createEditedReview('c4 c5', [FIRST_MOVE_EDIT]);

  const mergedReview = mergeDecodedMoves(review, 1, createScanResponse('e4 e5 Nf3'));

  expect(formatMoves(mergedReview)).toBe('e4 e5 Nf3');
});

test('keeps the doubt on a move before the edit', () => {
  const review = createEditedReview('e4? c5', [{ kind: 'replace', index: 1, san: 'e5' }]);

  const mergedReview = mergeDecodedMoves(review, 2, createScanResponse('e4 e5'));

  expect(listMoveStatuses(mergedReview)).toEqual(['doubtful', 'accepted']);
});

test.each<[ReviewEdit, string]>([
  [{ kind: 'replace', index: 2, san: 'Nc3' }, 'e4 e5 Nc3 Nc6 g3'],
  [{ kind: 'insert', index: 2, san: 'a3' }, 'e4 e5 a3 Nf3 Nc6 g3'],
  [{ kind: 'delete', index: 2 }, 'e4 e5 Nc6 g3'],
  [{ kind: 'delete', index: 4 }, 'e4 e5 Nf3 Nc6'],
  [{ kind: 'truncate', index: 2 }, 'e4 e5'],
])('keeps the later edit %j through a new decoding', (laterEdit, expectedMoves) => {
  const review = createEditedReview('c4 c5 Nf3 Nc6 g3', [laterEdit, FIRST_MOVE_EDIT]);

  const mergedReview = mergeDecodedMoves(review, 1, createScanResponse('e4 e5 Nf3 Nc6 g3'));

  expect(formatMoves(mergedReview)).toBe(expectedMoves);
});
