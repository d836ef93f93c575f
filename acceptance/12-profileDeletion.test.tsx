import { fireEvent, screen } from '@testing-library/react-native';
import { createGameRecord, DEFAULT_PROFILE_ID } from '../dev/seed/builders';
import { seedGameRecord, seedProfile } from '../dev/seed/seedStorage';
import { renderApp } from '../dev/testing/renderApp';
import { openParentHub, pressButton } from '../dev/testing/userActions';

const seeds = [seedProfile(), seedGameRecord(createGameRecord({ result: 'loss' }))];

async function openDeleteDialog() {
  await openParentHub();
  await pressButton('Profiles');
  await pressButton('Delete Mo’s profile');
}

test('returns to Profile Setup after deleting the only profile', async () => {
  await renderApp({ seeds });
  await openDeleteDialog();

  await pressButton('Delete profile');

  expect(screen.getByRole('heading', { name: 'Add your child' })).toBeOnTheScreen();
});

test('removes the games of a deleted profile from storage', async () => {
  const { storage } = await renderApp({ seeds });
  await openDeleteDialog();

  await pressButton('Delete profile');

  expect([...storage.rows].join()).not.toContain(DEFAULT_PROFILE_ID);
});

test('shows no games to a new profile with the nickname of a deleted one', async () => {
  await renderApp({ seeds });
  await openDeleteDialog();

  await pressButton('Delete profile');
  fireEvent.changeText(screen.getByLabelText('Nickname'), 'Mo');
  await pressButton('Save');
  await openParentHub();
  await pressButton('Games');

  expect(screen.getByText('No games yet')).toBeOnTheScreen();
});

test('shows only the games of the sibling who remains', async () => {
  const siblingRecord = createGameRecord({ id: 'game-2', profileId: 'sibling', result: 'win' });
  await renderApp({
    seeds: [
      seedProfile({ id: 'sibling', nickname: 'Ada' }),
      seedGameRecord(siblingRecord),
      ...seeds,
    ],
  });
  await openDeleteDialog();

  await pressButton('Delete profile');
  await pressButton('Back');
  await pressButton('Games');

  expect(screen.getByText('Beat Dormouse')).toBeOnTheScreen();
  expect(screen.queryByText('Lost to Dormouse')).toBeNull();
});

test('deletes nothing without confirmation', async () => {
  await renderApp({ seeds });
  await openDeleteDialog();

  await pressButton('Keep profile');

  expect(screen.getByText('1 game, 0 rewards')).toBeOnTheScreen();
});

test('says so when storage refuses the deletion', async () => {
  const { storage } = await renderApp({ seeds });
  jest.spyOn(storage, 'multiRemove').mockRejectedValue(new Error('injected storage fault'));
  await openDeleteDialog();

  await pressButton('Delete profile');

  expect(screen.getByText('That couldn’t be deleted')).toBeOnTheScreen();
});
