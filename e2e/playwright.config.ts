import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './support/browser';
import { STANDARD_PHONE } from './support/phones';

// Workers inherit the value. Each run has its own output directory, so runs can overlap.
process.env.E2E_RUN_ID ??= String(process.pid);

export default defineConfig({
  testMatch: '*.spec.ts',
  testIgnore: 'contract/**',
  outputDir: path.join(__dirname, '.output', process.env.E2E_RUN_ID),
  globalSetup: require.resolve('./support/appSetup'),
  workers: 1,
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: getLaunchOptions(),
    viewport: STANDARD_PHONE.viewport,
    isMobile: true,
    hasTouch: true,
    timezoneId: 'Asia/Kolkata',
    permissions: ['clipboard-read', 'clipboard-write'],
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
