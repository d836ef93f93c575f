import { screen } from '@testing-library/react-native';
import { seedLiveGame, STOP_EXAMPLES } from '../../../dev/seed/liveGames';
import { seedProfile, type Seed } from '../../../dev/seed/seedStorage';
import { listSavedGames } from '../../../dev/testing/listSavedGames';
import { relaunchApp, renderApp } from '../../../dev/testing/renderApp';
import {
  advanceTime,
  passGate,
  playMove,
  pressButton,
  pressSquare,
  setAppActive,
} from '../../../dev/testing/userActions';

async function continueGame() {
  await pressButton('Play');
  await pressButton('Continue');
}

async function renderGame(liveGame: Seed = seedLiveGame(STOP_EXAMPLES.hangingPiece)) {
  const services = await renderApp({ seeds: [seedProfile(), liveGame] });
  await continueGame();
  return services;
}

test('marks the legal destinations of the selected piece', async () => {
  await renderGame();

  await pressSquare('b1');

  expect(screen.getAllByLabelText(/possible move$/)).toHaveLength(2);
});

test('speaks the reason for an illegal move', async () => {
  const { audio } = await renderGame();

  await playMove('a1a4');

  expect(audio.spokenTexts.at(-1)).toBe('Someone is in the way. Only knights can jump.');
});

test('promotes to the chosen piece', async () => {
  await renderGame(seedLiveGame({ startFen: '8/P7/7k/8/8/8/8/K7 w - - 0 1' }));
  await playMove('a7a8');

  await pressButton('Become a rook');

  expect(screen.getByLabelText('a8, white rook')).toBeOnTheScreen();
});

test('resumes an open stop after a kill', async () => {
  const services = await renderGame();
  await playMove('f3d4');
  await advanceTime(600);

  await relaunchApp(services);
  await continueGame();

  expect(screen.getByText('Wait! Let’s check. Which piece is in danger?')).toBeOnTheScreen();
});

test('gives the verdict after the app returns from the background', async () => {
  const services = await renderGame();
  await playMove('f3d4');

  await setAppActive(services, false);
  await setAppActive(services, true);
  await advanceTime(600);

  expect(screen.getByText('Wait! Let’s check. Which piece is in danger?')).toBeOnTheScreen();
});

test('stays silent in the background', async () => {
  const services = await renderGame();
  await setAppActive(services, false);
  services.audio.spokenTexts.length = 0;

  await advanceTime(35_000);

  expect(services.audio.spokenTexts).toEqual([]);
});

test('repeats the prompt at most twice while the child is idle', async () => {
  const { audio } = await renderGame();
  audio.spokenTexts.length = 0;

  await advanceTime(130_000);

  expect(audio.spokenTexts).toHaveLength(2);
});

test('undoes a stopped move even when the audio never ends', async () => {
  const { audio } = await renderGame();
  audio.playVoice = () => new Promise(() => {});
  await playMove('f3d4');
  await advanceTime(600);

  await pressSquare('d4');
  await advanceTime(3000);

  expect(screen.getByLabelText('f3, white knight')).toBeOnTheScreen();
});

test('lets the screen sleep again after leaving the game', async () => {
  const { keepScreenAwake } = await renderGame();

  await pressButton('Back');

  expect(jest.mocked(keepScreenAwake).mock.results[0].value).toHaveBeenCalled();
});

test('saves a resigned game as a loss, behind the gate', async () => {
  const services = await renderGame();

  await pressButton('End the game');
  await passGate();
  await pressButton('Resign');

  expect(listSavedGames(services)).toMatchObject([{ result: 'loss' }]);
});

test('saves a replaced game as unfinished', async () => {
  const services = await renderGame();
  await pressButton('Back');

  await pressButton('Play');
  await pressButton('New game');

  expect(listSavedGames(services)).toMatchObject([{ result: 'unfinished' }]);
});
