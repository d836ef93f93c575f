import { expect, test, type Route } from '@playwright/test';
import { readPgnFixture } from '../../dev/testing/readPgnFixture';
import { captureScreen, getButton } from '../appPage';
import { openGameInputScreen, pickFile } from '../gameInputPage';

test('captures every state of Import', async ({ page }) => {
  const heldRequest = new Promise<Route>((resolve) => void page.route('**/v1/import?*', resolve));
  const field = page.getByLabel('Game link or PGN');
  await openGameInputScreen(page, 'Import game');
  await captureScreen(page, 'import-empty');

  await field.fill('lichess.org/Qm4tR8xa');
  await getButton(page, 'Import').click();
  await captureScreen(page, 'import-loading');
  await (await heldRequest).abort();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'import-offline');

  await field.fill(readPgnFixture('illegal_move.txt').trim());
  await getButton(page, 'Import').click();
  await captureScreen(page, 'import-illegal-move');

  await pickFile(
    page,
    'Choose a PGN file',
    'application/x-chess-pgn',
    Buffer.from(
      ['multiple_games.pgn', 'chess960.pgn', 'figurines.txt'].map(readPgnFixture).join(''),
    ),
  );
  await getButton(page, 'QuietHeronPawn v CocoaWombat64').click();
  await captureScreen(page, 'import-game-list');

  await getButton(page, 'TinyOtterGambit v FernBadger51').click();
  await page.getByRole('radio', { name: 'White' }).click();
  await captureScreen(page, 'import-side-chooser');
  await getButton(page, 'Save game').click();
  await expect(page.getByText('Game saved')).toBeVisible();
  await captureScreen(page, 'import-saved');
});
