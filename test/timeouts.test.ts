import { CanceledError, type AxiosProgressEvent, type InternalAxiosRequestConfig } from 'axios';
import { callApi } from '../src/services/api/client';
import { services } from './support/renderApp';

let requestConfig: InternalAxiosRequestConfig;

beforeEach(() => {
  jest.useFakeTimers();
  // Like a stalled connection, this adapter settles only on abort.
  services.httpAdapter = (config) =>
    new Promise((_resolve, reject) => {
      requestConfig = config;
      config.signal?.addEventListener?.('abort', () => reject(new CanceledError()));
    });
});

/** Waits until `call` has reached the adapter, and returns the mock that receives its error. */
async function observeCall(call: Promise<unknown>): Promise<jest.Mock> {
  const handleError = jest.fn();
  call.catch(handleError);
  await jest.advanceTimersByTimeAsync(0);
  return handleError;
}

function startPhotoUpload(): Promise<jest.Mock> {
  return observeCall(callApi('POST /me/photo', { body: new FormData() }));
}

function reportProgress(progress: number): void {
  requestConfig.onUploadProgress?.({ progress } as AxiosProgressEvent);
}

async function expectTimeoutAfter(timeoutMs: number, handleError: jest.Mock): Promise<void> {
  await jest.advanceTimersByTimeAsync(timeoutMs - 1);
  expect(handleError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(handleError).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
}

test('an upload that never starts times out after 15 s', async () => {
  await expectTimeoutAfter(15_000, await startPhotoUpload());
});

test('a slow upload times out only 15 s after its last progress', async () => {
  const handleError = await startPhotoUpload();

  for (let percent = 1; percent <= 100; percent += 1) {
    await jest.advanceTimersByTimeAsync(14_000);
    reportProgress(percent / 100);
  }

  await expectTimeoutAfter(15_000, handleError);
});

test("an upload's timeout probes the connection", async () => {
  const refreshState = jest.spyOn(services.network, 'refreshState');
  await startPhotoUpload();

  await jest.advanceTimersByTimeAsync(15_000);

  expect(refreshState).toHaveBeenCalledTimes(1);
});

describe.each([
  ['an act file', () => callApi('POST /editor/acts/import', { body: new FormData() })],
  ['a mapping table', () => callApi('POST /editor/mappings', { body: new FormData() })],
  [
    'a pasted act',
    () =>
      callApi('POST /editor/acts/import-text', {
        body: { text: '1. Title' },
        onUploadProgress: jest.fn(),
      }),
  ],
])('the import of %s', (_source, sendImport) => {
  test('times out after 15 s without upload progress', async () => {
    const handleError = await observeCall(sendImport());

    reportProgress(0.5);

    await expectTimeoutAfter(15_000, handleError);
  });

  test('waits 180 s for the response', async () => {
    const handleError = await observeCall(sendImport());

    reportProgress(1);

    await expectTimeoutAfter(180_000, handleError);
    expect(requestConfig.timeout).toBeGreaterThan(180_000);
  });
});

test("an edition's publication waits 180 s for the response", async () => {
  await observeCall(
    callApi('POST /editor/acts/{id}/edition/publish', {
      params: { id: '1' },
      body: { revision: '1' },
    }),
  );

  expect(requestConfig.timeout).toBe(180_000);
});
