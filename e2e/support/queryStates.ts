import type { Page } from '@playwright/test';
import type { LaunchOptions } from '../../dev/launch';
import type { ApiRoute } from '../../src/services/api/types';
import type { AppDriver } from './appDriver';
import { expect } from './scenario';

interface ScenarioFixtures {
  app: AppDriver;
  page: Page;
  capture(name: string): Promise<void>;
}

/** Captures the loading, error and offline states of the screen that reads `route`. */
export async function captureQueryStates(
  { app, page, capture }: ScenarioFixtures,
  name: string,
  route: ApiRoute,
  launchOptions: LaunchOptions,
) {
  await app.stallRoute(route);
  await app.open(launchOptions);
  await capture(`${name}-loading`);

  await app.failRoute(route);
  await app.open(launchOptions);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture(`${name}-error`);

  await app.goOffline();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(`${name}-offline`);
  await app.restoreNetwork();
}
