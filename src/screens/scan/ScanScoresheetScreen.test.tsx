import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/testing/createFakeServices';
import { createScanResponse } from '../../../dev/testing/createScanResponse';
import { listSavedGames } from '../../../dev/testing/listSavedGames';
import { renderApp } from '../../../dev/testing/renderApp';
import {
  openParentHub,
  passGate,
  playMove,
  pressButton,
  pressControl,
  setAppActive,
} from '../../../dev/testing/userActions';

const MISREAD_MOVES = 'e4 e5 Nf8 Nc6';

/** The server answers with each of `decodings` in turn, and is unavailable afterwards. */
async function openScanScreen(decodings: string[], { isCameraGranted = true } = {}) {
  const services = createFakeServices();
  services.camera.requestPermission.mockResolvedValue(isCameraGranted);
  for (const movetext of decodings) {
    services.api.scanScoresheet.mockResolvedValueOnce({
      status: 'ok',
      value: createScanResponse(movetext),
    });
  }
  await renderApp({ services });
  await openParentHub();
  await pressButton('Scan scoresheet');
  return services;
}

async function scanSheet(...decodings: string[]) {
  const services = await openScanScreen(decodings);
  await pressButton('Take the photo');
  return services;
}

test('scans a library photo when the camera is denied', async () => {
  await openScanScreen(['e4 e5'], { isCameraGranted: false });

  await pressButton('Pick a photo');

  expect(screen.getByText('Check the moves')).toBeOnTheScreen();
});

test('offers Settings when the camera and the library are denied', async () => {
  const { photos, openSystemSettings } = await openScanScreen([], { isCameraGranted: false });
  photos.requestPermission.mockResolvedValue(false);

  await pressButton('Pick a photo');
  await pressButton('Open Settings');

  expect(screen.getByText('Camera and photos are turned off')).toBeOnTheScreen();
  expect(openSystemSettings).toHaveBeenCalled();
});

test('shows the camera after it is allowed in Settings', async () => {
  const services = await openScanScreen([], { isCameraGranted: false });

  await setAppActive(services, false);
  await setAppActive(services, true);
  await passGate();

  expect(screen.getByRole('button', { name: 'Take the photo' })).toBeEnabled();
});

test('keeps the photo for a retry when the server is unavailable', async () => {
  const { api } = await scanSheet();
  api.scanScoresheet.mockResolvedValue({ status: 'ok', value: createScanResponse('e4 e5') });

  await pressButton('Try again');

  expect(screen.getByText('Check the moves')).toBeOnTheScreen();
});

test('names the cause when the photo shows no scoresheet', async () => {
  const { api } = await openScanScreen([]);
  api.scanScoresheet.mockResolvedValue({ status: 'rejected', code: 'noScoresheet' });

  await pressButton('Take the photo');

  expect(screen.getByText('No moves found in this photo')).toBeOnTheScreen();
});

test('decodes the later moves again after a fix', async () => {
  const { api } = await scanSheet(MISREAD_MOVES, 'e4 e5 Nf3 Nf6?');

  await pressButton('Use Nf3');

  expect(api.scanScoresheet).toHaveBeenLastCalledWith(expect.anything(), ['e4', 'e5', 'Nf3']);
  expect(screen.getByLabelText('Black’s move 2, Nf6, hard to read')).toBeOnTheScreen();
});

test('fixes a move on the board while offline', async () => {
  await scanSheet(MISREAD_MOVES);

  await pressButton('Change');
  await playMove('f1c4');

  expect(screen.getByLabelText('White’s move 2, Bc4, fine')).toBeOnTheScreen();
});

test('explains an illegal typed move', async () => {
  await scanSheet(MISREAD_MOVES);
  await pressButton('Change');

  fireEvent.changeText(screen.getByLabelText('Or type the move'), 'qh6');
  await pressButton('Use the typed move');

  expect(screen.getByText('No white queen can reach h6.')).toBeOnTheScreen();
});

test('inserts a missing move before the selected one', async () => {
  await scanSheet('e4 Nf3 Nc6');
  await pressButton('Change');

  await pressButton('Insert a missing move');
  await playMove('e7e5');

  expect(screen.getByLabelText('Black’s move 2, Nc6, fine')).toBeOnTheScreen();
});

test('undoes the end of the game', async () => {
  await scanSheet(MISREAD_MOVES);
  await pressButton('Change');
  await pressButton('End the game here');

  await pressButton('Undo');

  expect(screen.getByLabelText('Black’s move 2, Nc6, not checked yet')).toBeOnTheScreen();
});

test('asks before discarding the moves', async () => {
  await scanSheet(MISREAD_MOVES);

  await pressButton('Back');

  expect(screen.getByText('Discard these moves?')).toBeOnTheScreen();
});

test('saves the game with the chosen side and result', async () => {
  const services = await scanSheet('e4 e5');

  await pressButton('Save');
  await pressControl('radio', 'Black');
  await pressControl('radio', 'Drew');
  await pressButton('Save game');

  expect(listSavedGames(services)).toMatchObject([
    { source: 'scanned', childColor: 'b', result: 'draw' },
  ]);
});
