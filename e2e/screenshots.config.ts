import { defineConfig } from '@playwright/test';
import baseConfig from './playwright.config';

export default defineConfig(baseConfig, {
  testDir: 'screenshots',
  testMatch: '*.ts',
  use: { deviceScaleFactor: 2 },
});
