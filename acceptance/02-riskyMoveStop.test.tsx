import { screen } from '@testing-library/react-native';
import { hangKnightInNewGame } from '../dev/testing/hangKnightInNewGame';
import { advanceTime, pressSquare } from '../dev/testing/userActions';

test('stops a move that leaves a knight capturable by a pawn', async () => {
  const { audio } = await hangKnightInNewGame();

  expect(audio.spokenTexts.at(-1)).toBe('Wait! Let’s check. Which piece is in danger?');
});

test('shows the arrow, praises and undoes the move after a tap on the knight', async () => {
  const { audio, originSquare, knightSquare, pawnSquare } = await hangKnightInNewGame();

  await pressSquare(knightSquare);
  const arrow = screen.queryByLabelText(`Arrow from ${pawnSquare} to ${knightSquare}`);
  await advanceTime(3000);

  expect(arrow).not.toBeNull();
  expect(audio.spokenTexts).toContain('You spotted it! Let’s take that move back.');
  expect(screen.getByLabelText(`${originSquare}, white knight`)).toBeOnTheScreen();
});
