import { screen } from '@testing-library/react-native';
import { advanceToLine, openReplay } from '../dev/testing/replayActions';
import { advanceTime, playMove } from '../dev/testing/userActions';

const POOR_MOVE = 'f1a6';
const BEST_MOVE_RESULT = 'b5, white bishop';

async function reachQuestion() {
  const services = await openReplay();
  await advanceToLine('replay.question');
  return services;
}

test('does not play the best move before the child has tried', async () => {
  await reachQuestion();

  await advanceTime(30_000);

  expect(screen.getByText('What can you do instead?')).toBeOnTheScreen();
  expect(screen.queryByLabelText(BEST_MOVE_RESULT)).toBeNull();
});

test('asks again after a poor move, still without playing the best move', async () => {
  const { audio } = await reachQuestion();

  await playMove(POOR_MOVE);
  await advanceTime(3000);

  expect(audio.spokenTexts.slice(-2)).toEqual([
    'Good try. There is a stronger move.',
    'What can you do instead?',
  ]);
  expect(screen.queryByLabelText(BEST_MOVE_RESULT)).toBeNull();
});

test('plays the best move after that try', async () => {
  await reachQuestion();

  await playMove(POOR_MOVE);
  await advanceTime(9000);

  expect(screen.getByLabelText(BEST_MOVE_RESULT)).toBeOnTheScreen();
});
