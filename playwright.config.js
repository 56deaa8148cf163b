import { defineConfig } from '@playwright/test';
import { browserOptions, phone } from './tests/support/chromium.ts';

export default defineConfig({
  testDir: 'tests/browser',
  fullyParallel: true,
  forbidOnly: true,
  // A shared machine can stall a browser past a timeout. A test that needed a retry is listed as flaky.
  retries: process.env.CI ? 2 : 0,
  workers: '75%',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { ...phone, launchOptions: browserOptions, actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
