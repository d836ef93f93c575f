import { screen } from '@testing-library/react-native';
import { seedPathProgress } from '../../../dev/seed/adventure';
import { MATE_IN_ONE_MOVES, seedLiveGame } from '../../../dev/seed/liveGames';
import { seedProfile, type Seed } from '../../../dev/seed/seedStorage';
import { relaunchApp, renderApp } from '../../../dev/testing/renderApp';
import {
  advanceTime,
  playMove,
  pressButton,
  pressSquare,
  setAppActive,
} from '../../../dev/testing/userActions';
import { SPEECH_LINE_TEXTS } from '../../curriculum/speechLines';

const PRAISE_DURATION_MS = 1200;
/** The next node is the three-step lesson `candidateMoves`. */
const NODE_COUNT_BEFORE_SHORT_LESSON = 35;

async function openPath(completedNodeCount: number, ...seeds: Seed[]) {
  const services = await renderApp({
    seeds: [seedProfile(), seedPathProgress(completedNodeCount), ...seeds],
  });
  await pressButton('Path');
  return services;
}

async function answerShortLesson() {
  await pressButton(/ready to play$/);
  await playMove('b1b5');
  await advanceTime(PRAISE_DURATION_MS);
  await playMove('g3e5');
  await advanceTime(PRAISE_DURATION_MS);
  await playMove('d1d8');
}

async function winFinalGame() {
  await openPath(39, seedLiveGame({ nodeId: '5-8', moves: MATE_IN_ONE_MOVES }));
  await pressButton(/ready to play$/);
  await pressButton('Continue');
  await playMove('h5f7');
  await advanceTime(4000);
}

describe('the path', () => {
  test('welcomes an experienced child to the starting land', async () => {
    const { audio } = await renderApp({ seeds: [seedProfile({ startingLand: 4 })] });

    await pressButton('Path');

    expect(audio.spokenTexts.at(-1)).toBe(SPEECH_LINE_TEXTS['path.welcome.4']);
  });

  test('does not repeat the welcome after a relaunch', async () => {
    const services = await openPath(0);
    await advanceTime(1500);

    await relaunchApp(services);
    await pressButton('Path');

    expect(services.audio.spokenTexts.at(-1)).toBe(SPEECH_LINE_TEXTS['path.next.lesson']);
  });

  test('explains a locked node instead of opening it', async () => {
    const { audio } = await openPath(0);

    await pressButton('Sunny Meadow 2, lesson, locked');

    expect(audio.spokenTexts.at(-1)).toBe(SPEECH_LINE_TEXTS['path.locked']);
  });

  test('shows the ending after the final node', async () => {
    await openPath(40);

    expect(screen.getByRole('heading', { name: 'You reached the castle!' })).toBeOnTheScreen();
  });

  test('offers the nodes again after the ending', async () => {
    const { audio } = await openPath(40);

    await pressButton('Continue');

    expect(audio.spokenTexts.at(-1)).toBe(SPEECH_LINE_TEXTS['path.complete']);
  });
});

describe('a lesson', () => {
  test('points at the answer after two wrong taps', async () => {
    await openPath(0);
    await pressButton(/ready to play$/);

    await pressSquare('b4');
    await pressSquare('f4');

    expect(screen.getByLabelText('Hand pointing at d4')).toBeOnTheScreen();
  });

  test('moves the preselected piece on a single tap', async () => {
    await openPath(4);
    await pressButton(/ready to play$/);

    await pressSquare('e5');

    expect(screen.getByLabelText('e5, white knight')).toBeOnTheScreen();
  });

  test('holds the intro move while the app is in the background', async () => {
    const services = await openPath(10);
    await pressButton(/ready to play$/);

    await setAppActive(services, false);
    await advanceTime(2500);

    expect(screen.getByLabelText('f8, black bishop')).toBeOnTheScreen();
  });

  test('keeps its stars when the child leaves during the last praise', async () => {
    await openPath(NODE_COUNT_BEFORE_SHORT_LESSON);
    await answerShortLesson();

    await pressButton('Back');

    expect(screen.getByLabelText('Starlight Castle 4, lesson, 3 stars')).toBeOnTheScreen();
  });
});

describe('the result', () => {
  test('continues to the path with the next node open', async () => {
    await openPath(NODE_COUNT_BEFORE_SHORT_LESSON);
    await answerShortLesson();
    await advanceTime(PRAISE_DURATION_MS);

    await pressButton('Continue');

    expect(screen.getByLabelText('Starlight Castle 5, puzzles, ready to play')).toBeOnTheScreen();
  });

  test('starts the lesson afresh on Play again', async () => {
    await openPath(NODE_COUNT_BEFORE_SHORT_LESSON);
    await answerShortLesson();
    await advanceTime(PRAISE_DURATION_MS);

    await pressButton('Play again');

    expect(screen.getByLabelText('Step 1 of 3')).toBeOnTheScreen();
  });

  test('equips the land reward at once', async () => {
    await winFinalGame();

    await pressButton('Wear it');

    expect(screen.getByLabelText('Pim, crown hat')).toBeOnTheScreen();
  });
});
