import { SAMPLE_REQUEST } from '../../dev/standIn/requestFactories';
import { createRequest, reachRequestLimit } from '../support/requests';
import { expect, scenario } from '../support/scenario';

const ALL_SIZES = { small: true, largeText: true };

const LISTS = [
  {
    name: 'my-requests',
    screen: 'MyRequests',
    route: 'GET /requests/mine',
    login: 'user',
    emptyTitle: 'No requests yet',
  },
  {
    name: 'inbox',
    screen: 'Inbox',
    route: 'GET /inbox',
    login: 'advocate',
    emptyTitle: 'Your inbox is empty',
  },
] as const;

scenario('contact request', async ({ app, api, page, capture }) => {
  const { requestId, user, advocate } = await reachRequestLimit(api);
  const params = { advocateId: advocate.account.id, subject: 'The owner kept my deposit' };
  const sendButton = page.getByRole('button', { name: 'Send request' });
  await app.open({ signedInAs: user, screen: 'ContactRequest', params });
  await capture('form', ALL_SIZES);

  await page.getByRole('radio', { name: 'Phone' }).click();
  await sendButton.click();
  await capture('form-invalid');

  await page.getByRole('textbox', { name: 'Message' }).fill(SAMPLE_REQUEST.message);
  await page.getByRole('textbox', { name: 'Your phone number' }).fill('98765 43210');
  await sendButton.click();
  await expect(page.getByText('You already have 3')).toBeVisible();
  await capture('form-refused');

  await app.goOffline();
  await capture('form-offline');

  await app.restoreNetwork();
  await api.call('POST /inbox/{id}/read', { as: advocate, params: { id: requestId } });
  await sendButton.click();
  await expect(page.getByText('Request sent')).toBeVisible();
  await capture('form-sent');

  await app.open({
    screen: 'ContactRequest',
    params: { ...params, subject: 'डिपॉज़िट वापस नहीं मिला' },
    language: 'hi',
  });
  await capture('form-hindi');
});

for (const { name, screen, route, login, emptyTitle } of LISTS) {
  scenario(name, async ({ app, page, logins, capture }) => {
    await app.open({ signedInAs: logins[login], screen });
    await expect(page.getByRole('button', { name: ', Accepted' }).first()).toBeVisible();
    await capture(name, ALL_SIZES);

    await app.open({ screen, language: 'hi' });
    await expect(page.getByRole('button', { name: ', स्वीकार' }).first()).toBeVisible();
    await capture(`${name}-hindi`);

    await app.stubRoute(route, { items: [], nextCursor: null });
    await app.open({ screen });
    await expect(page.getByText(emptyTitle)).toBeVisible();
    await capture(`${name}-empty`);
  });

  scenario(`${name} without stored rows`, async ({ app, page, logins, capture }) => {
    await app.stallRoute(route);
    await app.open({ signedInAs: logins[login], screen });
    await capture(`${name}-loading`);

    await app.failRoute(route);
    await app.open({ screen });
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
    await capture(`${name}-error`);

    await app.goOffline();
    await capture(`${name}-offline`);
  });
}

scenario('received request', async ({ app, api, page, capture }) => {
  const { requestId, advocate } = await createRequest(api, {
    preferredMethod: 'phone',
    phone: '9876543210',
  });
  await createRequest(api, { advocate });
  const target = { screen: 'RequestDetail', params: { requestId } } as const;
  await app.open({ signedInAs: advocate, ...target });
  await expect(page.getByText('Read', { exact: true })).toBeVisible();
  await capture('received', ALL_SIZES);

  await page.getByRole('button', { name: 'Decline' }).click();
  await capture('received-decline');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Accept' }).click();
  await expect(page.getByRole('button', { name: 'Call' })).toBeVisible();
  await capture('received-accepted', ALL_SIZES);

  await app.open({ ...target, language: 'hi' });
  await expect(page.getByRole('button', { name: 'कॉल' })).toBeVisible();
  await capture('received-accepted-hindi');

  await api.call('POST /requests/{id}/archive', { as: advocate, params: { id: requestId } });
  await app.open({ screen: 'Inbox' });
  await page.getByRole('searchbox', { name: 'Name, phone or any word' }).fill('deposit');
  await expect(page.getByRole('button', { name: ', Archived' })).toBeVisible();
  await capture('inbox-search', { small: true });
});

