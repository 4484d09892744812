import { buildActFile, buildMappingFile, publishAct, TRUNCATED_PDF } from './support/acts';
import { chooseFile } from './support/fileChooser';
import { expect, test } from './support/fixtures';

test('an editor imports a file, corrects a section and publishes the act', async ({
  api,
  app,
  page,
}) => {
  const editor = await api.getEditor();
  await app.open({ signedInAs: editor, screen: 'ActImport' });

  await chooseFile(
    page,
    'Choose file',
    buildActFile('sample-orchards-act-2021.csv', [
      ['1', 'Short title', 'This is a smaple.'],
      ['2', 'Fees', 'No fee is payable.'],
    ]),
  );
  await page.getByRole('button', { name: 'Section 1, Short title' }).click();
  await page.getByRole('textbox', { name: 'Text' }).fill('This is a sample.');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Corrected')).toBeVisible();
  await page.getByRole('button', { name: 'Publish' }).click();

  await expect(page.getByText('Act published')).toBeVisible();
  const [{ id }] = (await api.call('GET /acts', { as: editor, query: { q: 'orchards' } })).items;
  const { items } = await api.call('GET /acts/{id}/sections', { as: editor, params: { id } });
  expect(items.map(({ text }) => text)).toEqual(['This is a sample.', 'No fee is payable.']);
});

test('a second import shows what was added, changed and removed', async ({ api, app, page }) => {
  await publishAct(api, 'Sample Harbours Act');
  await app.open({ signedInAs: await api.getEditor(), screen: 'ActImport' });

  await chooseFile(
    page,
    'Choose file',
    buildActFile('sample-harbours-act-2020.csv', [
      ['1', 'Licence', 'A licence is valid for five years.'],
      ['1A', 'Fees', 'No fee is payable.'],
    ]),
  );

  await expect(page.getByRole('radio')).toHaveText(['All', 'Added 1', 'Changed 1', 'Removed 1']);
});

test('a changed section shows only the paragraphs that differ', async ({ api, app, page }) => {
  await publishAct(api, 'Sample Docks Act');
  await app.open({ signedInAs: await api.getEditor(), screen: 'ActImport' });
  const rows = [['1', 'Licence', 'A licence is valid for five years.']];
  await chooseFile(page, 'Choose file', buildActFile('sample-docks-act-2020.csv', rows));

  await page.getByRole('button', { name: 'Section 1, Licence' }).click();

  await expect(page.getByText('A licence is valid for one year.', { exact: true })).toBeVisible();
});

test('the preview keeps the as-of date that the editor types', async ({ api, app, page }) => {
  await app.open({ signedInAs: await api.getEditor(), screen: 'ActImport' });
  const rows = [['1', 'Fees', 'No fee is payable.']];
  await chooseFile(page, 'Choose file', buildActFile('sample-piers-act-2020.csv', rows));
  await page.getByRole('button', { name: 'Summary and details' }).click();

  await page.getByRole('textbox', { name: 'Text as of' }).fill('3 March 2026');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Text as of 3 Mar 2026')).toBeVisible();
});

test('publishing an edition that removes a section asks first', async ({ api, app, page }) => {
  await publishAct(api, 'Sample Quays Act');
  await app.open({ signedInAs: await api.getEditor(), screen: 'ActImport' });
  const rows = [['1', 'Licence', 'A licence is valid for one year.']];
  await chooseFile(page, 'Choose file', buildActFile('sample-quays-act-2020.csv', rows));

  await page.getByRole('button', { name: 'Publish', exact: true }).click();

  await expect(page.getByRole('dialog')).toContainText('Publishing would remove Section 2');
});

