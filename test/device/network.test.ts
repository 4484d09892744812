import type { NetworkService } from '../../src/services/device/types';

// NetInfo's JavaScript runs unchanged. Only its native module and `fetch` are faked.

const API_URL = 'https://api.example.com';
const PROBE_RETRY_INTERVAL_MS = 5000;

const fetchMock = jest.fn();

/** Subscribes to a new service. NetInfo is a singleton, so each call loads the modules again. */
async function subscribeToNetwork({ isConnected = true, hasInternet = true } = {}) {
  jest.resetModules();
  const { NativeModules, Platform } = jest.requireActual('react-native');
  Object.assign(NativeModules.RNCNetInfo, {
    configure: jest.fn(),
    getCurrentState: async () => ({
      type: isConnected ? 'wifi' : 'none',
      isConnected,
      // Only Android reports the system's own reachability.
      ...(Platform.OS === 'android' && { isInternetReachable: isConnected && hasInternet }),
    }),
  });
  const network: NetworkService = jest
    .requireActual('../../src/services/device/network')
    .createNetworkService(API_URL);
  const reportedStates: boolean[] = [];
  network.subscribe((isOnline) => reportedStates.push(isOnline));
  await jest.advanceTimersByTimeAsync(0);
  return { network, reportedStates };
}

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.fetch = fetchMock.mockReset().mockResolvedValue({ ok: true });
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

test("probes the API's /health and no other address", async () => {
  await subscribeToNetwork();

  expect(new Set(fetchMock.mock.calls.map(([url]) => url))).toEqual(new Set([`${API_URL}/health`]));
});

test('is online while the first probe is pending', async () => {
  fetchMock.mockReturnValue(new Promise(() => {}));

  expect((await subscribeToNetwork()).reportedStates).toEqual([true]);
});

test('is offline when the phone has no connection', async () => {
  expect((await subscribeToNetwork({ isConnected: false })).reportedStates).toEqual([true, false]);
});

test('is offline when the phone has internet but the server is stopped', async () => {
  fetchMock.mockRejectedValue(new TypeError('Network request failed'));

  expect((await subscribeToNetwork()).reportedStates).toEqual([true, false]);
});

test('is offline when a proxy answers with an error status', async () => {
  fetchMock.mockResolvedValue({ ok: false, status: 502 });

  expect((await subscribeToNetwork()).reportedStates).toEqual([true, false]);
});

test('is online when the server answers on a network without internet', async () => {
  expect((await subscribeToNetwork({ hasInternet: false })).reportedStates.at(-1)).toBe(true);
});

test('stays offline during a refresh that fails', async () => {
  fetchMock.mockRejectedValue(new TypeError('Network request failed'));
  const { network, reportedStates } = await subscribeToNetwork();

  network.refreshState();
  await jest.advanceTimersByTimeAsync(0);

  expect(reportedStates).toEqual([true, false]);
});

test('returns online when the server answers again', async () => {
  fetchMock.mockRejectedValue(new TypeError('Network request failed'));
  const { reportedStates } = await subscribeToNetwork();

  fetchMock.mockResolvedValue({ ok: true });
  await jest.advanceTimersByTimeAsync(PROBE_RETRY_INTERVAL_MS);

  expect(reportedStates).toEqual([true, false, true]);
});
