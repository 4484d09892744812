import { captureQueryStates } from '../support/queryStates';
import { expect, scenario } from '../support/scenario';

scenario('advocate search', async ({ app, page, logins, capture }) => {
  await captureQueryStates({ app, page, capture }, 'search', 'GET /advocates', {
    signedInAs: logins.user,
  });
  await app.open({ signedInAs: logins.user });
  await expect(page.getByText('Order changes daily')).toBeVisible();
  await capture('search', { small: true, largeText: true });

  await page.getByRole('button', { name: 'Filters' }).click();
  await capture('filters');
  await page.getByRole('button', { name: 'Area of practice' }).click();
  await page.getByRole('checkbox', { name: 'Insolvency' }).click();
  await capture('filter-areas');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'City' }).click();
  await page.getByRole('searchbox').fill('nas');
  await expect(page.getByRole('button', { name: 'Nashik' })).toBeVisible();
  await capture('filter-city');
  await page.getByRole('button', { name: 'Nashik' }).click();
  await page.getByRole('button', { name: 'Show advocates' }).click();
  await expect(page.getByText('No advocates match.')).toBeVisible();
  await capture('search-empty');
});

scenario('problem search', async ({ app, page, logins, capture }) => {
  await app.open({ signedInAs: logins.user });
  await page.getByRole('searchbox').fill('owner kept my deposit');
  await expect(page.getByText('Related guide')).toBeVisible();
  await capture('problem', { small: true });
  await page.getByRole('button', { name: 'Sections and forms' }).click();
  await capture('problem-expanded');

  await app.open({ signedInAs: logins.user, language: 'hi' });
  await page.getByRole('searchbox').fill('पति रोज़ मारता है');
  await expect(page.getByText('इससे जुड़ी गाइड')).toBeVisible();
  await capture('problem-violence-hindi');
});

scenario('help and towns in search', async ({ app, page, logins, capture }) => {
  await app.open({ signedInAs: logins.user });
  for (const [name, searchText, expectedText] of [
    ['self-harm', 'i want to die', 'You are not alone'],
    ['helplines', 'mujhe bachao', 'Child helpline'],
    ['unmatched-text', 'Zorawar Thimmaiah', 'Your words are a filter'],
    ['legal-aid', 'free lawyer', 'Who gets a free advocate'],
    ['unmatched-town', 'cheque bounce in Satara', 'No matching advocates in Satara'],
    ['unknown-town', 'cheque bounce in Phaltan', 'No matching advocates in Phaltan'],
  ] as const) {
    await page.getByRole('searchbox').fill(searchText);
    await expect(page.getByText(expectedText)).toBeVisible();
    await capture(name, { small: true });
  }
});

scenario('advocate detail', async ({ api, app, page, logins, capture }) => {
  const params = { accountId: logins.advocate.account.id };
  const launchOptions = { signedInAs: logins.user, screen: 'AdvocateDetail', params } as const;
  await captureQueryStates(
    { app, page, capture },
    'detail',
    'GET /advocates/{accountId}',
    launchOptions,
  );
  await app.open(launchOptions);
  await expect(page.getByRole('button', { name: 'Send request' })).toBeVisible();
  await capture('detail', { small: true, largeText: true });
  await app.open({ ...launchOptions, language: 'hi' });
  await expect(page.getByRole('button', { name: 'अनुरोध भेजें' })).toBeVisible();
  await capture('detail-hindi');

  await app.stubRoute('GET /advocates/{accountId}', {
    ...(await api.call('GET /advocates/{accountId}', { as: logins.user, params })),
    displayName: 'Venkata Satyanarayana Subrahmanyam Chennakesavula',
    city: 'Thiruvananthapuram',
    enrolmentNo: 'F/123456/567890/2020',
  });
  await app.open(launchOptions);
  await expect(page.getByText('F/123456/567890/2020')).toBeVisible();
  await capture('detail-long');
  await app.refuseRoute('GET /advocates/{accountId}', 'This profile is not available.', 404);
  await app.open(launchOptions);
  await expect(page.getByText('This profile is not available.')).toBeVisible();
  await capture('detail-hidden');
});
