import { beforeEach, describe, expect, test } from 'vitest';
import { readMappings } from '../../src/modules/mappings/read-mappings.js';
import { createAct, createMappings, getSectionId, MAPPING_HEADER } from '../support/acts.js';
import { createMultipartBody } from '../support/uploads.js';
import { createLibraryClient } from './client.js';

const { app, readAct, search, edit, postAsEditor } = await createLibraryClient();
const listSections = (...numbers: string[]) => numbers.map((number) => ({ number }));
const newCode = await createAct(app.db, {
  title: 'Bharatiya Nyaya Sanhita',
  year: 2023,
  sections: listSections('111', '318'),
});
const oldCode = await createAct(app.db, {
  title: 'Indian Penal Code',
  year: 1860,
  sections: listSections('377', '415', '420'),
});

function createFile(...rows: string[]): Buffer {
  return Buffer.from([MAPPING_HEADER, ...rows].join('\n'));
}

async function listCounterparts(actId: string, number: string) {
  return (await readAct(actId)).items.find((section) => section.number === number)?.counterparts;
}

describe('counterparts', () => {
  beforeEach(async () => {
    await edit(`POST /editor/acts/${oldCode.id}/publish`);
    await createMappings(app.db, [
      'IPC,377,BNS,,',
      'IPC,415,BNS,318,318(1)',
      'IPC,420,BNS,318,318(4)',
    ]);
    // Reading it fills the server's cache, which later changes must invalidate.
    await readAct(newCode.id);
  });

  test('lead from the old code to a sub-section of the new', async () => {
    expect(await listCounterparts(oldCode.id, '420')).toMatchObject([
      {
        direction: 'new',
        actShortName: 'BNS',
        provision: '318(4)',
        sectionId: getSectionId(newCode, '318'),
      },
    ]);
  });

  test('follow their sub-section when a correction moves it', async () => {
    await readAct(oldCode.id);

    await edit(`PATCH /editor/acts/${newCode.id}/sections/${getSectionId(newCode, '318')}`, {
      text: '(1) Deceit.\n(4) Delivery of property.',
    });

    expect(await listCounterparts(oldCode.id, '420')).toMatchObject([{ paragraphIndex: 1 }]);
  });

  test('lead from one new section to several old ones', async () => {
    expect(await listCounterparts(newCode.id, '318')).toMatchObject([
      { direction: 'old', number: '415', ownProvision: '318(1)' },
      { direction: 'old', number: '420', ownProvision: '318(4)' },
    ]);
  });

  test.each([
    ['377', oldCode.id],
    ['111', newCode.id],
  ])('say that the table lists none for section %s', async (number, actId) => {
    expect(await listCounterparts(actId, number)).toMatchObject([
      { number: null, sectionId: null },
    ]);
  });

  test('reveal nothing of a draft', async () => {
    await edit(`POST /editor/acts/${oldCode.id}/unpublish`);

    expect((await listCounterparts(newCode.id, '318'))?.[1]).toMatchObject({
      number: '420',
      actId: null,
      sectionId: null,
      heading: null,
    });
  });

  test('follow a cited section in search', async () => {
    expect((await search('IPC 420')).sections).toMatchObject([
      { number: '420', match: 'citation' },
      { number: '318', provision: '318(4)', match: 'mapping', mappedFrom: 'IPC 420' },
    ]);
  });

  test('in one section are all named in search', async () => {
    expect((await search('415/420 I.P.C.')).sections[2]).toMatchObject({
      provision: '318(1), 318(4)',
      mappedFrom: 'IPC 415, IPC 420',
    });
  });

  test.each(['IPC 420', '420', '420 bail'])(
    'answer "%s" when the old code is not loaded',
    async (query) => {
      await edit(`POST /editor/acts/${oldCode.id}/unpublish`);

      expect((await search(query)).sections).toMatchObject([
        { actId: newCode.id, provision: '318(4)' },
      ]);
    },
  );

  test('that the table lacks are a note in search', async () => {
    expect((await search('377 IPC')).mappingNotes).toMatchObject([
      { mappedFrom: 'IPC 377', number: null },
    ]);
  });

  test('are replaced by a new table for the same acts', async () => {
    const file = createFile(
      '"THE INDIAN PENAL CODE, 1860",420,"Bharatiya Nyaya Sanhita 2023",318,',
    );

    await postAsEditor('/editor/mappings', createMultipartBody(file));

    expect(await listCounterparts(newCode.id, '318')).toMatchObject([{ number: '420' }]);
  });

  test('are kept when a new table has a bad row', async () => {
    await postAsEditor(
      '/editor/mappings',
      createMultipartBody(createFile('IPC,420,BNS,318,', 'IPC,abc,BNS,1,')),
    );

    expect((await edit('GET /editor/mappings')).items).toMatchObject([{ rowCount: 3 }]);
  });

  test('are counted by the preview of a file that would replace them', async () => {
    const body = createMultipartBody(createFile('IPC,420,BNS,318,'));

    const response = await postAsEditor('/editor/mappings/preview', body);

    expect(response.json().replacements).toMatchObject([
      { currentTable: { rowCount: 3 }, newRowCount: 1 },
    ]);
  });

  test('are kept by a preview', async () => {
    const body = createMultipartBody(createFile('IPC,420,BNS,318,'));

    await postAsEditor('/editor/mappings/preview', body);

    expect((await edit('GET /editor/mappings')).items).toMatchObject([{ rowCount: 3 }]);
  });

  test('are removed when the table is deleted', async () => {
    const { items } = await edit('GET /editor/mappings');

    await edit(`DELETE /editor/mappings/${items[0].id}`);

    expect(await listCounterparts(newCode.id, '318')).toEqual([]);
  });
});

