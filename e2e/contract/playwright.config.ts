import { defineConfig } from '@playwright/test';
import baseConfig from '../playwright.config';

export default defineConfig({
  ...baseConfig,
  testIgnore: [],
  globalSetup: undefined,
  projects: [{ name: 'stand-in' }, { name: 'server' }],
});