scenario('unanswered request', async ({ app, api, page, capture }) => {
  const { requestId, user, advocate } = await createRequest(api);
  await createRequest(api, { advocate });
  const target = { screen: 'RequestDetail', params: { requestId } } as const;
  await app.open({ signedInAs: advocate, ...target });
  await page.getByRole('button', { name: 'Archive,' }).click();
  await capture('received-archive', { small: true });

  await page.getByRole('button', { name: 'Archive only' }).click();
  await expect(page.getByRole('button', { name: 'Next request' })).toBeVisible();
  await capture('received-archived');

  await api.call('POST /requests/{id}/withdraw', { as: user, params: { id: requestId } });
  await app.open(target);
  await expect(page.getByText('The sender withdrew this request')).toBeVisible();
  await capture('received-withdrawn');
});

scenario('sent request', async ({ app, api, page, capture }) => {
  const { requestId, user, advocate } = await createRequest(api);
  const target = { screen: 'RequestDetail', params: { requestId } } as const;
  await app.open({ signedInAs: user, ...target });
  await expect(page.getByText(SAMPLE_REQUEST.subject)).toBeVisible();
  await capture('sent', ALL_SIZES);

  await page.getByRole('button', { name: 'Withdraw request' }).click();
  await capture('sent-withdraw');

  const body = {
    note: 'I am in trial until March. Please try an advocate who handles rent matters.',
  };
  await api.call('POST /inbox/{id}/decline', { as: advocate, params: { id: requestId }, body });
  await app.open(target);
  await expect(page.getByText(body.note)).toBeVisible();
  await capture('sent-declined', { small: true });

  await app.refuseRoute('GET /requests/{id}', 'This request is no longer available.', 404);
  await app.open(target);
  await expect(page.getByText('Not available', { exact: true })).toBeVisible();
  await capture('sent-erased');
});

scenario('preset decline note', async ({ app, api, page, capture }) => {
  const { requestId, user, advocate } = await createRequest(api);
  const target = { screen: 'RequestDetail', params: { requestId } } as const;
  await app.open({ signedInAs: advocate, ...target });
  await page.getByRole('button', { name: 'Decline' }).click();
  await page.getByRole('checkbox', { name: 'No time now' }).click();
  await page.getByRole('checkbox', { name: 'Legal aid' }).click();
  await page.getByRole('button', { name: 'Decline request' }).click();
  await expect(page.getByText('Your note')).toBeVisible();

  await app.open({ signedInAs: user, language: 'hi', ...target });
  await page.getByText('अभी नया मामला लेना').scrollIntoViewIfNeeded();
  await capture('sent-declined-hindi', ALL_SIZES);
});

scenario('earlier request', async ({ app, api, page, capture }) => {
  const { user, advocate } = await createRequest(api);
  await app.open({
    signedInAs: user,
    screen: 'AdvocateDetail',
    params: { accountId: advocate.account.id },
  });
  const requestLink = page.getByRole('button', { name: 'Your request was sent' });
  await expect(requestLink).toBeVisible();
  await capture('profile-history', ALL_SIZES);

  await page.getByRole('button', { name: 'Send request' }).click();
  await expect(page.getByText('You already wrote to this advocate')).toBeVisible();
  await capture('form-already-sent');

  await page.getByRole('button', { name: 'Back' }).click();
  await requestLink.click();
  await page.getByRole('button', { name: 'Report,' }).click();
  await page.getByRole('radio', { name: 'Abuse or harassment' }).click();
  await page.getByRole('checkbox', { name: 'Also block them' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByRole('button', { name: 'Unblock' })).toBeVisible();
  await capture('sent-reported');

  await page.getByRole('button', { name: 'Remove from my list' }).click();
  await capture('sent-remove', { small: true });

  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await capture('profile-blocked');

  const { account } = await api.createListedAdvocate();
  await app.open({ screen: 'ContactRequest', params: { advocateId: account.id } });
  await expect(page.getByText('Use your last request')).toBeVisible();
  await capture('form-reuse');
});

scenario('long request', async ({ app, api, page, capture }) => {
  const { advocate } = await createRequest(api, {
    user: await api.createAccount({
      name: 'Venkata Satya Lakshminarasimha Subrahmanyam Chodavarapu',
    }),
    subject:
      'Partition of ancestral agricultural land between four brothers after an unregistered family settlement',
    message: 'Our father left eleven acres and a house, and no will. '.repeat(18),
  });
  await app.open({ signedInAs: advocate, screen: 'Inbox' });
  const card = page.getByRole('button', { name: 'Partition' });
  await expect(card).toBeVisible();
  await capture('inbox-long');

  await card.click();
  await capture('received-long');
});
