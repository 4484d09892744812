import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { FIRST_SECTION, listNumbers, parseLines } from './fixtures.js';

describe('section openings', () => {
  it.each(['.—', '.––', '.―', '.--', '.- ', '. – ', ':—', '—', '. ', '\n'])(
    'ends a heading at %j',
    async (separator) => {
      const act = await parseLines(
        FIRST_SECTION,
        `2. Toll-gates${separator}The toll shall be paid.`,
        '3. Fine.—It is ten rupees.',
      );

      expect(act.sections[1]).toMatchObject({
        heading: 'Toll-gates',
        text: 'The toll shall be paid.',
      });
    },
  );

  it('keeps a dash that is part of the heading', async () => {
    const act = await parseLines(
      FIRST_SECTION,
      '2. Overloading.—if death is caused.—Whoever overloads shall pay.',
    );

    expect(act.sections[1]?.text).toBe('Whoever overloads shall pay.');
  });

  it('expands a repealed range into one stub for each number', async () => {
    const act = await parseLines(
      FIRST_SECTION,
      '2 to 4A. [Tolls.] Rep. by Act 4 of 2022, s. 5.',
      '5. Fine.—It is ten rupees.',
    );

    expect(listNumbers(act)).toEqual(['1', '2', '3', '4', '4A', '5']);
  });

  it.each([
    '2A. Children. (1) No toll shall be due.',
    '2. A. Children.—(1) No toll shall be due.',
    '[2-A Children – (1) No toll shall be due.',
    '2A- Children - (1) No toll shall be due.',
    '[(2A. Children.—(1) No toll shall be due.',
    '2A. Children.\n- (1)No toll shall be due.',
    '**2A. Children.**—(1) No toll shall be due.',
  ])('finds the inserted section in %j', async (line) => {
    const act = await parseLines(
      FIRST_SECTION,
      '2. Tolls.—A toll is due.',
      line,
      '3. Fine.—It is ten rupees.',
    );

    expect(act.sections[2]).toMatchObject({
      number: '2A',
      heading: 'Children',
      text: '(1) No toll shall be due.',
    });
  });

  it("keeps the sections of a state's amending act out of the national text", async () => {
    const act = await parseLines(
      FIRST_SECTION,
      '2. Tolls.—A toll is due.',
      '3. Fine.—It is ten rupees.',
      'STATE AMENDMENT',
      'For section 3, the following shall be substituted, namely:—',
      '“3. Fine.—It is one rupee.”.',
      '2. Saving.—Earlier fines shall stand.',
      '[Vide Kerala Act 3 of 2021].',
    );

    expect(listNumbers(act)).toEqual(['1', '2', '3']);
  });

  it('leaves a numbered list inside its section', async () => {
    const act = await parseLines(
      FIRST_SECTION,
      '2. Rivers.—The rivers are—',
      '1. Ganga.',
      '2. Yamuna.',
      '3. Kaveri.',
      '4. Tapi.',
      '3. Fine.—It is ten rupees.',
    );

    expect(act.sections.map((section) => section.heading)).toEqual([
      'Short title',
      'Rivers',
      'Fine',
    ]);
  });

  it('leaves the sections that an amending act inserts inside the amending section', async () => {
    const act = await parseLines(
      FIRST_SECTION,
      '2. New sections.—After section 8, the following sections shall be inserted, namely:—',
      '“8A. Lights.—Every ferry shall carry a light.',
      '8B. Horns.—Every ferry shall carry a horn.”.',
      '3. Repeal.—The Ordinance is hereby repealed.',
    );

    expect(listNumbers(act)).toEqual(['1', '2', '3']);
  });

  it('does not take a section that omits another for a footnote', async () => {
    const act = await parseLines(
      FIRST_SECTION,
      '2. Section 8 of the principal Act shall be omitted.',
      '3. Fine.—It is ten rupees.',
    );

    expect(listNumbers(act)).toEqual(['1', '2', '3']);
  });

  it("does not take a schedule's numbered rules for sections", async () => {
    const act = await parseLines(
      FIRST_SECTION,
      'THE FIRST SCHEDULE',
      '1. Oars.—Two are needed.',
      '2. Ropes.—One is needed.',
    );

    expect(listNumbers(act)).toEqual(['1']);
  });

  it('does not start the act at a contents entry that says "may be called upon"', async () => {
    const act = await parseLines(
      'ARRANGEMENT OF SECTIONS',
      '1. Short title.',
      'THE FIRST SCHEDULE',
      '1. When a boatman may be called upon to row.',
      FIRST_SECTION,
    );

    expect(act.sections).toMatchObject([{ heading: 'Short title' }]);
  });

  it('keeps rules that are printed after the act as a note', async () => {
    const act = await parseLines(
      FIRST_SECTION,
      'THE FERRIES RULES, 2021',
      '2. Oars.—Two are needed.',
    );

    expect(act.notes).toEqual(['THE FERRIES RULES, 2021\n2. Oars.—Two are needed.']);
  });
});

