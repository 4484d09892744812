import { expect, scenario } from '../support/scenario';

scenario('account', async ({ app, page, logins, capture }) => {
  await app.open({ signedInAs: logins.editor, screen: 'Account', language: 'hi' });
  await capture('account-editor-hindi');
  await page.getByRole('button', { name: 'डेटा मिटाने का अनुरोध करें' }).click();
  await capture('deletion-sheet-hindi', { small: true });
  await app.open({ signedInAs: logins.advocate, screen: 'Account' });
  await capture('account-advocate', { small: true, largeText: true });
  await app.open({ signedInAs: logins.user, screen: 'Account' });
  await capture('account');
  await page.getByRole('button', { name: 'Edit name' }).click();
  await capture('edit-name');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Request data deletion' }).click();
  await capture('deletion-sheet', { small: true, largeText: true });
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Export my data' }).click();
  await capture('export-sheet');
  await page.getByRole('textbox', { name: 'Your password' }).fill('wrong-password');
  await page.getByRole('button', { name: 'Get my file' }).click();
  await expect(page.getByText(/incorrect/)).toBeVisible();
  await capture('export-refused');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'About Pairvi' }).click();
  await capture('about');
  await page.getByRole('button', { name: 'Back' }).click();
  await app.goOffline();
  await page.getByRole('button', { name: 'Sign out', exact: true }).scrollIntoViewIfNeeded();
  await capture('account-offline');
});

scenario('change password', async ({ app, page, logins, capture }) => {
  await app.open({ signedInAs: logins.user, screen: 'ChangePassword' });
  await page.getByRole('textbox', { name: 'Current password' }).fill('wrong-password');
  await page.getByRole('textbox', { name: 'New password' }).fill('harbour-lantern-5521');
  await page.getByRole('button', { name: 'Change password' }).click();
  await expect(page.getByText(/incorrect/).first()).toBeVisible();
  await capture('change-password-refused');
});

scenario('change email', async ({ app, page, logins, capture }) => {
  await app.open({ signedInAs: logins.user, screen: 'Account' });
  await page.getByRole('button', { name: 'Change email' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await capture('change-email-invalid', { small: true });
});

scenario('session expiry', async ({ app, page, logins, capture }) => {
  await app.refuseRoute('GET /advocates', 'Please sign in again.', 401);
  await app.open({ signedInAs: logins.user });
  await expect(page.getByText('Your session has ended.')).toBeVisible();
  await capture('session-expired');
});

scenario('error boundary', async ({ app, page, logins, capture }) => {
  await app.stubRoute('GET /advocates', { items: [{}], nextCursor: null });
  await app.open({ signedInAs: logins.user });
  await expect(page.getByRole('button', { name: 'Start again' })).toBeVisible();
  await capture('error-boundary');
});
