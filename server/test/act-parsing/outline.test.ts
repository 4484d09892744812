import { describe, expect, it } from 'vitest';
import { FIRST_SECTION, parseLines } from './fixtures.js';

const SECOND_SECTION = '2. Tolls.—A toll is due.';

describe('chapters', () => {
  const EXPECTED_CHAPTER = { label: 'Chapter II', title: 'Tolls and Fines' };

  it.each([
    'CHAPTER II\nTOLLS AND FINES',
    'CHAPTER II.—TOLLS AND FINES',
    'CHAPTER II TOLLS AND FINES',
  ])('reads the heading %j', async (heading) => {
    const act = await parseLines(FIRST_SECTION, heading, SECOND_SECTION);

    expect(act.sections[1]?.chapter).toEqual(EXPECTED_CHAPTER);
  });

  it('takes a heading that the body omits from the Arrangement', async () => {
    const act = await parseLines(
      'ARRANGEMENT OF SECTIONS',
      '1. Short title.',
      'CHAPTER II',
      'TOLLS AND FINES',
      '2. Tolls.',
      FIRST_SECTION,
      SECOND_SECTION,
    );

    expect(act.sections[1]?.chapter).toEqual(EXPECTED_CHAPTER);
  });

  it.each([
    ['TOLLS AND FINES', 'TOLLSAND FINES'],
    ['TOLLSAND FINES', 'TOLLS AND FINES'],
  ])(
    'chooses the right spacing if the Arrangement has %j and the body %j',
    async (listed, printed) => {
      const act = await parseLines(
        'ARRANGEMENT OF SECTIONS',
        '1. Short title.',
        `CHAPTER II\n${listed}`,
        '2. Recovery.',
        FIRST_SECTION,
        `CHAPTER II\n${printed}`,
        '2. Recovery.—All tolls and fines are recovered as arrears.',
      );

      expect(act.sections[1]?.chapter).toEqual(EXPECTED_CHAPTER);
    },
  );

  it("gives a note below the title to the chapter's first section", async () => {
    const act = await parseLines(
      FIRST_SECTION,
      'CHAPTER II',
      'TOLLS AND FINES',
      '1. Substituted by Act 4 of 2022.',
      SECOND_SECTION,
    );

    expect(act.sections[1]).toMatchObject({
      subheading: null,
      amendmentNotes: ['Substituted by Act 4 of 2022.'],
    });
  });

  it.each([
    ['T O L L S', 'Tolls'],
    ['B.—Public ferries', 'B.—Public ferries'],
  ])('reads the subheading %j', async (line, expected) => {
    const act = await parseLines(FIRST_SECTION, line, SECOND_SECTION);

    expect(act.sections[1]?.subheading).toBe(expected);
  });
});

describe('schedules', () => {
  it('gives each Order a schedule of its own', async () => {
    const act = await parseLines(
      FIRST_SECTION,
      'THE FIRST SCHEDULE',
      'ORDER I',
      '1. Oars.—Two are needed.',
      'ORDER I-A',
      '1. Ropes.—One is needed.',
    );

    expect(act.schedules).toMatchObject([
      { title: 'The First Schedule, Order I', text: '1. Oars.—Two are needed.' },
      { title: 'The First Schedule, Order IA', text: '1. Ropes.—One is needed.' },
    ]);
  });

  it("reads the list of a schedule's rules as part of the Arrangement", async () => {
    const act = await parseLines(
      'ARRANGEMENT OF SECTIONS',
      '1. Short title.',
      'THE FIRST SCHEDULE',
      'ORDER I',
      '1. Oars.',
      'ACT NO. 7 OF 2020',
      FIRST_SECTION,
    );

    expect(act.notes).toEqual([]);
  });

  it("continues the Arrangement when an entry wraps onto a schedule's name", async () => {
    const act = await parseLines(
      'ARRANGEMENT OF SECTIONS',
      '1. Short title and the rivers in the',
      'First Schedule.',
      '2. Tolls.',
      FIRST_SECTION,
      SECOND_SECTION,
    );

    expect(act.warnings).toEqual([]);
  });

  it("keeps a form's schedule inside its appendix", async () => {
    const act = await parseLines(FIRST_SECTION, 'APPENDIX A', 'Seize these:', 'SCHEDULE', 'Oars.');

    expect(act.schedules).toMatchObject([
      { title: 'Appendix A', text: 'Seize these:\nSCHEDULE\nOars.' },
    ]);
  });
});
