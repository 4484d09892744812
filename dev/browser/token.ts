import type { TokenService } from '../../src/services/device/types';

const TOKEN_CACHE_NAME = 'pairvi.dev.token';
const TOKEN_CACHE_KEY = '/session/token';

/** Keeps the token in Cache Storage, where the service worker for images can read it too. */
export const browserTokenService: TokenService = {
  async readToken() {
    return (await caches.match(TOKEN_CACHE_KEY))?.text() ?? null;
  },
  async writeToken(token) {
    await (await caches.open(TOKEN_CACHE_NAME)).put(TOKEN_CACHE_KEY, new Response(token));
  },
  async deleteToken() {
    await caches.delete(TOKEN_CACHE_NAME);
  },
};

export async function registerImageWorker(apiUrl: string): Promise<void> {
  const workerSettings = new URLSearchParams({ apiUrl, tokenCacheKey: TOKEN_CACHE_KEY });
  await navigator.serviceWorker.register(`/imageWorker.js?${workerSettings}`);
}
