import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../dev/testing/renderApp';
import { openParentHub, pressButton } from '../dev/testing/userActions';
import { createApiClient } from '../src/api/createApiClient';

const GAME_URL = 'https://lichess.org/game/Qm4tR8xa';

const offlineApi = createApiClient({
  baseUrl: 'https://api.example',
  fetch: () => Promise.reject(new TypeError('Network request failed')),
});

test('shows "Needs internet" for a URL import in airplane mode, and keeps the URL', async () => {
  const { api } = await renderApp();
  api.fetchGamePgn.mockImplementation(offlineApi.fetchGamePgn);
  await openParentHub();
  await pressButton('Import game');

  fireEvent.changeText(screen.getByLabelText('Game link or PGN'), GAME_URL);
  await pressButton('Import');

  expect(screen.getByText('Needs internet — try again later')).toBeOnTheScreen();
  expect(screen.getByLabelText('Game link or PGN')).toHaveDisplayValue(GAME_URL);
});