describe('section text', () => {
  it('makes a paragraph of each provision and joins wrapped lines', async () => {
    const act = await parseLines(
      FIRST_SECTION,
      '2. Licences.—(1) The Collector may, subject to the conditions in sub-',
      'section (2), and after hearing the applicant as is required by sub-section',
      '(3), grant a licence to—',
      '(a) a person; or',
      '(b) a company:',
      'Provided that no fee is due.',
      'Explanation.—A firm is a company.',
      'Illustration',
      'A applies for a licence.',
    );

    expect(act.sections[1]?.text.split('\n')).toEqual([
      '(1) The Collector may, subject to the conditions in sub-section (2), and after hearing the applicant as is required by sub-section (3), grant a licence to—',
      '(a) a person; or',
      '(b) a company:',
      'Provided that no fee is due.',
      'Explanation.—A firm is a company.',
      'Illustration',
      'A applies for a licence.',
    ]);
  });

  it('takes a copied footnote and page number out of the sentence', async () => {
    const act = await parseLines(
      FIRST_SECTION,
      '2. Tolls.—The toll shall be 1[ten rupees] for',
      '1. Subs. by Act 4 of 2022, s. 4.',
      '7',
      'each passenger.',
    );

    expect(act.sections[1]).toMatchObject({
      text: 'The toll shall be [ten rupees] for each passenger.',
      amendmentNotes: ['Subs. by Act 4 of 2022, s. 4.'],
    });
  });

  it('turns a bracketed amendment note into a note', async () => {
    const act = await parseLines(
      FIRST_SECTION,
      '2. Tolls.—The toll is [ten rupees] [Substituted by Act 4 of 2022.] for a cart.',
    );

    expect(act.sections[1]).toMatchObject({
      text: 'The toll is [ten rupees] for a cart.',
      amendmentNotes: ['Substituted by Act 4 of 2022.'],
    });
  });

  it('removes a marker that is repeated after the closing bracket', async () => {
    const act = await parseLines(FIRST_SECTION, '2. Tolls.—A toll (of 1[ten rupees]1) is due.');

    expect(act.sections[1]?.text).toBe('A toll (of [ten rupees]) is due.');
  });

  it('keeps a cited number that stands before a bracket', async () => {
    const act = await parseLines(
      FIRST_SECTION,
      '2. Appeals.—An appeal lies under section 37 [and section 38].',
    );

    expect(act.sections[1]?.text).toBe('An appeal lies under section 37 [and section 38].');
  });

  it('reads a Hindi act', async () => {
    const act = await parseLines(
      '1. संक्षिप्त नाम—इस अधिनियम का संक्षिप्त नाम नौका अधिनियम, 2020 है।',
      '2. शुल्क—शुल्क दस रुपए होगा।',
    );

    expect(act).toMatchObject({
      title: 'नौका अधिनियम, 2020',
      sections: [{ heading: 'संक्षिप्त नाम' }, { heading: 'शुल्क' }],
    });
  });

  it('gives the same sections at any wrap width', async () => {
    const paragraphs = [
      FIRST_SECTION,
      '2. Licences.—(1) The Collector may, on an application under sub-section (2) of section 3 of the Inland Vessels Act, grant a licence to any person resident in the State.',
      '(2) A licence granted under clause (a) of sub-section (1) shall be in force for the period that is named in section 3.',
      '3. Period.—A licence shall be in force for three years from the date on which the District Magistrate signs it.',
    ];
    const { sections } = await parseLines(...paragraphs);

    await fc.assert(
      fc.asyncProperty(fc.integer({ min: 70, max: 140 }), async (width) => {
        const lines = paragraphs.flatMap(
          (text) => text.match(new RegExp(`.{1,${width}}(?: |$)`, 'g')) ?? [],
        );
        expect((await parseLines(...lines)).sections).toEqual(sections);
      }),
      { seed: 1, numRuns: 60 },
    );
  });

  it('leaves one full stop where an unpaired bracket stood between two', async () => {
    const act = await parseLines(FIRST_SECTION, '2. Tolls.—A toll is due.].');

    expect(act.sections[1]?.text).toBe('A toll is due.');
  });
});