test('a warning leads to keeping a schedule that the edition lacks', async ({ api, app, page }) => {
  const editor = await api.getEditor();
  const params = { id: (await publishAct(api, 'Sample Wharves Act')).id };
  const schedule = {
    title: 'The Schedule',
    text: 'Ten rupees.',
    amendmentNotes: ['Ins. in 2021.'],
  };
  await api.call('POST /editor/acts/{id}/schedules', { as: editor, params, body: schedule });
  await app.open({ signedInAs: editor, screen: 'ActImport' });
  const rows = [
    ['1', 'Licence', 'A licence is valid for one year.'],
    ['2', 'Renewal', 'A licence under section 1 may be renewed.'],
  ];
  await chooseFile(page, 'Choose file', buildActFile('sample-wharves-act-2020.csv', rows));

  await page.getByRole('button', { name: 'which an editor added' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: '1 schedule', exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Publish', exact: true }).click();

  await expect(page.getByText('Act published')).toBeVisible();
  const { schedules } = await api.call('GET /acts/{id}/sections', { as: editor, params });
  expect(schedules).toMatchObject([schedule]);
});

test('a missing section opens Add section with its number', async ({ api, app, page }) => {
  await app.open({ signedInAs: await api.getEditor(), screen: 'ActImport' });
  const rows = [
    ['1', 'Licence', 'A licence is needed.'],
    ['3', 'Fees', 'No fee is payable.'],
  ];
  await chooseFile(page, 'Choose file', buildActFile('sample-jetties-act-2020.csv', rows));

  await page.getByRole('button', { name: 'Section 2 was not found' }).click();

  await expect(page.getByRole('textbox', { name: 'Number' })).toHaveValue('2');
});

test('a refused file is not offered for reading again', async ({ api, app, page }) => {
  await app.open({ signedInAs: await api.getEditor(), screen: 'ActImport' });

  await chooseFile(page, 'Choose file', TRUNCATED_PDF);

  await expect(page.getByRole('button', { name: 'Choose another file' })).toBeEnabled();
  await expect(page.getByRole('button', { name: 'Read and preview' })).toBeHidden();
});

test('a missing year is reported once, and the file can be read again', async ({
  api,
  app,
  page,
}) => {
  await app.open({ signedInAs: await api.getEditor(), screen: 'ActImport' });
  const rows = [['1', 'Fees', 'No fee is payable.']];

  await chooseFile(page, 'Choose file', buildActFile('sample-buoys-act.csv', rows));

  await expect(page.getByRole('button', { name: 'Read and preview' })).toBeEnabled();
  await expect(page.getByText("does not give the act's year")).toHaveCount(1);
});

test('an editor corrects the section that they are reading', async ({ api, app, page }) => {
  const { id: actId, sections } = await publishAct(api, 'Sample Locks Act');
  const params = { actId, sectionId: sections[0].id };
  await app.open({ signedInAs: await api.getEditor(), screen: 'SectionReader', params });

  await page.getByRole('button', { name: 'Edit section' }).click();
  await page.getByRole('textbox', { name: 'Text' }).fill('A licence never expires.');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('textbox', { name: 'Text' })).toBeHidden();
  await expect(page.getByText('A licence never expires.')).toBeVisible();
});

test('pasted text opens the preview', async ({ api, app, page }) => {
  await app.open({ signedInAs: await api.getEditor(), screen: 'ActImport' });
  await page.getByRole('radio', { name: 'Pasted text' }).click();

  await page
    .getByRole('textbox', { name: 'Text of the act' })
    .fill(
      'THE SAMPLE WELLS ACT, 2022\n1. Short title.—This Act may be called the Sample Wells Act, 2022.\n2. Covers.—Every well shall have a cover.',
    );
  await page.getByRole('button', { name: 'Read and preview' }).click();

  await expect(page.getByRole('button', { name: 'Section 2, Covers' })).toBeVisible();
});

test('an editor confirms a table whose acts are not in the library', async ({ api, app, page }) => {
  await app.open({ signedInAs: await api.getEditor(), screen: 'EditorMappings' });

  await chooseFile(
    page,
    'Load a table',
    buildMappingFile('Old Roads Act 1901', 'New Roads Act 2021'),
  );
  await page.getByRole('button', { name: 'Load anyway' }).click();

  await expect(page.getByText('1 row loaded')).toBeVisible();
});

for (const [answer, expectedFileName] of [
  ['Cancel', 'first.csv'],
  ['Replace', 'second.csv'],
]) {
  test(`${answer} leaves the table from ${expectedFileName}`, async ({ api, app, page }) => {
    const editor = await api.getEditor();
    const file = buildMappingFile(`Old ${answer} Act 1901`, `New ${answer} Act 2021`);
    await app.open({ signedInAs: editor, screen: 'EditorMappings' });
    await chooseFile(page, 'Load a table', { ...file, name: 'first.csv' });
    await page.getByRole('button', { name: 'Load anyway' }).click();
    await expect(page.getByText('1 row loaded')).toBeVisible();
    await chooseFile(page, 'Load a table', { ...file, name: 'second.csv' });

    const dialog = page.getByRole('dialog', { name: 'Replace 1 row with 1?' });
    await dialog.getByRole('button', { name: answer }).click();

    await expect(page.getByRole('button', { name: 'Load a table' })).toBeEnabled();
    const { items } = await api.call('GET /editor/mappings', { as: editor });
    const table = items.find(({ oldAct }) => oldAct.title.includes(answer));
    expect(table?.fileName).toBe(expectedFileName);
  });
}
