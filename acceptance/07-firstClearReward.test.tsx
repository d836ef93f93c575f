import { screen } from '@testing-library/react-native';
import { renderApp } from '../dev/testing/renderApp';
import { advanceTime, playMove, pressButton } from '../dev/testing/userActions';
import { listTierPuzzles } from '../src/curriculum/puzzles';

const PRAISE_DURATION_MS = 3000;

async function scoreThreeStarsInRescue() {
  await pressButton('Mini Games');
  await pressButton('Rescue');
  await playMove(listTierPuzzles('rescue', 1)[0].solution[0]);
  await advanceTime(PRAISE_DURATION_MS);
}

async function returnHome() {
  await pressButton('Continue');
  await pressButton('Back');
  await pressButton('Back');
}

test('has the reward locked in the Closet before Rescue is played', async () => {
  await renderApp();

  await pressButton('Closet');

  expect(screen.getByRole('button', { name: 'Wizard hat, locked' })).toBeOnTheScreen();
});

test('adds a reward to the Closet after the first three stars in Rescue', async () => {
  await renderApp();

  await scoreThreeStarsInRescue();
  await returnHome();
  await pressButton('Closet');

  expect(screen.getByRole('button', { name: 'Wizard hat' })).toBeOnTheScreen();
});

test('changes the character on Home when the reward is equipped', async () => {
  await renderApp();
  await scoreThreeStarsInRescue();
  await returnHome();

  await pressButton('Closet');
  await pressButton('Wizard hat');
  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Mini Games' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pim, wizard hat' })).toBeOnTheScreen();
});
