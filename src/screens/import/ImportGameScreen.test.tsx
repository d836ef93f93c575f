import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices, type FakeServices } from '../../../dev/testing/createFakeServices';
import { listSavedGames } from '../../../dev/testing/listSavedGames';
import { renderApp } from '../../../dev/testing/renderApp';
import { renderParentHub } from '../../../dev/testing/renderParentHub';
import {
  advanceTime,
  openParentHub,
  passGate,
  pressButton,
  pressControl,
  setAppActive,
} from '../../../dev/testing/userActions';

const PGN = '[White "Ada"]\n[Black "mo_rocket"]\n\n1. f3 e5 2. g4 Qh4# 0-1\n';
const ILLEGAL_PGN = '[White "Bea"]\n[Black "Cy"]\n\n1. e4 e5 2. Nf3 Nc5 1-0\n';
const FIELD_LABEL = 'Game link or PGN';
const SIDE_QUESTION = 'Which side did Mo play?';
const GATE_BUTTON = { name: 'Press and hold for 3 seconds' };

async function openImportScreen() {
  const services = await renderParentHub();
  await pressButton('Import game');
  return services;
}

async function importText(text: string) {
  fireEvent.changeText(screen.getByLabelText(FIELD_LABEL), text);
  await pressButton('Import');
}

async function saveAsBlack() {
  await pressControl('radio', 'Black');
  await pressButton('Save game');
}

async function shareGame(services: FakeServices) {
  act(() => services.emitShare({ kind: 'text', text: PGN }));
  await advanceTime(100);
}

test("saves pasted PGN with the result from the child's side", async () => {
  const services = await openImportScreen();
  services.readClipboardText.mockResolvedValue(PGN);

  await pressButton('Paste a link or PGN');
  await saveAsBlack();

  expect(listSavedGames(services)).toMatchObject([
    { source: 'imported', childColor: 'b', result: 'win' },
  ]);
});

test('offers the replay of a saved game', async () => {
  await openImportScreen();
  await importText(PGN);

  await saveAsBlack();

  expect(screen.getByRole('button', { name: 'Replay with Pim' })).toBeOnTheScreen();
});

test('recognizes a saved game in another notation', async () => {
  const services = await openImportScreen();
  await importText(PGN);
  await saveAsBlack();
  await pressButton('Import another game');

  await importText('f2f3 e7e5 g2g4 d8h4');
  await saveAsBlack();

  expect(screen.getByText('This game is already saved')).toBeOnTheScreen();
  expect(listSavedGames(services)).toHaveLength(1);
});

test('keeps the side chooser open after a failed write', async () => {
  const { storage } = await openImportScreen();
  await importText(PGN);
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('disk full'));

  await saveAsBlack();

  expect(screen.getByText('The game wasn’t saved')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Black' })).toBeChecked();
});

test('names the illegal move of the game chosen from a file', async () => {
  const { files } = await openImportScreen();
  files.readBytes.mockResolvedValue(new TextEncoder().encode(PGN + ILLEGAL_PGN));

  await pressButton('Choose a PGN file');
  await pressButton('Bea v Cy');

  expect(screen.getByText('Black’s move 2 is not legal')).toBeOnTheScreen();
});

test('ignores a response that arrives after the field was cleared', async () => {
  const { api } = await openImportScreen();
  api.fetchGamePgn.mockReturnValue(
    new Promise((resolve) => setTimeout(() => resolve({ status: 'ok', value: PGN }), 1000)),
  );
  await importText('lichess.org/Qm4tR8xa');

  await pressButton('Clear');
  await advanceTime(1000);

  expect(screen.queryByText(SIDE_QUESTION)).not.toBeOnTheScreen();
});

test('keeps the typed text when the gate closes in the background', async () => {
  const services = await openImportScreen();
  fireEvent.changeText(screen.getByLabelText(FIELD_LABEL), '1. e4');

  await setAppActive(services, false);
  await setAppActive(services, true);
  await passGate();

  expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('1. e4');
});

test('imports the share that launched the app after the gate', async () => {
  const services = createFakeServices();
  services.subscribeToShares.mockImplementation((onShare) => {
    onShare({ kind: 'text', text: PGN });
    return jest.fn();
  });
  await renderApp({ services });

  await passGate();

  expect(screen.getByText(SIDE_QUESTION)).toBeOnTheScreen();
});

test('keeps a share after a cancelled gate', async () => {
  await shareGame(await renderApp());
  await pressButton('Back');

  await openParentHub();

  expect(screen.getByText(SIDE_QUESTION)).toBeOnTheScreen();
});

test('holds a share until the child leaves a live game', async () => {
  const services = await renderApp();
  await pressButton('Play');

  await shareGame(services);
  const gateDuringGame = screen.queryByRole('button', GATE_BUTTON);
  await pressButton('Back');

  expect(gateDuringGame).toBeNull();
  expect(screen.getByRole('button', GATE_BUTTON)).toBeOnTheScreen();
});
