import { expect, test } from '@playwright/test';
import { listTierPuzzles } from '../../src/curriculum/puzzles';
import { dragPiece, getButton, openApp } from '../appPage';

test('rescues a piece with one drag, and still wears the reward after a reload', async ({
  page,
}) => {
  const [puzzle] = listTierPuzzles('rescue', 1);
  await openApp(page);
  await getButton(page, 'Mini Games').click();
  await getButton(page, 'Rescue').click();

  await dragPiece(page, puzzle.solution[0]);
  await getButton(page, 'Wear it').click();
  await getButton(page, 'Continue').click();
  await page.reload();

  await expect(getButton(page, 'Pim, wizard hat')).toBeVisible();
});
