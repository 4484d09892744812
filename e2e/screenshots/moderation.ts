import type { LaunchOptions, Session } from '../../dev/launch';
import type { TestApi } from '../../dev/testApi';
import { TEST_PASSWORD } from '../../dev/testInputs';
import { moderation as english } from '../../src/i18n/en/moderation';
import { moderation as hindi } from '../../src/i18n/hi/moderation';
import { createAcceptedRequest, createRequest } from '../support/requests';
import { expect, scenario } from '../support/scenario';

const TEXTS = { en: english, hi: hindi };

async function createReportAbout(api: TestApi, user: Session): Promise<string> {
  const { requestId, advocate } = await createRequest(api, { user });
  const { id } = await api.call('POST /requests/{id}/report', {
    as: advocate,
    params: { id: requestId },
    body: { reason: 'spam' },
  });
  return id;
}

for (const language of ['en', 'hi'] as const) {
  const { reportQueue, suspensions, ownSuspension, deletions, audit } = TEXTS[language];

  scenario(`suspension and erasure in ${language}`, async ({ api, app, page, logins, capture }) => {
    const user = await api.createAccount({ name: 'Vikram Chaturvedi' });
    await api.call('POST /editor/reports/{id}/resolve', {
      as: logins.editor,
      params: { id: await createReportAbout(api, user) },
      body: { status: 'upheld' },
    });
    await createReportAbout(api, user);
    const params = { reportId: await createReportAbout(api, user) };
    const deletion = await api.call('POST /me/deletion', { as: user });

    await app.open({ signedInAs: logins.editor, screen: 'ReportDetail', params, language });
    await expect(page.getByText(reportQueue.evidence)).toBeVisible();
    await capture(`report-history-${language}`, { small: true });

    await page.getByRole('button', { name: suspensions.upholdAndSuspend }).click();
    await capture(`suspend-${language}`, { small: true });
    await page.getByRole('button', { name: suspensions.suspendConfirm, exact: true }).click();
    await expect(page.getByText(suspensions.suspended)).toBeVisible();

    await app.open({ screen: 'ReportDetail', params, language });
    await expect(page.getByText(reportQueue.evidenceClosed)).toBeVisible();
    await capture(`report-decided-${language}`, { small: true });
    await page.getByRole('button', { name: reportQueue.reopen }).click();
    await capture(`reopen-${language}`, { small: true });
    await page.getByRole('button', { name: reportQueue.reopenConfirm, exact: true }).click();
    await expect(page.getByText(reportQueue.evidence)).toBeVisible();

    await app.open({ screen: 'ReportQueue', language });
    await page.getByRole('radio', { name: reportQueue.statuses.suspended }).click();
    await expect(page.getByText(user.account.email)).toBeVisible();
    await capture(`suspended-${language}`, { small: true });

    await app.open({ screen: 'DeletionQueue', language });
    const eraseButton = page.getByRole('button', { name: user.account.name }).last();
    await eraseButton.scrollIntoViewIfNeeded();
    await capture(`deletion-${language}`, { small: true });
    await eraseButton.click();
    await expect(page.getByText(deletions.reviewReports)).toBeVisible();
    await capture(`erase-${language}`, { small: true });

    await app.open({ screen: 'AuditLog', language });
    await page.getByRole('searchbox', { name: audit.searchPlaceholder }).fill('chaturvedi');
    await expect(page.getByText(reportQueue.results.upheld).first()).toBeVisible();
    await capture(`audit-search-${language}`, { small: true });

    await api.call('POST /editor/deletions/{id}/complete', {
      as: logins.editor,
      params: { id: deletion.id },
    });
    await app.open({ screen: 'AuditLog', language });
    await expect(page.getByText(deletions.erasedAccount).first()).toBeVisible();
    await capture(`audit-erased-${language}`, { small: true });
  });

  scenario(`a suspended advocate in ${language}`, async ({ api, app, page, logins, capture }) => {
    const { advocate, requestId } = await createRequest(api);
    const otherAdvocate = await api.createListedAdvocate();
    await api.call('POST /editor/reports/{id}/suspend', {
      as: logins.editor,
      params: { id: await createReportAbout(api, advocate) },
    });
    const launches: Record<string, LaunchOptions> = {
      home: {},
      account: { screen: 'Account' },
      visibility: { screen: 'Visibility' },
      request: { screen: 'RequestDetail', params: { requestId } },
      profile: { screen: 'AdvocateDetail', params: { accountId: otherAdvocate.account.id } },
    };

    for (const [name, launch] of Object.entries(launches)) {
      await app.open({ ...launch, signedInAs: advocate, language });
      await expect(page.getByText(ownSuspension.title).last()).toBeVisible();
      await capture(`own-suspension-${name}-${language}`, { small: true });
    }
  });
}

scenario('refusals', async ({ api, app, page, logins, capture }) => {
  const { user, requestId } = await createAcceptedRequest(api);
  const params = { id: await createReportAbout(api, user) };

  await app.open({ signedInAs: user, screen: 'Conversation', params: { requestId } });
  await page.getByRole('textbox').fill('Are you there?');
  await api.call('POST /editor/reports/{id}/suspend', { as: logins.editor, params });
  await page.getByRole('button', { name: /^Send/ }).click();
  await expect(page.getByText(english.ownSuspension.howToAppeal)).toBeVisible();
  await capture('message-refused', { small: true });

  await api.call('POST /me/deletion', { as: user });
  await app.open();
  await page.getByLabel('Email', { exact: true }).fill(user.account.email);
  await page.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByText('You asked us to delete')).toBeVisible();
  await capture('sign-in-refused', { small: true });
});
