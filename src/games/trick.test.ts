import { playPuzzleMoves } from '../../dev/testing/playPuzzleMoves';
import type { TrickPuzzle } from '../types/puzzle';
import { createPuzzlePosition } from './puzzleRules';
import { checkTrickMove } from './trick';

const fork: TrickPuzzle = {
  id: 'trick-test',
  type: 'trick',
  tier: 2,
  bigIdeaId: 'doubleAttack',
  fen: '2r3k1/8/8/3N4/8/8/7P/6K1 w - - 0 1',
  solution: ['d5e7', 'g8f7', 'e7c8'],
  acceptedMoves: ['d5e7'],
  variations: ['d5e7 g8f7 e7c8'],
  distractorMove: 'd5f6',
  goal: 'attack',
  motif: 'fork',
  targetSquares: ['c8', 'g8'],
};

const defense: TrickPuzzle = {
  id: 'trick-defense-test',
  type: 'trick',
  tier: 1,
  bigIdeaId: 'kingSafety',
  fen: 'r7/8/8/8/8/4k3/6PP/7K w - - 0 1',
  solution: ['h2h3'],
  acceptedMoves: ['h2h3', 'h2h4', 'g2g3', 'g2g4'],
  distractorMove: 'h1g1',
  goal: 'defend',
  motif: 'backRankMate',
  targetSquares: ['h1', 'a1'],
};

test('continues after the fork until the target is captured', () => {
  const result = checkTrickMove(fork, createPuzzlePosition(fork), 'd5e7');

  expect(result).toMatchObject({ status: 'correct', reply: 'g8f7' });
});

test('is solved by capturing the target', () => {
  const position = playPuzzleMoves(fork, ['d5e7']);

  expect(checkTrickMove(fork, position, 'e7c8').status).toBe('solved');
});

test('rejects a second move that leaves the target', () => {
  const position = playPuzzleMoves(fork, ['d5e7']);

  expect(checkTrickMove(fork, position, 'e7f5')).toMatchObject({ reason: 'prizeNotCaptured' });
});

test('rejects a check that wins nothing', () => {
  const result = checkTrickMove(fork, createPuzzlePosition(fork), 'd5f6');

  expect(result).toMatchObject({ reason: 'noTactic' });
});

test('accepts a defense other than the solution', () => {
  expect(checkTrickMove(defense, createPuzzlePosition(defense), 'g2g4').status).toBe('solved');
});

test('plays the mate after a failed defense', () => {
  const result = checkTrickMove(defense, createPuzzlePosition(defense), 'h1g1');

  expect(result).toEqual({ status: 'missed', reason: 'allowsMate', reply: 'a8a1' });
});
