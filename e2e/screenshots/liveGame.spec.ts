import { expect, test, type Page } from '@playwright/test';
import { createGameRecord } from '../../dev/seed/builders';
import { MATE_IN_ONE_MOVES, seedLiveGame, STOP_EXAMPLES } from '../../dev/seed/liveGames';
import { seedGameRecord, seedProfile, type Seed } from '../../dev/seed/seedStorage';
import { settingsChanged } from '../../src/store/settingsSlice';
import { captureScreen, getButton, getSquare, openApp, passGate, playMove } from '../appPage';

const MIDDLEGAME_MOVES = 'e2e4 e7e5 g1f3 b8c6 d2d4 e5d4 f3d4 c6d4 d1d4 d7d6';

async function resumeGame(page: Page, ...seeds: Seed[]) {
  await openApp(page, [seedProfile({ level: 3 }), ...seeds]);
  await getButton(page, 'Play').click();
  await getButton(page, 'Continue').click();
}

test('captures Play, the board and a stop', async ({ page }) => {
  await openApp(page, [
    seedProfile({ level: 3 }),
    seedLiveGame({ moves: MIDDLEGAME_MOVES }),
    ...['game-1', 'game-2', 'game-3'].map((id) =>
      seedGameRecord(createGameRecord({ id, reviewed: id !== 'game-1' })),
    ),
  ]);
  await getButton(page, 'Play').click();
  await getButton(page, 'Continue').hover();
  await captureScreen(page, 'game-continue-or-new');

  await getButton(page, 'Continue').click();
  await getSquare(page, 'c1').click();
  await captureScreen(page, 'game-board');

  await getSquare(page, 'g5').click();
  await expect(page.getByText('Which piece is in danger?')).toBeVisible();
  await captureScreen(page, 'game-stop-question');

  await getSquare(page, 'a1').click();
  await getSquare(page, 'h1').click();
  await captureScreen(page, 'game-stop-glow');

  await getSquare(page, 'g5').click();
  await captureScreen(page, 'game-stop-reveal');
});

for (const [kind, example] of Object.entries(STOP_EXAMPLES)) {
  test(`captures the reveal of a ${kind} stop`, async ({ page }) => {
    await resumeGame(page, seedLiveGame(example));
    await playMove(page, example.riskyMove);
    await expect(page.getByText('Wait! Let’s check.')).toBeVisible();
    await getSquare(page, example.answerSquare).click();
    await captureScreen(page, `stop-${kind}`);
  });
}

test('captures the box, the promotion chooser and resigning', async ({ page }) => {
  await resumeGame(page, seedLiveGame({ startFen: '8/2P5/6k1/8/R7/8/8/K3R3 w - - 0 1' }));
  await captureScreen(page, 'game-king-box');

  await playMove(page, 'c7c8');
  await captureScreen(page, 'game-promotion');

  await getButton(page, 'End the game').click();
  await passGate(page);
  await captureScreen(page, 'game-resign');

  await getButton(page, 'Resign').click();
  await expect(page.getByText('Good game!')).toBeVisible();
  await captureScreen(page, 'game-over-loss');
});

test('captures a win', async ({ page }) => {
  await resumeGame(page, seedLiveGame({ moves: MATE_IN_ONE_MOVES }));
  await playMove(page, 'h5f7');
  await expect(page.getByText('Checkmate!')).toBeVisible();
  await captureScreen(page, 'game-checkmate');

  await expect(page.getByText('You won!')).toBeVisible();
  await captureScreen(page, 'game-over-win');
});

test('captures an illegal move in check', async ({ page }) => {
  await resumeGame(page, seedLiveGame({ moves: 'd2d4 e7e6 c2c4 f8b4' }));
  await playMove(page, 'g1f3');
  await expect(page.getByLabel('Arrow from b4 to e1')).toBeVisible();
  await captureScreen(page, 'game-in-check');
});

test('captures the capture game without captions', async ({ page }) => {
  await resumeGame(page, seedLiveGame({ nodeId: '2-8', moves: 'c1b2 a7a6 b2g7 a6a5' }), (store) =>
    store.dispatch(settingsChanged({ captionsEnabled: false })),
  );
  await expect(page.getByLabel('You have taken 1')).toBeVisible();
  await captureScreen(page, 'game-berries-no-captions');
});
