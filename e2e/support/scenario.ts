import path from 'node:path';
import type { Page } from '@playwright/test';
import type { Session } from '../../dev/launch';
import { DEV_STORAGE_DIRECTORY, getDevDatabaseName } from '../../dev/scripts/devDatabase';
import { seedDatabase } from '../../dev/seed';
import { TEST_LOGINS } from '../../dev/seed/logins';
import { withBackend } from './backend';
import { test } from './fixtures';
import { emulateFontScale } from './fontScale';
import { SMALL_PHONE, STANDARD_PHONE } from './phones';

export { expect } from '@playwright/test';

type SeededSessions = Record<keyof typeof TEST_LOGINS, Session>;

interface CaptureOptions {
  /** Also captures at 320x568. */
  small?: boolean;
  /** Also captures with text at 200%. */
  largeText?: boolean;
}

/** Saves the current screen as `AREA/NAME.png` and `AREA/NAME.dark.png`. */
type Capture = (name: string, options?: CaptureOptions) => Promise<void>;

/** Covers the app's longest JavaScript animation, which Playwright cannot skip. */
const ANIMATION_DURATION_MS = 350;

const SEED_TIMEOUT_MS = 600_000;

/** Copying the dev database is much faster than seeding. */
const template = process.env.E2E_COPY_DEV_DATA
  ? { databaseName: getDevDatabaseName(), storageDirectory: DEV_STORAGE_DIRECTORY }
  : undefined;

async function saveScreenshot(page: Page, filePath: string): Promise<void> {
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({ path: filePath });
}

/** Declares a screenshot scenario. It runs against the real server with the dev seed. */
export const scenario = test.extend<{ capture: Capture }, { logins: SeededSessions }>({
  backend: [({}, provide) => withBackend(provide, template), { scope: 'worker' }],

  logins: [
    async ({ backend, api }, provide) => {
      if (!template) await seedDatabase(backend);
      const entries = Object.entries(TEST_LOGINS).map(async ([key, login]) => [
        key,
        await api.signIn(login),
      ]);
      await provide(Object.fromEntries(await Promise.all(entries)));
    },
    { scope: 'worker', auto: true, timeout: SEED_TIMEOUT_MS },
  ],

  async capture({ app, page }, provide, { file, outputDir }) {
    const areaDirectory = path.join(
      process.env.SCREENSHOT_DIRECTORY ?? outputDir,
      path.basename(file, '.ts'),
    );
    await provide(async (name, { small, largeText } = {}) => {
      const basePath = path.join(areaDirectory, name);
      await saveScreenshot(page, `${basePath}.png`);

      await page.emulateMedia({ colorScheme: 'dark' });
      await saveScreenshot(page, `${basePath}.dark.png`);
      await page.emulateMedia({ colorScheme: 'light' });
      // react-native-web misses the change if the app renders before the next frame.
      await page.evaluate(() => new Promise(requestAnimationFrame));

      if (small) {
        await app.emulatePhone(SMALL_PHONE);
        await saveScreenshot(page, `${basePath}.small.png`);
        await app.emulatePhone(STANDARD_PHONE);
      }
      if (largeText) {
        await emulateFontScale(page, 2);
        await saveScreenshot(page, `${basePath}.large-text.png`);
        await emulateFontScale(page, 1);
      }
    });
  },
});
