import { beforeAll, describe, expect, it } from 'vitest';
import type { ParsedAct, ParsedSection } from '../../src/modules/act-parsing/schemas.js';
import { createPdf, listNumbers, parseBytes, type PdfLine } from './fixtures.js';

const PAGES: (string | PdfLine)[][] = [
  [
    'The Ferries Act, 2020',
    '[As on the 6th October, 2025]',
    'LIST OF AMENDING ACTS',
    '1. The Ferries (Amendment) Act, 2022 (4 of 2022).',
    'ARRANGMENT OF SECTIONS',
    '1. Short title and commencement.',
    '2. Licences.',
    '2A. Tolls.',
    '3. [Repealed.]',
    '4. Penalty.',
    '5. [Repealed.]',
    'THE SCHEDULE.',
  ],
  [
    'THE FERRIES ACT, 2020',
    'ACT NO. 7 OF 2020',
    '[18th May, 2020.]',
    'An Act to regulate public ferries.',
    'BE it enacted by Parliament as follows:—',
    'CHAPTER I',
    'PRELIMINARY',
    '1. Short title and commencement.—(1) This Act may be called the Ferries Act, 2020.',
    '(2) It shall come into force on such date^1^ as the Government may appoint.',
    '2. Grant of licences.––No person shall ply a ferry for hire on any river, lake or canal in the',
    {
      text: '1. 1st July, 2020, except section 4, vide notification No. S.O. 1(E).',
      fontSize: 9,
      top: 740,
    },
  ],
  [
    'territory of India ^1^*** without a licence:',
    'Provided that the Collector may exempt a village boat.',
    'STATE AMENDMENT',
    'Kerala.—',
    'After section 2, the following section shall be inserted, namely:—',
    '2B. Backwaters.—A licence shall extend to the backwaters of the district in which it is granted.',
    '[Vide Kerala Act 3 of 2021, s. 2].',
    'CHAPTER II',
    'TOLLS AND PENALTIES',
    '^2^[2A. Tolls.—The toll shall be ^3^[ten rupees] for each passenger carried across in either direction.]',
    '3. [Free passage.] Rep. by the Ferries (Amendment) Act, 2022 (4 of 2022), s. 5.',
    { text: 'Of offences', left: 260 },
    '4. Penalty.—Whoever contravenes section 2 shall be punished with fine.',
    { text: '1. The words “except Goa” omitted by Act 4 of 2022, s. 2.', fontSize: 9, top: 720 },
    { text: '2. Ins. by s. 3, ibid.', fontSize: 9, isWrapped: true },
    { text: '3. Subs. by s. 4, ibid., for “one rupee”.', fontSize: 9, isWrapped: true },
  ],
  [
    'THE SCHEDULE',
    { text: 'Vehicle', top: 100 },
    { text: 'Toll due', left: 300, top: 100 },
    { text: 'Paid to', left: 360, top: 100 },
    { text: '1. A cart drawn by', top: 120 },
    { text: 'two bullocks.', isWrapped: true },
    { text: 'Twenty rupees for', left: 300, top: 120 },
    { text: 'each crossing.', left: 300, isWrapped: true },
    'STATEMENT OF OBJECTS AND REASONS',
    'Ferries need a uniform law.',
  ],
];

describe('an India Code PDF', () => {
  let act: ParsedAct;
  const getSection = (number: string): ParsedSection | undefined =>
    act.sections.find((section) => section.number === number);

  beforeAll(async () => {
    const watermark = { text: 'IndiaCode', left: 250, top: 200, fontSize: 30, rotation: -45 };
    const pages = PAGES.map((lines, index) => [
      ...lines,
      watermark,
      { text: `${index + 1}`, left: 295, top: 790 },
    ]);
    act = await parseBytes(await createPdf(pages));
  });

  it('gives the title, number and dates', () => {
    expect(act).toMatchObject({
      title: 'The Ferries Act, 2020',
      year: 2020,
      actNumber: '7 of 2020',
      longTitle: 'An Act to regulate public ferries.',
      enactmentDate: '2020-05-18',
      asOfDate: '2025-10-06',
    });
  });

  it('gives each listed section once', () => {
    expect(listNumbers(act)).toEqual(['1', '2', '2A', '3', '4', '5']);
  });

  it('raises no warning', () => {
    expect(act.warnings).toEqual([]);
  });

  it("prefers the body's heading to the Arrangement's", () => {
    expect(getSection('2')?.heading).toBe('Grant of licences');
  });

  it('joins a sentence across a footnote, a watermark and a page number', () => {
    expect(getSection('2')?.text.split('\n')).toEqual([
      'No person shall ply a ferry for hire on any river, lake or canal in the territory of India * * * without a licence:',
      'Provided that the Collector may exempt a village boat.',
    ]);
  });

  it('turns footnotes into notes on the section that cites them', () => {
    expect(getSection('2A')).toMatchObject({
      text: 'The toll shall be [ten rupees] for each passenger carried across in either direction.',
      amendmentNotes: ['Ins. by s. 3, ibid.', 'Subs. by s. 4, ibid., for “one rupee”.'],
    });
  });

  it("keeps a state's inserted section under that state's name", () => {
    const [amendment] = getSection('2')?.stateAmendments ?? [];

    expect(amendment?.state).toBe('Kerala');
    expect(amendment?.text).toContain('2B. Backwaters.');
  });

  it('gives a subheading to the section below it', () => {
    expect(getSection('4')).toMatchObject({
      chapter: { label: 'Chapter II', title: 'Tolls and Penalties' },
      subheading: 'Of offences',
    });
  });

  it('keeps repealed stubs, whether the body prints them or not', () => {
    const repealedSections = act.sections.filter((section) => section.isRepealed);

    expect(repealedSections.map((section) => section.number)).toEqual(['3', '5']);
  });

  it('points a commencement exception at the section that it names', () => {
    expect(act.noticeHints).toMatchObject([{ sectionNumber: '4', kind: 'not_in_force' }]);
  });

  it("reads a schedule's table cell by cell", () => {
    expect(act.schedules).toMatchObject([
      {
        title: 'The Schedule',
        text: 'Vehicle | Toll due | Paid to\n1. A cart drawn by two bullocks. | Twenty rupees for each crossing.',
      },
    ]);
  });

  it('keeps the matter around the sections', () => {
    expect(act).toMatchObject({
      preamble: 'BE it enacted by Parliament as follows:—',
      notes: ['LIST OF AMENDING ACTS\n1. The Ferries (Amendment) Act, 2022 (4 of 2022).'],
      statementOfObjects: 'Ferries need a uniform law.',
    });
  });
});
