import { expect, test, type Page } from '@playwright/test';
import { drawScoresheet } from '../../dev/scoresheets/drawScoresheet';
import { CANNED_PGN, createCannedScan } from '../../dev/server/cannedResponses';
import { getButton, getSquare } from '../appPage';
import { denyCamera, openGameInputScreen, pickFile, pickPhoto } from '../gameInputPage';

const SCAN_TIMEOUT_MS = 120_000;
const REPLAY_TIMEOUT_MS = 90_000;

/** On a busy machine recognition can outlast the request timeout, so this retries as a user would. */
async function waitForReview(page: Page) {
  const retryButton = getButton(page, 'Try again');
  await page.addLocatorHandler(retryButton, () => retryButton.click());
  await page.getByText('Check the moves').waitFor({ timeout: SCAN_TIMEOUT_MS });
}

async function saveAndReplay(page: Page, side: string) {
  await page.getByRole('radio', { name: side }).click();
  await getButton(page, 'Save game').click();
  await getButton(page, 'Replay with Pim').click();
}

test('replays a PGN file imported as Black with the board turned', async ({ page }) => {
  await openGameInputScreen(page, 'Import game');

  await pickFile(page, 'Choose a PGN file', 'application/x-chess-pgn', Buffer.from(CANNED_PGN));
  await saveAndReplay(page, 'Black');

  await expect(getButton(page, 'Show me')).toBeEnabled({ timeout: REPLAY_TIMEOUT_MS });
  const firstRankBox = await getSquare(page, 'a1').boundingBox();
  const lastRankBox = await getSquare(page, 'a8').boundingBox();
  expect(firstRankBox?.y).toBeLessThan(lastRankBox?.y ?? 0);
});

test('replays a scoresheet that the real recognizer has read', async ({ page }) => {
  await denyCamera(page);
  await openGameInputScreen(page, 'Scan scoresheet');
  await getButton(page, 'Open Settings').waitFor();

  await pickPhoto(page, await drawScoresheet(createCannedScan([], false).moves));
  await waitForReview(page);
  await getButton(page, 'Save').click();
  await saveAndReplay(page, 'White');

  await expect(getButton(page, 'Show me')).toBeEnabled({ timeout: REPLAY_TIMEOUT_MS });
});