describe('a mapping file', () => {
  test.each([
    ['IPC,420,BNS,318,', []],
    ['CrPC,438,BNSS,482,', []],
    ['IPC,420,BNS,3180,', ["The library's Bharatiya Nyaya Sanhita, 2023 has no Section 3180."]],
    [
      'Indian Penal Cod 1860,420,BNS,318,',
      ['"Indian Penal Cod, 1860" is not in the library. Check its spelling.'],
    ],
  ])('with the row %s is previewed with the warnings %j', async (row, expected) => {
    const response = await postAsEditor(
      '/editor/mappings/preview',
      createMultipartBody(createFile(row)),
    );

    expect(response.json().warnings).toEqual(expected);
  });

  test('without its columns is refused with their documented names', () => {
    expect(() => readMappings(Buffer.from('a,b\n1,2'))).toThrow(
      'old_act, old_section, new_act, new_section',
    );
  });

  test.each([
    'IPC,498A,BNS,85(1),',
    'I.P.C.,Section 498-a,bns,85.0,(1)',
    'IPC,498 A,BNS,8.5E+01,-1',
    'IPC, 498A. ,BNS,85,85 (1)',
  ])('reads the row %s', (row) => {
    expect(readMappings(createFile(row))).toEqual([
      {
        oldActTitle: 'Indian Penal Code, 1860',
        newActTitle: 'Bharatiya Nyaya Sanhita, 2023',
        pairs: [
          { oldNumber: '498A', oldSubsection: null, newNumber: '85', newSubsection: '85(1)' },
        ],
      },
    ]);
  });

  test('may list several sections in a cell, and name the acts once', () => {
    const [table] = readMappings(createFile('IPC,"499, 500",BNS,356,', ',377,,Deleted,'));

    expect(table?.pairs.map(({ oldNumber, newNumber }) => [oldNumber, newNumber])).toEqual([
      ['499', '356'],
      ['500', '356'],
      ['377', null],
    ]);
  });

  test.each([
    ['IPC,230 to 235,BNS,178,', 'Line 2: "230 to 235" is not a section number'],
    ['IPC,33,BNS,2-Jan,', 'Line 2: "2-Jan" is not a section number'],
    ['IPC,420,BNS,318,319(4)', 'Line 2: the sub-section "319(4)"'],
    ['Ferry Act,1,BNS,1,', 'Line 2: "Ferry Act" does not identify an act'],
    ['BNS,318,IPC,420,', 'Line 2: the new act must be a different act'],
    ['IPC,,BNS,,', 'no rows'],
  ])('with the row %s is refused', (row, expectedMessage) => {
    expect(() => readMappings(createFile(row))).toThrow(expectedMessage);
  });
});
