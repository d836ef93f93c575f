import { screen } from '@testing-library/react-native';
import { hangKnightInNewGame } from '../dev/testing/hangKnightInNewGame';
import { pressSquare } from '../dev/testing/userActions';

test('speaks a hint, without a glow, after one wrong tap', async () => {
  const { audio } = await hangKnightInNewGame();

  await pressSquare('a1');

  expect(audio.spokenTexts.at(-1)).toBe('Not that one. What can their pieces reach?');
  expect(screen.queryByLabelText(/^Glow/)).not.toBeOnTheScreen();
});

test('speaks another hint and makes the threatened piece glow after two wrong taps', async () => {
  const { audio, knightSquare } = await hangKnightInNewGame();

  await pressSquare('a1');
  await pressSquare('h1');

  expect(audio.spokenTexts.at(-1)).toBe('They could take someone. Who is glowing?');
  expect(screen.getByLabelText(`Glow on ${knightSquare}`)).toBeOnTheScreen();
});
