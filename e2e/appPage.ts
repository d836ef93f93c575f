import { test, type Locator, type Page } from '@playwright/test';
import { DEFAULT_NOW } from '../dev/seed/builders';
import { seedProfile, seedStorage, type Seed } from '../dev/seed/seedStorage';
import { createFakeStoreServices } from '../dev/testing/createFakeStoreServices';
import { GATE_QUESTION_PATTERN, solveGateQuestion } from '../dev/testing/solveGateQuestion';
import { parseUciMove } from '../src/chess/uci';
import type { Square, UciMove } from '../src/types/chess';

const ANIMATION_SETTLE_MS = 700;

/** Opens the browser preview at `DEFAULT_NOW`. `seeds` apply once, so a reload keeps later changes. */
export async function openApp(page: Page, seeds: readonly Seed[] = [seedProfile()]): Promise<void> {
  const services = createFakeStoreServices();
  await seedStorage(services, seeds);
  await page.addInitScript(
    (rows) => {
      if (localStorage.length === 0) {
        rows.forEach(([key, value]) => localStorage.setItem(key, value));
      }
    },
    [...services.storage.rows],
  );
  await page.clock.setSystemTime(DEFAULT_NOW);
  // Disconnects Fast Refresh, so that editing a file does not reload a running test.
  await page.routeWebSocket(/\/(hot|message)/, () => {});
  await page.goto('/?seed=1');
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getSquare(page: Page, square: Square): Locator {
  return getButton(page, new RegExp(`^${square}, `));
}

/** Answers the promotion question with a queen when `move` has a promotion suffix. */
export async function playMove(page: Page, move: UciMove): Promise<void> {
  const { from, to, promotion } = parseUciMove(move);
  await getSquare(page, from).click();
  await getSquare(page, to).click();
  if (promotion) {
    await getButton(page, 'Become a queen').click();
  }
}

export async function dragPiece(page: Page, move: UciMove): Promise<void> {
  const { from, to } = parseUciMove(move);
  await getSquare(page, from).dragTo(getSquare(page, to), { steps: 8 });
}

export async function holdGateButton(page: Page): Promise<void> {
  await getButton(page, 'Press and hold for 3 seconds').hover();
  await page.mouse.down();
  await page.getByText(GATE_QUESTION_PATTERN).waitFor();
  await page.mouse.up();
}

export async function passGate(page: Page): Promise<void> {
  await holdGateButton(page);
  for (const digit of solveGateQuestion(await page.getByText(GATE_QUESTION_PATTERN).innerText())) {
    await getButton(page, digit).click();
  }
  await getButton(page, 'Continue').click();
}

export async function openParentHub(page: Page): Promise<void> {
  await getButton(page, /^Grown-ups/).click();
  await passGate(page);
}

/** Writes `screenshots/<size>-<color scheme>/<name>.png`. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const variant = test.info().project.name.replace('screenshots-', '');
  await page.waitForTimeout(ANIMATION_SETTLE_MS);
  await page.waitForFunction(() => [...document.images].every((image) => image.complete));
  await page.screenshot({ path: `screenshots/${variant}/${name}.png` });
}
