import { expect, test, type Page } from '@playwright/test';
import { createGameRecord, createStop } from '../../dev/seed/builders';
import { seedGameRecord, seedProfile } from '../../dev/seed/seedStorage';
import { getButton, openApp } from '../appPage';

const PLAYBACK_COUNT_KEY = 'cachedPlaybackCount';
const REPLAY_TIMEOUT_MS = 60_000;

/** Runs in the page. Only the voice cache plays from `blob:` URLs. */
function countCachedPlaybacks(key: string) {
  window.Audio = class extends Audio {
    constructor(source?: string) {
      super(source);
      if (source?.startsWith('blob:')) {
        this.addEventListener('ended', () => {
          sessionStorage.setItem(key, String(Number(sessionStorage.getItem(key)) + 1));
        });
      }
    }
  };
}

async function watchReplay(page: Page) {
  await getButton(page, /^Replay the game/).click();
  await getButton(page, 'Show me').click({ timeout: REPLAY_TIMEOUT_MS });
  await getButton(page, 'Done').click({ timeout: REPLAY_TIMEOUT_MS });
}

// Needs Festival, which the development server calls.
test('plays a generated line in two replays and synthesizes it once', async ({ page }) => {
  const requestUrls: string[] = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  await page.addInitScript(countCachedPlaybacks, PLAYBACK_COUNT_KEY);
  await openApp(page, [seedProfile(), seedGameRecord(createGameRecord({ stops: [createStop()] }))]);
  await getButton(page, 'Play').click();

  await watchReplay(page);
  await watchReplay(page);

  const playbackCount = await page.evaluate(
    (key) => Number(sessionStorage.getItem(key)),
    PLAYBACK_COUNT_KEY,
  );
  expect(playbackCount).toBe(2);
  expect(requestUrls.filter((url) => url.endsWith('/v1/speak'))).toHaveLength(1);
});
