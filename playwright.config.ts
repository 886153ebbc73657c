import { defineConfig } from '@playwright/test';

import { chromiumPath } from './test/support/chromium';

const PORT = 8093;

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Amsterdam',
    // Without a GPU, drawing every frame takes most of a core. The tests of motion switch it back on.
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromiumPath() },
  },
  webServer: { command: `sirv dev/dist --port ${PORT} --quiet`, port: PORT },
});
