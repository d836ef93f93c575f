import { screen } from '@testing-library/react-native';
import { relaunchApp, renderApp } from '../../dev/testing/renderApp';
import { advanceTime, pressButton } from '../../dev/testing/userActions';

async function relaunchWithRead(readItem: () => Promise<string | null>) {
  const services = await renderApp();
  jest.spyOn(services.storage, 'getItem').mockImplementationOnce(readItem);
  const setItem = jest.spyOn(services.storage, 'setItem');
  await relaunchApp(services);
  await advanceTime(9000);
  return setItem;
}

describe.each([
  [
    'a failed read',
    () => Promise.reject(new Error('disk error')),
    'Pim can’t open the saved games',
  ],
  ['an invalid read', () => Promise.resolve('{'), 'Pim can’t open the saved games'],
  ['a slow read', () => new Promise<null>(() => {}), 'This is taking a while'],
])('after %s', (_description, readItem, expectedTitle) => {
  test('says so and writes nothing', async () => {
    const setItem = await relaunchWithRead(readItem);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(setItem).not.toHaveBeenCalled();
  });

  test('opens the saved profile on retry', async () => {
    await relaunchWithRead(readItem);

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });
});

test('warns when progress cannot be saved', async () => {
  const { storage } = await renderApp();
  storage.setCapacity(0);

  await pressButton('Play');
  await advanceTime(200);

  expect(screen.getByText('Progress isn’t being saved')).toBeOnTheScreen();
});
