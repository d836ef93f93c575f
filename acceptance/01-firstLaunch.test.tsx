import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../dev/testing/renderApp';
import { pressButton } from '../dev/testing/userActions';

test('opens on Profile Setup after a fresh install', async () => {
  await renderApp({ seeds: [] });

  expect(screen.getByRole('heading', { name: 'Add your child' })).toBeOnTheScreen();
});

test('shows Home with the coach and four icons after saving the nickname "Mo"', async () => {
  await renderApp({ seeds: [] });

  fireEvent.changeText(screen.getByLabelText('Nickname'), 'Mo');
  await pressButton('Save');

  for (const name of ['Pim', 'Path', 'Play', 'Mini Games', 'Closet']) {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  }
});
