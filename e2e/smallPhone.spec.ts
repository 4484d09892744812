import type { Locator } from '@playwright/test';
import { hi } from '../src/i18n/hi';
import { publishAct } from './support/acts';
import { expect, test } from './support/fixtures';
import { emulateFontScale } from './support/fontScale';
import { SMALL_PHONE } from './support/phones';
import { createBlog } from './support/publishing';
import { createRequest } from './support/requests';

function countLines(text: Locator): Promise<number> {
  return text.evaluate((element) => {
    const range = document.createRange();
    range.selectNodeContents(element);
    return range.getClientRects().length;
  });
}

test.beforeEach(({ app }) => app.emulatePhone(SMALL_PHONE));

test("a cited sub-section opens in view, below its act's repeal", async ({ api, app, page }) => {
  const { id, sections } = await publishAct(api, 'Sample Tolls Act');
  const sectionId = sections[0].id;
  const editor = await api.getEditor();
  const citedText = '(2) An ambulance pays no toll.';
  await api.call('PATCH /editor/acts/{id}/sections/{sectionId}', {
    as: editor,
    params: { id, sectionId },
    body: {
      heading:
        'Levy and collection of tolls on roads, bridges, tunnels and ferries, and exemptions',
      text: `(1) ${'A toll is payable. '.repeat(12)}\n${citedText}`,
    },
  });
  await api.call('PATCH /editor/acts/{id}', {
    as: editor,
    params: { id },
    body: { status: 'repealed', repealedOn: '2024-07-01' },
  });

  await app.open({
    signedInAs: await api.createAccount(),
    screen: 'SectionReader',
    params: { actId: id, sectionId, paragraphIndex: 1 },
  });

  await expect(page.getByText(citedText)).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('Repealed on 1 Jul 2024')).toBeInViewport();
});

test("a cited sub-section does not scroll its section's notice away", async ({
  api,
  app,
  page,
}) => {
  const { id, sections } = await publishAct(api, 'Sample Ferry Fares Act');
  const sectionId = sections[0].id;
  await api.call('PATCH /editor/acts/{id}/sections/{sectionId}', {
    as: await api.getEditor(),
    params: { id, sectionId },
    body: {
      text: '(1) A fare is payable for each crossing, before the passenger boards the ferry.\n(2) A child pays no fare.',
      notice: { kind: 'struck_down', text: 'A court has held this section void. '.repeat(12) },
    },
  });

  await app.open({
    signedInAs: await api.createAccount(),
    screen: 'SectionReader',
    params: { actId: id, sectionId, paragraphIndex: 1 },
  });

  await expect(page.getByText('(2) A child pays no fare.')).toBeAttached();
  await expect(page.getByRole('heading', { name: 'Licence' })).not.toBeInViewport();
  await expect(page.getByText('Struck down')).toBeInViewport();
});

test('Create account is in view only with the consent notice', async ({ app, page }) => {
  await app.open({ screen: 'Register' });
  const button = page.getByRole('button', { name: 'Create account' });
  const notice = page.getByText('By creating an account you agree');
  await expect(notice).toBeAttached();
  await expect(button).not.toBeInViewport();

  await button.scrollIntoViewIfNeeded();

  await expect(notice).toBeInViewport({ ratio: 1 });
});

test.describe("once a report's reason is chosen", () => {
  test.beforeEach(async ({ api, app, page }) => {
    const { requestId, user } = await createRequest(api);
    await app.open({ signedInAs: user, screen: 'RequestDetail', params: { requestId } });
    await page.getByRole('button', { name: /^Report,/ }).click();
    await page.getByRole('radio', { name: 'Abuse or harassment' }).click();
  });

  test('the reason and the text field are in view', async ({ page }) => {
    await expect(page.getByRole('radio', { checked: true })).toBeInViewport();
    await expect(page.getByRole('textbox', { name: 'What happened?' })).toBeInViewport({
      ratio: 0.5,
    });
  });

  test('the other reasons return on request', async ({ page }) => {
    await page.getByRole('button', { name: 'Change the reason' }).click();

    await expect(page.getByRole('radio', { name: 'Fraud or a scam' })).toBeVisible();
  });
});

test.describe('with text at 200%', () => {
  for (const [screen, word] of [
    ['HelpNow', 'Emergency'],
    ['Account', 'Bookmarks'],
    ['Account', 'Meenakshi'],
  ] as const) {
    test(`${screen} keeps "${word}" on one line`, async ({ api, app, page }) => {
      await app.open({ signedInAs: await api.createAccount({ name: 'Meenakshi' }), screen });
      const title = page.getByText(word, { exact: true });
      await expect(title).toBeVisible();

      await emulateFontScale(page, 2);

      expect(await countLines(title)).toBe(1);
    });
  }

  test("a snackbar's action is on one line", async ({ api, app, page }) => {
    const { id: blogId } = await createBlog(api, {});
    await app.open({
      signedInAs: await api.createAccount(),
      screen: 'BlogReader',
      params: { blogId },
      language: 'hi',
    });
    await page.getByRole('button', { name: hi.bookmarks.add }).click();
    await page.getByRole('button', { name: hi.blogs.savedOnPhone }).click();
    const action = page.getByText(hi.common.undo);
    await expect(action).toBeVisible();

    await emulateFontScale(page, 2);

    expect(await countLines(action)).toBe(1);
  });

  test('the discard dialog shows its whole message', async ({ app, page }) => {
    await app.open({ screen: 'Register' });
    await page.getByRole('textbox', { name: 'Full name' }).fill('Asha');
    await page.getByRole('button', { name: 'Back' }).click();
    const message = page.getByText('What you typed here has not been saved.');
    await expect(message).toBeVisible();

    await emulateFontScale(page, 2);

    await expect(message).toBeInViewport({ ratio: 1 });
  });
});
