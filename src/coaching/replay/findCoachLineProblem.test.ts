import { getBigIdea } from '../../curriculum/bigIdeas';
import { BIG_IDEA_IDS } from '../../types/curriculum';
import { findCoachLineProblem } from './findCoachLineProblem';

const KNIGHT_TAKES_QUEEN = {
  fen: '4k3/7r/8/3q4/8/2N5/8/1B2K2R w K - 0 1',
  move: 'c3d5',
  bigIdeaId: 'undefendedCapture',
} as const;
const QUIET_ROOK_MOVE = { ...KNIGHT_TAKES_QUEEN, move: 'h1g1' };

test.each([
  'Your knight takes their queen. Hooray!',
  'Take their queen with your knight, because it’s free.',
  'Clever! Your knight takes their queen, and they cannot take it.',
])('accepts "%s"', (text) => {
  expect(findCoachLineProblem(text, KNIGHT_TAKES_QUEEN)).toBeNull();
});

test.each(BIG_IDEA_IDS)('accepts the wording of the Big Idea %s', (bigIdeaId) => {
  const text = `That move keeps your rook safe. Remember: ${getBigIdea(bigIdeaId).title}`;

  expect(findCoachLineProblem(text, { ...QUIET_ROOK_MOVE, bigIdeaId })).toBeNull();
});

test('accepts exactly 25 words', () => {
  expect(findCoachLineProblem('good '.repeat(25), KNIGHT_TAKES_QUEEN)).toBeNull();
});

test.each([
  ['26 words', 'good '.repeat(26), 'wordCount'],
  ['26 words joined by commas', 'good,'.repeat(26), 'wordCount'],
  ['no words', ' ... ', 'wordCount'],
  ['a blocked word', 'That was STUPID.', 'blockedPhrase'],
  ['a blocked phrase of allowed words', 'You are no  good at this.', 'blockedPhrase'],
  ['a word outside the vocabulary', 'Your knight dominates.', 'unknownWord'],
  ['the best move in notation', 'Play Nxd5!', 'unknownWord'],
  ['castling in notation', 'Play O-O.', 'unknownWord'],
  ['markup', '<b>Good</b> move.', 'unknownWord'],
  ['a move by another piece', 'Your bishop takes their queen.', 'otherMove'],
  ['the capture of another piece', 'Your knight takes their rook.', 'otherMove'],
  ['a move by the opponent', 'Their queen takes your knight.', 'otherMove'],
  ['a reply by the opponent', 'Now they take your knight.', 'otherMove'],
  ['advice against the move', 'Do not take their queen.', 'unknownWord'],
  ['a denial of the move', 'Your knight cannot take their queen.', 'otherMove'],
  ['an attack by the opponent', 'Their queen attacks your knight.', 'otherMove'],
  ['a second move', 'Take their queen and move your rook.', 'otherMove'],
  ['castling in words', 'Now castle!', 'otherMove'],
  ['a check that is not given', 'Your knight gives check.', 'otherMove'],
  ['a mate that is not given', 'That is checkmate!', 'otherMove'],
])('rejects %s', (_title, text, expectedProblem) => {
  expect(findCoachLineProblem(text, KNIGHT_TAKES_QUEEN)).toBe(expectedProblem);
});

test('rejects a capture when the best move captures nothing', () => {
  expect(findCoachLineProblem('Your rook takes it.', QUIET_ROOK_MOVE)).toBe('otherMove');
});
