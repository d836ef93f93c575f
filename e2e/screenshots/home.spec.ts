import { expect, test } from '@playwright/test';
import { DEFAULT_NOW } from '../../dev/seed/builders';
import { createSampleFamilySeeds } from '../../dev/seed/sampleFamily';
import { captureScreen, getButton, holdGateButton, openApp } from '../appPage';

test('captures Profile Setup', async ({ page }) => {
  await openApp(page, []);
  await expect(getButton(page, 'Save')).toBeVisible();
  await captureScreen(page, 'profile-setup');

  await getButton(page, 'Save').click();
  await captureScreen(page, 'profile-setup-error');

  await page.getByLabel('Nickname').fill('Mo');
  await page.getByRole('radio', { name: 'Manual' }).click();
  await page.getByRole('radio', { name: 'Blue' }).click();
  await captureScreen(page, 'profile-setup-manual');
});

test('captures Home and the gate', async ({ page }) => {
  await openApp(page);
  await expect(getButton(page, 'Play')).toBeVisible();
  await captureScreen(page, 'home-first-visit');

  await getButton(page, 'Grown-ups').click();
  await captureScreen(page, 'gate-hold');

  await holdGateButton(page);
  await getButton(page, '4').click();
  await captureScreen(page, 'gate-sum');

  await getButton(page, 'Continue').click();
  await captureScreen(page, 'gate-sum-wrong');
});

test('captures a failed read', async ({ page }) => {
  await page.addInitScript(() => localStorage.setItem('persist:pawnderly', '{'));
  await openApp(page);
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'storage-read-failure');
});

test('captures Home with an outfit, a sibling and a new report', async ({ page }) => {
  await openApp(page, createSampleFamilySeeds(DEFAULT_NOW));
  await getButton(page, 'Mo').click();
  await getButton(page, 'Play').hover();
  await captureScreen(page, 'home');
});

test('captures a failed write', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Storage is full', 'QuotaExceededError');
    };
  });
  await getButton(page, 'Play').click();
  await expect(page.getByText('Progress isn’t being saved')).toBeVisible();
  await captureScreen(page, 'storage-write-failure');
});
