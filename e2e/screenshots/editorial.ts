import { chooseFormFile } from '../support/publishing';
import { expect, scenario } from '../support/scenario';

scenario('editor lists', async ({ app, page, logins, capture }) => {
  for (const [name, screen, route] of [
    ['blogs', 'EditorBlogs', 'GET /editor/blogs'],
    ['forms', 'EditorForms', 'GET /editor/forms'],
  ] as const) {
    await app.open({ signedInAs: logins.editor, screen });
    await expect(page.getByText('Published').first()).toBeVisible();
    await capture(name);

    await app.failRoute(route);
    await app.open({ screen });
    await expect(page.getByText('This did not load')).toBeVisible();
    await capture(`${name}-error`);

    await app.stubRoute(route, { items: [], nextCursor: null });
    await page.getByRole('button', { name: 'Retry' }).click();
    await expect(page.getByText(/^No \w+ yet$/)).toBeVisible();
    await capture(`${name}-empty`);
  }
});

scenario('blog editor', async ({ api, app, page, logins, capture }) => {
  await app.open({ signedInAs: logins.editor, screen: 'EditorBlog', language: 'hi' });
  await page.getByRole('button', { name: 'पब्लिश करें' }).click();
  await capture('blog-invalid-hindi', { small: true });

  await app.open({ screen: 'EditorBlogs' });
  await page.getByRole('searchbox').fill('cheque');
  await page.getByRole('button', { name: 'A cheque has bounced' }).click();
  await expect(page.getByRole('textbox', { name: 'Text' })).toBeVisible();
  await capture('blog', { small: true, largeText: true });

  await page.getByRole('radio', { name: 'Preview' }).click();
  await capture('blog-preview');

  await page.getByRole('radio', { name: 'Write' }).click();
  await page.getByRole('button', { name: 'Link a section' }).click();
  await page.getByRole('dialog').getByRole('searchbox').fill('deposit');
  const firstSection = page
    .getByRole('dialog')
    .getByRole('button', { name: /^Section/ })
    .first();
  await expect(firstSection).toBeVisible();
  await capture('blog-section-picker');

  await firstSection.click();
  await page.getByRole('button', { name: 'Link forms' }).click();
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  await capture('blog-form-picker');

  await page.getByRole('button', { name: 'Done' }).click();
  await capture('blog-links');

  const as = logins.editor;
  const query = { q: 'A cheque has bounced' };
  const [{ id }] = (await api.call('GET /editor/blogs', { as, query })).items;
  const blog = await api.call('GET /editor/blogs/{id}', { as, params: { id } });
  const bodyMarkdown = blog.bodyMarkdown.replace('30 days', 'thirty days');
  await app.stubRoute('GET /editor/blogs/{id}', { ...blog, bodyMarkdown });
  await app.stubRoute(
    'PATCH /editor/blogs/{id}',
    { code: 'stale_revision', message: 'Your changes were not saved.' },
    409,
  );
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByText('Someone else changed this')).toBeVisible();
  await capture('blog-conflict', { small: true, largeText: true });
});

scenario('form editor', async ({ app, page, logins, capture }) => {
  await app.open({ signedInAs: logins.editor, screen: 'EditorForm' });
  await page.getByRole('button', { name: 'Publish' }).click();
  await capture('form-invalid', { small: true });

  await chooseFormFile(page, 'lease-deed.pdf', Buffer.from('Not a PDF'));
  await page.getByLabel('Category').fill('Deeds');
  await page.getByRole('button', { name: 'Publish' }).click();
  await expect(page.getByText('This is not a PDF').first()).toBeVisible();
  await capture('form-refused');

  await app.open({ screen: 'EditorForms' });
  await page
    .getByRole('button', { name: /Published/ })
    .first()
    .click();
  await expect(page.getByRole('button', { name: 'Replace file' })).toBeVisible();
  await capture('form', { small: true, largeText: true });

  await page.getByRole('button', { name: /^Remove .*DOCX/ }).click();
  await capture('form-delete-file');

  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await capture('form-delete');

  await page.getByRole('button', { name: 'Cancel' }).click();
  await app.goOffline();
  await expect(page.getByText('Saved items still open.')).toBeVisible();
  await capture('form-offline');
});
