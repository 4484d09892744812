import { describe, expect, it } from 'vitest';
import { parseAct } from '../../src/modules/act-parsing/parse-act.js';
import { checkSections } from '../../src/modules/act-parsing/review/checks.js';
import { FIRST_SECTION, listWarnings, parseLines } from './fixtures.js';

const LONG_TEXT = 'The toll shall be paid before the ferry leaves. '.repeat(4);

function createSection(number: string): string {
  return `${number}. Tolls.—A toll is due.`;
}

describe('warnings', () => {
  it.each([
    ['missing_section 2', [FIRST_SECTION, createSection('3')]],
    [
      'missing_section 1A',
      ['ARRANGEMENT OF SECTIONS', '1. Short title.', '1A. Tolls.', FIRST_SECTION],
    ],
    [
      'unlisted_section 2',
      ['ARRANGEMENT OF SECTIONS', '1. Short title.', FIRST_SECTION, createSection('2')],
    ],
    ['missing_section 2A', [FIRST_SECTION, `${createSection('2')}[${createSection('2-A')}]`]],
    ['missing_section 3', [FIRST_SECTION, createSection('2'), createSection('3A')]],
    ['duplicate_section 2', [FIRST_SECTION, createSection('2'), createSection('2')]],
    ['out_of_order 2', [FIRST_SECTION, createSection('3'), createSection('2')]],
    ['empty_section 2', [FIRST_SECTION, '2. Tolls.—', createSection('3')]],
    ['repeated_text 2', [FIRST_SECTION, `2. Fines.—${LONG_TEXT}`, `3. Tolls.—${LONG_TEXT}`]],
  ])('reports %s', async (expected, lines) => {
    expect(listWarnings(await parseLines(...lines))).toEqual([expected]);
  });

  it.each([
    ['A toll is due. Sub-section (1) exempts children.', ['missing_labels']],
    ['(1) A toll is due. (2) Sub-section (1) exempts children.', []],
    ['A toll is due under sub-section (1) of section 9.', []],
  ])('for sections that read %j, reports %j', async (text, expected) => {
    const sections = [2, 3, 4].map((number) => `${number}. Tolls.—${text}`);

    expect(listWarnings(await parseLines(FIRST_SECTION, ...sections))).toEqual(expected);
  });

  it('localizes a warning to the requested language', async () => {
    const bytes = Buffer.from(`${FIRST_SECTION}\n${createSection('3')}`);

    const act = await parseAct({ bytes, fileName: '', language: 'hi' });

    expect(act.warnings[0]?.message).toContain('धारा 2');
  });

  it('names the unit of an act that has articles', async () => {
    const act = await parseLines(
      '1. Name.—In this article, a ferry is a boat.',
      createSection('3'),
    );

    expect(act.warnings.at(-1)?.localizedMessage).toEqual({
      en: 'Article 2 was not found, although the contents or the numbering call for it.',
      hi: 'अनुच्छेद 2 नहीं मिला, जबकि विषय-सूची या क्रम के हिसाब से इसे होना चाहिए।',
    });
  });

  it('gives each warning the index of its own section when a number repeats', async () => {
    const { sections } = await parseLines(
      'section,heading,text',
      '1,Tolls,',
      '1,Tolls,A toll is due.',
    );

    expect(checkSections(sections, [], 'section')).toMatchObject([
      { code: 'duplicate_section', sectionIndex: 1 },
      { code: 'empty_section', sectionIndex: 0 },
    ]);
  });
});

describe('title and year', () => {
  const bytes = Buffer.from(createSection('1'));

  it("come from the file's name when the content has none", async () => {
    expect(await parseAct({ bytes, fileName: 'ferries-and-boats-act-1999.txt' })).toMatchObject({
      title: 'Ferries and Boats Act, 1999',
      year: 1999,
    });
  });

  it('come from the caller before the content', async () => {
    const act = await parseAct({
      bytes: Buffer.from(FIRST_SECTION),
      fileName: '',
      title: 'Boats Act',
      year: 2001,
    });

    expect(act).toMatchObject({ title: 'Boats Act', year: 2001 });
  });

  it("keep the content's own title when the caller gives another", async () => {
    const bytes = Buffer.from(FIRST_SECTION);

    const act = await parseAct({ bytes, fileName: '', title: 'Boats Act', year: 2001 });

    expect(act.statedTitle).toBe('The Ferries Act, 2020');
  });

  it('raise warnings when nothing gives them', async () => {
    expect(listWarnings(await parseAct({ bytes, fileName: '' }))).toEqual([
      'missing_title',
      'missing_year',
    ]);
  });
});

describe('notice hints', () => {
  const EXCEPTION_NOTE = '1st July, 2020, except sections 2 and 3, vide notification No. 1.';

  it.each([
    [
      'a judgment',
      2,
      ['This section has been struck down by the Supreme Court.'],
      ['2 struck_down'],
    ],
    [
      'a pending amendment',
      3,
      ['Ins. by Act 4 of 2022, s. 2 (not yet in force).'],
      ['3 not_in_force'],
    ],
    ['an exception to commencement', 1, [EXCEPTION_NOTE], ['2 not_in_force', '3 not_in_force']],
    [
      'an exception that a later note lifts',
      1,
      [EXCEPTION_NOTE, '1st May, 2021, s. 2, vide notification No. 2.'],
      ['3 not_in_force'],
    ],
    ['an ordinary amendment', 2, ['Subs. by Act 4 of 2022, s. 3.'], []],
  ])('reads %s', async (_, notedNumber, footnotes, expected) => {
    const records = [1, 2, 3].map((section) => ({
      section,
      text: 'Text.',
      footnotes: section === notedNumber ? footnotes : [],
    }));

    const { noticeHints } = await parseLines(JSON.stringify(records));

    expect(noticeHints.map((hint) => `${hint.sectionNumber} ${hint.kind}`)).toEqual(expected);
  });
});
