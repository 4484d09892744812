import { writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { buildApp } from '../src/app.js';
import { loadConfig } from '../src/config.js';

// The app is built only to list its routes, so nothing uses these settings.
const app = await buildApp(
  loadConfig({
    PUBLIC_URL: 'http://localhost',
    STORAGE_DIRECTORY: tmpdir(),
    SMTP_URL: 'smtp://localhost',
    MAIL_FROM: 'pairvi@localhost',
  }),
);
await app.ready();
const document = app.swagger();
await app.close();

// Sorted, so that the output does not depend on the order in which modules load.
const paths = Object.entries(document.paths ?? {}).sort(([a], [b]) => (a < b ? -1 : 1));
await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify({ ...document, paths: Object.fromEntries(paths) }, null, 2)}\n`,
);
