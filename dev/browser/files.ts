import axios from 'axios';
import type { FileService } from '../../src/services/device/types';
import { runWithIdleTimeout } from '../../src/services/runWithIdleTimeout';
import { FILE_CACHE_NAME, toFileCacheKey, toFilePath } from './storageKeys';

// Cache Storage holds large binary values and persists across page loads. It is flat, so a
// directory exists only as a prefix of file paths.

function openCache(): Promise<Cache> {
  return caches.open(FILE_CACHE_NAME);
}

async function listTree(rootPath: string): Promise<string[]> {
  const requests = await (await openCache()).keys();
  return requests
    .map(({ url }) => toFilePath(url))
    .filter((path) => path === rootPath || path.startsWith(`${rootPath}/`));
}

async function findFile(path: string): Promise<Response | undefined> {
  return (await openCache()).match(toFileCacheKey(path));
}

export async function readBlob(path: string): Promise<Blob> {
  const response = await findFile(path);
  if (!response) throw new Error(`File "${path}" does not exist`);
  return response.blob();
}

async function writeFile(path: string, content: Blob | string): Promise<void> {
  await (await openCache()).put(toFileCacheKey(path), new Response(content));
}

export const browserFileService: FileService = {
  hasFile: async (path) => (await findFile(path)) !== undefined,
  readText: async (path) => (await readBlob(path)).text(),
  writeText: writeFile,

  async getSize(path) {
    const blobs = await Promise.all((await listTree(path)).map(readBlob));
    return blobs.reduce((total, blob) => total + blob.size, 0);
  },

  async listDirectory(path) {
    const filePaths = await listTree(path);
    const names = filePaths.flatMap((filePath) => filePath.slice(path.length + 1).split('/', 1));
    return [...new Set(names)];
  },

  async deletePath(path) {
    const cache = await openCache();
    await Promise.all(
      (await listTree(path)).map((filePath) => cache.delete(toFileCacheKey(filePath))),
    );
  },

  async downloadFile(url, path, options) {
    const response = await runWithIdleTimeout(options.signal, (signal, restartTimer) =>
      axios.get<Blob>(url, {
        headers: options.headers,
        signal,
        responseType: 'blob',
        onDownloadProgress({ progress = 0 }) {
          restartTimer();
          options.onProgress(progress);
        },
      }),
    );
    await writeFile(path, response.data);
  },
};
