import { defineConfig } from '@playwright/test';

import { LAUNCH_OPTIONS } from './dev/browser/chromium';

export default defineConfig({
  testDir: 'test/browser',
  outputDir: `${process.env.CAPAZO_DIST ?? 'dist'}/test-results`,
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  timeout: 300_000,
  expect: { timeout: 30_000 },
  projects: [
    { name: 'tests' },
    { name: 'screenshots', testMatch: 'tours/*', timeout: 900_000, use: { deviceScaleFactor: 2 } },
  ],
  use: {
    launchOptions: LAUNCH_OPTIONS,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
