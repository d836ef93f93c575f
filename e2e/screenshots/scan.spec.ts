import { expect, test, type Route } from '@playwright/test';
import type { ScanResponse } from '../../contract/scan';
import { drawScoresheet, getCellBox, PAGE_SIZE } from '../../dev/scoresheets/drawScoresheet';
import { createCannedScan } from '../../dev/server/cannedResponses';
import { captureScreen, getButton } from '../appPage';
import { denyCamera, openGameInputScreen, pickPhoto } from '../gameInputPage';

const SCAN_URL = '**/v1/scan*';
const DOUBTFUL_INDEX = 21;

function createMisreadScan(): ScanResponse {
  const scan = createCannedScan([], true);
  const moveDetails = scan.moves.map((_, index) => {
    const { x, y, width, height } = getCellBox(index);
    return {
      confidence: index === DOUBTFUL_INDEX ? 0.1 : 1,
      alternatives: [],
      rectangle: {
        x: x / PAGE_SIZE.width,
        y: y / PAGE_SIZE.height,
        width: width / PAGE_SIZE.width,
        height: height / PAGE_SIZE.height,
      },
    };
  });
  return { ...scan, moveDetails };
}

test('captures the camera', async ({ page, context }) => {
  await context.grantPermissions(['camera']);
  await page.route(SCAN_URL, (route) =>
    route.fulfill({ status: 422, json: { error: { code: 'noScoresheet', message: '' } } }),
  );
  await openGameInputScreen(page, 'Scan scoresheet');
  await expect(getButton(page, 'Take the photo')).toBeEnabled();
  await captureScreen(page, 'scan-camera');

  await getButton(page, 'Take the photo').click();
  await expect(page.getByText('No moves found in this photo')).toBeVisible();
  await captureScreen(page, 'scan-no-scoresheet');
});

test('captures the scan of a library photo', async ({ page }) => {
  await denyCamera(page);
  const heldRequest = new Promise<Route>((resolve) => void page.route(SCAN_URL, resolve));
  await openGameInputScreen(page, 'Scan scoresheet');
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await captureScreen(page, 'scan-camera-denied');

  await pickPhoto(page, await drawScoresheet(createCannedScan([], false).moves));
  const upload = await heldRequest;
  await captureScreen(page, 'scan-reading');
  await upload.abort();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'scan-offline');

  await page.route(SCAN_URL, (route) => route.fulfill({ json: createMisreadScan() }));
  await getButton(page, 'Try again').click();
  await expect(getButton(page, 'Fix move 12 to save')).toBeVisible();
  await captureScreen(page, 'scan-review-illegal');
  await getButton(page, 'Use another photo').click();
  await captureScreen(page, 'scan-discard');
  await getButton(page, 'Keep checking').click();

  await getButton(page, 'Change').click();
  await captureScreen(page, 'scan-editor');
  await getButton(page, 'End the game here').scrollIntoViewIfNeeded();
  await captureScreen(page, 'scan-editor-scrolled');
  await page.route(SCAN_URL, (route) => route.abort());
  await getButton(page, 'Pawn from e3 takes the knight on d4').click();
  await captureScreen(page, 'scan-review-offline');

  await getButton(page, 'Save').click();
  await page.getByRole('radio', { name: 'Black' }).click();
  await captureScreen(page, 'scan-side-chooser');
});
