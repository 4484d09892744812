import { TEST_PASSWORD } from '../dev/testInputs';
import { expect, test } from './support/fixtures';

test('the mailed code resets the password and signs in', async ({ api, app, backend, page }) => {
  const { email } = (await api.createAccount()).account;
  const findCode = () => backend.mail.find(({ to }) => to === email)?.text.match(/\d{8}/)?.[0];
  await app.open();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Forgot password' }).click();
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect.poll(findCode).toBeDefined();

  await page.getByRole('textbox', { name: 'Code from the email' }).fill(findCode() ?? '');
  await page.getByRole('textbox', { name: 'New password' }).fill('harbour-lantern-5521');
  await page.getByRole('button', { name: 'Save and sign in' }).click();

  await expect(page.getByRole('heading', { name: 'Find an advocate' })).toBeVisible();
});

test('a session that the server ended leads back to Sign in', async ({ api, app, page }) => {
  const session = await api.createAccount();
  await api.call('POST /auth/logout', { as: session });

  await app.open({ signedInAs: session });

  await expect(page.getByText('Your session has ended. Please sign in again.')).toBeVisible();
});

test('a link to an advocate opens after sign-in', async ({ api, app, page }) => {
  const advocate = await api.createListedAdvocate({ displayName: 'Lalrin Puii' });
  const { email } = (await api.createAccount()).account;
  await app.open();
  await page.goto(new URL(`/advocates/${advocate.account.id}`, page.url()).href);

  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(TEST_PASSWORD);
  await page.getByRole('button', { name: 'Sign in' }).click();

  await expect(page.getByRole('heading', { name: 'Lalrin Puii' })).toBeVisible();
});

test("Export my data shares a file with the account's data", async ({ api, app, page }) => {
  const session = await api.createAccount();
  await app.open({ signedInAs: session, screen: 'Account' });

  await page.getByRole('button', { name: 'Export my data' }).click();
  await page.getByRole('textbox', { name: 'Your password' }).fill(TEST_PASSWORD);
  await page.getByRole('button', { name: 'Get my file' }).click();

  await expect.poll(() => app.listSharingCalls()).toHaveLength(1);
  expect(String(await app.readFile('account/pairvi-data.json'))).toContain(session.account.email);
});
