import { captureQueryStates } from '../support/queryStates';
import { expect, scenario } from '../support/scenario';

scenario('acts tab', async ({ app, page, logins, capture }) => {
  const launchOptions = { signedInAs: logins.user, screen: 'Acts' } as const;
  await captureQueryStates({ app, page, capture }, 'acts', 'GET /acts', launchOptions);
  await app.open(launchOptions);
  await expect(page.getByText('All acts')).toBeVisible();
  await capture('acts', { small: true });

  for (const [name, searchText] of Object.entries({
    phrase: 'security deposit',
    mapping: 'IPC 420',
    'number-with-word': '6 deposit',
    schedule: 'article 2 STA',
    'missing-act': 'motor vehicles act',
    empty: 'qzxv',
  })) {
    const response = page.waitForResponse(/\/search\?/);
    await page.getByRole('searchbox').fill(searchText);
    await response;
    await capture(`search-${name}`);
  }
  await page.getByRole('searchbox').fill('deposit');
  await expect(page.getByRole('heading', { name: 'Sections' })).toBeVisible();
  await app.goOffline();
  await expect(page.getByRole('searchbox')).toBeDisabled();
  await capture('search-offline', { small: true });
  await app.restoreNetwork();
  await app.stubRoute('GET /acts', { items: [], nextCursor: null });
  await app.open(launchOptions);
  await capture('acts-empty');
});

scenario('reading an act', async ({ app, page, logins, capture }) => {
  await app.open({ signedInAs: logins.user, screen: 'Acts' });
  await page.getByRole('button', { name: 'Sample Tenancy Act' }).click();
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await capture('contents', { small: true });
  await page.getByRole('button', { name: /Schedule/i }).click();
  await capture('schedule', { small: true });
  await page.getByRole('button', { name: 'Copy or share 1' }).click();
  await capture('quotation', { small: true });
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Continue reading' }).scrollIntoViewIfNeeded();
  await capture('contents-continue-schedule', { largeText: true });
  await page.getByRole('button', { name: 'Section 11,' }).click();
  await capture('section-notice');
  await page.getByRole('button', { name: 'Contents' }).click();
  await capture('contents-current');
  await page.getByRole('button', { name: 'Section 6,' }).click();
  await capture('section', { small: true, largeText: true });
  await page.getByRole('button', { name: 'Find an advocate' }).scrollIntoViewIfNeeded();
  await capture('section-end');
  await page.getByRole('button', { name: 'Text size' }).click();
  await capture('text-size');
  await page.getByRole('button', { name: 'Close' }).click();

  await app.goOffline();
  await page.getByRole('button', { name: 'Find in this act' }).click();
  await capture('find-start');
  await page.getByRole('searchbox').fill('deposit');
  await expect(page.getByText(/\d+ results/)).toBeVisible();
  await capture('find');
  for (let index = 0; index < 3; index += 1)
    await page.getByRole('button', { name: 'Back' }).click();
  await capture('acts-offline-saved');
  await app.restoreNetwork();
  await app.open({ screen: 'Acts', language: 'hi' });
  await capture('acts-hindi');
  await page.getByRole('button', { name: 'आगे पढ़ें' }).click();
  await capture('section-hindi');
});

scenario('a cited sub-section', async ({ app, page, logins, capture }) => {
  await app.open({ signedInAs: logins.user, screen: 'Acts' });
  await page.getByRole('searchbox').fill('STA 6(3)');
  await page.getByRole('searchbox').press('Enter');
  await expect(page.getByRole('button', { name: 'earlier paragraphs' })).toBeVisible();
  await capture('section-cited', { small: true });
});

scenario('a repealed act', async ({ app, page, logins, capture }) => {
  await app.open({ signedInAs: logins.user, screen: 'Acts' });
  await page.getByRole('searchbox').fill('STA 6');
  await page.getByRole('searchbox').press('Enter');
  await page.getByRole('button', { name: 'Compare with' }).first().click();
  await expect(page.getByText('New law')).toBeVisible();
  await capture('compare');
  await page.getByRole('button', { name: 'Back' }).click();
  await page
    .getByRole('button', { name: /^Section 4, Sample Rent Act/ })
    .first()
    .click();
  await expect(page.getByText('In the new law')).toBeVisible();
  await capture('section-repealed');
});
