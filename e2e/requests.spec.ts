import type { Page } from '@playwright/test';
import type { TestApi } from '../dev/testApi';
import type { AppDriver } from './support/appDriver';
import { expect, test } from './support/fixtures';
import { createAcceptedRequest, reachRequestLimit, sendMessage } from './support/requests';

const MESSAGE_OF_25_CHARACTERS = 'The owner kept my deposit';

async function openNewAdvocate(app: AppDriver, api: TestApi) {
  const advocate = await api.createListedAdvocate();
  await app.open({
    signedInAs: await api.createAccount(),
    screen: 'AdvocateDetail',
    params: { accountId: advocate.account.id },
  });
  return advocate;
}

async function sendRequestFromDetail(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Send request' }).click();
  await page.getByRole('textbox', { name: 'Subject' }).fill('Flat deposit');
  await page.getByRole('textbox', { name: 'Message' }).fill(MESSAGE_OF_25_CHARACTERS);
  await page.getByRole('button', { name: 'Send request' }).click();
}

async function sendRequestAndLoseResponse(page: Page): Promise<void> {
  await page.route(
    '**/requests',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await sendRequestFromDetail(page);
  await expect(page.getByText('The connection dropped. Try again.')).toBeVisible();
}

async function writeMessage(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Write a message' }).fill(text);
  await page.getByRole('button', { name: 'Send message' }).click();
}

test('acceptance 7: a request is sent, read and accepted', async ({ app, api, page }) => {
  const user = await api.createAccount();
  const advocate = await api.createListedAdvocate();

  await app.open({
    signedInAs: user,
    screen: 'AdvocateDetail',
    params: { accountId: advocate.account.id },
  });
  await sendRequestFromDetail(page);
  await expect(page.getByRole('heading', { name: 'Request sent' })).toBeVisible();

  await app.open({ signedInAs: advocate });
  await page.getByRole('button', { name: 'Inbox, 1 unread' }).click();
  await page.getByRole('button', { name: 'Flat deposit, Sent' }).click();
  await expect(page.getByText('Read', { exact: true }).filter({ visible: true })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Flat deposit, Read' }).click();
  await page.getByRole('button', { name: 'Accept' }).click();
  await expect(page.getByText(user.account.email)).toBeVisible();

  await app.open({ signedInAs: user });
  await page.getByRole('button', { name: 'My requests, 1 unread' }).click();
  await expect(page.getByRole('button', { name: 'Flat deposit, Accepted' })).toBeVisible();
});

test('acceptance 8: a fourth sent request is refused with a message', async ({
  app,
  api,
  page,
}) => {
  const { user, advocate } = await reachRequestLimit(api);
  await app.open({
    signedInAs: user,
    screen: 'AdvocateDetail',
    params: { accountId: advocate.account.id },
  });

  await sendRequestFromDetail(page);

  await expect(page.getByText('You already have 3 requests')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue(
    MESSAGE_OF_25_CHARACTERS,
  );
  expect((await api.call('GET /inbox', { as: advocate })).items).toHaveLength(3);
});

test('an open conversation sends a message and shows the reply', async ({ app, api, page }) => {
  const { requestId, user, advocate } = await createAcceptedRequest(api);
  await app.open({ signedInAs: user, screen: 'RequestDetail', params: { requestId } });
  await page.getByRole('button', { name: 'Message', exact: true }).click();

  await writeMessage(page, 'When can we meet?');
  await expect
    .poll(() => api.call('GET /requests/unread', { as: advocate }))
    .toMatchObject({ inbox: 1 });
  await sendMessage(api, advocate, requestId, 'Tomorrow at four.');

  await expect(page.getByText('Tomorrow at four.')).toBeVisible();
  await expect
    .poll(() => api.call('GET /requests/unread', { as: user }))
    .toMatchObject({ mine: 0 });
});

test('a message written offline survives a restart and arrives once', async ({
  app,
  api,
  page,
}) => {
  const { requestId, user, advocate } = await createAcceptedRequest(api);
  await app.open({ signedInAs: user, screen: 'Conversation', params: { requestId } });
  await expect(page.getByText('No messages yet')).toBeVisible();
  await app.goOffline();
  await writeMessage(page, 'I have the agreement.');
  await expect(page.getByText("Not sent. You're offline.")).toBeVisible();

  await app.restoreNetwork();
  await app.open({ screen: 'Conversation', params: { requestId } });
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect
    .poll(() =>
      api.call('GET /requests/{id}/messages', { as: advocate, params: { id: requestId } }),
    )
    .toMatchObject({ items: [{ text: 'I have the agreement.' }] });
  await expect(page.getByText('I have the agreement.')).toHaveCount(1);
});

test('a request that is edited after a lost response replaces its first version', async ({
  app,
  api,
  page,
}) => {
  const advocate = await openNewAdvocate(app, api);
  await sendRequestAndLoseResponse(page);
  await page.getByRole('textbox', { name: 'Subject' }).fill('Shop deposit');
  await page.getByRole('button', { name: 'Send request' }).click();

  await page.getByRole('button', { name: 'Replace it with this version' }).click();

  await expect(page.getByRole('heading', { name: 'Request sent' })).toBeVisible();
  expect((await api.call('GET /inbox', { as: advocate })).items).toMatchObject([
    { subject: 'Shop deposit' },
  ]);
});

test('a request whose response is lost arrives once after a second tap', async ({
  app,
  api,
  page,
}) => {
  const advocate = await openNewAdvocate(app, api);
  await sendRequestAndLoseResponse(page);

  await page.getByRole('button', { name: 'Send request' }).click();

  await expect(page.getByRole('heading', { name: 'Request sent' })).toBeVisible();
  expect((await api.call('GET /inbox', { as: advocate })).items).toHaveLength(1);
});

test('scrolling a long conversation loads it back to the request', async ({ app, api, page }) => {
  const { requestId, user, advocate } = await createAcceptedRequest(api);
  for (let number = 1; number <= 45; number += 1)
    await sendMessage(api, advocate, requestId, `Point ${number}.`);
  await app.open({ signedInAs: user, screen: 'Conversation', params: { requestId } });
  await page.getByText('Point 45.').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(page.getByText('Request accepted on')).toBeInViewport({ timeout: 1000 });
  }).toPass();

  await expect(page.getByText('Point 1.')).toBeInViewport();
});

test("a removed conversation leaves nothing in the phone's storage", async ({ app, api, page }) => {
  const { requestId, user, advocate } = await createAcceptedRequest(api);
  await sendMessage(api, advocate, requestId, 'Tomorrow at four.');
  const readStorage = (): Promise<string> => page.evaluate(() => JSON.stringify(localStorage));
  await app.open({ signedInAs: user });
  await page.getByRole('button', { name: 'My requests' }).click();
  await page.getByRole('button', { name: ', Accepted' }).click();
  await page.getByRole('textbox', { name: 'Write a message' }).fill('I cannot come');
  await page.getByRole('button', { name: 'Request details' }).click();
  await expect.poll(readStorage).toContain('Tomorrow at four.');

  await page.getByRole('button', { name: 'Remove from my list' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();

  await expect(page.getByText('No requests yet')).toBeVisible();
  await expect.poll(readStorage).not.toContain(requestId);
});

test('the snackbar stays above a tall footer', async ({ app, api, page }) => {
  const { requestId, advocate } = await createAcceptedRequest(api);
  await app.open({ signedInAs: advocate, screen: 'RequestDetail', params: { requestId } });
  await page.getByRole('button', { name: /^Block/ }).click();

  await page.getByRole('dialog').getByRole('button', { name: 'Block' }).click();

  const notice = page.getByText('You have blocked this person.');
  const snackbar = page.getByRole('status').filter({ hasText: 'is blocked' });
  await expect(async () => {
    const { y, height } = (await snackbar.boundingBox())!;
    expect(y + height).toBeLessThan((await notice.boundingBox())!.y);
  }).toPass();
});
