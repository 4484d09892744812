import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { MAPPING_HEADER } from '../support/acts.js';
import { runCommand } from '../support/cli.js';
import { createLibraryClient } from './client.js';

const { app, edit } = await createLibraryClient();
const COMPLETE_CSV = 'section,heading,text\n1,Title,One.\n2,Tolls,Two.';
const CSV_WITH_GAP = `${COMPLETE_CSV}\n4,Fines,Four.`;

async function createFile(fileName: string, content: string): Promise<string> {
  const path = join(app.config.storageDirectory, fileName);
  await writeFile(path, content);
  return path;
}

test.each([
  { name: 'ferry', content: COMPLETE_CSV, options: [], published: false },
  { name: 'canal', content: CSV_WITH_GAP, options: ['--publish'], published: false },
  {
    name: 'bridge',
    content: CSV_WITH_GAP,
    options: ['--publish', '--accept-warnings'],
    published: true,
  },
])(
  'import-acts $options leaves the $name act with published $published',
  async ({ name, content, options, published }) => {
    await runCommand(
      app,
      'import-acts',
      ...options,
      await createFile(`${name}-act-2001.csv`, content),
    );

    expect((await edit(`GET /editor/acts?q=${name}`)).items).toMatchObject([
      { year: 2001, published },
    ]);
  },
);

test('import-acts reports a bad file, imports the next and exits with 1', async () => {
  const paths = [
    await createFile('empty-act-2001.csv', ''),
    await createFile('road-act-2001.csv', COMPLETE_CSV),
  ];

  await expect(runCommand(app, 'import-acts', '--publish', ...paths)).rejects.toMatchObject({
    code: 1,
    stdout: expect.stringContaining('published: Road Act, 2001, 2 sections'),
    stderr: expect.stringContaining('failed: empty-act-2001.csv'),
  });
});

test('import-mappings stores a table', async () => {
  await runCommand(
    app,
    'import-mappings',
    await createFile('ipc.csv', `${MAPPING_HEADER}\nIPC,302,BNS,103,`),
  );

  expect((await edit('GET /editor/mappings')).items).toMatchObject([
    { oldAct: { shortName: 'IPC' }, rowCount: 1 },
  ]);
});
