import { screen } from '@testing-library/react-native';
import { createGameRecord, createStop } from '../../../dev/seed/builders';
import { createSampleFamilySeeds } from '../../../dev/seed/sampleFamily';
import { seedGameRecord, seedProfile } from '../../../dev/seed/seedStorage';
import { renderParentHub } from '../../../dev/testing/renderParentHub';
import {
  advanceTime,
  deleteOnlyGame,
  pressButton,
  pressControl,
} from '../../../dev/testing/userActions';

const LAST_WEEK_SEEDS = [
  seedProfile(),
  seedGameRecord(createGameRecord({ playedAt: '2027-01-08T16:30', stops: [createStop()] })),
];

test('asks for a game when there is none', async () => {
  await renderParentHub();

  await pressButton('See report');

  expect(
    screen.getByRole('heading', { name: 'Play a game to see this week’s idea.' }),
  ).toBeOnTheScreen();
});

test('returns to Home from the game that its empty state starts', async () => {
  await renderParentHub();
  await pressButton('See report');

  await pressButton('Play a game');
  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Closet' })).toBeOnTheScreen();
});

test('opens on the running week when last week had no games', async () => {
  await renderParentHub([
    seedProfile(),
    seedGameRecord(createGameRecord({ stops: [createStop()] })),
  ]);

  await pressButton('See report');

  expect(screen.getByRole('radio', { name: 'So far this week' })).toBeChecked();
  expect(screen.getByText('“Who can reach your knight?”')).toBeOnTheScreen();
});

test('clears the dot on the gear once it has been read', async () => {
  await renderParentHub(LAST_WEEK_SEEDS);

  await pressButton('See report');
  await pressButton('Back');
  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Grown-ups' })).toBeOnTheScreen();
});

test('shows an earlier week', async () => {
  await renderParentHub(createSampleFamilySeeds());
  await pressButton('See report');

  await pressButton('Earlier weeks');
  await pressControl('radio', '14–20 Dec 2026');

  expect(screen.getByLabelText('6 Stops')).toBeOnTheScreen();
});

test('opens the new report of a sibling from the Hub', async () => {
  await renderParentHub(createSampleFamilySeeds());

  await pressButton('Ada has a new report');

  expect(screen.getByRole('heading', { name: 'Ada’s week 4–10 Jan' })).toBeOnTheScreen();
});

test('opens the replay of its game', async () => {
  await renderParentHub(LAST_WEEK_SEEDS);
  await pressButton('See report');

  await pressButton('Replay it together');
  await advanceTime(3000);

  expect(screen.getByLabelText('Replay progress')).toBeOnTheScreen();
});

test('keeps its position after the game is deleted', async () => {
  await renderParentHub(LAST_WEEK_SEEDS);
  await deleteOnlyGame();

  await pressButton('Back');
  await pressButton('See report');

  expect(screen.getByText(/^Mo put the knight/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Replay it together' })).toBeNull();
});

test('loads on retry after a failed read', async () => {
  const { storage } = await renderParentHub(LAST_WEEK_SEEDS);
  jest.spyOn(storage, 'multiGet').mockRejectedValueOnce(new Error('injected storage fault'));
  await pressButton('See report');

  await pressButton('Try again');

  expect(screen.getByRole('heading', { name: 'Can they take it?' })).toBeOnTheScreen();
});
