import { defineConfig } from '@playwright/test';
import { launchOptions } from './support/chromium';
import { WORKERS } from './support/workers';

export default defineConfig({
  globalSetup: './support/buildWebApps.ts',
  testMatch: '**/*.spec.ts',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: WORKERS,
  forbidOnly: true,
  reporter: 'list',
  use: {
    launchOptions,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'browser', testDir: './browser' },
    { name: 'real-data', testDir: './real-data' },
    { name: 'swift', testDir: './watch' },
    { name: 'kotlin', testDir: './watch' },
  ],
});
