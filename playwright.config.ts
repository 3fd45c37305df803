import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/launcher/chromium';

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 20_000,
    locale: 'ja-JP',
    // Every test also checks that dates are Tokyo's, whatever the phone's zone.
    timezoneId: 'America/Los_Angeles',
    viewport: { width: 390, height: 844 },
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    {
      name: 'e2e',
      testDir: 'e2e',
      testIgnore: ['**/integration/**', '**/screenshots/**'],
    },
    { name: 'integration', testDir: 'e2e/integration' },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 300_000 },
  ],
});
