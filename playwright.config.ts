import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/findChromium';

/** Not Metro's default, so that the tests can run beside `npm run dev`. */
const PORT = 8091;
const SECOND_MS = 1000;

/** Set PREVIEW_URL to test a dev entry that is already running. */
const runningUrl = process.env.PREVIEW_URL;
const baseURL = runningUrl ?? `http://localhost:${PORT}`;

export default defineConfig({
  globalSetup: './e2e/support/buildBundle.ts',
  forbidOnly: Boolean(process.env.CI),
  timeout: 120 * SECOND_MS,
  expect: { timeout: 15 * SECOND_MS },
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    colorScheme: 'dark',
    launchOptions: { executablePath: findChromium() },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: './e2e', testMatch: '*.spec.ts', testIgnore: '**/screenshots/**' },
    {
      name: 'screenshots',
      testDir: './e2e/screenshots',
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: runningUrl
    ? undefined
    : {
        command: `npm run dev -- --localhost --port ${PORT}`,
        url: `${baseURL}/status`,
        timeout: 180 * SECOND_MS,
        env: {
          CI: '1',
          BROWSER: 'none',
          EXPO_UNSTABLE_HEADLESS: '1',
          EXPO_PUBLIC_DATA_BASE_URL: '',
        },
      },
});
