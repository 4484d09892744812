import { describe, expect, test } from 'vitest';
import { listScheduleEntries } from '../../src/shared/schedule-parts.js';
import { createAct } from '../support/acts.js';
import { createLibraryClient } from './client.js';

const { app, search } = await createLibraryClient();

function buildSchedule(title: string, ...lines: string[]) {
  return { title, text: lines.join('\n'), amendmentNotes: [] };
}

const sections = ['1', '7', '11', '35', '39', '151'].map((number) => ({ number }));
await createAct(app.db, {
  title: 'Code of Civil Procedure',
  year: 1908,
  sections: [...sections, { number: '42', text: 'An order under section 39 or rule 1.' }],
  schedules: [
    buildSchedule('Order VII - Plaint', '11. Rejection of plaint.', '(a) One;', '(d) Another.'),
    buildSchedule(
      'The First Schedule, Order XXXIX',
      'TEMPORARY INJUNCTIONS',
      '1. When a temporary injunction is granted.—On an affidavit.',
      '2. Breach.—It is restrained.',
      '[2A. Disobedience.—It is punished.]',
      '2 B.—Costs.—They follow.',
    ),
    buildSchedule(
      'Order XI',
      '9. Discovery',
      'Order XI - Before a Commercial Court',
      '9. Disclosure',
    ),
  ],
});
await createAct(app.db, {
  title: 'Limitation Act',
  year: 1963,
  sections,
  schedules: [
    buildSchedule(
      'The Schedule',
      'Suit | Period | From',
      '35. On a note. | Three years. | Its date.',
    ),
  ],
});
await createAct(app.db, {
  title: 'Constitution of India',
  year: 1950,
  sections,
  schedules: [
    buildSchedule(
      'Sixth Schedule',
      'Areas.',
      '2. Councils',
      '8(1) | Theft. | Fine.',
      '8(2) | Fraud. | Fine.',
    ),
    buildSchedule(
      'Seventh Schedule',
      '1. List I - Union List',
      '(13) One.',
      'List II—State List',
      '13. Two.',
      '3. List III-Concurrent List',
      '(13) Three.',
    ),
  ],
});

async function listHeadings(query: string): Promise<string[]> {
  return (await search(query)).schedules.map(({ heading }) => heading);
}

describe('a citation of a schedule', () => {
  test.each([
    ['Order 39 Rule 1', 1, '1', 1],
    ['O.39 R.1 CPC', 1, '1', 1],
    ['o39r1cpc', 1, '1', 1],
    ['order 39(1) C.P.C.', 1, '1', 1],
    ['आदेश ३९ नियम २क सीपीसी', 1, '2A', 3],
    ['u/o XXXIX rule 2 A', 1, '2A', 3],
    ['order 39 rule 2b', 1, '2B', 4],
    ['order 39', 1, '', null],
    ['Order VII Rule 11 CPC', 0, '11', 0],
    ['rule 11(d) of Order 7 of the Code of Civil Procedure, 1908', 0, '11(d)', 2],
    ['article 35 limitation act', 0, '35', 1],
    ['Art. 35 of the Schedule to the Limitaton Act', 0, '35', 1],
    ['Seventh Schedule', 1, '', null],
    ['7th schedule of the constitution', 1, '', null],
    ['schedule VII', 1, '', null],
    ['सातवीं अनुसूची', 1, '', null],
    ['sixth schedule para 2', 0, '2', 1],
    ['sixth schedule 8(2)', 0, '8(2)', 3],
    ['Entry 13 List III', 1, '13', 5],
    ['state list entry 13', 1, '13', 3],
    ['concurrent list', 1, 'III', 4],
  ])(
    '"%s" gives that part and no section',
    async (query, scheduleIndex, provision, paragraphIndex) => {
      expect(await search(query)).toMatchObject({
        schedules: [{ scheduleIndex, provision, paragraphIndex, isUnambiguous: true }],
        sections: [],
      });
    },
  );

  test('gives each listed rule, and a section that is read with them', async () => {
    expect(await search('Order 39 Rules 1 & 2 r/w 151 CPC')).toMatchObject({
      schedules: [{ provision: '1' }, { provision: '2' }],
      sections: [{ number: '151' }],
    });
  });

  test.each([
    ['order 39 rule 2 1 cpc', []],
    ['order 39 rule 2 1 r/w 151 cpc', ['151']],
    ['order 7 rule 11 in 151 case', []],
    ['sixth schedule constitution 35', []],
  ])('"%s" gives only the sections %j', async (query, numbers) => {
    expect((await search(query)).sections.map(({ number }) => number)).toEqual(numbers);
  });

  test('is found among other words', async () => {
    expect(await listHeadings('application under order 7 rule 11')).toEqual([
      'Rejection of plaint',
    ]);
  });

  test('of a whole Order is found beside its subject', async () => {
    expect(await listHeadings('order 7 plaint')).toEqual(['Order VII - Plaint']);
  });

  test('of a rule that does not exist offers the act', async () => {
    expect(await search('Order 39 Rule 7 CPC')).toMatchObject({
      acts: [{ year: 1908 }],
      schedules: [],
      sections: [],
    });
  });

  test("an article with no act is the Constitution's", async () => {
    expect(await search('article 35')).toMatchObject({
      sections: [{ unitName: 'article', number: '35', isUnambiguous: true }],
    });
  });

  test('"order" and a number in a sentence are not a citation', async () => {
    expect(await listHeadings('protection order 7 days')).toEqual([]);
  });

  test.each([
    'payment schedule I missed',
    'payment schedule 7 days late',
    'order I missed in suit',
  ])('"court %s" is searched as words', async (query) => {
    await createAct(app.db, {
      title: 'Sample Instalments Act',
      sections: [{ number: '900', text: `A court ${query}.` }],
      schedules: [
        buildSchedule('First Schedule', 'Oaths.'),
        buildSchedule('Order I - Suits', 'Who sues.'),
      ],
    });

    expect(await search(`court ${query}`)).toMatchObject({
      schedules: [],
      sections: expect.arrayContaining([expect.objectContaining({ number: '900' })]),
    });
  });

  test('inside a sentence is found if its act follows', async () => {
    expect(await listHeadings('lists in schedule 7 of the constitution')).toEqual([
      'Seventh Schedule',
    ]);
  });
});

