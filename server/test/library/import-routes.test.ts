import { describe, expect, test } from 'vitest';
import { createMultipartBody } from '../support/uploads.js';
import { createLibraryClient } from './client.js';

const { readAct, edit, postAsEditor, publishPendingEdition } = await createLibraryClient();
const CSV = 'section,heading,text\n1,Short title,This is the title.\n2,Tolls,A toll is payable.';

function uploadFile(fileName: string, content = CSV, fields = {}, language = 'en') {
  return postAsEditor(
    '/editor/acts/import',
    createMultipartBody(Buffer.from(content), fields, fileName),
    language,
  );
}

describe('a first import', () => {
  test('of a file makes a draft with a preview', async () => {
    const response = await uploadFile('road-tolls-act-1999.csv');

    expect(response.json()).toMatchObject({
      act: { fullTitle: 'Road Tolls Act, 1999', published: false },
      isFirstEdition: true,
      warnings: [],
      counts: { added: 2 },
    });
  });

  test('takes the title from a file name that the phone percent-encoded', async () => {
    const response = await uploadFile(encodeURIComponent('Canal Tolls Act, 1998.csv'));

    expect(response.json()).toMatchObject({ act: { fullTitle: 'Canal Tolls Act, 1998' } });
  });

  test('of pasted text is readable once published', async () => {
    const text = '1. Short title.—This is the title.\n2. Tolls.—A toll is payable.';
    const { actId } = await edit('POST /editor/acts/import-text', {
      text,
      title: 'Pasted Act',
      year: 2001,
    });

    await publishPendingEdition(actId);

    expect((await readAct(actId)).items[1]).toMatchObject({
      heading: 'Tolls',
      text: 'A toll is payable.',
    });
  });

  test('asks in Hindi for a year that the file lacks', async () => {
    const response = await uploadFile('bridge-act.csv', CSV, {}, 'hi');

    expect(response.json().fieldErrors).toEqual({ year: expect.stringContaining('साल') });
  });

  test('of a file that is not an act stores nothing', async () => {
    const response = await uploadFile('recipes-act-2000.csv', 'dish,price\nPoha,40');

    expect([response.statusCode, (await edit('GET /editor/acts?q=recipes')).items]).toEqual([
      422,
      [],
    ]);
  });
});
