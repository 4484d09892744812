import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import sirv from 'sirv';
import { DATA_DIRECTORY, spawnExpo } from '../../dev/scripts/processes';

/** Global setup: serves a web export of the dev entry, unless E2E_APP_URL names a running one. */
export default async function serveApp(): Promise<(() => Promise<void>) | undefined> {
  if (process.env.E2E_APP_URL) return undefined;

  const exportDirectory = path.join(DATA_DIRECTORY, `web-${process.pid}`);
  const expo = spawnExpo([
    'export',
    '--platform',
    'web',
    '--no-minify',
    '--output-dir',
    exportDirectory,
    'dev',
  ]);
  const [exitCode] = await once(expo, 'exit');
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`);

  const server = createServer(sirv(exportDirectory, { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  process.env.E2E_APP_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return async () => {
    server.close();
    await rm(exportDirectory, { recursive: true });
  };
}
