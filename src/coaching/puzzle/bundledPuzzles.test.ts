import { getGainValue } from '../../../dev/testing/getGainValue';
import { getIncorrectAnswer, playAnswers, solvePuzzle } from '../../../dev/testing/solvePuzzle';
import { PUZZLES } from '../../curriculum/puzzles';
import { calculateMoveGain } from '../../games/answers/calculateMoveGain';
import { calculateSolutionGain } from '../../games/presenters/solutionGain';
import { PUZZLE_TYPES } from '../../types/curriculum';
import type { Puzzle } from '../../types/puzzle';

function calculateSolutionValue(puzzle: Puzzle) {
  return getGainValue(calculateSolutionGain(solvePuzzle(playAnswers(puzzle)).position));
}

test.each(PUZZLE_TYPES)(
  'finishes every %s puzzle with one star after the hint and the reveal',
  (type) => {
    const puzzles = PUZZLES.filter((puzzle) => puzzle.type === type);

    const scores = puzzles.map((puzzle) => {
      const miss = getIncorrectAnswer(puzzle);
      return solvePuzzle(playAnswers(puzzle, [miss, miss])).stars;
    });

    expect(new Set(scores)).toEqual(new Set([1]));
  },
);

test('shows a larger gain than the baseline in every Even Better puzzle', () => {
  const puzzles = PUZZLES.filter((puzzle) => puzzle.type === 'evenBetter');

  const misleadingPuzzles = puzzles.filter(
    (puzzle) =>
      calculateSolutionValue(puzzle) <=
      getGainValue(calculateMoveGain(puzzle.fen, puzzle.baselineMove)),
  );

  expect(misleadingPuzzles).toEqual([]);
});

test('ends every attacking trick with a material gain', () => {
  const puzzles = PUZZLES.filter((puzzle) => puzzle.type === 'trick' && puzzle.goal === 'attack');

  const puzzlesWithoutGain = puzzles.filter((puzzle) => calculateSolutionValue(puzzle) <= 0);

  expect(puzzlesWithoutGain).toEqual([]);
});
