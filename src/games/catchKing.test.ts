import { playPuzzleMoves, playRevealedMoves } from '../../dev/testing/playPuzzleMoves';
import { getPositionStatus } from '../chess/rules';
import type { CatchKingPuzzle } from '../types/puzzle';
import { checkCatchKingMove, findCatchKingMove } from './catchKing';

const CORNERED_KING_FEN = '7k/4Q3/8/8/8/8/8/3K4 w - - 0 1';

function createPuzzle(fen: string): CatchKingPuzzle {
  return {
    id: 'catchKing-test',
    type: 'catchKing',
    tier: 3,
    bigIdeaId: 'kingRestriction',
    fen,
    solution: [],
    acceptedMoves: [],
    distractorMove: '',
  };
}

function createPosition(fen: string, moves: string[] = []) {
  return playPuzzleMoves(createPuzzle(fen), moves);
}

test('runs the king toward the center', () => {
  const result = checkCatchKingMove(createPosition('7k/8/8/8/8/8/8/1RR3K1 w - - 0 1'), 'b1b5');

  expect(result).toMatchObject({ status: 'correct', reply: 'h8g7' });
});

test('is solved by checkmate', () => {
  const result = checkCatchKingMove(createPosition('7k/4Q3/6K1/8/8/8/8/8 w - - 0 1'), 'e7g7');

  expect(result.status).toBe('solved');
});

test('rejects a stalemate', () => {
  const result = checkCatchKingMove(createPosition(CORNERED_KING_FEN), 'e7f7');

  expect(result).toEqual({ status: 'missed', reason: 'stalemate', reply: null });
});

test('captures an undefended queen', () => {
  const result = checkCatchKingMove(createPosition(CORNERED_KING_FEN), 'e7g7');

  expect(result).toEqual({ status: 'missed', reason: 'losesMaterial', reply: 'h8g7' });
});

test('allows two moves without progress', () => {
  const position = createPosition(CORNERED_KING_FEN, ['d1c1']);

  expect(checkCatchKingMove(position, 'c1b1').status).toBe('correct');
});

test('rejects the third move without progress', () => {
  const position = createPosition(CORNERED_KING_FEN, ['d1c1', 'c1b1']);

  expect(checkCatchKingMove(position, 'b1a1')).toMatchObject({ reason: 'noProgress' });
});

test('counts bringing the king closer as progress', () => {
  const position = createPosition(CORNERED_KING_FEN, ['d1c1', 'c1b1']);

  expect(checkCatchKingMove(position, 'b1b2').status).toBe('correct');
});

test('reveals the next check of the two-rook ladder', () => {
  const position = createPosition('8/8/8/6k1/R7/8/8/1R2K3 w - - 0 1');

  expect(findCatchKingMove(position)).toBe('b1b5');
});

test.each([
  ['its own king is shut in a corner', 'K1k5/5Q2/8/8/8/8/8/8 w - - 0 1'],
  ['its own king is behind the queen', '3K4/6k1/4Q3/8/8/8/8/8 w - - 0 1'],
  ['both rooks are attacked', '8/8/8/2R5/3k4/4R3/8/K7 w - - 0 1'],
])('reveals moves that end in mate when %s', (_, fen) => {
  const position = playRevealedMoves(createPuzzle(fen));

  expect(getPositionStatus(position.fen)).toBe('checkmate');
});
