import { expect, scenario } from '../support/scenario';

scenario('sign in', async ({ app, page, capture }) => {
  await app.open();
  await capture('sign-in', { small: true, largeText: true });
  await page.getByRole('textbox', { name: 'Email' }).fill('asha@example.com');
  await page.getByRole('textbox', { name: 'Password' }).fill('wrong-password');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByText('Email or password is incorrect.')).toBeVisible();
  await capture('sign-in-refused');

  await page.getByRole('button', { name: 'Forgot password' }).click();
  await capture('forgot-password');
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByRole('textbox', { name: 'Code from the email' }).fill('12345678');
  await page.getByRole('textbox', { name: 'New password' }).fill('harbour-lantern-5521');
  await page.getByRole('button', { name: 'Save and sign in' }).click();
  await expect(page.getByRole('button', { name: 'Save and sign in' })).toBeEnabled();
  await capture('reset-password-refused');

  await app.goOffline();
  await app.open({ language: 'hi' });
  await capture('sign-in-offline-hindi', { small: true });
});

scenario('register', async ({ app, page, capture }) => {
  await app.open();
  await page.getByRole('button', { name: 'Create account' }).click();
  await expect(page.getByText('Questions or complaints')).toBeVisible();
  await capture('register', { small: true });
  await page.getByRole('button', { name: 'Create account' }).click();
  await capture('register-invalid');
  await page.getByRole('textbox', { name: 'Full name' }).fill('Asha');
  await page.getByRole('button', { name: 'Back' }).click();
  await capture('register-discard', { small: true, largeText: true });
});

scenario('help now', async ({ app, page, capture }) => {
  await app.open();
  await page.getByRole('button', { name: 'Need help right now?' }).click();
  await capture('help-now', { largeText: true });
  await app.open({ language: 'hi' });
  await page.getByRole('button', { name: 'अभी मदद चाहिए?' }).click();
  await capture('help-now-hindi');
});
