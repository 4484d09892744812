import type { AddedRequest } from '../../dev/standIn/requestFactories';
import type { TestApi } from '../../dev/testApi';
import { createAcceptedRequest, createRequest, sendMessage } from '../support/requests';
import { expect, scenario } from '../support/scenario';

const LAST_MESSAGE = 'Bring both on Monday at 4 pm. We will start with a legal notice.';

async function exchangeMessages(
  api: TestApi,
  { requestId, user, advocate }: AddedRequest,
): Promise<void> {
  await sendMessage(api, advocate, requestId, 'Do you have a written rent agreement?');
  await sendMessage(api, user, requestId, 'Yes, and the bank receipt for the deposit.');
  await sendMessage(api, advocate, requestId, LAST_MESSAGE);
}

scenario('conversation', async ({ app, api, page, capture }) => {
  const request = await createAcceptedRequest(api);
  const target = { screen: 'Conversation', params: { requestId: request.requestId } } as const;
  await app.open({ signedInAs: request.user, ...target });
  await expect(page.getByText('No messages yet')).toBeVisible();
  await capture('conversation-empty');

  await exchangeMessages(api, request);
  await app.open({ ...target, language: 'hi' });
  await expect(page.getByText(LAST_MESSAGE)).toBeVisible();
  await capture('conversation-hindi');

  await app.open(target);
  await expect(page.getByText(LAST_MESSAGE)).toBeVisible();
  await capture('conversation', { small: true, largeText: true });

  await app.goOffline();
  await page.getByRole('textbox', { name: 'Write a message' }).fill('Thank you. I will be there.');
  await page.getByRole('button', { name: 'Send message' }).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('conversation-offline');

  await app.restoreNetwork();
  await expect(page.getByText('1 message not sent')).toBeVisible();
  await capture('conversation-unsent-reminder');

  await app.stallRoute('POST /requests/{id}/messages');
  await expect(page.getByRole('status')).toBeHidden({ timeout: 15_000 });
  await page.getByRole('button', { name: 'Retry' }).click();
  await capture('conversation-sending');
});

scenario('stored conversation', async ({ app, api, page, capture }) => {
  const request = await createAcceptedRequest(api, {
    preferredMethod: 'phone',
    phone: '98765 43210',
  });
  const { requestId, user, advocate } = request;
  await sendMessage(
    api,
    user,
    requestId,
    'My brother is on 98765 43211. The case is CC 123456/2024.',
  );
  await sendMessage(
    api,
    advocate,
    requestId,
    'Write to office@example.com, or see www.example.com.',
  );
  const target = { screen: 'Conversation', params: { requestId } } as const;

  await app.failRoute('GET /requests/{id}/messages');
  await app.open({ signedInAs: advocate, ...target });
  await expect(page.getByText('This did not load')).toBeVisible();
  await capture('conversation-error');

  await app.goOffline();
  await app.open(target);
  await expect(page.getByText('Messages may be missing here')).toBeVisible();
  await capture('conversation-never-loaded');

  await app.restoreNetwork();
  await expect(page.getByRole('link', { name: '98765 43211' })).toBeVisible();
  await capture('conversation-links', { small: true, largeText: true });

  await app.failRoute('GET /requests/{id}/messages');
  await app.open(target);
  await expect(page.getByText('could not check for new messages')).toBeVisible();
  await capture('conversation-outdated');
});

scenario('offline inbox', async ({ app, api, page, capture }) => {
  const request = await createAcceptedRequest(api, {
    preferredMethod: 'phone',
    phone: '98765 43210',
  });
  await exchangeMessages(api, request);
  await sendMessage(api, request.user, request.requestId, 'May I come at 5 instead?');
  await app.open({ signedInAs: request.advocate, screen: 'Inbox' });
  await page.getByRole('button', { name: '1 unread' }).click();
  await expect(page.getByText('New messages')).toBeVisible();
  await page.getByRole('textbox', { name: 'Write a message' }).fill('Yes, and please bring');
  await capture('conversation-unread');

  await app.goOffline();
  await app.open({ screen: 'Inbox' });
  await page.getByRole('searchbox').fill('098765 43210');
  await expect(page.getByText('Showing only what is on this phone')).toBeVisible();
  await expect(page.getByText('Draft: Yes, and please bring')).toBeVisible();
  await capture('inbox-offline-search', { small: true });

  await page.getByRole('searchbox').fill('cheque');
  await expect(page.getByText('None found on this phone')).toBeVisible();
  await capture('inbox-offline-no-match', { small: true });
});