describe('two numbers with a slash', () => {
  test.each(['7/11 cpc', 'application under 7/11 C.P.C.', '७/११ सीपीसी'])(
    '"%s" gives the rule and both sections',
    async (query) => {
      expect(await search(query)).toMatchObject({
        schedules: [{ heading: 'Rejection of plaint', match: 'citation', isUnambiguous: false }],
        sections: [{ number: '7' }, { number: '11' }],
      });
    },
  );

  test.each([
    ['VII/11 cpc', ['11']],
    ['7 rule 11 cpc', ['11']],
    ['39/1, 2 injunction', ['1', '2']],
  ])('"%s" gives only the rules %j', async (query, provisions) => {
    expect(await search(query)).toMatchObject({
      schedules: provisions.map((provision) => ({ provision })),
      sections: [],
    });
  });

  test.each([
    ['11/151 cpc', ['11', '151']],
    ['u/s 7/11 cpc', ['7', '11']],
    ['7/11 limitation act', ['7', '11']],
    ['7/11 r/w 35 limitation act', ['7', '11', '35']],
  ])('"%s" gives only the sections %j', async (query, numbers) => {
    expect(await search(query)).toMatchObject({
      schedules: [],
      sections: numbers.map((number) => ({ number })),
    });
  });

  test('beside "petition" give the rule and the sections of any act', async () => {
    const { schedules, sections } = await search('7/11 petition');

    expect(schedules).toMatchObject([{ heading: 'Rejection of plaint' }]);
    expect(sections.map(({ number }) => number)).toEqual(['7', '11', '7', '11']);
  });

  test.each(['7/11 share in land', '7/11/2024', 'plot 39/1 injunction'])(
    '"%s" gives no rule',
    async (query) => {
      expect(await listHeadings(query)).toEqual([]);
    },
  );
});

test.each([
  ['35 limitation act r/w O 7 R 11', 'Limitation Act'],
  ['O 7 R 11 r/w 35 limitation act', 'Limitation Act'],
  ['section 35 of the Limitation Act read with Order VII Rule 11 CPC', 'Limitation Act'],
  ['article 35 r/w order 7 rule 11', 'Constitution'],
  ['application u/s 35 r/w order 7 rule 11', 'CPC'],
  ['आदेश 7 नियम 11 सपठित धारा 35', 'CPC'],
])('"%s" gives the rule and one section of the %s', async (query, actShortName) => {
  expect(await search(query)).toMatchObject({
    schedules: [{ heading: 'Rejection of plaint', isUnambiguous: false }],
    sections: [{ actShortName, number: '35', isUnambiguous: false }],
  });
});

test.each([
  ['rejection of plaint', 'Rejection of plaint'],
  ['plaint rejected CPC', 'Rejection of plaint'],
  ['temporary injunction', 'When a temporary injunction is granted'],
  ['temporary injunction', 'The First Schedule, Order XXXIX: TEMPORARY INJUNCTIONS'],
])('"%s" finds the heading "%s"', async (query, expected) => {
  expect(await listHeadings(query)).toContain(expected);
});

test("a table row's snippet has no cell separator", async () => {
  const { schedules } = await search('article 35 limitation act');

  expect(schedules[0]?.snippet).toBe('Three years. · Its date.');
});

test("a new edition's schedules replace the indexed ones", async () => {
  const title = 'Sample Ferries Act';
  await createAct(app.db, { title, schedules: [buildSchedule('Order L', '1. Ferry tolls.')] });
  await search('ferry');

  await createAct(app.db, { title, schedules: [buildSchedule('Order L', '1. Ferry fares.')] });

  expect(await listHeadings('ferry')).toEqual(['Ferry fares']);
});

test("an unpublished act's schedules are not found", async () => {
  await createAct(app.db, {
    published: false,
    schedules: [buildSchedule('Order LI', '1. Wharves.')],
  });

  expect(await listHeadings('wharves')).toEqual([]);
});

test("an entry's heading keeps a long dot leader and loses its trailing dots", () => {
  const expectedHeading = `Name${' .'.repeat(100_000)} Age`;

  expect(listScheduleEntries(`1. ${expectedHeading} . . .`)[0]?.heading).toBe(expectedHeading);
});

test.each([
  ['sixth schedule 8', ['Theft', 'Fraud']],
  ['order 11 rule 9', ['Discovery', 'Disclosure (commercial disputes)']],
  ['note limitation act', ['On a note']],
  ['limitation for a note', ['On a note']],
  ['O.7 R.11 r/w O.39 R.2', ['Rejection of plaint', 'Breach']],
  ['O 39 R 2-2A', ['Breach', 'Disobedience']],
  ['my caste is not in the state list', []],
])('"%s" finds the parts %j', async (query, expectedHeadings) => {
  expect(await listHeadings(query)).toEqual(expectedHeadings);
});

test("a bare article also lists the Limitation Act's", async () => {
  expect((await search('Art 35')).schedules).toMatchObject([{ provision: '35', match: 'heading' }]);
});

test("a second Order's rule is not read as a section", async () => {
  expect((await search('O.39 R.2 r/w O.7 R.11')).sections).toEqual([]);
});
