import type { Page } from '@playwright/test';
import { getButton, openApp, openParentHub } from './appPage';

export async function openGameInputScreen(
  page: Page,
  title: 'Import game' | 'Scan scoresheet',
): Promise<void> {
  await openApp(page);
  await openParentHub(page);
  await getButton(page, title).click();
}

/** Presses `buttonName` and answers the browser's file chooser with `buffer`. */
export async function pickFile(
  page: Page,
  buttonName: string,
  mimeType: string,
  buffer: Buffer,
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await fileChooser).setFiles({ name: 'picked-file', mimeType, buffer });
}

export function pickPhoto(page: Page, jpeg: Buffer): Promise<void> {
  return pickFile(page, 'Pick a photo', 'image/jpeg', jpeg);
}

export async function denyCamera(page: Page): Promise<void> {
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
  });
}
