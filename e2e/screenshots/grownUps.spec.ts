import { expect, test, type Page } from '@playwright/test';
import { DEFAULT_PROFILE_ID } from '../../dev/seed/builders';
import { createSampleFamilySeeds } from '../../dev/seed/sampleFamily';
import { seedProfile, type Seed } from '../../dev/seed/seedStorage';
import { profileChanged } from '../../src/store/profilesSlice';
import { captureScreen, getButton, openApp, openParentHub } from '../appPage';

const LONG_NICKNAME = 'Maximiliana-Wilhelmy';

async function captureSubscreen(page: Page, buttonName: string, screenshotName: string) {
  await getButton(page, buttonName).click();
  await captureScreen(page, `grown-ups-${screenshotName}`);
  await getButton(page, 'Back').click();
}

/** Makes every later read and deletion in the browser's storage fail or never finish. */
function injectStorageFault(page: Page, fault: 'error' | 'timeout') {
  return page.evaluate((injectedFault) => {
    const accessStorage = () =>
      injectedFault === 'error'
        ? Promise.reject(new Error('injected storage fault'))
        : new Promise(() => {});
    Object.assign(Storage.prototype, { getItem: accessStorage, removeItem: accessStorage });
  }, fault);
}

test('captures the sample family', async ({ page }) => {
  await openApp(page, createSampleFamilySeeds());
  await expect(getButton(page, 'Ada')).toBeVisible();
  await captureScreen(page, 'profile-picker');
  await openParentHub(page);
  await captureScreen(page, 'grown-ups-hub');

  await getButton(page, 'See report').click();
  await captureScreen(page, 'grown-ups-report');
  await page.getByText(/^Pim stops the game/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'grown-ups-report-trend');
  await page.getByRole('radio', { name: 'So far this week' }).click();
  await captureScreen(page, 'grown-ups-report-this-week');
  await getButton(page, 'Earlier weeks').click();
  await captureScreen(page, 'grown-ups-report-earlier-weeks');
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();

  await captureSubscreen(page, 'Level', 'level');
  await captureSubscreen(page, 'Ada has a new report', 'report-as-black');

  await getButton(page, 'Games').click();
  await captureScreen(page, 'grown-ups-games');
  await getButton(page, /^Delete the game/)
    .first()
    .click();
  await captureScreen(page, 'grown-ups-games-delete');
  await getButton(page, 'Keep game').click();
  await getButton(page, 'Switch child').click();
  await captureScreen(page, 'grown-ups-switch-child');
  await page.getByRole('radio', { name: 'Mo' }).click();
  await getButton(page, 'Back').click();

  await getButton(page, 'Profiles').click();
  await captureScreen(page, 'grown-ups-profiles');
  await getButton(page, 'Delete Ada’s profile').click();
  await captureScreen(page, 'grown-ups-profiles-delete');
  await getButton(page, 'Keep profile').click();
  await captureSubscreen(page, 'Edit Ada’s profile', 'profiles-edit');
  await getButton(page, 'Add a child').click();
  await page.getByRole('textbox', { name: 'Nickname' }).fill('Zoë');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'grown-ups-profiles-discard');
  await getButton(page, 'Discard changes').click();
  await getButton(page, 'Back').click();

  await getButton(page, 'Voice & Sound').click();
  await page.getByRole('slider').click({ position: { x: 190, y: 10 } });
  await captureScreen(page, 'grown-ups-sound');
  await page.getByRole('switch', { name: 'Pim’s voice' }).click();
  await page.getByRole('switch', { name: 'Captions' }).click();
  await page.getByRole('switch', { name: 'Share diagnostics' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'grown-ups-sound-privacy');
});

test('captures the empty states', async ({ page }) => {
  await openApp(page);
  await openParentHub(page);
  await expect(getButton(page, 'See report')).toBeVisible();
  await captureScreen(page, 'grown-ups-empty-hub');
  await captureSubscreen(page, 'See report', 'empty-report');
  await captureSubscreen(page, 'Games', 'empty-games');
  await captureSubscreen(page, 'Profiles', 'empty-profiles');
  await captureSubscreen(page, 'Level', 'empty-level');
  await captureSubscreen(page, 'Voice & Sound', 'empty-sound');
});

test('captures the loading and error states', async ({ page }) => {
  await openApp(page, createSampleFamilySeeds());
  await openParentHub(page);
  await expect(getButton(page, 'See report')).toBeVisible();

  await injectStorageFault(page, 'timeout');
  await captureSubscreen(page, 'See report', 'loading-report');
  await captureSubscreen(page, 'Games', 'loading-games');

  await injectStorageFault(page, 'error');
  await captureSubscreen(page, 'See report', 'error-report');
  await getButton(page, 'Games').click();
  await captureScreen(page, 'grown-ups-error-games');
  await getButton(page, /^Delete the game/)
    .first()
    .click();
  await getButton(page, 'Delete game').click();
  await captureScreen(page, 'grown-ups-error-delete');
});

test('captures four children and a 20-character nickname', async ({ page }) => {
  const renameProfile: Seed = ({ dispatch }) =>
    dispatch(
      profileChanged({ profileId: DEFAULT_PROFILE_ID, changes: { nickname: LONG_NICKNAME } }),
    );
  await openApp(page, [
    ...createSampleFamilySeeds(),
    renameProfile,
    seedProfile({ id: 'profile-3', nickname: 'Zoë', avatarColor: 'pink' }),
    seedProfile({ id: 'profile-4', nickname: 'Kit', avatarColor: 'blue' }),
  ]);
  await expect(getButton(page, LONG_NICKNAME)).toBeVisible();
  await captureScreen(page, 'profile-picker-four-children');
  await getButton(page, LONG_NICKNAME).click();
  await openParentHub(page);
  await captureScreen(page, 'grown-ups-long-nickname-hub');
  await captureSubscreen(page, 'See report', 'long-nickname-report');
  await captureSubscreen(page, 'Profiles', 'long-nickname-profiles');
});
