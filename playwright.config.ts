import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './test/e2e/support/chromium';

const TIME_ZONE = 'Europe/Zagreb';

// The tests and the seed compute local dates, which must be those of the browser.
process.env.TZ = TIME_ZONE;

export default defineConfig({
  globalSetup: './test/e2e/support/global-setup.ts',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: 2,
  forbidOnly: true,
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: TIME_ZONE,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromiumPath(),
      // Software WebGL, for the map. Compositing through it would double the CPU time of a test.
      args: ['--use-angle=swiftshader', '--enable-unsafe-swiftshader', '--disable-gpu-compositing'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    {
      name: 'screenshots',
      testDir: 'test/screenshots',
      testMatch: '*.screenshots.ts',
      timeout: 300_000,
    },
  ],
});
