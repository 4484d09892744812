import { randomUUID } from 'node:crypto';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join, sep } from 'node:path';
import type { FastifyReply } from 'fastify';

export interface SendOptions {
  /** Defaults to the type of the key's extension. */
  contentType?: string;
  /** Sends the file as an attachment with this name. */
  fileName?: string;
  /** The Cache-Control header. Defaults to `private, no-store`. */
  cacheControl?: string;
}

/** The directory of a person's files, which erasure removes. */
export function getAccountDirectoryKey(accountId: string): string {
  return `accounts/${accountId}`;
}

/** A rename survives a power failure only once its directory is flushed. */
async function syncDirectory(path: string): Promise<void> {
  const directory = await open(path);
  await directory.sync().finally(() => directory.close());
}

/** Files under one root directory, addressed by relative keys such as `forms/<id>.pdf`. */
export class Storage {
  constructor(private readonly rootDirectory: string) {}

  /** Writes atomically: after a failure the key has its previous content. */
  async save(key: string, bytes: Uint8Array): Promise<void> {
    const path = this.resolvePath(key);
    const temporaryPath = `${path}.${randomUUID()}.tmp`;
    await mkdir(dirname(path), { recursive: true });
    try {
      await writeFile(temporaryPath, bytes, { flush: true });
      await rename(temporaryPath, path);
      await syncDirectory(dirname(path));
    } finally {
      await rm(temporaryPath, { force: true });
    }
  }

  /** Removes a file or a directory tree. A missing key is not an error. */
  async remove(key: string): Promise<void> {
    await rm(this.resolvePath(key), { force: true, recursive: true });
  }

  /** Streams a file with ETag and Range support, or answers 404. Return the result from the handler. */
  send(reply: FastifyReply, key: string, options: SendOptions = {}): FastifyReply {
    const { contentType, fileName, cacheControl = 'private, no-store' } = options;
    const sendOptions = {
      root: this.rootDirectory,
      cacheControl: false,
      contentType: contentType === undefined,
    };
    reply.header('cache-control', cacheControl);
    if (contentType) reply.type(contentType);
    return fileName ? reply.download(key, fileName, sendOptions) : reply.sendFile(key, sendOptions);
  }

  private resolvePath(key: string): string {
    const path = join(this.rootDirectory, key);
    if (!path.startsWith(this.rootDirectory + sep)) {
      throw new Error(`Storage key "${key}" resolves outside the storage directory`);
    }
    return path;
  }
}
