import { chooseFile } from './support/fileChooser';
import { expect, test } from './support/fixtures';
import {
  chooseFormFile,
  createBlog,
  createForm,
  DOCX_BYTES,
  PDF_BYTES,
} from './support/publishing';

test('acceptance 10: a downloaded form has a tick until its file is deleted', async ({
  app,
  api,
  page,
}) => {
  await createForm(api, 'Memo of appearance');
  const downloadButton = page.getByRole('button', { name: 'Download Memo of appearance' });
  const tickedRow = page.getByRole('button', { name: 'Open or share Memo of appearance' });
  await app.open({ signedInAs: await api.createAccount(), screen: 'Forms' });

  await downloadButton.click();

  await expect(tickedRow).toBeVisible();
  const [filePath = ''] = await app.listFiles();
  expect(await app.readFile(filePath)).toEqual(PDF_BYTES);

  await app.deleteFile(filePath);
  await page.getByRole('tab', { name: 'Blogs' }).click();
  await page.getByRole('tab', { name: 'Forms' }).click();

  await expect(downloadButton).toBeVisible();
  await expect(tickedRow).toBeHidden();
});

for (const { extension, bytes } of [
  { extension: 'pdf', bytes: PDF_BYTES },
  { extension: 'docx', bytes: DOCX_BYTES },
]) {
  test(`an editor uploads a ${extension} and a user downloads the same bytes`, async ({
    app,
    api,
    page,
  }) => {
    await app.open({ signedInAs: await api.getEditor(), screen: 'EditorForms' });
    await page.getByRole('button', { name: 'New form' }).click();
    await chooseFormFile(page, `gift-deed.${extension}`, bytes);
    await page.getByLabel('Category').fill('Property');
    await page.getByRole('button', { name: 'Publish', exact: true }).click();
    await expect(page.getByText('Everyone can see it.')).toBeVisible();

    await app.open({ signedInAs: await api.createAccount(), screen: 'Forms' });
    await page.getByRole('button', { name: `Download Gift deed, ${extension}` }).click();

    await expect(page.getByText('Form saved')).toBeVisible();
    const [filePath = ''] = await app.listFiles();
    expect(filePath).toContain(`Gift-deed.${extension}`);
    expect(await app.readFile(filePath)).toEqual(bytes);
  });
}

test('an editor adds a DOCX to a form and renames both files', async ({ app, api, page }) => {
  const { id: formId } = await createForm(api, 'Caveat');
  await app.open({ signedInAs: await api.getEditor(), screen: 'EditorForm', params: { formId } });
  const file = { name: 'caveat.docx', buffer: DOCX_BYTES, mimeType: 'application/octet-stream' };
  await chooseFile(page, 'Add or replace file', file);
  await page.getByLabel('Title').fill('Caveat petition');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Everyone can see it.')).toBeVisible();

  await app.open({ signedInAs: await api.createAccount(), screen: 'Forms' });

  await expect(page.getByRole('button', { name: 'Download Caveat petition' })).toHaveCount(2);
});

test('an editor publishes an article and a user finds it by its tag', async ({
  app,
  api,
  page,
}) => {
  await app.open({ signedInAs: await api.getEditor(), screen: 'EditorBlogs' });
  await page.getByRole('button', { name: 'New article' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Your first hearing');
  await page.getByRole('textbox', { name: 'Text' }).fill('Arrive early.\n\n## What to carry');
  await page.getByRole('textbox', { name: 'Tags' }).fill('Hearings');
  await page.getByRole('button', { name: 'Publish', exact: true }).click();
  await expect(page.getByText('Everyone can see it.')).toBeVisible();

  await app.open({ signedInAs: await api.createAccount(), screen: 'Blogs' });
  await page.getByRole('radio', { name: 'Hearings' }).click();
  await page.getByRole('button', { name: 'Your first hearing' }).click();

  await expect(page.getByRole('heading', { name: 'What to carry' })).toBeVisible();
});

test('a saved article opens after an offline launch', async ({ app, api, page }) => {
  const blog = await createBlog(api, {
    title: 'Replying to a notice',
    bodyMarkdown: 'Do not ignore it.\n\n## Time limits',
  });
  await app.open({
    signedInAs: await api.createAccount(),
    screen: 'BlogReader',
    params: { blogId: blog.id },
  });
  await page.getByRole('button', { name: 'Save for offline' }).click();
  await expect(page.getByText('This article now opens offline')).toBeVisible();

  await app.goOffline();
  await app.open({ screen: 'Blogs' });
  await page.getByRole('button', { name: blog.title }).click();

  await expect(page.getByRole('heading', { name: 'Time limits' })).toBeVisible();
});
