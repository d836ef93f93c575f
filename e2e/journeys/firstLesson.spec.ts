import { expect, test } from '@playwright/test';
import { getButton, getSquare } from '../appPage';
import { finishLesson, openCurrentNode, openPath, waitForCaption } from '../lessonPage';

test('the first lesson opens the second, which stays open after a reload', async ({ page }) => {
  await openPath(page, 0);
  await openCurrentNode(page);

  await getSquare(page, 'b4').click();
  await waitForCaption(page, 'lesson.rook.identify.hint');
  await getSquare(page, 'd4').click();
  await finishLesson(page, 'rook', 1);
  await page.reload();
  await getButton(page, 'Path').click();

  await expect(getButton(page, 'Sunny Meadow 1, lesson, 3 stars')).toBeInViewport();
  await expect(getButton(page, 'Sunny Meadow 2, lesson, ready to play')).toBeInViewport();
});
