import { expect, type CDPSession, type Page, type Route } from '@playwright/test';
import {
  FILE_CACHE_NAME,
  STORAGE_KEYS,
  toFileCacheKey,
  toFilePath,
  type SharingCall,
} from '../../dev/browser/storageKeys';
import type { LaunchOptions } from '../../dev/launch';
import { matchRoute } from '../../dev/routeTemplates';
import type { ApiRoute } from '../../src/services/api/types';
import type { Phone } from './phones';

type OpenOptions = LaunchOptions & { language?: 'en' | 'hi' };

/** An empty page on the app's origin, where localStorage is set before the app starts. */
const SETUP_PATH = '/e2e-setup';

const SERVER_ERROR = {
  code: 'internal_error',
  message: 'Something went wrong on our side. Please try again.',
};

/** Opens the app in the browser and controls its network and its device stand-ins. */
export class AppDriver {
  constructor(
    private readonly page: Page,
    private readonly devTools: CDPSession,
    private readonly apiUrl: string,
  ) {}

  /** Launches the app. What an earlier launch in this test stored, the session included, is kept. */
  async open({ language = 'en', ...launchOptions }: OpenOptions = {}): Promise<void> {
    const appUrl = process.env.E2E_APP_URL;
    await this.devTools.send('Emulation.setUserAgentOverride', {
      userAgent: await this.page.evaluate(() => navigator.userAgent),
      acceptLanguage: `${language}-IN`,
    });
    await this.page.route(
      `${appUrl}${SETUP_PATH}`,
      (route) => route.fulfill({ contentType: 'text/html', body: '' }),
      { times: 1 },
    );
    await this.page.goto(`${appUrl}${SETUP_PATH}`);
    await this.setStorageItem(STORAGE_KEYS.apiUrl, this.apiUrl);
    await this.setStorageItem(STORAGE_KEYS.launchOptions, JSON.stringify(launchOptions));

    await this.page.goto(`${appUrl}/`);
    await expect(this.page.locator('#root'), 'the app renders a screen').toContainText(/\S/);
  }

  async emulatePhone({ viewport, insets }: Phone): Promise<void> {
    await this.page.setViewportSize(viewport);
    await this.devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  }

  /** Fails every request to the API. The app's bundle still loads, as it does on a phone. */
  async goOffline(): Promise<void> {
    await this.page.route(`${this.apiUrl}/**`, (route) => route.abort('internetdisconnected'));
    await this.probeNetwork();
  }

  /** Undoes `goOffline` and every interception. */
  async restoreNetwork(): Promise<void> {
    await this.page.unrouteAll({ behavior: 'ignoreErrors' });
    await this.probeNetwork();
  }

  /** Makes the app probe the server now, for example after the server was stopped. */
  async probeNetwork(): Promise<void> {
    await this.page.evaluate(() => window.dispatchEvent(new Event('online')));
  }

  /** Leaves requests to `apiRoute` unanswered, which shows a loading state. */
  stallRoute(apiRoute: ApiRoute): Promise<void> {
    return this.interceptRoute(apiRoute, () => undefined);
  }

  stubRoute(apiRoute: ApiRoute, json: unknown, status = 200): Promise<void> {
    return this.interceptRoute(apiRoute, (route) => route.fulfill({ status, json }));
  }

  failRoute(apiRoute: ApiRoute): Promise<void> {
    return this.stubRoute(apiRoute, SERVER_ERROR, 500);
  }

  refuseRoute(apiRoute: ApiRoute, message: string, status = 409): Promise<void> {
    return this.stubRoute(apiRoute, { code: 'refused', message }, status);
  }

  denyPhotoPermission(): Promise<void> {
    return this.setStorageItem(STORAGE_KEYS.photoPermission, 'denied');
  }

  async listSharingCalls(): Promise<SharingCall[]> {
    return JSON.parse((await this.getStorageItem(STORAGE_KEYS.sharingCalls)) ?? '[]');
  }

  /** Returns the FileService path of every file on the device. */
  async listFiles(): Promise<string[]> {
    const urls = await this.page.evaluate(async (cacheName) => {
      const requests = await (await caches.open(cacheName)).keys();
      return requests.map(({ url }) => url);
    }, FILE_CACHE_NAME);
    return urls.map(toFilePath);
  }

  async readFile(path: string): Promise<Buffer> {
    const bytes = await this.page.evaluate(async (cacheKey) => {
      const response = await caches.match(cacheKey);
      if (!response) throw new Error(`No device file has the cache key ${cacheKey}`);
      return new Uint8Array(await response.arrayBuffer());
    }, toFileCacheKey(path));
    return Buffer.from(bytes);
  }

  /** Deletes a file without the app's knowledge. */
  async deleteFile(path: string): Promise<void> {
    await this.page.evaluate(
      async ({ cacheName, cacheKey }) => (await caches.open(cacheName)).delete(cacheKey),
      { cacheName: FILE_CACHE_NAME, cacheKey: toFileCacheKey(path) },
    );
  }

  private async interceptRoute(apiRoute: ApiRoute, handleRoute: (route: Route) => unknown) {
    await this.page.route(`${this.apiUrl}/**`, (route, request) =>
      matchRoute(apiRoute, request.method(), new URL(request.url()).pathname)
        ? handleRoute(route)
        : route.fallback(),
    );
  }

  private getStorageItem(key: string) {
    return this.page.evaluate((itemKey) => localStorage.getItem(itemKey), key);
  }

  private setStorageItem(key: string, value: string) {
    return this.page.evaluate((item) => localStorage.setItem(item.key, item.value), { key, value });
  }
}
