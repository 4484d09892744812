import { expect, test } from './support/fixtures';
import { createAcceptedRequest, sendMessage } from './support/requests';

test('after an offline launch, an advocate rereads a conversation and calls the client', async ({
  app,
  api,
  page,
}) => {
  const request = await createAcceptedRequest(api, {
    preferredMethod: 'phone',
    phone: '98765 43210',
  });
  await sendMessage(api, request.user, request.requestId, 'I am outside court 4.');
  const row = page.getByRole('button', { name: 'Deposit not returned' });
  const message = page.getByLabel('I am outside court 4.');
  await app.open({ signedInAs: request.advocate, screen: 'Inbox' });
  await row.click();
  await expect(message).toBeVisible();

  await app.goOffline();
  await app.open({ screen: 'Inbox' });
  await row.click();
  await page.getByRole('button', { name: /^Call / }).click();

  await expect(message).toBeVisible();
  expect(JSON.stringify(await app.listSharingCalls())).toContain('tel:+919876543210');
});
