import type { StarCount } from '../types/adventure';
import type { PuzzleTier } from '../types/curriculum';
import { INITIAL_MINI_GAME_PROGRESS, recordPuzzleScore } from './miniGameProgress';

function playScores(tier: PuzzleTier, scores: StarCount[]) {
  return scores.reduce((progress, stars) => recordPuzzleScore(progress, progress.tier, stars), {
    ...INITIAL_MINI_GAME_PROGRESS,
    tier,
  });
}

test('raises the tier after four three-star puzzles in five', () => {
  expect(playScores(1, [3, 3, 1, 3, 3]).tier).toBe(2);
});

test('keeps the tier when four three-star puzzles are spread over six', () => {
  expect(playScores(1, [3, 3, 2, 2, 3, 3]).tier).toBe(1);
});

test('counts no score of the previous tier toward the next change', () => {
  expect(playScores(1, [3, 3, 3, 3, 3, 3, 3]).tier).toBe(2);
});

test('lowers the tier after two reveals in a row', () => {
  expect(playScores(3, [3, 1, 1]).tier).toBe(2);
});

test('keeps the tier when two reveals are not consecutive', () => {
  expect(playScores(3, [1, 2, 1]).tier).toBe(3);
});

test('never goes below tier 1', () => {
  expect(playScores(1, [1, 1, 1]).tier).toBe(1);
});

test('never goes above tier 4', () => {
  expect(playScores(4, [3, 3, 3, 3, 3]).tier).toBe(4);
});

test('counts a puzzle of another tier without letting it move the tier', () => {
  const progress = playScores(1, [3, 3, 3]);

  const nextProgress = recordPuzzleScore(progress, 3, 3);

  expect(nextProgress).toMatchObject({ tier: 1, solvedCounts: [3, 0, 1, 0] });
});
