import { expect, test } from '@playwright/test';
import { listTierPuzzles } from '../../dev/testing/solvePuzzle';
import { parseUciMove } from '../../src/chess/uci';
import { getButton, getSquare, openApp } from '../appPage';

test('rescues a piece with one drag, and still wears the reward after a reload', async ({
  page,
}) => {
  const { from, to } = parseUciMove(listTierPuzzles('rescue', 1)[0].solution[0]);
  await openApp(page);
  await getButton(page, 'Mini Games').click();
  await getButton(page, 'Rescue').click();

  await getSquare(page, from).dragTo(getSquare(page, to), { steps: 8 });
  await getButton(page, 'Wear it').click();
  await getButton(page, 'Continue').click();
  await page.reload();

  await expect(getButton(page, 'Pim, wizard hat')).toBeVisible();
});
