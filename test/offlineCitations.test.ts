import { addAct } from '../dev/standIn/actFactories';
import { StandInState } from '../dev/standIn/state';
import { createMemoryCopy } from '../src/services/acts/actCopy';
import { findScheduleParts } from '../src/services/acts/citedSchedules';
import { findInActs } from '../src/services/acts/findInActs';
import { filterContents, findSectionByNumber } from '../src/utils/actContents';

function createCopy(options: Parameters<typeof addAct>[1]) {
  return createMemoryCopy(addAct(new StandInState(), options));
}

function buildCounterparts(
  actShortName: string,
  provision: string,
  ownProvision: string | null = null,
) {
  const number = provision.replace(/\(.*/, '');
  const unknown = { actId: null, sectionId: null, heading: null, paragraphIndex: null };
  return [
    {
      ...unknown,
      direction: 'new' as const,
      actTitle: actShortName,
      actShortName,
      number,
      provision,
      ownProvision,
    },
  ];
}

const SUBSECTIONS = '(1) One.\n(2) Two.\n(3) Three.\n(4) Four.';

const niAct = createCopy({
  name: 'Negotiable Instruments Act',
  year: 1881,
  shortNames: ['NI Act'],
  sections: [{ number: '138' }, { number: '142' }],
});
const crpc = createCopy({
  shortNames: ['CrPC'],
  sections: [
    { number: '138' },
    { number: '156', text: SUBSECTIONS },
    { number: '320', text: 'Sections 406 and 420, IPC.' },
    { number: '438' },
  ],
});
const ipc = createCopy({
  shortNames: ['IPC'],
  sections: [
    { number: '406' },
    { number: '415', counterparts: buildCounterparts('BNS', '318(1)') },
    { number: '420', counterparts: buildCounterparts('BNS', '318(4)') },
  ],
});
const bns = createCopy({
  shortNames: ['BNS'],
  sections: [
    {
      number: '318',
      text: SUBSECTIONS,
      classifications: [
        {
          provision: '318(4)',
          offence: 'Cheating',
          cognizability: 'Cognizable',
          bailability: 'Non-bailable',
          court: 'Any Magistrate',
          actId: 'bnss',
          actTitle: 'BNSS',
          scheduleIndex: 0,
          scheduleTitle: 'The First Schedule',
          paragraphIndex: 0,
        },
      ],
      counterparts: [
        ...buildCounterparts('IPC', '415', '318(1)'),
        ...buildCounterparts('IPC', '420', '318(4)'),
      ],
    },
  ],
});
const cpc = createCopy({
  shortNames: ['CPC'],
  sections: [{ number: '1' }, { number: '39', text: 'An order under rule 1 of section 39.' }],
  schedules: [
    {
      title: 'Order XXXIX - Injunctions',
      text: '1. Grant.\nOn proof.\n2. Breach.',
      amendmentNotes: [],
    },
  ],
});
const limitationAct = createCopy({
  name: 'Limitation Act',
  shortNames: ['Limitation Act'],
  sections: [{ number: '35' }],
  schedules: [
    {
      title: 'The Schedule',
      text: '35. On a note. | Three years. | Its date.',
      amendmentNotes: [],
    },
  ],
});

function findInCopies(searchText: string, copies = [bns, crpc, niAct, ipc, cpc, limitationAct]) {
  return findInActs(
    copies.map((copy) => async () => copy),
    searchText,
    new AbortController().signal,
  );
}

test.each([
  ['s. 138 NI Act', ['NI Act 138']],
  ['138 and 142 NI Act', ['NI Act 138', 'NI Act 142']],
  ['u/s 142 N.I. Act', ['NI Act 142']],
  ['138 negotiable instruments act, 1881', ['NI Act 138']],
  ['438 Cr.P.C.', ['CrPC 438']],
  ['156(3) CrPC', ['CrPC 156(3)']],
  ['318(4) BNS', ['BNS 318(4)', 'IPC 420']],
  ['धारा 420', ['IPC 420', 'BNS 318(4)']],
  ['sec 420 ipc', ['IPC 420', 'BNS 318(4)']],
  ['420/406 ipc', ['IPC 406', 'IPC 420', 'BNS 318(4)']],
  ['415/420 ipc', ['IPC 415', 'IPC 420', 'BNS 318(1), 318(4)']],
  ['318(1)/318(4) BNS', ['BNS 318(1), 318(4)', 'IPC 415', 'IPC 420']],
  ['406 IPC and 138 NI Act', ['IPC 406', 'NI Act 138']],
  ['138 Companies Act', []],
  ['35', ['Limitation Act 35', 'Limitation Act 35']],
  ['injunctions', ['CPC ']],
  ['Order 39 Rule 1', ['CPC 1']],
  ['O.XXXIX R.2 CPC', ['CPC 2']],
  ['Order 39 rule 2 r/w 1 CPC', ['CPC 2', 'CPC 1']],
  ['O.39 R.1 r/w O.39 R.2', ['CPC 1', 'CPC 2']],
  ['138 notice', ['NI Act 138']],
  ['138 NI Act notice', ['NI Act 138']],
  ['offence u/s 138 of the NI Act', ['NI Act 138']],
  ['138 notice crpc', ['CrPC 138']],
  ['138 notice ndps', []],
  ['438 bail', ['CrPC 438']],
  ['420 bhartiya nyay sanhita', []],
  ['138 rupees fine', []],
  ['notice period 35', []],
  ['fir against 35 accused', []],
  ['section 35 limitation amendment act', []],
  ['section 39 order act', []],
  ['cheating case against my son', ['BNS 318', 'IPC 420', 'IPC 415']],
  ['Art 35', ['Limitation Act 35']],
  ['limitation act note', ['Limitation Act 35']],
  ['note limitation', ['Limitation Act 35']],
  ['438(9) CrPC', ['CrPC 438']],
  ['anticipatory bail', ['CrPC 438']],
  ['cheating', ['BNS 318', 'IPC 420', 'IPC 415']],
])('"%s" finds %j', async (searchText, expected) => {
  const results = await findInCopies(searchText);

  expect(results.map(({ act, provision }) => `${act.shortNames[0]} ${provision}`)).toEqual(
    expected,
  );
});

test.each([
  ['39/1 cpc', ['rule 1', 'CPC 1', 'CPC 39']],
  ['39/2 application', ['rule 2']],
  ['39/2 breach', ['rule 2']],
  ['1/39 cpc', ['CPC 1', 'CPC 39']],
  ['39/1 NI Act', []],
  ['plot 39/2 breach', []],
  ['order 39 rule 2 1 cpc', ['rule 2']],
  ['138 NI Act r/w O 39 R 2', ['rule 2', 'NI Act 138']],
  ['O 39 R 2 r/w section 35 limitation act', ['rule 2', 'Limitation Act 35']],
  ['Order 39 Rules 2 & 1', ['rule 2', 'rule 1']],
])('"%s" finds the rules and sections %j', async (searchText, expected) => {
  const results = await findInCopies(searchText);

  expect(
    results.map(
      ({ act, provision, scheduleTitle }) =>
        `${scheduleTitle ? 'rule' : act.shortNames[0]} ${provision}`,
    ),
  ).toEqual(expected);
});

test('a number after a schedule and its act is not a section', async () => {
  const copy = createCopy({
    shortNames: ['BNSS'],
    sections: [{ number: '318' }],
    schedules: [{ title: 'The First Schedule', text: 'Offences.', amendmentNotes: [] }],
  });

  expect(await findInCopies('first schedule bnss 318', [copy])).toMatchObject([
    { scheduleTitle: 'The First Schedule' },
  ]);
});

test('a long list of numbers beside a word does not read a file for each', async () => {
  const numbers = Array.from({ length: 30 }, (_, index) => String(index + 101));
  const copy = createCopy({ sections: numbers.map((number) => ({ number, heading: 'Bail' })) });
  const readChunk = jest.spyOn(copy, 'readChunk');

  expect(await findInCopies(`${numbers.join(',')} bail`, [copy])).toHaveLength(numbers.length);
  expect(readChunk.mock.calls.length).toBeLessThan(10);
});

test('a part of a Hindi title names its act', async () => {
  const copy = createCopy({
    shortNames: ['दहेज प्रतिषेध अधिनियम'],
    sections: [{ number: '3' }, { number: '4' }],
  });

  expect(await findInCopies('3/4 दहेज अधिनियम', [cpc, copy])).toMatchObject([
    { provision: '3' },
    { provision: '4' },
  ]);
});

test.each([
  ['156(3) CrPC', { sectionId: crpc.sections[1].id, paragraphIndex: 2 }],
  ['order 39 rule 2', { scheduleIndex: 0, paragraphIndex: 2 }],
  ['article 35 limitation act', { scheduleIndex: 0, paragraphIndex: 0 }],
])('"%s" opens at the cited paragraph', async (searchText, expected) => {
  expect((await findInCopies(searchText)).map(({ location }) => location)).toEqual([expected]);
});

describe('when matchAll omits named groups, as in Hermes', () => {
  let matchAllSpy: jest.SpyInstance;

  beforeEach(() => {
    matchAllSpy = jest.spyOn(String.prototype, 'matchAll');
    matchAllSpy.mockImplementation(function (this: string, pattern: RegExp) {
      const matches = [...pattern[Symbol.matchAll](this)];
      return matches.map((match) => Object.assign(match, { groups: undefined })).values();
    });
  });

  afterEach(() => matchAllSpy.mockRestore());

  test('a citation finds its section', async () => {
    expect(await findInCopies('s. 138 NI Act')).toMatchObject([{ provision: '138' }]);
  });
});

test.each(['420 IPC', '420 bail'])(
  '"%s" gives the saved counterpart if its act is not saved',
  async (searchText) => {
    expect(await findInCopies(searchText, [bns])).toMatchObject([
      { provision: '318(4)', mappedFrom: 'IPC 420', location: { paragraphIndex: 3 } },
    ]);
  },
);

test("a table row's snippet has no cell separator", async () => {
  expect(await findInCopies('three years')).toMatchObject([
    { provision: '35', heading: 'On a note', snippet: 'Three years. · Its date.' },
  ]);
});

test.each([
  ['order 39', cpc],
  ['rule 1', cpc],
  ['article 35', limitationAct],
])('"%s" in the contents is not a section', (text, copy) => {
  expect(findSectionByNumber(copy, text)).toBeUndefined();
  expect(filterContents(copy, text)).toEqual([]);
});

test.each(['is 318(4) bailable', '420 IPC bailable or not', 'cheating non-bailable'])(
  '"%s" gives the classification',
  async (searchText) => {
    expect(await findInCopies(searchText, [bns])).toMatchObject([
      { snippet: '318(4): Non-bailable · Cognizable' },
    ]);
  },
);

test.each([
  ['35', 'On a note', limitationAct],
  ['breach', 'Breach', cpc],
])('"%s" in the contents finds "%s"', async (text, heading, copy) => {
  expect(await findScheduleParts(copy, text)).toMatchObject([{ heading }]);
});
