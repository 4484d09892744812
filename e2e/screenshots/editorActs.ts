import { buildActFile, buildMappingFile, publishAct, TRUNCATED_PDF } from '../support/acts';
import { chooseFile } from '../support/fileChooser';
import { captureQueryStates } from '../support/queryStates';
import { expect, scenario } from '../support/scenario';

const EDITION_FILE = buildActFile('sample-harbours-act-2020.csv', [
  ['1', 'Licence', 'A licence is valid for five years.'],
  ['3', 'Fees', 'No fee is payable.'],
]);

scenario('editing an act', async ({ app, page, logins, capture }) => {
  const launchOptions = { signedInAs: logins.editor, screen: 'EditorActs' } as const;
  await captureQueryStates({ app, page, capture }, 'list', 'GET /editor/acts', launchOptions);
  await app.open(launchOptions);
  await expect(page.getByText('Sample Rent Act')).toBeVisible();
  await capture('list');
  await page.getByRole('button', { name: 'Sample Rent Act' }).click();
  await expect(page.getByRole('button', { name: 'Unpublish' })).toBeVisible();
  await capture('act', { small: true });
  await page.getByRole('button', { name: 'Summary and details' }).click();
  await page.getByRole('textbox', { name: 'Year' }).fill('75');
  await page.getByRole('button', { name: 'Save' }).click();
  await capture('details-invalid');
});

scenario('correcting a schedule', async ({ app, page, logins, capture }) => {
  await app.open({ signedInAs: logins.editor, screen: 'EditorActs' });
  await page.getByRole('button', { name: 'Sample Tenancy Act' }).click();
  await page.getByRole('button', { name: '1 schedule' }).click();
  await capture('act-schedules');
  await page.getByRole('button', { name: /^The Schedule/ }).click();
  await expect(page.getByRole('button', { name: 'Save' })).toBeVisible();
  await capture('schedule', { small: true });
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Add schedule' }).click();
  await expect(page.getByRole('button', { name: /^Position/ })).toBeVisible();
  await capture('schedule-new', { small: true, largeText: true });
});

scenario('an act of articles', async ({ api, app, page, logins, capture }) => {
  const as = logins.editor;
  const union = { label: 'Part I', title: 'The Union and its territory' };
  const { id } = await api.call('POST /editor/acts', {
    as,
    body: {
      title: 'Sample Charter',
      year: 2020,
      unitName: 'article',
      sections: [
        { number: '1', heading: 'Name of the Union', text: 'A sample.', chapter: union },
        { number: '2', heading: 'New States', text: 'A sample.', chapter: union },
        {
          number: '3',
          heading: 'Citizens',
          text: 'A sample.',
          chapter: { label: 'Part II', title: 'Citizenship' },
        },
      ],
    },
  });
  const launchOptions = { signedInAs: as, screen: 'EditorAct', params: { actId: id } } as const;
  await app.open({ ...launchOptions, language: 'hi' });
  await page.getByText('Citizens', { exact: true }).scrollIntoViewIfNeeded();
  await capture('articles-hindi');
  await app.open(launchOptions);
  await page.getByText('Citizens', { exact: true }).scrollIntoViewIfNeeded();
  await capture('articles');
  await page.getByRole('button', { name: 'Delete' }).click();
  await capture('act-delete');

  const body = { title: 'First Schedule', text: 'The States.' };
  await api.call('POST /editor/acts/{id}/schedules', { as, params: { id }, body });
  await app.open({ screen: 'ActImport', params: { title: 'Sample Charter', year: '2020' } });
  await chooseFile(page, 'Choose file', EDITION_FILE);
  const warning = page.getByRole('button', { name: 'which an editor added' });
  await page.getByRole('button', { name: /^\d+ more/ }).click();
  await warning.scrollIntoViewIfNeeded();
  await capture('preview-schedule-warning');
  await warning.click();
  await expect(page.getByText('Save it to keep it.')).toBeVisible();
  await capture('schedule-copy');
  await api.call('DELETE /editor/acts/{id}', { as, params: { id } });
});

scenario('importing an edition', async ({ api, app, page, logins, capture }) => {
  const { id } = await publishAct(api, 'Sample Harbours Act');
  const launchOptions = { signedInAs: logins.editor, screen: 'ActImport' } as const;
  await app.open(launchOptions);
  await capture('import');
  await page.getByRole('radio', { name: 'Pasted text' }).click();
  await capture('import-text');
  await page.getByRole('radio', { name: 'A file' }).click();
  await chooseFile(page, 'Choose file', TRUNCATED_PDF);
  await expect(page.getByRole('button', { name: 'Choose another file' })).toBeEnabled();
  await capture('import-refused');
  await app.stallRoute('POST /editor/acts/import');
  await chooseFile(page, 'Choose another file', EDITION_FILE);
  await capture('import-progress');

  await app.restoreNetwork();
  await app.open(launchOptions);
  await chooseFile(page, 'Choose file', EDITION_FILE);
  await expect(page.getByText(/Check these first/)).toBeVisible();
  await capture('preview', { small: true });
  await page.getByRole('button', { name: 'Publish', exact: true }).click();
  await capture('preview-confirmation', { small: true });
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Section 2,' }).scrollIntoViewIfNeeded();
  await capture('preview-sections');
  await page.getByRole('button', { name: 'Section 1, Licence' }).click();
  await expect(page.getByText('Published now')).toBeVisible();
  await capture('section-changed');
  await page.getByRole('button', { name: 'Notice: None' }).click();
  await page.getByRole('radio', { name: 'Struck down' }).click();
  await page.getByRole('textbox', { name: 'What readers must know' }).fill('By a court in 2020.');
  await capture('section-notice');
  await api.call('DELETE /editor/acts/{id}', { as: logins.editor, params: { id } });
});

scenario('mapping tables', async ({ app, page, logins, capture }) => {
  await app.open({ signedInAs: logins.editor, screen: 'EditorMappings' });
  await expect(page.getByText('IPC to BNS')).toBeVisible();
  await capture('mappings');
  await chooseFile(page, 'Load a table', buildMappingFile('IPC', 'BNS'));
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture('mappings-replace');
});

scenario('schedule conflict', async ({ api, app, page, logins, capture }) => {
  const { id } = await publishAct(api, 'Sample Canals Act');
  await api.call('POST /editor/acts/{id}/schedules', {
    as: logins.editor,
    params: { id },
    body: { title: 'The Schedule', text: 'A boat pays ten rupees.' },
  });
  const params = { actId: id, scheduleIndex: 0, isEdition: false };
  await app.open({ signedInAs: logins.editor, screen: 'EditorSchedule', params });
  await page.getByRole('textbox', { name: 'Text' }).fill('A boat pays twenty rupees.');
  await api.call('PATCH /editor/acts/{id}/schedules/{scheduleIndex}', {
    as: logins.editor,
    params: { id, scheduleIndex: '0' },
    body: { text: 'A boat pays fifty rupees.' },
  });
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Their version')).toBeVisible();
  await capture('schedule-conflict', { small: true });
});
