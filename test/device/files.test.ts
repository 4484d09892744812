import { Directory, File, Paths, type DownloadOptions as NativeOptions } from 'expo-file-system';
import { REQUEST_TIMEOUT_MS } from '../../src/constants/limits';
import { fileService } from '../../src/services/device/files';
import type { DownloadOptions } from '../../src/services/device/types';

// jest-expo backs expo-file-system with the package's own in-memory native module.

const FORM_URL = 'https://api.example.com/forms/1/file';
const FORM_PATH = 'forms/1/vakalatnama.pdf';

function downloadForm(options: Partial<DownloadOptions> = {}) {
  return fileService.downloadFile(FORM_URL, FORM_PATH, {
    headers: {},
    signal: new AbortController().signal,
    onProgress: jest.fn(),
    ...options,
  });
}

/** Replaces the native download by one that, as on Android, writes a partial file at once. */
function mockPendingDownload() {
  const download = {
    options: {} as NativeOptions,
    complete: () => {},
    fail: (_error: Error) => {},
  };
  jest
    .spyOn(File, 'downloadFileAsync')
    .mockImplementationOnce((_url, destination, options = {}) => {
      const file = new File(destination.uri);
      file.write('partial');
      return new Promise((resolve, reject) => {
        Object.assign(download, { options, complete: () => resolve(file), fail: reject });
        options.signal?.addEventListener('abort', () => reject(new Error('aborted')));
      });
    });
  return download;
}

async function expectNoFileRemains() {
  expect(await fileService.hasFile(FORM_PATH)).toBe(false);
  expect(Paths.cache.list()).toEqual([]);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('stored files', () => {
  test('writeText creates parent directories under the document directory', async () => {
    await fileService.writeText('acts/1/text.json', 'धारा 103');

    expect(new Directory(Paths.document, 'acts/1').exists).toBe(true);
    expect(await fileService.readText('acts/1/text.json')).toBe('धारा 103');
  });

  test('getSize counts the bytes of a file and of a directory tree', async () => {
    await fileService.writeText('acts/1/text.json', 'धा');
    await fileService.writeText('acts/index.json', '[]');

    expect(await fileService.getSize('acts/1/text.json')).toBe(6);
    expect(await fileService.getSize('acts')).toBe(8);
  });

  test('listDirectory returns the names of direct children', async () => {
    await fileService.writeText('acts/1/text.json', '{}');
    await fileService.writeText('acts/index.json', '[]');

    expect((await fileService.listDirectory('acts')).sort()).toEqual(['1', 'index.json']);
  });

  test('deletePath removes a directory tree and keeps its siblings', async () => {
    await fileService.writeText('acts/1/text.json', '{}');
    await fileService.writeText('acts/10/text.json', '{}');

    await fileService.deletePath('acts/1');

    expect(await fileService.listDirectory('acts')).toEqual(['10']);
  });

  test('a missing path is empty and can be deleted', async () => {
    expect(await fileService.hasFile('missing')).toBe(false);
    expect(await fileService.getSize('missing')).toBe(0);
    expect(await fileService.listDirectory('missing')).toEqual([]);
    await expect(fileService.deletePath('missing')).resolves.toBeUndefined();
  });
});

describe('downloadFile', () => {
  test('replaces the destination and removes the temporary file', async () => {
    await fileService.writeText(FORM_PATH, 'earlier copy');

    await downloadForm();

    expect(await fileService.readText(FORM_PATH)).toContain(FORM_URL);
    expect(Paths.cache.list()).toEqual([]);
  });

  test('sends the given headers', async () => {
    const download = mockPendingDownload();
    const result = downloadForm({ headers: { Authorization: 'Bearer token' } });
    download.complete();
    await result;

    expect(download.options.headers).toEqual({ Authorization: 'Bearer token' });
  });

  test('reports progress as a fraction, only when the total is known', async () => {
    const download = mockPendingDownload();
    const onProgress = jest.fn();
    const result = downloadForm({ onProgress });

    download.options.onProgress?.({ bytesWritten: 10, totalBytes: -1 });
    download.options.onProgress?.({ bytesWritten: 25, totalBytes: 100 });
    download.complete();
    await result;

    expect(onProgress.mock.calls).toEqual([[0.25]]);
  });

  test('a failure leaves no partial file', async () => {
    const download = mockPendingDownload();
    const result = downloadForm();

    download.fail(new Error('connection reset'));

    await expect(result).rejects.toThrow('connection reset');
    await expectNoFileRemains();
  });

  test('a failure keeps the earlier copy', async () => {
    await fileService.writeText(FORM_PATH, 'earlier copy');
    const download = mockPendingDownload();
    const result = downloadForm();

    download.fail(new Error('connection reset'));

    await expect(result).rejects.toThrow('connection reset');
    expect(await fileService.readText(FORM_PATH)).toBe('earlier copy');
  });

  test('an abort leaves no partial file', async () => {
    mockPendingDownload();
    const controller = new AbortController();
    const result = downloadForm({ signal: controller.signal });

    controller.abort();

    await expect(result).rejects.toThrow('aborted');
    await expectNoFileRemains();
  });

  test('a download that receives no data is aborted after the request timeout', async () => {
    mockPendingDownload();
    const result = downloadForm();

    jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);

    await expect(result).rejects.toMatchObject({ code: 'timeout' });
    await expectNoFileRemains();
  });

  test('a slow download outlasts the request timeout while data arrives', async () => {
    const download = mockPendingDownload();
    const result = downloadForm();

    for (const bytesWritten of [1, 2, 3]) {
      jest.advanceTimersByTime(REQUEST_TIMEOUT_MS - 1);
      download.options.onProgress?.({ bytesWritten, totalBytes: 3 });
    }
    download.complete();
    await result;

    expect(await fileService.hasFile(FORM_PATH)).toBe(true);
  });
});
