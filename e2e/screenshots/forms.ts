import { expect, scenario } from '../support/scenario';

scenario('form list', async ({ app, api, page, logins, capture }) => {
  const firstDownloadButton = page.getByRole('button', { name: /^Download .*(PDF|DOCX)$/ }).first();
  await app.open({ signedInAs: logins.user, screen: 'Forms' });
  await expect(firstDownloadButton).toBeVisible();
  await capture('list', { small: true, largeText: true });

  await firstDownloadButton.click();
  await expect(page.getByText('Form saved')).toBeVisible();
  await capture('list-saved');

  await app.open({ screen: 'Forms' });
  await app.stallRoute('GET /forms/{id}/file');
  await firstDownloadButton.click();
  await capture('list-downloading');

  await app.failRoute('GET /forms/{id}/file');
  await firstDownloadButton.click();
  await expect(page.getByText('Download failed')).toBeVisible();
  await capture('list-download-failed', { small: true, largeText: true });

  const { items } = await api.call('GET /forms', { as: logins.user });
  const updatedAt = new Date().toISOString();
  await app.stubRoute('GET /forms', {
    items: items.map((form) => ({ ...form, fileId: 'newer', updatedAt })),
    nextCursor: null,
  });
  await app.open({ screen: 'Forms' });
  await expect(page.getByText('Get new version')).toBeVisible();
  await capture('list-newer-file');

  await app.open({ screen: 'Forms', language: 'hi' });
  await expect(page.getByText('नया वर्ज़न लें')).toBeVisible();
  await capture('list-hindi', { small: true });

  await app.goOffline();
  await app.open({ screen: 'Forms' });
  await expect(page.getByRole('heading', { name: 'On this phone' })).toBeVisible();
  await capture('list-offline');
});

scenario('form list states', async ({ app, page, logins, capture }) => {
  await app.open({ signedInAs: logins.user, screen: 'Forms' });
  await page.getByRole('searchbox').fill('wakalatnama');
  await expect(page.getByRole('button', { name: /^Download .*PDF$/ })).toHaveCount(1);
  await capture('list-search');

  await page.getByRole('searchbox').fill('passport');
  await expect(page.getByText('No forms match.')).toBeVisible();
  await capture('list-no-match');

  await app.stallRoute('GET /forms');
  await app.open({ screen: 'Forms' });
  await capture('list-loading');

  await app.failRoute('GET /forms');
  await app.open({ screen: 'Forms' });
  await expect(page.getByText('This did not load')).toBeVisible();
  await capture('list-error');
});

scenario('downloads', async ({ app, page, logins, capture }) => {
  await app.open({ signedInAs: logins.user, screen: 'Downloads' });
  await capture('downloads-empty');

  await page.getByRole('button', { name: 'No articles saved' }).click();
  await page.getByRole('radio', { name: 'Money' }).click();
  await page.getByRole('button', { name: 'A cheque has bounced' }).click();
  await page.getByRole('button', { name: 'Save for offline' }).click();
  for (const name of ['Notice for a bounced cheque, DOCX', 'Vakalatnama, PDF']) {
    await page.getByRole('button', { name: `Download ${name}` }).click();
    await expect(page.getByRole('button', { name: `Open or share ${name}` })).toBeVisible();
  }
  await app.open({ screen: 'Acts' });
  await page.getByRole('button', { name: 'Sample Tenancy Act' }).click();
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await app.open({ screen: 'Downloads' });
  await capture('downloads', { small: true, largeText: true });

  await page.getByRole('button', { name: 'Remove Vakalatnama' }).click();
  await capture('downloads-confirmation');

  await app.open({ screen: 'Downloads', language: 'hi' });
  await capture('downloads-hindi');

  await app.stubRoute('GET /forms', { items: [], nextCursor: null });
  await app.open({ screen: 'Downloads', language: 'en' });
  await expect(page.getByText('This form is no longer published')).toHaveCount(2);
  await capture('downloads-withdrawn', { small: true, largeText: true });

  await app.goOffline();
  await app.open({ screen: 'Forms', language: 'hi' });
  await expect(page.getByText('यह फ़ॉर्म अब हटा लिया गया है')).toHaveCount(2);
  await capture('list-offline-withdrawn');
});
