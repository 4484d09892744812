import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { runWithIdleTimeout } from '../runWithIdleTimeout';
import type { DownloadOptions, FileService } from './types';

export function resolveFile(path: string): File {
  return new File(Paths.document, path);
}

function findEntry(path: string): File | Directory | undefined {
  return [resolveFile(path), new Directory(Paths.document, path)].find((entry) => entry.exists);
}

function createParentDirectory(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

/** `File.downloadFileAsync` has no timeout of its own. */
async function downloadWithIdleTimeout(
  url: string,
  destination: File,
  options: DownloadOptions,
): Promise<void> {
  await runWithIdleTimeout(options.signal, (signal, restartTimer) =>
    File.downloadFileAsync(url, destination, {
      headers: options.headers,
      signal,
      onProgress({ bytesWritten, totalBytes }) {
        restartTimer();
        // totalBytes is -1 when the response has no Content-Length.
        if (totalBytes > 0) options.onProgress(bytesWritten / totalBytes);
      },
    }),
  );
}

export const fileService: FileService = {
  hasFile: async (path) => resolveFile(path).exists,

  readText: async (path) => resolveFile(path).text(),

  async writeText(path, text) {
    const file = resolveFile(path);
    createParentDirectory(file);
    file.write(text);
  },

  getSize: async (path) => findEntry(path)?.size ?? 0,

  async listDirectory(path) {
    const directory = new Directory(Paths.document, path);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  deletePath: async (path) => findEntry(path)?.delete(),

  async downloadFile(url, path, options) {
    // The system clears the cache directory, which covers a process killed during a download.
    const temporaryUri = new File(Paths.cache, `${randomUUID()}.download`).uri;
    try {
      await downloadWithIdleTimeout(url, new File(temporaryUri), options);
      const destination = resolveFile(path);
      createParentDirectory(destination);
      await new File(temporaryUri).move(destination, { overwrite: true });
    } finally {
      // `move` changes the `uri` of its receiver, so each step constructs its own File.
      const partialFile = new File(temporaryUri);
      if (partialFile.exists) partialFile.delete();
    }
  },
};
