import { beforeEach, expect, test } from 'vitest';
import { createAct, createMappings } from '../support/acts.js';
import { createLibraryClient } from './client.js';

const SCHEDULE_TEXT = [
  'Section | Offence | Punishment | Cognizable or not | Bailable or not | Court',
  '1 | 2 | 3 | 4 | 5 | 6',
  '30 | First offence. | Fine. | Cognizable. | Bailable. | Any Magistrate.',
  '303(2) | Second offence. | Five years. | Cognizable. | Non-bailable. | Court of Session.',
  'If it is petty. | Fine. | Non-cognizable. | Bailable. | Any Magistrate.',
  '303(3) (a) | Third offence. | Fine. | Cognizable. | Bailable. | Any Magistrate.',
  'OTHER LAWS',
  'Any other offence. | Fine. | Cognizable. | Bailable. | Any Magistrate.',
].join('\n');

const { app, readAct, search, edit } = await createLibraryClient();
const penalCode = await createAct(app.db, {
  title: 'Bharatiya Nyaya Sanhita',
  year: 2023,
  sections: [{ number: '1' }, { number: '30' }, { number: '303' }],
});
const procedureCode = await createAct(app.db, {
  title: 'Bharatiya Nagarik Suraksha Sanhita',
  year: 2023,
  sections: [{ number: '30' }],
  schedules: [{ title: 'The First Schedule', text: SCHEDULE_TEXT, amendmentNotes: [] }],
});
await createMappings(app.db, ['IPC,379,BNS,303,303(2)']);

function setScheduleText(text: string) {
  return edit(`PATCH /editor/acts/${procedureCode.id}/schedules/0`, { text });
}

async function listClassifications(number: string, actId = penalCode.id) {
  const { items } = await readAct(actId);
  return items.find((section) => section.number === number)?.classifications ?? [];
}

beforeEach(async () => {
  await setScheduleText(SCHEDULE_TEXT);
  await edit(`POST /editor/acts/${procedureCode.id}/publish`);
  // Reading it fills the server's cache, which later changes must invalidate.
  await readAct(penalCode.id);
});

test('a section has the rows of its parts, and the rows that continue them', async () => {
  expect(await listClassifications('303')).toMatchObject([
    {
      provision: '303(2)',
      bailability: 'Non-bailable',
      actId: procedureCode.id,
      paragraphIndex: 3,
    },
    { provision: '303(2)', offence: 'If it is petty', cognizability: 'Non-cognizable' },
    { provision: '303(3)(a)', court: 'Any Magistrate' },
  ]);
});

test('a section has no row of a longer number', async () => {
  expect(await listClassifications('30')).toMatchObject([{ offence: 'First offence' }]);
});

test('the row of column numbers does not classify section 1', async () => {
  expect(await listClassifications('1')).toEqual([]);
});

test('a row continues its section after a repeated row of column numbers', async () => {
  await setScheduleText(SCHEDULE_TEXT.replace('If it is', '1 | 2 | 3 | 4 | 5 | 6\nIf it is'));

  expect(await listClassifications('303')).toHaveLength(3);
});

test('a table whose import merged cells classifies nothing', async () => {
  await setScheduleText(SCHEDULE_TEXT.replace('303(2) | Second', '303(2) Second'));

  expect(await listClassifications('30')).toEqual([]);
});

test("another act's section with the same number has no row", async () => {
  expect(await listClassifications('30', procedureCode.id)).toEqual([]);
});

test('a correction to the schedule reaches the section', async () => {
  await setScheduleText(SCHEDULE_TEXT.replace('First offence', 'Corrected'));

  expect(await listClassifications('30')).toMatchObject([{ offence: 'Corrected' }]);
});

test('a withdrawn schedule classifies nothing', async () => {
  await edit(`POST /editor/acts/${procedureCode.id}/unpublish`);

  expect(await listClassifications('30')).toEqual([]);
});

test.each(['379 ipc bailable or not', 'is 379 bailable', 'धारा 379 जमानती है'])(
  '"%s" finds the rows of the counterpart',
  async (query) => {
    expect((await search(query)).schedules).toMatchObject([
      { snippet: 'Non-bailable · Cognizable · Court of Session', mappedFrom: 'IPC 379' },
      { heading: 'BNS 303(2): If it is petty' },
    ]);
  },
);

test('a citation alone finds no row', async () => {
  expect((await search('BNS 303')).schedules).toEqual([]);
});
