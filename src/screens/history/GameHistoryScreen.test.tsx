import { screen } from '@testing-library/react-native';
import { createGameRecord } from '../../../dev/seed/builders';
import { seedLargeHistory } from '../../../dev/seed/largeHistory';
import { seedGameRecord, seedProfile } from '../../../dev/seed/seedStorage';
import { renderParentHub } from '../../../dev/testing/renderParentHub';
import { deleteOnlyGame, pressButton } from '../../../dev/testing/userActions';

test('shows the result, the source and the reviewed mark', async () => {
  const record = createGameRecord({
    source: 'scanned',
    engineLevel: 0,
    result: 'draw',
    reviewed: true,
  });
  await renderParentHub([seedProfile(), seedGameRecord(record)]);

  await pressButton('Games');

  for (const text of ['Drew', 'Scanned', 'Replayed']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('removes a deleted game from storage', async () => {
  const { storage } = await renderParentHub([seedProfile(), seedGameRecord(createGameRecord())]);

  await deleteOnlyGame();

  expect(await storage.getAllKeys()).not.toContainEqual(expect.stringMatching(/^game:/));
});

test('reads only the first rows of 5,000 games', async () => {
  const { storage } = await renderParentHub([
    seedLargeHistory({ profileCount: 1, gameCount: 5000 }),
  ]);
  const multiGet = jest.spyOn(storage, 'multiGet');

  await pressButton('Games');

  expect(screen.getByText('5,000 games')).toBeOnTheScreen();
  expect(multiGet.mock.calls.flat(2)).toHaveLength(5);
});
