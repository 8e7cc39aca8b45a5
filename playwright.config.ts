import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './dev/preview/chromium';

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 800 },
    hasTouch: true,
    launchOptions: getLaunchOptions(),
    screenshot: 'only-on-failure',
  },
});
