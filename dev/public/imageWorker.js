// A service worker that adds the session's Authorization header to image requests for the API.
// On a phone, Image sends its `source.headers`; react-native-web ignores them.

const settings = new URL(location.href).searchParams;

async function fetchWithToken(url) {
  const token = await (await caches.match(settings.get('tokenCacheKey')))?.text();
  return fetch(url, { headers: { Authorization: `Bearer ${token}` } });
}

self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));
self.addEventListener('fetch', (event) => {
  const { destination, url } = event.request;
  if (destination === 'image' && url.startsWith(`${settings.get('apiUrl')}/`)) {
    event.respondWith(fetchWithToken(url));
  }
});
