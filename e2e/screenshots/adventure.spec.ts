import { expect, test } from '@playwright/test';
import { seedMiniGameRewards, seedOutfit } from '../../dev/seed/adventure';
import { MATE_IN_ONE_MOVES, seedLiveGame } from '../../dev/seed/liveGames';
import { PUZZLE_TIERS } from '../../src/types/curriculum';
import { captureScreen, getButton, getSquare, playMove } from '../appPage';
import { answerStep, finishLesson, openCurrentNode, openPath, waitForCaption } from '../lessonPage';

test('captures the first visit', async ({ page }) => {
  await openPath(page, 0);
  await expect(page.getByRole('heading', { name: 'Sunny Meadow' })).toBeVisible();
  await captureScreen(page, 'path-first-visit');

  await openCurrentNode(page);
  await getSquare(page, 'b4').click();
  await captureScreen(page, 'lesson-hint');
  await getSquare(page, 'f4').click();
  await captureScreen(page, 'lesson-reveal');
  await getSquare(page, 'd4').click();
  await waitForCaption(page, 'lesson.rook.slide.prompt');
  await captureScreen(page, 'lesson-stars');
  await finishLesson(page, 'rook', 1);
  await page.waitForTimeout(1000);
  await captureScreen(page, 'result-one-star');

  await getButton(page, 'Continue').click();
  await expect(getButton(page, 'Continue')).toBeHidden();
  await getButton(page, 'Back').click();
  await getButton(page, 'Closet').click();
  await captureScreen(page, 'closet-empty');
  await getButton(page, 'Wizard hat, locked').click();
  await captureScreen(page, 'closet-locked-hint');
});

test('captures the middle of the path', async ({ page }) => {
  await openPath(page, 13, [
    seedMiniGameRewards(1),
    seedMiniGameRewards(2),
    seedOutfit(['explorer', 'hero', 'fox']),
  ]);
  await page.waitForTimeout(2000);
  await captureScreen(page, 'path-in-progress');

  await openCurrentNode(page);
  await captureScreen(page, 'lesson-values');
  await answerStep(page, 'exchanges', 'exchanges.values');
  await waitForCaption(page, 'lesson.exchanges.winning.prompt');
  await playMove(page, 'd4b5');
  await waitForCaption(page, 'lesson.exchanges.winning.hint');
  await captureScreen(page, 'lesson-move-hint');

  await page.reload();
  await getButton(page, 'Closet').click();
  await captureScreen(page, 'closet-hats');
  await page.getByRole('tab', { name: 'Capes' }).click();
  await captureScreen(page, 'closet-capes');
});

test('captures the final game and the ending', async ({ page }) => {
  await openPath(page, 39, [
    ...PUZZLE_TIERS.map((tier) => seedMiniGameRewards(tier)),
    seedOutfit(['royal', 'owl']),
    seedLiveGame({ nodeId: '5-8', moves: MATE_IN_ONE_MOVES }),
  ]);
  await openCurrentNode(page);
  await getButton(page, /^(Continue|Carry on|Keep playing)/).click();
  await playMove(page, 'h5f7');
  await expect(getButton(page, 'Wear it')).toBeVisible();
  await page.waitForTimeout(1000);
  await captureScreen(page, 'result-reward');
  await getButton(page, 'Wear it').click();
  await captureScreen(page, 'result-reward-equipped');

  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Replay')).toBeHidden();
  await captureScreen(page, 'path-ending');
  await getButton(page, 'Continue').click();
  await captureScreen(page, 'path-all-done');

  await getButton(page, 'Back').click();
  await getButton(page, 'Closet').click();
  await page.getByRole('tab', { name: 'Friends' }).click();
  await captureScreen(page, 'closet-complete');
});
