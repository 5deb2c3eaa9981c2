import { defineConfig } from '@playwright/test';
import { execFileSync } from 'node:child_process';

const PREVIEW_PORT = 8090;
// Set PREVIEW_URL to test against a running `npm run dev:app` instead of a new export.
const PREVIEW_URL = process.env.PREVIEW_URL;
const baseURL = PREVIEW_URL ?? `http://localhost:${PREVIEW_PORT}`;

const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

const screenshotProjects = (['light', 'dark'] as const).flatMap((colorScheme) =>
  ['en', 'tr'].flatMap((locale) =>
    [LARGE_PHONE, SMALL_PHONE].map((viewport) => ({
      name: `screenshots-${colorScheme}-${locale}-${viewport.width}`,
      testDir: 'e2e/screenshots',
      use: { colorScheme, locale, viewport, deviceScaleFactor: 2 },
    })),
  ),
);

export default defineConfig({
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL,
    locale: 'en',
    viewport: LARGE_PHONE,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath:
        process.env.CHROMIUM_PATH ??
        execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
    },
  },
  projects: [{ name: 'e2e', testDir: 'e2e/tests' }, ...screenshotProjects],
  webServer: PREVIEW_URL
    ? undefined
    : {
        command: `npm run export --workspace dev && serve dev/dist --single --no-clipboard --listen tcp://localhost:${PREVIEW_PORT}`,
        env: { NO_UPDATE_CHECK: '1' },
        url: baseURL,
        timeout: 600_000,
      },
});
