import { describe, expect, test } from 'vitest';
import { importAct } from '../../src/modules/act-editions/service.js';
import { updateForm } from '../../src/modules/forms/editor-service.js';
import { createEditor } from '../support/accounts.js';
import { buildParsedAct, createAct, SAMPLE_SCHEDULES } from '../support/acts.js';
import { createTestApp } from '../support/app.js';
import { createForm, createPdfBytes } from '../support/forms.js';
import { sendAs } from '../support/send.js';

const app = await createTestApp();
const editor = await createEditor(app);
const NEW_SECTION = { number: '3', heading: 'Fees', text: 'No fee is payable.' };

async function getLastEntry() {
  return (await sendAs(app, editor, 'GET /editor/audit')).items[0];
}

/** Returns the URL of a published act that has a pending edition. */
async function createActWithEdition(): Promise<string> {
  const schedules = SAMPLE_SCHEDULES;
  const { id, title } = await createAct(app.db, { schedules });
  await importAct(app.db, null, buildParsedAct({ title, schedules }), 'sample.csv');
  return `/editor/acts/${id}`;
}

describe.each([
  ['an act', ''],
  ['a pending edition', '/edition'],
])('in %s', (_description, urlSuffix) => {
  async function addSection(): Promise<string> {
    const url = `${await createActWithEdition()}${urlSuffix}/sections`;
    const { id } = await sendAs(app, editor, `POST ${url}`, NEW_SECTION);
    return `${url}/${id}`;
  }

  test('an added section is logged as part_added', async () => {
    await addSection();

    expect(await getLastEntry()).toMatchObject({ action: 'act.update', detail: 'part_added' });
  });

  test('an edited section is logged with no detail', async () => {
    await sendAs(app, editor, `PATCH ${await addSection()}`, { heading: 'Court fees' });

    expect(await getLastEntry()).toMatchObject({ action: 'act.update', detail: null });
  });

  test('a deleted section is logged as part_deleted, with its number', async () => {
    await sendAs(app, editor, `DELETE ${await addSection()}`);

    expect(await getLastEntry()).toMatchObject({
      detail: 'part_deleted',
      targetTitle: expect.stringMatching(/^Section 3, Sample/),
    });
  });

  test('a deleted schedule is logged as part_deleted', async () => {
    const url = `${await createActWithEdition()}${urlSuffix}/schedules/0`;
    const { checksum } = await sendAs(app, editor, `GET ${url}`);

    await sendAs(app, editor, `DELETE ${url}?${new URLSearchParams({ checksum })}`);

    expect(await getLastEntry()).toMatchObject({ detail: 'part_deleted' });
  });
});

test('a discarded edition is logged as edition_discarded', async () => {
  await sendAs(app, editor, `DELETE ${await createActWithEdition()}/edition`);

  expect(await getLastEntry()).toMatchObject({ detail: 'edition_discarded' });
});

test("a form's new file is logged as file_replaced, with its type", async () => {
  const { id } = await createForm(app);

  await updateForm(app, editor.id, id, {}, createPdfBytes('revised form'));

  expect(await getLastEntry()).toMatchObject({
    detail: 'file_replaced',
    targetTitle: 'Vakalatnama (PDF)',
  });
});
