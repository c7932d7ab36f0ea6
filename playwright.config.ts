import { defineConfig } from '@playwright/test';

import { launchOptions } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 3,
  // `npm test` bundles for the phones at the same time.
  timeout: 300_000,
  expect: { timeout: 30_000 },
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    launchOptions,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'Asia/Tokyo',
    actionTimeout: 40_000,
    screenshot: 'only-on-failure',
  },
});
