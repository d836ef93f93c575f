import { createCellFrames, createFrames } from '../../../../dev/scoresheets/createFrames';
import { createTextScorer } from './createTextScorer';

test('merges a character that spans several frames', () => {
  const scoreText = createTextScorer(createFrames(['e', 'e', '_', '4']));

  expect(scoreText('e4')).toBeCloseTo(1, 1);
});

test('divides the probability between the readings of an unclear character', () => {
  const scoreText = createTextScorer(createCellFrames('[ce]4'));

  expect(scoreText('c4')).toBeCloseTo(0.5, 1);
});

test('ranks one wrong character above two', () => {
  const scoreText = createTextScorer(createCellFrames('Nf3'));

  expect(scoreText('Nf6')).toBeGreaterThan(scoreText('Nc6'));
});
