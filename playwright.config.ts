import { defineConfig } from '@playwright/test';
import which from 'which';

const PHONE_VIEWPORT = { width: 390, height: 844 };
const SCREENSHOT_VIEWPORTS = [
  { width: 360, height: 640 },
  PHONE_VIEWPORT,
  { width: 1024, height: 768 },
];
const COLOR_SCHEMES = ['light', 'dark'] as const;
const PREVIEW_URL = 'http://localhost:8081';

export default defineConfig({
  // The first page load waits for Metro to build the bundle.
  timeout: 600_000,
  expect: { timeout: 60_000 },
  fullyParallel: true,
  // The app's own 8 s request timeout can expire on a busy CI machine.
  retries: process.env.CI ? 2 : 0,
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 60_000,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: [
        '--disable-gpu',
        '--autoplay-policy=no-user-gesture-required',
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
      ],
    },
  },
  webServer: {
    command: 'npm run dev',
    url: `${PREVIEW_URL}/status`,
    reuseExistingServer: true,
    timeout: 300_000,
  },
  projects: [
    { name: 'journeys', testDir: 'e2e/journeys', use: { viewport: PHONE_VIEWPORT } },
    ...SCREENSHOT_VIEWPORTS.flatMap((viewport) =>
      COLOR_SCHEMES.map((colorScheme) => ({
        name: `screenshots-${viewport.width}x${viewport.height}-${colorScheme}`,
        testDir: 'e2e/screenshots',
        // Reduced motion keeps a picture from catching the coach in mid-blink.
        use: { viewport, colorScheme, contextOptions: { reducedMotion: 'reduce' as const } },
      })),
    ),
  ],
});
