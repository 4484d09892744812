import { expect, test } from './support/fixtures';

test('a double tap leaves the dialog that it opened on screen', async ({ api, app, page }) => {
  await app.open({ signedInAs: await api.createAccount(), screen: 'Account' });

  await page.getByRole('button', { name: 'Edit name' }).dblclick();

  await page.getByRole('textbox', { name: 'Full name' }).fill('Asha Rao');
  await expect(page.getByRole('dialog')).toBeVisible();
});