scenario('unanswered request', async ({ app, api, page, capture }) => {
  const { requestId, advocate } = await createRequest(api);
  await api.call('POST /inbox/{id}/read', { as: advocate, params: { id: requestId } });
  await app.open({ signedInAs: advocate });
  await expect(page.getByText('1 request to answer')).toBeVisible();
  await capture('home-unanswered', { small: true });

  await app.open({ language: 'hi' });
  await expect(page.getByText('1 अनुरोध का जवाब बाकी')).toBeVisible();
  await capture('home-unanswered-hindi');
});

scenario('unsent text', async ({ app, api, page, capture }) => {
  const { requestId, user, advocate } = await createAcceptedRequest(api);
  await app.failRoute('POST /requests/{id}/messages');
  await app.open({ signedInAs: user, screen: 'Conversation', params: { requestId } });
  await page.getByRole('textbox', { name: 'Write a message' }).fill('I found the receipt.');
  await page.getByRole('button', { name: 'Send message' }).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();

  await app.open({ screen: 'ContactRequest', params: { advocateId: advocate.account.id } });
  await expect(page.getByText(advocate.account.name).last()).toBeVisible();
  await page.getByRole('textbox', { name: 'Subject' }).fill('Notice from my employer');
  await app.open({ screen: 'MyRequests' });
  await expect(page.getByRole('button', { name: /^Draft to/ })).toBeVisible();
  await capture('my-requests-unsent', { small: true });
});

scenario('block', async ({ app, api, page, capture }) => {
  const request = await createAcceptedRequest(api);
  await exchangeMessages(api, request);
  await app.open({ signedInAs: request.user, screen: 'BlockedPeople' });
  await expect(page.getByText('You have not blocked anyone')).toBeVisible();
  await capture('blocked-people-empty');

  await app.open({ screen: 'Conversation', params: { requestId: request.requestId } });
  await page.getByRole('button', { name: 'Request details' }).click();
  await page.getByRole('button', { name: /^Block,/ }).click();
  await capture('block-confirmation');

  await page.getByRole('button', { name: 'Block', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Unblock' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('status')).toBeHidden();
  await capture('conversation-blocked');

  await app.open({ screen: 'BlockedPeople' });
  await expect(page.getByRole('button', { name: 'Unblock' })).toBeVisible();
  await capture('blocked-people', { small: true, largeText: true });
});

scenario('report', async ({ app, api, page, logins, capture }) => {
  const request = await createAcceptedRequest(api);
  await exchangeMessages(api, request);
  await app.open({
    signedInAs: request.user,
    screen: 'RequestDetail',
    params: { requestId: request.requestId },
  });
  await page.getByRole('button', { name: /^Report,/ }).click();
  await page.getByRole('button', { name: 'Send report' }).click();
  await capture('report-invalid');

  await page.getByRole('radio', { name: 'False identity' }).click();
  await page
    .getByRole('textbox', { name: 'What happened?' })
    .fill('Someone else met me at the office.');
  await capture('report', { small: true });
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('Report sent')).toBeVisible();

  await app.open({ signedInAs: logins.editor, screen: 'ReportQueue' });
  await page.getByRole('radio', { name: 'Upheld' }).click();
  await expect(page.getByText('No upheld reports')).toBeVisible();
  await capture('report-queue-empty');

  await page.getByRole('radio', { name: 'Open' }).click();
  await capture('report-queue');

  await page.getByRole('button', { name: 'False identity' }).last().click();
  await expect(page.getByText('What was sent')).toBeVisible();
  await capture('report-detail', { small: true });

  await page.getByText('Deciding closes').scrollIntoViewIfNeeded();
  await capture('report-evidence');
});
