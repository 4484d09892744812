import { createBlog } from '../support/publishing';
import { expect, scenario } from '../support/scenario';

const CHEQUE_GUIDE = 'A cheque has bounced';
const HINDI_GUIDE = 'ऑनलाइन ठगी में पैसे गए';

const EVERY_MARKDOWN_ELEMENT = `A **written notice** comes first, *before* any case. Read [the rules](https://example.com).

> Keep the postal receipt.

### Where to go

| Step | Who decides | What to carry |
| --- | --- | --- |
| Notice | The other side | Agreement |
| Complaint | The commission | Notice and reply |

1. Collect the papers.
   - The agreement
   - Receipts
2. किराये की **हर रसीद** संभालकर रखें।`;

scenario('blog list', async ({ app, page, logins, capture }) => {
  await app.open({ signedInAs: logins.user, screen: 'Blogs' });
  await expect(page.getByRole('radio', { name: 'Money' })).toBeVisible();
  await capture('list', { small: true, largeText: true });

  await page.getByRole('radio', { name: 'Money' }).click();
  await expect(page.getByText(CHEQUE_GUIDE)).toBeVisible();
  await capture('list-tag');

  await page.getByRole('button', { name: 'हिन्दी', exact: true }).click();
  await page.getByRole('searchbox').fill('otp scam');
  await expect(page.getByText(CHEQUE_GUIDE)).toBeHidden();
  await expect(page.getByRole('heading', { name: 'Articles in English' })).toBeInViewport();
  await capture('list-other-language');

  await app.open({ screen: 'Blogs', language: 'hi' });
  await expect(page.getByRole('radio', { name: 'सभी' })).toBeVisible();
  await capture('list-hindi', { small: true, largeText: true });

  await page.getByRole('searchbox').fill(HINDI_GUIDE);
  await page.getByRole('button', { name: HINDI_GUIDE }).click();
  await expect(page.getByRole('button', { name: 'वकील खोजें' })).toBeVisible();
  await capture('reader-hindi', { small: true });
});

scenario('blog list states', async ({ app, page, logins, capture }) => {
  await app.stallRoute('GET /blogs');
  await app.open({ signedInAs: logins.user, screen: 'Blogs' });
  await capture('list-loading');

  await app.failRoute('GET /blogs');
  await app.open({ screen: 'Blogs' });
  await expect(page.getByText('This did not load')).toBeVisible();
  await capture('list-error');

  await app.stubRoute('GET /blogs', { items: [], tags: [], nextCursor: null });
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('No articles here yet')).toBeVisible();
  await capture('list-empty');
});

scenario('blog reader', async ({ app, page, logins, capture }) => {
  await app.open({ signedInAs: logins.user, screen: 'Blogs' });
  await page.getByRole('radio', { name: 'Money' }).click();
  await page.getByRole('button', { name: CHEQUE_GUIDE }).click();
  await expect(page.getByRole('heading', { name: 'First steps' })).toBeVisible();
  await capture('reader', { small: true, largeText: true });

  await page.getByRole('heading', { name: 'Time limits' }).scrollIntoViewIfNeeded();
  await capture('reader-body');

  await page.getByRole('heading', { name: 'Read the law' }).scrollIntoViewIfNeeded();
  await capture('reader-links');

  await page.getByRole('button', { name: 'Save for offline' }).click();
  await app.goOffline();
  await expect(page.getByText('Saved items still open.')).toBeVisible();
  await capture('reader-saved-offline');

  await app.open({ screen: 'Blogs' });
  await expect(page.getByRole('heading', { name: 'On this phone' })).toBeVisible();
  await capture('list-offline');
});

scenario('blog section mentions', async ({ app, api, page, logins, capture }) => {
  const { id } = await createBlog(api, {
    title: 'Rent and repairs',
    bodyMarkdown:
      'Start with section 6 of the Sample Tenancy Act. Its words are defined in **section 2**, unlike section 6 of your lease.\n\nपूरा नियम धारा 2 में पढ़ें।',
    sectionLinks: ['2', '6'].map((sectionNumber) => ({
      actTitle: 'Sample Tenancy Act',
      actYear: 2024,
      sectionNumber,
    })),
  });
  await app.open({ signedInAs: logins.user, screen: 'BlogReader', params: { blogId: id } });
  await expect(page.getByRole('link')).toHaveCount(3);
  await capture('reader-mentions', { small: true });

  await page.getByRole('button', { name: 'Bookmark', exact: true }).click();
  await expect(page.getByText('Saved on this phone')).toBeVisible();
  await app.open({ screen: 'BlogReader', params: { blogId: id } });
  await page.getByRole('button', { name: 'Remove bookmark' }).click();
  await expect(page.getByText('Bookmark and saved copy removed')).toBeVisible();
  await capture('reader-bookmark-removed', { small: true });

  await page.getByRole('link', { name: 'धारा 2' }).click();
  await expect(page.getByRole('heading', { name: 'Definitions' })).toBeVisible();
  await api.call('DELETE /editor/blogs/{id}', { as: logins.editor, params: { id } });
});

scenario('blog reader with long content', async ({ app, api, page, logins, capture }) => {
  const { id } = await createBlog(api, {
    title: 'What to do when a landlord, a builder or a housing society ignores your written notice',
    authorName: 'Dr Venkatanarasimha Subrahmanyam Krishnamurthy',
    tags: ['Notices', 'Housing societies', 'किरायेदारी'],
    bodyMarkdown: EVERY_MARKDOWN_ELEMENT,
  });
  const reader = { screen: 'BlogReader', params: { blogId: id } } as const;
  await app.open({ signedInAs: logins.user, ...reader });
  await page.getByText('हर रसीद').scrollIntoViewIfNeeded();
  await capture('reader-markdown', { small: true });

  await page.getByRole('button', { name: 'Save for offline' }).click();
  await expect(page.getByText('This article now opens offline')).toBeVisible();
  await api.call('DELETE /editor/blogs/{id}', { as: logins.editor, params: { id } });
  await app.open(reader);
  await expect(page.getByText('no longer published')).toBeVisible();
  await capture('reader-withdrawn');

  await app.open({ signedInAs: logins.advocate, ...reader });
  await expect(page.getByText('no longer available')).toBeVisible();
  await capture('reader-unavailable');
});

scenario('bookmarks', async ({ app, api, page, capture }) => {
  const user = await api.createAccount();
  await app.open({ signedInAs: user, screen: 'Bookmarks' });
  await expect(page.getByText('No bookmarks yet')).toBeVisible();
  await capture('bookmarks-empty');

  const { blogs, sections } = await api.call('GET /search', {
    as: user,
    query: { q: 'security deposit', limit: 3 },
  });
  for (const { id } of blogs)
    await api.call('POST /bookmarks', { as: user, body: { kind: 'blog', targetId: id } });
  for (const { id } of sections)
    await api.call('POST /bookmarks', { as: user, body: { kind: 'section', targetId: id } });
  await app.open({ screen: 'Bookmarks', language: 'hi' });
  await expect(page.getByText('Your landlord has kept')).toBeVisible();
  await capture('bookmarks-hindi');

  await app.open({ screen: 'Bookmarks' });
  await capture('bookmarks', { small: true });

  await app.goOffline();
  await page
    .getByRole('button', { name: /^Remove/ })
    .first()
    .click();
  await expect(page.getByText('Your latest changes')).toBeVisible();
  await capture('bookmarks-offline');
});
