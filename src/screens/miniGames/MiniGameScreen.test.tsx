import { screen } from '@testing-library/react-native';
import { seedMiniGameRewards, seedPathProgress } from '../../../dev/seed/adventure';
import { createStop } from '../../../dev/seed/builders';
import { seedFailedStops } from '../../../dev/seed/miniGames';
import { seedProfile, type Seed } from '../../../dev/seed/seedStorage';
import { renderApp } from '../../../dev/testing/renderApp';
import { getIncorrectAnswer } from '../../../dev/testing/solvePuzzle';
import { advanceTime, playMove, pressButton, setAppActive } from '../../../dev/testing/userActions';
import { listTierPuzzles } from '../../curriculum/puzzles';
import { SPEECH_LINE_TEXTS } from '../../curriculum/speechLines';

/** Covers one spoken line and the delays around it. */
const STEP_DURATION_MS = 3000;
const RESCUE_PUZZLES = listTierPuzzles('rescue', 1);

async function openMiniGame(name: string, seeds: Seed[] = []) {
  const services = await renderApp({ seeds: [seedProfile(), ...seeds] });
  await pressButton('Mini Games');
  await pressButton(name);
  return services;
}

async function playMoveAndWait(move: string) {
  await playMove(move);
  await advanceTime(STEP_DURATION_MS);
}

test('speaks the hint after an incorrect move has been played out', async () => {
  const { audio } = await openMiniGame('Rescue');

  await playMoveAndWait(getIncorrectAnswer(RESCUE_PUZZLES[0]));

  expect(audio.spokenTexts.slice(-2)).toEqual([
    SPEECH_LINE_TEXTS['puzzle.miss.losesMaterial'],
    SPEECH_LINE_TEXTS['rescue.hint.escape'],
  ]);
});

test('resumes the round with the coach wearing a reward that was just won', async () => {
  await openMiniGame('Rescue');
  await playMoveAndWait(RESCUE_PUZZLES[0].solution[0]);

  await pressButton('Wear it');
  await pressButton('Continue');

  expect(screen.getByLabelText('Step 2 of 5')).toBeOnTheScreen();
  expect(screen.getByLabelText('Pim, wizard hat')).toBeOnTheScreen();
});

test('keeps the reward when the child leaves during the praise', async () => {
  await openMiniGame('Rescue');
  await playMove(RESCUE_PUZZLES[0].solution[0]);

  await pressButton('Back');
  await pressButton('Back');
  await pressButton('Closet');

  expect(screen.getByRole('button', { name: /^Wizard hat(?!, locked)/ })).toBeOnTheScreen();
});

test('opens the next path node after five puzzles', async () => {
  await renderApp({ seeds: [seedProfile(), seedPathProgress(3), seedMiniGameRewards(1)] });
  await pressButton('Path');
  await pressButton(/^Sunny Meadow 4, puzzles/);

  for (const puzzle of RESCUE_PUZZLES.slice(1, 6)) {
    await playMoveAndWait(puzzle.solution[0]);
  }
  await pressButton('Continue');

  expect(screen.getByLabelText(/^Sunny Meadow 5, .*ready to play/)).toBeOnTheScreen();
});

test('does not play the enemy move of Check Stop while the app is in the background', async () => {
  const services = await openMiniGame('Check Stop');
  const originSquare = listTierPuzzles('checkStop', 1)[0].solution[0].slice(0, 2);

  await setAppActive(services, false);
  await advanceTime(2 * STEP_DURATION_MS);

  expect(screen.getByLabelText(new RegExp(`^${originSquare}, black`))).toBeOnTheScreen();
});

test('has no My Puzzles tile before a stop has been failed', async () => {
  await renderApp();

  await pressButton('Mini Games');

  expect(screen.getByLabelText('Even Better')).toBeOnTheScreen();
  expect(screen.queryByLabelText('My Puzzles')).toBeNull();
});

test('says that My Puzzles has nothing due on the day of the failed stop', async () => {
  const { audio } = await openMiniGame('My Puzzles', [seedFailedStops([createStop()], 0)]);

  expect(audio.spokenTexts.at(-1)).toBe(SPEECH_LINE_TEXTS['review.nothingDue']);
});

test('gives three stars in My Puzzles for a safe move other than the best one', async () => {
  await openMiniGame('My Puzzles', [seedFailedStops([createStop()], 1)]);
  await advanceTime(2 * STEP_DURATION_MS);

  await playMoveAndWait('b1c3');

  expect(screen.getByText(SPEECH_LINE_TEXTS['review.summary'])).toBeOnTheScreen();
  expect(screen.getByLabelText('3 stars')).toBeOnTheScreen();
});
