import { describe, expect, it } from 'vitest';
import { listWarnings, parseLines } from './fixtures.js';

const EXPECTED_SECTIONS = [
  { number: '1', heading: 'Extent', text: 'It extends to rivers, lakes and canals.' },
  { number: '1A', heading: 'Tolls', text: 'A toll is due.' },
];
const ROWS = [
  'section,heading,text',
  '1,Extent,"It extends to rivers, lakes and canals."',
  '1A,Tolls,A toll is due.',
];

function replaceDelimiter(delimiter: string): string[] {
  return ROWS.map((row) => row.replace(/,(?! )/g, delimiter));
}

describe('CSV', () => {
  it.each([
    ['commas', ROWS],
    ['semicolons', replaceDelimiter(';')],
    ['tabs', replaceDelimiter('\t')],
    ['spaces after commas', replaceDelimiter(', ')],
    [
      'a byte-order mark and other header names',
      ['\uFEFFSection No.,TITLE,Description', ...ROWS.slice(1)],
    ],
    ['a title row and empty rows', ['Ferries,,', '', ...ROWS.flatMap((row) => [row, ',,'])]],
    ['a code fence around it', ['```csv', ...ROWS, '```']],
    [
      'HTML in its cells',
      [...ROWS.slice(0, 2), '1A,<b>Tolls</b>,<p>A&nbsp;toll<sup>1</sup> is due.</p>'],
    ],
    ['Windows line endings', ROWS.map((row) => `${row}\r`)],
    [
      'the heading inside the text',
      [
        'section,text',
        '1,"Extent.—It extends to rivers, lakes and canals."',
        '1A,Tolls.—A toll is due.',
      ],
    ],
    ['the number repeated in the text', [...ROWS.slice(0, 2), '1-A.,Tolls.,1A. A toll is due.']],
  ])('reads a table with %s', async (_, rows) => {
    expect((await parseLines(...rows)).sections).toMatchObject(EXPECTED_SECTIONS);
  });

  it('names the line whose unquoted comma would cut the text short', async () => {
    await expect(parseLines(...ROWS, '2,Fine,Ten rupees, or more.')).rejects.toThrow('Line 4');
  });

  it('refuses a table of several acts', async () => {
    await expect(
      parseLines('act,section,text', 'Ferries Act,1,Text.', 'Boats Act,1,Text.'),
    ).rejects.toThrow('more than one act');
  });

  it('warns of a row with no number', async () => {
    expect(listWarnings(await parseLines(...ROWS, ',Fine,Ten rupees.'))).toContain(
      'skipped_record',
    );
  });

  it('warns of prose in a column that it does not read', async () => {
    const act = await parseLines(
      'section,text,proviso',
      '1,A toll is due.,Provided that no toll is due from a child.',
    );

    expect(listWarnings(act)).toContain('unused_column');
  });

  it('splits run-on text into provisions', async () => {
    const act = await parseLines(
      'section,text',
      '1,(1) A toll is due from— (a) a cart; or (b) a car. (2) Clause (a) may be waived: Provided that it rains.',
    );

    expect(act.sections[0]?.text.split('\n')).toEqual([
      '(1) A toll is due from—',
      '(a) a cart; or',
      '(b) a car.',
      '(2) Clause (a) may be waived:',
      'Provided that it rains.',
    ]);
  });
});

describe('JSON', () => {
  it('reads a list whose keys and numbers are spelt in different ways', async () => {
    const records = [
      {
        Section: 1,
        section_title: 'Extent',
        section_desc: 'It extends to rivers, lakes and canals.',
      },
      { section: '1A.', title: 'Tolls', description: 'A toll is due.' },
    ];

    expect((await parseLines(JSON.stringify(records))).sections).toMatchObject(EXPECTED_SECTIONS);
  });

  it('reads an act whose sections are nested in chapters', async () => {
    const chapters = [{ number: 'I', title: 'GENERAL', sections: EXPECTED_SECTIONS }];

    const act = await parseLines(
      JSON.stringify({ title: 'The Ferries Act', year: 2020, chapters }),
    );

    expect(act.title).toBe('The Ferries Act, 2020');
    expect(act.sections[1]?.chapter).toEqual({ label: 'Chapter I', title: 'General' });
  });

  it('removes a footnote marker that stands on a line of its own', async () => {
    const text = 'A toll is due.\n4\n[(2) A child is exempt.]';

    const act = await parseLines(JSON.stringify([{ section: 1, text }]));

    expect(act.sections[0]?.text).toBe('A toll is due.\n(2) A child is exempt.');
  });

  it('removes characters that PostgreSQL cannot store', async () => {
    const act = await parseLines(JSON.stringify([{ section: 1, text: 'A\u0000 toll\ud800.' }]));

    expect(act.sections[0]?.text).toBe('A toll.');
  });
});
